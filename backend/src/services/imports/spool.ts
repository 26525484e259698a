import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Keeps batches of plain data on disk, since a large file's would not fit in memory. */
export async function openSpool<Item>() {
  const path = join(tmpdir(), `home-delivery-import-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  // The file is unlinked at once, so it is removed however the process ends.
  await rm(path);
  const lengths: number[] = [];

  return {
    async add(batch: Item[]) {
      const bytes = Buffer.from(JSON.stringify(batch));
      await file.appendFile(bytes);
      lengths.push(bytes.length);
    },

    async *batches() {
      let position = 0;
      for (const length of lengths) {
        const { buffer } = await file.read(Buffer.alloc(length), { position });
        position += length;
        yield JSON.parse(buffer.toString()) as Item[];
      }
    },

    close: () => file.close(),
  };
}
export type Spool<Item> = Awaited<ReturnType<typeof openSpool<Item>>>;
