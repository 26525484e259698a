import { clsx } from 'clsx';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shadows } from '@/theme/shadows';
import { Pressable } from './pressable';
import { SurfaceContext } from './surface';

const PADDINGS = { none: '', rows: 'px-4', tight: 'p-3', normal: 'p-4' };

interface CardProps extends ViewProps {
  /** `rows` pads the sides only, for list rows and dividers. */
  padding?: keyof typeof PADDINGS;
  selected?: boolean;
  /** Makes the whole card one control, so it must hold no other. */
  onPress?: () => void;
}

export function Card({
  padding = 'normal',
  selected,
  onPress,
  className,
  style,
  children,
  ...props
}: CardProps) {
  const frame = {
    ...props,
    className: clsx(
      'rounded-card border',
      selected ? 'border-brand bg-brand-tint' : 'border-outline bg-card',
      PADDINGS[padding],
      className,
    ),
    // Flat, since in a browser NativeWind would keep each earlier class in a remembered array.
    style: StyleSheet.flatten([shadows.card, style]),
  };

  return (
    <SurfaceContext value="card">
      {onPress ? (
        <Pressable {...frame} onPress={onPress}>
          {children}
        </Pressable>
      ) : (
        <View {...frame}>{children}</View>
      )}
    </SurfaceContext>
  );
}
