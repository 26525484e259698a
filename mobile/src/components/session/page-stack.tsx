import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useColors, useScheme } from '@/theme/use-colors';

/** A stack whose pages draw their own bars, on the page colour while one is loading. */
export function PageStack() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: useColors().page };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
