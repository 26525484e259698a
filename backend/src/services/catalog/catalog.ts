import type { Basics } from '../../context';

export interface Catalog {
  close(): Promise<void>;
}

export function openCatalog(_basics: Basics): Promise<Catalog> {
  return Promise.resolve({ close: () => Promise.resolve() });
}
