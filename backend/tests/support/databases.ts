import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set for the `postgres` project, which runs the same tests as `sqlite`. */
export const postgresUrl =
  process.env.TEST_DIALECT === 'postgres' ? process.env.TEST_POSTGRES_URL : undefined;

export async function administer(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

/** A place for a new, empty database. */
export async function newDatabaseLocation(serverUrl = postgresUrl) {
  const dataDir = mkdtempSync(join(tmpdir(), 'home-delivery-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await administer(serverUrl, `CREATE DATABASE ${name}`);
  return {
    dataDir,
    databaseUrl: serverUrl && new URL(`/${name}`, serverUrl).href,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (serverUrl) await administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
