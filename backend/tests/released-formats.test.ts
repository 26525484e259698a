import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFile } from '../src/lib/database/sqlite';
import { newDatabaseLocation } from './support/databases';
import { startTestServer } from './support/server';

// Each folder holds a database as that release wrote it, and what its API then answered.
const FIXTURES = join(import.meta.dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('a database of %s opens whole', async (release) => {
  const read = (name) => readFileSync(join(FIXTURES, release, name));
  const { time, calls } = JSON.parse(read('answers.json').toString());
  // The fixtures are SQLite files, so there is no server to name.
  const place = await newDatabaseLocation('');
  writeFileSync(sqliteFile(place.dataDir), gunzipSync(read('database.db.gz')));
  const server = await startTestServer({ place, clock: () => new Date(time) });
  onTestFinished(() => server.stop().then(() => place.remove()));

  expect(calls.length).toBeGreaterThan(0);
  for (const { token, route, input, answer } of calls) {
    const reply = await server.apiWith(token)[route](input);
    expect(
      reply.bytes ? { base64: Buffer.from(reply.bytes).toString('base64') } : reply,
      route,
    ).toMatchObject(answer);
  }
});
