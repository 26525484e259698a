import type { Tally } from '../catalog/changes';
import type { Mistakes } from './mistakes';
import type { Source } from './source';

export interface Entry<Item> {
  /** Where in the file it stands, such as "row 3". */
  place: string;
  item: Item;
}

/** One kind of import. The file is read twice: once to `check` it, and once to `save` it. */
export interface Importer<Item> {
  /** What the items are called in the summary. */
  noun: string;
  read(source: Source): AsyncIterable<Entry<Item>>;
  /** Adds the mistakes that only show beside other rows, or beside the database. */
  check?(entries: Entry<Item>[], mistakes: Mistakes): Promise<void> | void;
  save(items: Item[]): Promise<Tally | undefined>;
}

/** Returns a check that no id stands in the file twice. */
export function repeatedIdCheck() {
  const seen = new Set<string>();
  return (entries: Entry<{ id: string }>[], mistakes: Mistakes) => {
    for (const { place, item } of entries) {
      if (seen.has(item.id))
        mistakes.add(`${place}, column id`, `${item.id} is in an earlier row too`);
      seen.add(item.id);
    }
  };
}
