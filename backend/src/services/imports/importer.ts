import type { ChangeCounts } from '../catalog/change-counts';
import type { Source } from './source';

export interface Entry<Item> {
  /** Where in the file it stands, such as "row 3". */
  place: string;
  item: Item;
}

/** One kind of import. Its items wait as JSON until the whole file has been checked. */
export interface Importer<Item> {
  /** What the items are called in the summary. */
  noun: string;
  read(source: Source): AsyncIterable<Entry<Item>>;
  /** Where one item holds several of those, as a street does its addresses. */
  countOf?(item: Item): number;
  /** Where items have ids, none may stand in the file twice. */
  idOf?(item: Item): string;
  /** Adds the mistakes and notes that only show beside what is in the database. */
  check?(entries: Entry<Item>[], source: Source): Promise<void>;
  /** The same for what shows only once every item has been checked. */
  checkWhole?(source: Source): void;
  /** In a dry run, notes what `save` would do. */
  preview?(items: Item[], source: Source): Promise<void>;
  save(items: Item[], source: Source): Promise<ChangeCounts | undefined>;
  /** Runs once every item is saved. */
  finish?(source: Source): Promise<void>;
}
