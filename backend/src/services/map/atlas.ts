import type { Basics } from '../../context';

export interface Atlas {
  close(): Promise<void>;
}

export function openAtlas(_basics: Basics): Promise<Atlas> {
  return Promise.resolve({ close: () => Promise.resolve() });
}
