import type { Basics } from '../../context';

export interface Ordering {
  close(): Promise<void>;
}

export function openOrdering(_basics: Basics): Promise<Ordering> {
  return Promise.resolve({ close: () => Promise.resolve() });
}
