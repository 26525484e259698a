import type { PropsWithChildren } from 'react';
import { useCramped } from '@/theme/use-cramped';

/** A picture or tile of at most this size sits beside text, and counts as decoration. */
export const LARGEST_THUMBNAIL = 64;

/** Hides its children under enlarged text, to leave room for the words beside them. */
export function Decoration({ children }: PropsWithChildren) {
  return useCramped() ? null : children;
}
