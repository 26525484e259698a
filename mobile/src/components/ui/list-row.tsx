import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Pressable } from './pressable';
import { Text } from './text';

interface ListRowProps extends ViewProps {
  title: string;
  subtitle?: ReactNode;
  /** At the right, or under the title where room is short. A string is shown as quiet text. */
  value?: ReactNode;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. It must not be a control when the row is one. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
  className,
  ...props
}: ListRowProps) {
  const layout = clsx('min-h-[52px] flex-row items-center gap-3 py-2.5', className);
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={subtitle ? 40 : 34} />)}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text variant="item" color={disabled ? 'muted' : 'ink'}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {typeof value === 'string' ? (
          <Text variant="label" weight="regular" color="muted" className="max-w-full">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" />)}
    </>
  );

  return onPress ? (
    <Pressable className={layout} onPress={onPress} disabled={disabled} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={layout} {...props}>
      {content}
    </View>
  );
}
