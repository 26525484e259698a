import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorRole } from '@/theme/palette';
import { shadows } from '@/theme/shadows';
import { Icon } from './icon';
import { Pressable } from './pressable';
import type { PressableProps } from './pressable-props';

const VARIANTS = {
  quiet: { fill: 'bg-quiet', ink: 'ink' },
  floating: { fill: 'border border-outline bg-card', ink: 'ink' },
  wash: { fill: 'bg-brand-wash', ink: 'brandInk' },
  brand: { fill: 'bg-brand', ink: 'onBrand' },
  plain: { fill: '', ink: 'muted' },
} satisfies Record<string, { fill: string; ink: ColorRole }>;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  filled?: boolean;
  /** Shows a dot at the corner; the label should say what it means. */
  dot?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'quiet',
  color,
  filled,
  dot,
  className,
  ...props
}: IconButtonProps) {
  const { fill, ink } = VARIANTS[variant];
  return (
    <Pressable
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <View
        className={clsx('h-9 w-9 items-center justify-center rounded-full', fill)}
        style={{
          ...(variant === 'floating' && shadows.floating),
          opacity: props.disabled ? 0.45 : 1,
        }}
      >
        <Icon icon={icon} color={color ?? ink} filled={filled} />
        {dot && (
          <View className="absolute right-1 top-1 h-3 w-3 rounded-full border-2 border-quiet bg-brand" />
        )}
      </View>
    </Pressable>
  );
}
