import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';

const COUNTER_PREFIX = 'feed-read:';

/** Keeps how far each partner has got in its feed, and stores that in batches for all servers. */
export function createFeedReaders({ db }: Dependencies) {
  const unsaved = new Map<string, number>();
  return {
    /** `feed` is a partner system, or the id of a store's key. */
    note: (feed: string, handledUpTo: number) => void unsaved.set(feed, handledUpTo),
    clear: () => unsaved.clear(),
    async save() {
      const batch = [...unsaved].sort(([a], [b]) => a.localeCompare(b));
      unsaved.clear();
      if (batch.length === 0) return;
      await db.write(async (tx) => {
        for (const [feed, value] of batch) {
          await tx.$executeRaw`
            INSERT INTO "Counter" ("name", "value") VALUES (${COUNTER_PREFIX + feed}, ${value})
            ON CONFLICT ("name") DO UPDATE SET "value" = excluded."value"
            WHERE "Counter"."value" < excluded."value"`;
        }
      });
    },
  };
}
export type FeedReaders = ReturnType<typeof createFeedReaders>;

export async function readFeedPositions(read: Reader) {
  const counters = await read.counter.findMany({ where: { name: { startsWith: COUNTER_PREFIX } } });
  return new Map(counters.map(({ name, value }) => [name.slice(COUNTER_PREFIX.length), value]));
}
