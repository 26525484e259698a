import { cssInterop } from 'nativewind';
import { Pressable as NativePressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '@/theme/motion';
import type { PressableProps } from './pressable-props';
import { useTapGuard } from './use-tap-guard';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

/** Whatever can be tapped: it shrinks under the finger. A button, unless given another role. */
export function Pressable({
  style,
  tapId,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: PressableProps) {
  const guarded = useTapGuard(tapId);
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressed]}
      onPress={guarded(onPress)}
      onPressIn={(event) => {
        scale.set(withSpring(0.97, motion.spring));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, motion.spring));
        onPressOut?.(event);
      }}
    />
  );
}

// Classes become a plain style before they meet the animated one, which NativeWind would flatten.
cssInterop(Pressable, { className: 'style' });
