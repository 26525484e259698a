import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion } from '@/theme/motion';

/** Enlarges the icon of the tab that is open. */
export function TabIconScale({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isActive ? 1.15 : 1, motion.spring) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
