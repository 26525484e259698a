import type { Transaction } from './database';

/**
 * Takes the next `count` numbers and returns the last. The row stays locked until the commit, so
 * numbers follow commit order; take them late in the transaction, since others wait meanwhile.
 */
export async function takeNumbers(tx: Transaction, name: string, count = 1): Promise<number> {
  const [{ value }] = await tx.$queryRaw<[{ value: bigint }]>`
    INSERT INTO "Counter" ("name", "value") VALUES (${name}, ${count})
    ON CONFLICT ("name") DO UPDATE SET "value" = "Counter"."value" + excluded."value"
    RETURNING "value"`;
  return Number(value);
}
