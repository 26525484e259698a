import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { PrismaClient as PostgresClient } from '../../generated/postgres/client';
import type { PrismaClient } from '../../generated/sqlite/client';
import { type Database, type Reader, runEffects, transact } from './database';
import { isDeadlock } from './faults';
import { migrate } from './migrate';

const CONNECT_TIMEOUT_MS = 3000;
const MAX_TRIES = 3;

function openPool(connectionString: string, config: pg.PoolConfig) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...config,
  });
  // A connection that drops would end the process if nobody listened. The pool replaces it.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

async function prepare(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN; SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await migrate('postgres', { execQuery: (sql) => client.query(sql) });
    await client.query('COMMIT');
  } finally {
    client.release(true);
  }
}

async function lock(tx: Reader, key: string) {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
}

// The two generated clients come from one schema, but their types don't unite.
const clientOn = (pool: pg.Pool) =>
  new PostgresClient({ adapter: new PrismaPg(pool) }) as unknown as PrismaClient;

export async function openPostgres(url: string): Promise<Database> {
  const writers = openPool(url, { max: 10 });
  const readers = openPool(url, { max: 8, options: '-c default_transaction_read_only=on' });
  const pool = openPool(url, { max: 4 });
  await prepare(writers);
  const writer = clientOn(writers);

  return {
    dialect: 'postgres',
    read: clientOn(readers),
    async write(work) {
      for (let tries = 1; ; tries += 1) {
        const committed = await transact(writer, lock, work).catch((error: unknown) => {
          if (!isDeadlock(error) || tries === MAX_TRIES) throw error;
        });
        if (committed) return runEffects(committed);
      }
    },
    pool,
    async close() {
      await Promise.all([writers, readers, pool].map((each) => each.end()));
    },
  };
}
