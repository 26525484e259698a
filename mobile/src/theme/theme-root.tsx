import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { type PropsWithChildren, useEffect } from 'react';
import { Appearance, View } from 'react-native';
import { useAppearance } from './appearance';
import { palettes, variablesOf } from './palette';
import { useScheme } from './use-colors';

const VARIABLES = { light: vars(variablesOf('light')), dark: vars(variablesOf('dark')) };

/** Gives the colour classes their values, and the keyboard and system dialogs the same theme. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const scheme = useScheme();
  const choice = useAppearance((state) => state.choice);

  useEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);

  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  );
}
