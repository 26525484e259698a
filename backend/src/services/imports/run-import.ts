import type { Tally } from '../catalog/changes';
import type { Importer } from './importer';
import { Source } from './source';

const BATCH_SIZE = 2000;

export type Stage = 'Checking' | 'Saving';

export interface ImportOptions {
  dryRun?: boolean;
  onProgress?: (stage: Stage, fraction: number) => void;
}

export interface ImportSummary {
  noun: string;
  count: number;
  /** Where the kind of item can tell new from changed. */
  tally: Tally | null;
  notes: ReadonlyMap<string, number>;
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

async function checkFile<Item>(importer: Importer<Item>, source: Source) {
  const ids = new Set<string>();
  let count = 0;
  for await (const entries of inBatches(importer.read(source))) {
    count += entries.length;
    for (const { place, item } of entries) {
      const id = importer.idOf?.(item);
      if (id === undefined) continue;
      if (ids.has(id)) source.mistakes.add(`${place}, column id`, `${id} is in an earlier row too`);
      ids.add(id);
    }
    await importer.check?.(entries, source.mistakes);
  }
  source.mistakes.throwIfAny();
  if (count === 0) {
    const reasons = [...source.notes].map(([reason, times]) => `\n  ${times} ${reason}`);
    source.mistakes.stop(`there are no ${importer.noun} in it.${reasons.join('')}`);
  }
  return count;
}

async function saveFile<Item>(importer: Importer<Item>, source: Source) {
  let total: Tally | null = null;
  for await (const entries of inBatches(importer.read(source))) {
    const tally = await importer.save(entries.map(({ item }) => item));
    if (!tally) continue;
    total ??= { created: 0, updated: 0, unchanged: 0 };
    for (const outcome of ['created', 'updated', 'unchanged'] as const)
      total[outcome] += tally[outcome];
  }
  return total;
}

/** Checks the whole file before it saves any of it. Streaming keeps memory flat at any size. */
export async function runImport<Item>(
  importer: Importer<Item>,
  file: string,
  { dryRun, onProgress }: ImportOptions = {},
): Promise<ImportSummary> {
  const open = (stage: Stage) => Source.open(file, (fraction) => onProgress?.(stage, fraction));
  const checked = await open('Checking');
  const count = await checkFile(importer, checked);
  const tally = dryRun ? null : await saveFile(importer, await open('Saving'));
  return { noun: importer.noun, count, tally, notes: checked.notes };
}
