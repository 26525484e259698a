import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

/** Our messages always fit a NOTIFY, so the adapter's table for large ones needs no cleaning. */
const NEVER_MS = 2 ** 31 - 1;

/** Socket.IO's link between the servers on one PostgreSQL, and a promise that it is listening. */
export function createSocketAdapter(pool: Pool, log: FastifyBaseLogger) {
  let onListening: () => void;
  const listening = new Promise<void>((resolve) => (onListening = resolve));

  // The adapter never gives back a connection that has dropped, which would drain the pool.
  async function connect() {
    const client = await pool.connect();
    const release = client.release.bind(client);
    client.release = () => {
      client.release = () => undefined;
      release(true);
    };
    return client.once('end', () => client.release()).once('drain', onListening);
  }

  // These two are all that the adapter uses of a pool.
  const lender = { connect, query: pool.query.bind(pool) } as unknown as Pool;
  const adapter = createAdapter(lender, {
    cleanupInterval: NEVER_MS,
    errorHandler: (err: Error) => log.warn({ err }, 'could not reach the other servers'),
  });
  return { adapter, listening };
}
