import type { PropsWithChildren } from 'react';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string | null;
  disabledReason?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  error,
  disabledReason,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheet}>
      <Text color="muted">{message}</Text>
      {children}
      {error ? <Notice tone="danger" title={error} /> : null}
      <Button
        variant={danger ? 'danger' : 'main'}
        label={confirmLabel}
        busy={busy}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
      <Button variant="quiet" label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
