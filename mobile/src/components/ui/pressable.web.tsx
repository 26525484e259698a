import { clsx } from 'clsx';
import type { KeyboardEvent } from 'react';
import { Pressable as NativePressable } from 'react-native';
import type { PressableProps } from './pressable-props';
import { useTapGuard } from './use-tap-guard';

const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** React Native for Web gives keys to buttons only; the other roles get theirs here. */
function handleKey(event: KeyboardEvent<HTMLElement>) {
  const control = event.currentTarget;
  const role = control.getAttribute('role') ?? '';
  if (event.key === ' ') {
    event.preventDefault();
    control.click();
  }

  const step = ARROW_STEPS[event.key];
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group) return;
  event.preventDefault();
  const peers = [
    ...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`),
  ];
  peers.at((peers.indexOf(control) + step) % peers.length)?.focus();
}

/** A browser's controls also answer to keys, and show a press by CSS, whichever made it. */
export function Pressable({
  className,
  role = 'button',
  tapId,
  onPress,
  ...props
}: PressableProps) {
  const guarded = useTapGuard(tapId);
  return (
    <NativePressable
      role={role}
      className={clsx('pressable', className)}
      {...(role !== 'button' && { onKeyDown: handleKey })}
      onPress={guarded(onPress)}
      {...props}
    />
  );
}
