import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { useControlBackground } from './surface';
import { Text } from './text';

interface ChipProps {
  label: string;
  /** Without it, a press anywhere on a removable chip removes it. */
  onPress?: () => void;
  onRemove?: () => void;
  selected?: boolean;
  /** A checkbox when `selected` is given, and otherwise a button. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  count?: string | false;
  disabled?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  onRemove,
  selected,
  role: givenRole,
  icon,
  leading,
  trailing,
  count,
  disabled,
  className,
  'aria-label': spokenLabel,
}: ChipProps) {
  const role = givenRole ?? (selected === undefined || onRemove ? 'button' : 'checkbox');
  const quietFill = useControlBackground();
  const ink = selected ? 'brandInk' : disabled ? 'muted' : 'ink';
  const softInk = selected ? 'brandInk' : 'muted';
  const cross = <Icon icon={X} size={14} color={softInk} />;
  const removeLabel = `Remove ${label}`;
  const tapped = (action?: () => void) => () => {
    haptics.light();
    action?.();
  };

  return (
    <View className={clsx('max-w-full flex-row', className)}>
      <View
        className={clsx(
          'absolute inset-x-0 inset-y-1 rounded-full border',
          selected ? 'border-brand bg-brand-wash' : ['border-outline', quietFill],
          disabled && 'border-dashed',
        )}
      />
      <Pressable
        role={role}
        aria-label={spokenLabel ?? (onPress ? undefined : removeLabel)}
        {...(role === 'tab' && { 'aria-selected': selected })}
        {...((role === 'checkbox' || role === 'radio') && { 'aria-checked': Boolean(selected) })}
        disabled={disabled}
        onPress={tapped(onPress ?? onRemove)}
        className={clsx(
          'min-h-11 min-w-11 shrink grow flex-row items-center justify-center gap-1.5 rounded-full py-2 pl-3',
          onPress && onRemove ? '-mr-2.5' : 'pr-3',
        )}
      >
        {leading ?? (icon && <Icon icon={icon} size={15} color={ink} />)}
        <Text
          variant="label"
          weight={selected ? 'semibold' : 'medium'}
          color={ink}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {count ? (
          <Text variant="label" weight="medium" color={softInk} numeric>
            {count}
          </Text>
        ) : null}
        {trailing}
        {!onPress && cross}
      </Pressable>
      {onPress && onRemove && (
        <Pressable
          aria-label={removeLabel}
          onPress={tapped(onRemove)}
          className="min-h-11 w-11 items-center justify-center rounded-full"
        >
          {cross}
        </Pressable>
      )}
    </View>
  );
}
