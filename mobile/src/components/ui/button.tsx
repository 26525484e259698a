import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorRole } from '@/theme/palette';
import { shadows } from '@/theme/shadows';
import { useColors } from '@/theme/use-colors';
import { BrandGradient } from './brand-gradient';
import { Decoration } from './decoration';
import { Icon } from './icon';
import { Pressable } from './pressable';
import type { PressableProps } from './pressable-props';
import { Text } from './text';

const VARIANTS = {
  main: { fill: '', ink: 'onBrand' },
  quiet: { fill: 'border border-outline bg-quiet', ink: 'ink' },
  outlined: { fill: 'border border-outline bg-card', ink: 'ink' },
  wash: { fill: 'bg-brand-wash', ink: 'brandInk' },
  text: { fill: '', ink: 'brandInk' },
  danger: { fill: 'border border-danger bg-card', ink: 'danger' },
  dangerText: { fill: '', ink: 'danger' },
  dashed: { fill: 'border border-dashed border-control', ink: 'brandInk' },
} satisfies Record<string, { fill: string; ink: ColorRole }>;

const SIZES = {
  small: { box: 'min-h-9 gap-1.5', sides: 'px-3.5', text: 'label', icon: 15 },
  medium: { box: 'min-h-12 gap-2', sides: 'px-4', text: 'item', icon: 18 },
  large: { box: 'min-h-[54px] gap-2', sides: 'px-5', text: 'row', icon: 18 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Formatted money, shown at the right end. */
  amount?: string;
  busy?: boolean;
  /** Disables the button, and says why above it. */
  disabledReason?: string | null;
}

export function Button({
  label,
  variant = 'main',
  size = 'medium',
  icon,
  amount,
  busy = false,
  disabled,
  disabledReason,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const id = useId();
  const isOff = Boolean(disabled) || Boolean(disabledReason);
  const isBare = variant === 'text' || variant === 'dangerText';
  const isLit = variant === 'main' && !isOff;
  const { fill, ink } = isOff
    ? ({ fill: isBare ? '' : 'bg-track', ink: 'muted' } as const)
    : VARIANTS[variant];
  const measure = SIZES[size];
  const words = (
    <Text variant={measure.text} color={ink} className={clsx('shrink', !amount && 'text-center')}>
      {label}
    </Text>
  );

  return (
    <View className={clsx('max-w-full gap-2', className)}>
      {disabledReason ? (
        <Text variant="secondary" className="text-center" aria-live="polite">
          {disabledReason}
        </Text>
      ) : null}
      <Pressable
        className="min-h-11 min-w-11 justify-center rounded-full"
        disabled={isOff}
        aria-busy={busy}
        // A button whose label has changed counts as a new one for the double-tap guard.
        tapId={id + label}
        // A busy button ignores presses but stays enabled, so that it keeps the keyboard's focus.
        onPress={busy ? undefined : onPress}
        {...props}
      >
        <View
          className={clsx(
            'flex-row items-center justify-center rounded-[27px] py-1.5',
            measure.box,
            !isBare && measure.sides,
            fill,
          )}
          style={isLit && size !== 'small' && shadows.glow}
        >
          {isLit && <BrandGradient radius={27} />}
          {busy && <ActivityIndicator aria-hidden color={colors[ink]} size="small" />}
          {!busy && icon && (
            <Decoration>
              <Icon icon={icon} size={measure.icon} color={ink} />
            </Decoration>
          )}
          {amount ? (
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              {words}
              <Text variant={measure.text} color={ink} weight="bold" numeric>
                {amount}
              </Text>
            </View>
          ) : (
            words
          )}
        </View>
      </Pressable>
    </View>
  );
}
