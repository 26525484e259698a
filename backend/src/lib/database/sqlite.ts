import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import { PrismaBetterSqlite3 } from '@prisma/adapter-better-sqlite3';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { PrismaClient } from '../../generated/sqlite/client';
import { CLIENT_OPTIONS, type Database, runEffects, transact, type Transaction } from './database';
import { isSqliteBusy } from './error-codes';
import { migrate } from './migrate';
import { readOnThread } from './sqlite-thread';

export const sqliteFile = (dataDir: string) => join(dataDir, 'home-delivery.db');

const LOCK_WAIT_MS = 2000;
const LOCK_RETRY_MS = 3;
/** The system caches the file already, and any write empties a reader's own cache. */
const SMALL_CACHE = 'cache_size = -2000';
/** What is deleted, or copied by a migration, must not stay readable in the file's free pages. */
const OVERWRITE_DELETED = 'secure_delete = ON';

async function prepare(file: string) {
  const connection = new Sqlite(file, { timeout: 30_000 });
  try {
    connection.pragma('journal_mode = WAL');
    connection.pragma(OVERWRITE_DELETED);
    connection.exec('BEGIN IMMEDIATE');
    await migrate('sqlite', {
      execQuery: (sql) => {
        const statement = connection.prepare(sql);
        if (!statement.reader) statement.run();
        return Promise.resolve({ rows: statement.reader ? statement.all() : [] });
      },
      execSqlScript: (sql) => Promise.resolve(void connection.exec(sql)),
    });
    connection.exec('COMMIT');
  } finally {
    connection.close();
  }
}

const clientOn = (options: Sqlite.Options & { url: string }) =>
  new PrismaClient({ ...CLIENT_OPTIONS, adapter: new PrismaBetterSqlite3(options) });

export async function openSqlite(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const url = sqliteFile(dataDir);
  await prepare(url);

  // The driver waits for a lock synchronously, which would stall every request. We wait instead.
  const writer = clientOn({ url, timeout: 0 });
  await writer.$executeRaw`PRAGMA synchronous = FULL`;
  await writer.$queryRawUnsafe(`PRAGMA ${OVERWRITE_DELETED}`);
  const read = clientOn({ url, readonly: true });
  await read.$executeRawUnsafe(`PRAGMA ${SMALL_CACHE}`);
  const direct = new Sqlite(url, { readonly: true });
  direct.pragma(SMALL_CACHE);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 100,
    memoMethod: (sql) => direct.prepare(sql),
  });
  const oneAtATime = pLimit(1);

  async function transactWhenFree<Result>(
    work: (tx: Transaction) => Promise<Result>,
    giveUpAt: number,
  ) {
    // The driver is synchronous, so a queue of writes would otherwise run as one task.
    await yieldToRequests();
    for (;;) {
      try {
        return await transact(writer, holdsEveryLock, async (tx) => {
          // The adapter's BEGIN is deferred. Writing first takes the file's lock before any read.
          await tx.$executeRaw`UPDATE "Counter" SET "value" = 0 WHERE 0`;
          return work(tx);
        });
      } catch (error) {
        if (!isSqliteBusy(error) || performance.now() > giveUpAt) throw error;
        await sleep(LOCK_RETRY_MS);
      }
    }
  }

  return {
    dialect: 'sqlite',
    read,
    select: <Row>(sql: string, ...values: unknown[]) =>
      new Promise<Row[]>((resolve) => resolve(statements.memo(sql).all(...values) as Row[])),
    scan: (work) => readOnThread({ file: url, cacheSetting: SMALL_CACHE }, work),
    async write(work) {
      const giveUpAt = performance.now() + LOCK_WAIT_MS;
      return runEffects(await oneAtATime(() => transactWhenFree(work, giveUpAt)));
    },
    backlog: () => oneAtATime.pendingCount,
    async emptyLog() {
      await oneAtATime(() => writer.$queryRaw`PRAGMA wal_checkpoint(TRUNCATE)`);
    },
    pool: null,
    async close() {
      direct.close();
      await read.$disconnect();
      await oneAtATime(() => writer.$disconnect());
    },
  };
}

/** SQLite has one writer at a time. */
const holdsEveryLock = () => Promise.resolve();
