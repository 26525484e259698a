import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion } from '@/theme/motion';

/** Enlarges the icon of the tab that is open. */
export function TabSwell({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isActive ? 1.15 : 1, motion.spring) }],
  }));
  return <Animated.View style={swell}>{children}</Animated.View>;
}
