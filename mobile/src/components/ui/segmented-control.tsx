import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { shadows } from '@/theme/shadows';
import { CountBadge } from './count-badge';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { useIsOnCard } from './surface';
import { Text } from './text';

interface Segment<Value> {
  value: Value;
  label: string;
  /** A second line, such as a price. */
  detail?: string;
  icon?: LucideIcon;
  count?: number;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` where it switches what the page shows, `radio` where it sets a value. */
  role?: 'radio' | 'tab';
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  className,
}: SegmentedControlProps<Value>) {
  const track = useIsOnCard() ? 'bg-quiet' : 'bg-track';
  const isCrowded = options.length > 2;

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx('flex-row flex-wrap rounded-tile px-0.5', track, className)}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'ink' : 'trackInk';
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            disabled={option.disabled}
            onPress={() => {
              haptics.light();
              onChange(option.value);
            }}
            className="min-h-11 max-w-full grow rounded-tile px-0.5 py-1"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] px-1.5 py-1',
                isChosen && 'bg-card',
              )}
              style={[isChosen && shadows.card, option.disabled && { opacity: 0.5 }]}
            >
              <View className="flex-row items-center gap-1.5">
                {option.icon && <Icon icon={option.icon} size={16} color={ink} />}
                <Text variant={isCrowded ? 'label' : 'body'} weight="semibold" color={ink}>
                  {option.label}
                </Text>
                {option.count ? <CountBadge count={option.count} /> : null}
              </View>
              {option.detail ? (
                <Text variant="secondary" color={ink} numeric className="text-center">
                  {option.detail}
                </Text>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
