import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import type { WorkBook } from 'xlsx';
import { fromBufferPromise } from 'yauzl';
import type { Source } from '../source';

/** A workbook is read whole, into about ten times its unzipped size. */
const MOST_MEGABYTES = 20;
const MOST_UNZIPPED_MEGABYTES = 20;
const HEAP_MEGABYTES = 300;

const ZIP = '504b0304';
/** Excel's old format, in which it also wraps a workbook that has a password. */
const COMPOUND_FILE = 'd0cf11e0';

const SAVE_AGAIN = 'Save it as .xlsx, or as CSV UTF-8.';
const DAMAGED = `this workbook is damaged or cut short. ${SAVE_AGAIN}`;

export async function isWorkbook(source: Source) {
  const signature = (await source.start()).toString('hex', 0, 4);
  if (signature === COMPOUND_FILE)
    source.mistakes.stop(`this is an old .xls workbook, or one with a password. ${SAVE_AGAIN}`);
  return signature === ZIP;
}

const tooLarge = (limit: string) =>
  `a workbook may be up to ${limit}, and this one is larger. Save it as CSV UTF-8, which has no limit.`;

/** Why an archive can't be opened. Unzipping each part, to nowhere, proves the size that it claims. */
async function archiveFault(bytes: Buffer) {
  const zip = await fromBufferPromise(bytes, { validateEntrySizes: true });
  let size = 0;
  let hasWorkbook = false;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MOST_UNZIPPED_MEGABYTES * 1e6)
      return tooLarge(`${MOST_UNZIPPED_MEGABYTES} MB when unzipped`);
    await finished((await zip.openReadStreamPromise(entry)).resume());
    hasWorkbook ||= /^xl\/workbook\d*\.xml$/.test(entry.fileName);
  }
  return hasWorkbook
    ? undefined
    : `this is not an .xlsx workbook, but another kind of file, such as .ods, .numbers or .zip. ${SAVE_AGAIN}`;
}

/** With a memory limit, since even a small file can describe millions of cells. */
async function readOnThread(bytes: Buffer) {
  const thread = new Worker(new URL('./workbook-reader.mjs', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
    execArgv: [],
  });
  const [book] = (await once(thread, 'message')) as [WorkBook];
  return book;
}

export async function openWorkbook(source: Source) {
  if (source.size > MOST_MEGABYTES * 1e6) source.mistakes.stop(tooLarge(`${MOST_MEGABYTES} MB`));
  const bytes = await readFile(source.file);
  const fault = await archiveFault(bytes).catch(() => DAMAGED);
  if (fault) source.mistakes.stop(fault);
  return readOnThread(bytes).catch((error: unknown) => {
    const isTooLarge = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    return source.mistakes.stop(isTooLarge ? tooLarge(`${HEAP_MEGABYTES} MB in memory`) : DAMAGED);
  });
}
