import type { Pool } from 'pg';
import type { Prisma, PrismaClient } from '../../generated/sqlite/client';

/** Queries. Helpers that only read take this, so they work inside a transaction too. */
export type Reader = Prisma.TransactionClient;

export type Transaction = Reader & {
  /** Waits for any other transaction that holds `key`, and holds it until this one ends. */
  lock(key: string): Promise<void>;
  /** Runs once the transaction has committed, before `write` resolves. */
  afterCommit(effect: () => unknown): void;
};

export interface Selector {
  dialect: 'sqlite' | 'postgres';
  /**
   * A read in fixed SQL, with `?` for each value, that goes straight to the driver. For the few
   * places where Prisma's work on a query or a row would outweigh everything else.
   */
  select<Row>(sql: string, ...values: (string | number)[]): Promise<Row[]>;
}

/**
 * Reads are separate because Prisma's SQLite adapter has one connection: a plain query would
 * join whichever transaction is open, read its uncommitted rows and be undone by its rollback.
 */
export interface Database extends Selector {
  /** On read-only connections. */
  read: Reader;
  /** For a long run of reads, which the database then works on while this thread does too. */
  scan<Result>(work: (selector: Selector) => Promise<Result>): Promise<Result>;
  /**
   * Always one transaction. `work` may run again after a collision, so keep other effects for
   * `afterCommit`. Never wait on the network in it, and never call `write` from it.
   */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** How many queries and transactions are waiting for a connection. */
  backlog(): number;
  /**
   * SQLite only: empties the write-ahead log, in which deleted rows stay readable. While another
   * process is in a transaction, that is left to the next call.
   */
  emptyLog?(): Promise<void>;
  /** PostgreSQL only: connections for messages between servers. */
  pool: Pool | null;
  close(): Promise<void>;
}

/** Otherwise Prisma records the caller's stack at every query, in case it fails. */
export const CLIENT_OPTIONS = { errorFormat: 'minimal' } as const;

const TRANSACTION_TIMEOUT_MS = 30_000;

/** Runs `work` in a transaction, and returns its result with the effects that are now due. */
export async function transact<Result>(
  client: PrismaClient,
  lock: (tx: Reader, key: string) => Promise<void>,
  work: (tx: Transaction) => Promise<Result>,
) {
  const effects: (() => unknown)[] = [];
  const result = await client.$transaction(
    (tx) =>
      work(
        Object.create(tx, {
          lock: { value: (key: string) => lock(tx, key) },
          afterCommit: { value: (effect: () => unknown) => void effects.push(effect) },
        }) as Transaction,
      ),
    { timeout: TRANSACTION_TIMEOUT_MS, maxWait: TRANSACTION_TIMEOUT_MS },
  );
  return { result, effects };
}

export async function runEffects<Result>(committed: Awaited<ReturnType<typeof transact<Result>>>) {
  for (const effect of committed.effects) await effect();
  return committed.result;
}
