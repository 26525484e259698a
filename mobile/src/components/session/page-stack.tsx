import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { useColors, useScheme } from '@/theme/use-colors';
import { NavigatorView } from './navigator-view';

/** A stack whose pages draw their own bars, on the page colour while one is loading. */
export function PageStack(props: ComponentProps<typeof Stack>) {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: useColors().page };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <Stack
        screenOptions={{ headerShown: false }}
        layout={(pages) => <NavigatorView {...pages} />}
        {...props}
      />
    </ThemeProvider>
  );
}

/**
 * For entering the signed-in pages from outside them: puts the tabs under the page, for the back
 * key. A browser has its own history, and would show the option in the address.
 */
export const ANCHOR_TO_TABS = { withAnchor: Platform.OS !== 'web' || undefined };
