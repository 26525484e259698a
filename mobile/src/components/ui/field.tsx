import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_TEXT_SCALE } from '@/theme/text-scale';
import { useColors } from '@/theme/use-colors';
import { useCramped } from '@/theme/use-cramped';
import { Icon } from './icon';
import { useControlBackground } from './surface';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  /** Shows a counter against this length. Typing past it is allowed, so a paste loses nothing. */
  counter?: number;
  icon?: LucideIcon;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  counter,
  icon,
  accessory,
  className,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const colors = useColors();
  const quietFill = useControlBackground();
  const isCramped = useCramped();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const length = input.value?.length ?? 0;
  const edge = error ? colors.danger : isFocused ? colors.brand : colors.outline;
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <View className="flex-row justify-between gap-3">
          <Text variant="secondary" weight="medium" className="shrink" aria-hidden>
            {label}
          </Text>
          {counter !== undefined && (
            <Text variant="secondary" color={length > counter ? 'danger' : 'muted'} numeric>
              {`${length}/${counter}`}
            </Text>
          )}
        </View>
      )}
      <View
        className={clsx('flex-row items-center rounded-input border', quietFill, icon && 'pl-3.5')}
        style={[{ borderColor: edge }, isFocused && { boxShadow: `0 0 0 1px ${edge}` }]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 py-2.5 text-ink',
            isCramped ? 'text-input-small' : 'text-input',
            input.multiline ? 'min-h-[5.25rem]' : 'min-h-[46px]',
            icon ? 'pl-2.5' : 'pl-3.5',
            !accessory && 'pr-3.5',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {accessory}
      </View>
      {note ? (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          variant="secondary"
          {...(error && { role: 'alert', color: 'danger', 'aria-live': 'assertive' })}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
