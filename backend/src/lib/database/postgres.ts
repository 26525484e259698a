import { Socket } from 'node:net';
import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { PrismaClient as PostgresClient } from '../../generated/postgres/client';
import type { PrismaClient } from '../../generated/sqlite/client';
import {
  CLIENT_OPTIONS,
  type Database,
  type Reader,
  runEffects,
  type Selector,
  transact,
} from './database';
import { isDeadlock } from './error-codes';
import { migrate } from './migrate';

/** For a connection or a lock: long enough for a burst, and under the app's own 10 seconds. */
const WAIT_TIMEOUT_MS = 7000;
const SILENCE_TIMEOUT_MS = 8000;
const MAX_TRIES = 3;

function openPool(connectionString: string, config: pg.PoolConfig) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: WAIT_TIMEOUT_MS,
    ...config,
  });
  // A connection that drops would end the process if nobody listened. The pool replaces it.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** Sets how long a connection may go without data. 0 means no limit. */
function allowSilence({ connection: { stream } }: pg.PoolClient, milliseconds: number) {
  if (stream instanceof Socket) stream.setTimeout(milliseconds);
}

/** A pool whose queries fail, and don't hang, when the database is locked or stops answering. */
function openQueryPool(url: string, max: number, setting: string) {
  // Not as start-up options, which PgBouncer refuses and `?options=` in the URL would replace.
  const verify: pg.PoolConfig['verify'] = (client, done) =>
    client.query(`SET lock_timeout = ${WAIT_TIMEOUT_MS}; SET ${setting}`, done);
  // The driver's own `query_timeout` would put a connection back with its transaction still open.
  return openPool(url, { max, verify })
    .on('connect', ({ connection: { stream } }) => stream.on('timeout', () => stream.destroy()))
    .on('acquire', (client) => allowSilence(client, SILENCE_TIMEOUT_MS))
    .on('release', (_error, client) => allowSilence(client, 0));
}

/** On a connection of its own, since a migration may take any time. */
async function prepare(url: string) {
  const pool = openPool(url, { max: 1 });
  const client = await pool.connect();
  try {
    await client.query(`BEGIN; SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await migrate('postgres', { execQuery: (sql) => client.query(sql) });
    await client.query('COMMIT');
  } finally {
    client.release(true);
    await pool.end();
  }
}

async function lock(tx: Reader, key: string) {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
}

// The two generated clients come from one schema, but TypeScript can't use them as one type.
const clientOn = (pool: pg.Pool) =>
  new PostgresClient({ ...CLIENT_OPTIONS, adapter: new PrismaPg(pool) }) as unknown as PrismaClient;

function numberParameters(sql: string) {
  let count = 0;
  return sql.replaceAll('?', () => `$${(count += 1)}`);
}

export async function openPostgres(url: string): Promise<Database> {
  await prepare(url);
  // A server that vanishes in mid-transaction must not keep its locks from the others.
  const writers = openQueryPool(
    url,
    10,
    `idle_in_transaction_session_timeout=${SILENCE_TIMEOUT_MS}`,
  );
  const readers = openQueryPool(url, 8, 'default_transaction_read_only=on');
  const pool = openPool(url, {
    max: 4,
    query_timeout: SILENCE_TIMEOUT_MS,
    // A connection that only listens would never notice that the other end is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_TIMEOUT_MS,
  });
  const writer = clientOn(writers);
  const selector: Selector = {
    dialect: 'postgres',
    async select<Row>(sql: string, ...values: unknown[]) {
      return (await readers.query(numberParameters(sql), values)).rows as Row[];
    },
  };

  return {
    ...selector,
    read: clientOn(readers),
    scan: (work) => work(selector),
    async write(work) {
      for (let tries = 1; ; tries += 1) {
        const committed = await transact(writer, lock, work).catch((error: unknown) => {
          if (!isDeadlock(error) || tries === MAX_TRIES) throw error;
        });
        if (committed) return runEffects(committed);
      }
    },
    backlog: () => writers.waitingCount + readers.waitingCount,
    pool,
    async close() {
      await Promise.all([writers, readers, pool].map((each) => each.end()));
    },
  };
}
