import { addCounts, type ChangeCounts, NO_CHANGES } from '../catalog/change-counts';
import type { Entry, Importer } from './importer';
import { Source } from './source';
import { openSpool, type Spool } from './spool';

const BATCH_SIZE = 2000;

export type Stage = 'Checking' | 'Saving';

interface ImportOptions {
  dryRun?: boolean;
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

async function* inBatches<Item>(items: AsyncIterable<Item>) {
  let batch: Item[] = [];
  for await (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function checkFile<Item>(
  importer: Importer<Item>,
  source: Source,
  onChecked: (items: Item[]) => Promise<void> | undefined,
) {
  async function checkBatch(entries: Entry<Item>[]) {
    await importer.check?.(entries, source);
    if (source.mistakes.isEmpty) await onChecked(entries.map(({ item }) => item));
  }

  const ids = new Set<string>();
  let count = 0;
  let checking: Promise<unknown> = Promise.resolve();
  for await (const entries of inBatches(importer.read(source))) {
    count += entries.length;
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
  if (count === 0) {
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
    onSaved((count += items.length));
  }
  await importer.finish?.(source);
  return total;
}

/** Checks the whole file first, and then saves what it checked, even if the file has changed. */
export async function runImport<Item>(
  importer: Importer<Item>,
  file: string,
  { dryRun, onProgress }: ImportOptions = {},
): Promise<ImportSummary> {
  const source = await Source.open(file, (fraction) => onProgress?.('Checking', fraction));
  const { notes, examples } = source;
  const summary = { noun: importer.noun, notes, examples };
  if (dryRun) {
    const count = await checkFile(importer, source, (items) => importer.preview?.(items, source));
    return { ...summary, count, counts: null };
  }

  const spool = await openSpool<Item>();
  try {
    const count = await checkFile(importer, source, (items) => spool.add(items));
    const onSaved = (saved: number) => onProgress?.('Saving', saved / count);
    return { ...summary, count, counts: await saveAll(importer, source, spool, onSaved) };
  } finally {
    await spool.close();
  }
}
