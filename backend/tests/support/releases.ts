import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import Postgrator from 'postgrator';
import { onTestFinished } from 'vitest';
import { sqliteFile } from '../../src/lib/database/sqlite';
import { paths } from '../../src/lib/paths';
import { newDatabaseLocation } from './databases';
import { startTestServer } from './server';

// Each folder holds a database as that release wrote it, and what its API then answered.
const FIXTURES = join(import.meta.dirname, '../fixtures');
export const RELEASES = readdirSync(FIXTURES);

export const answersOf = (release: string) =>
  JSON.parse(readFileSync(join(FIXTURES, release, 'answers.json'), 'utf8'));

/** Gives an empty PostgreSQL database the schema of the file's release, and the file's rows. */
async function copyToPostgres(file: Sqlite.Database, url: string) {
  const column = (sql: string) => file.prepare(sql).pluck().all() as string[];
  const client = new pg.Client(url);
  await client.connect();
  await new Postgrator({
    driver: 'pg',
    migrationPattern: join(paths.migrations, 'postgres', '*.sql').replaceAll('\\', '/'),
    newline: 'LF',
    execQuery: (sql) => client.query(sql),
  }).migrate(String(column('SELECT max(version) FROM schemaversion')[0]));

  const copied = new Set(['schemaversion']);
  async function copy(table: string) {
    if (copied.has(table)) return;
    copied.add(table);
    for (const parent of column(`SELECT "table" FROM pragma_foreign_key_list('${table}')`))
      await copy(parent);
    for (const row of file.prepare(`SELECT * FROM "${table}"`).all() as object[]) {
      const names = Object.keys(row).map((name) => `"${name}"`);
      const values = names.map((_, at) => `$${at + 1}`);
      await client.query(
        `INSERT INTO "${table}" (${names.join()}) VALUES (${values.join()})`,
        Object.values(row),
      );
    }
  }
  for (const table of column(`SELECT name FROM sqlite_schema WHERE type = 'table'`))
    await copy(table);
  await client.end();
}

/** Today's server on a release's database, for one test. `amend` adds rows in that release's form. */
export async function upgradeFrom(
  release: string,
  options: Parameters<typeof startTestServer>[0] = {},
  amend?: (file: Sqlite.Database) => void,
) {
  const place = await newDatabaseLocation();
  const bytes = gunzipSync(readFileSync(join(FIXTURES, release, 'database.db.gz')));
  writeFileSync(sqliteFile(place.dataDir), bytes);
  const file = new Sqlite(sqliteFile(place.dataDir));
  amend?.(file);
  if (place.databaseUrl) await copyToPostgres(file, place.databaseUrl);
  file.close();

  const { time } = answersOf(release);
  const server = await startTestServer({ place, clock: () => new Date(time), ...options });
  onTestFinished(() => server.stop().then(() => place.remove()));
  return server;
}
