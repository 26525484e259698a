import { sum } from '@home-delivery/core';
import { addCounts, type ChangeCounts, NO_CHANGES } from '../catalog/change-counts';
import type { Entry, Importer } from './importer';
import { Source } from './source';
import { openSpool, type Spool } from './spool';

const BATCH_SIZE = 2000;

export type Stage = 'Checking' | 'Saving';

interface ImportOptions {
  dryRun?: boolean;
  /** A file with none of the items is no mistake. */
  mayBeEmpty?: boolean;
  onProgress?: (stage: Stage, fraction: number) => void;
}

export interface ImportSummary {
  noun: string;
  count: number;
  /** Where the kind of item can tell new from changed. */
  counts: ChangeCounts | null;
  notes: ReadonlyMap<string, number>;
  examples: ReadonlyMap<string, string[]>;
}

const countIn = <Item>(importer: Importer<Item>, items: Item[]) =>
  sum(items.map((item) => importer.countOf?.(item) ?? 1));

async function* batchesOf<Item>(importer: Importer<Item>, source: Source) {
  let batch: Entry<Item>[] = [];
  let size = 0;
  for await (const entry of importer.read(source)) {
    batch.push(entry);
    size += Math.max(importer.countOf?.(entry.item) ?? 1, 1);
    if (size < BATCH_SIZE) continue;
    yield batch;
    [batch, size] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function checkFile<Item>(
  importer: Importer<Item>,
  source: Source,
  mayBeEmpty: boolean,
  onChecked: (items: Item[]) => Promise<void> | undefined,
) {
  async function checkBatch(entries: Entry<Item>[]) {
    await importer.check?.(entries, source);
    if (source.mistakes.isEmpty) await onChecked(entries.map(({ item }) => item));
  }

  const ids = new Set<string>();
  let count = 0;
  let checking: Promise<unknown> = Promise.resolve();
  for await (const entries of batchesOf(importer, source)) {
    count += countIn(
      importer,
      entries.map(({ item }) => item),
    );
    for (const { place, item } of entries) {
      const id = importer.idOf?.(item);
      if (id === undefined) continue;
      if (ids.has(id)) source.mistakes.add(`${place}, column id`, `${id} is in an earlier row too`);
      ids.add(id);
    }
    // The database and the disk work on one batch while the next is parsed.
    await checking;
    checking = checkBatch(entries);
    checking.catch(() => undefined);
  }
  await checking;
  source.mistakes.throwIfAny();
  if (count === 0 && !mayBeEmpty) {
    const reasons = [...source.notes].flatMap(([reason, times]) =>
      times > 0 ? `\n  ${times} ${reason}` : [],
    );
    source.mistakes.stop(`there are no ${importer.noun} in it.${reasons.join('')}`);
  }
  importer.checkWhole?.(source);
  return count;
}

async function saveAll<Item>(
  importer: Importer<Item>,
  source: Source,
  spool: Spool<Item>,
  onSaved: (count: number) => void,
) {
  let total: ChangeCounts | null = null;
  let count = 0;
  for await (const items of spool.batches()) {
    const counts = await importer.save(items, source);
    if (counts) total = addCounts(total ?? NO_CHANGES, counts);
    onSaved((count += countIn(importer, items)));
  }
  await importer.finish?.(source);
  return total;
}

/** Checks the whole file first, and then saves what it checked, even if the file has changed. */
export async function runImport<Item>(
  importer: Importer<Item>,
  file: string,
  { dryRun, mayBeEmpty = false, onProgress }: ImportOptions = {},
): Promise<ImportSummary> {
  const source = await Source.open(file, (fraction) => onProgress?.('Checking', fraction));
  const { notes, examples } = source;
  const summary = { noun: importer.noun, notes, examples };
  if (dryRun) {
    const count = await checkFile(importer, source, mayBeEmpty, (items) =>
      importer.preview?.(items, source),
    );
    return { ...summary, count, counts: null };
  }

  const spool = await openSpool<Item>();
  try {
    const count = await checkFile(importer, source, mayBeEmpty, (items) => spool.add(items));
    const onSaved = (saved: number) => onProgress?.('Saving', saved / Math.max(count, 1));
    return { ...summary, count, counts: await saveAll(importer, source, spool, onSaved) };
  } finally {
    await spool.close();
  }
}
