import { upsertRows } from '../../lib/database/bulk';
import { type CatalogWriter, isUnchanged, nextVersion, writeInBatches } from './changes';

/** An operator's own word for a thing. Its id is the word without case or accents. */
export interface SearchWord {
  id: string;
  word: string;
  means: string;
}

/** Any change makes each server rebuild its search index, so unchanged words are left alone. */
export const upsertSearchWords = (writer: CatalogWriter, words: readonly SearchWord[]) =>
  writeInBatches(writer, words, async (tx, batch) => {
    const rows = await tx.searchWord.findMany({ where: { id: { in: batch.map(({ id }) => id) } } });
    const stored = new Map<string, SearchWord>(rows.map((row) => [row.id, row]));
    const changed = batch.filter((word) => {
      const before = stored.get(word.id);
      return !before || !isUnchanged(before, word);
    });
    if (changed.length > 0) {
      const version = await nextVersion(writer, tx);
      const stamped = changed.map((word) => ({ ...word, version }));
      await upsertRows(writer.db.dialect, tx, 'SearchWord', stamped);
    }
    const created = batch.length - stored.size;
    return { created, updated: changed.length - created, unchanged: batch.length - changed.length };
  });
