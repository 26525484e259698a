import type { PropsWithChildren } from 'react';
import { useCramped } from '@/theme/use-cramped';

/** A picture or tile of at most this size sits beside text, and is an ornament. */
export const LARGEST_THUMBNAIL = 64;

/** Something that only adorns the words beside it, and leaves them its room under enlarged text. */
export function Decoration({ children }: PropsWithChildren) {
  return useCramped() ? null : children;
}
