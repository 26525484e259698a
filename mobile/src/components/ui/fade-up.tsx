import { type PropsWithChildren, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '@/theme/motion';

const RISE = 12;
/** The first items of a list come in one after another. */
const STAGGER_MS = 40;
const LAST_STAGGERED = 7;

/** Driven by a shared value, since an `entering` animation can leave a frozen tab invisible. */
export function FadeUp({ index = 0, children }: PropsWithChildren<{ index?: number }>) {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  const delay = Math.min(index, LAST_STAGGERED) * STAGGER_MS;
  useEffect(() => shown.set(withDelay(delay, withTiming(1, motion.slow))), [delay, shown]);

  const style = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
