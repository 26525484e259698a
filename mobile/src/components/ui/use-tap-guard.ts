import { useId } from 'react';

/** Nobody reads a new control and decides on it this soon. */
const DOUBLE_TAP_MS = 600;
/** A finger drifts this far between two taps. Neighbouring controls are 44 points apart. */
const DOUBLE_TAP_DRIFT = 28;

/** The fields that we read from a touch, a click or a key press. */
interface PressEvent {
  timeStamp: number;
  /** The click count, which a browser leaves at 0 for a key or a screen reader. */
  detail?: number;
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number };
}

interface Tap {
  x: number;
  y: number;
  at: number;
}

/** Null when no finger or mouse made the press. The time is the event's, since rendering delays us. */
function tapOf(event: PressEvent | undefined): Tap | null {
  if (!event?.nativeEvent || event.detail === 0) return null;
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  return x && y ? { x, y, at } : null;
}

const isRepeat = (first: Tap, second: Tap) =>
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DRIFT;

let last: (Tap & { meantFor: string }) | null = null;

/**
 * Wraps a control's handler, so that it ignores the rest of a double tap that began on another
 * control: one that has since gone, moved or been covered. Controls that share a `tapId` count as one.
 */
export function useTapGuard(tapId?: string) {
  const ownId = useId();
  const control = tapId ?? ownId;
  return <Event extends PressEvent>(onPress: ((event: Event) => void) | null | undefined) =>
    (event: Event) => {
      const tap = tapOf(event);
      last = tap && { ...tap, meantFor: last && isRepeat(last, tap) ? last.meantFor : control };
      if (!last || last.meantFor === control) onPress?.(event);
    };
}
