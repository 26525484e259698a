import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearance } from '@/stores/appearance';
import { SchemeContext } from '@/theme/use-colors';
import { ThemeRoot } from './theme-root';

/** Mount it once the saved stores are loaded, so that the wrong theme never flashes. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { choice } = useAppearance();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeRoot>{children}</ThemeRoot>
    </SchemeContext>
  );
}
