import { setBackgroundColorAsync } from 'expo-system-ui';
import { rem, vars } from 'nativewind';
import { type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import { Appearance, useWindowDimensions, View } from 'react-native';
import { useAppearance } from '@/stores/appearance';
import { palettes, variablesOf } from '@/theme/palette';
import { MAX_TEXT_SCALE } from '@/theme/text-scale';
import { useScheme } from '@/theme/use-colors';

const VARIABLES = { light: vars(variablesOf('light')), dark: vars(variablesOf('dark')) };

const REM_POINTS = 16;

/** Gives the colour classes and `rem` their values, and the keyboard and system dialogs the same theme. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const scheme = useScheme();
  const choice = useAppearance((state) => state.choice);
  const { fontScale } = useWindowDimensions();

  // As in a browser, a width in rem grows with the text, so that rows wrap instead of squeezing it.
  useLayoutEffect(() => rem.set(REM_POINTS * Math.min(fontScale, MAX_TEXT_SCALE)), [fontScale]);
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
