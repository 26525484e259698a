import type { Basics } from '../../context';

export interface Catalog {
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

export function openCatalog(_basics: Basics): Promise<Catalog> {
  return Promise.resolve({ catchUp: () => Promise.resolve(), close: () => Promise.resolve() });
}
