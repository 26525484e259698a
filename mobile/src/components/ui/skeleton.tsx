import { clsx } from 'clsx';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './card';

/** One grey shape; its size comes from the class. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('rounded-tile bg-track', className)} />;
}

/** Pulses the blocks inside it, and tells a screen reader that something is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: 12 }, pulse]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding="tight" className="flex-row items-center gap-3">
          <SkeletonBlock className="h-16 w-16" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5" />
            <SkeletonBlock className="h-3 w-2/5" />
            <SkeletonBlock className="h-3 w-4/5" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
