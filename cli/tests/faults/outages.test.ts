import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sqliteFile } from '@home-delivery/backend/lib/database/sqlite';
import { untilSettled } from '@home-delivery/backend/tests/faults/support/ledger';
import {
  isLongRun,
  LONG_WAIT,
  showFigures,
  sized,
  timed,
} from '@home-delivery/backend/tests/faults/support/run';
import { openTraffic } from '@home-delivery/backend/tests/faults/support/traffic';
import { storeInput } from '@home-delivery/backend/tests/support/catalog';
import { postgresUrl } from '@home-delivery/backend/tests/support/databases';
import { connectSocket, outcomeOf } from '@home-delivery/backend/tests/support/orders';
import { addCustomer } from '@home-delivery/backend/tests/support/server';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/postgres.mjs';
import { findProgram } from '../../../scripts/run.mjs';
import { newDeployment } from './support/deployment';

type Outage = (server) => Promise<() => unknown>;

/** Under traffic, `outage` begins, writes are refused, it ends, and the same process carries on. */
async function rideOut(deployment, outage: Outage, { rounds = sized(1, 5), settings = {} } = {}) {
  const server = await deployment.start(settings);
  const db = await deployment.connect();
  const traffic = await openTraffic(db, deployment.gateway.ledger, server);
  const phone = await connectSocket(server, (await addCustomer(db)).token);
  const write = (name) =>
    outcomeOf(server.storeSystem.putStore({ params: { id: 'probe' }, body: storeInput({ name }) }));
  const slowest = { refusalMs: 0, recoveryMs: 0 };

  await traffic.during([server], async () => {
    for (let round = 0; round < rounds; round += 1) {
      await traffic.untilWritten(20);
      const end = await outage(server);
      const refusal = await timed(() => write(`During ${round}`));
      const liveness = await outcomeOf(server.apiWith().getLiveness());
      await end();
      expect([refusal.result, liveness]).toEqual(['unavailable', 'ok']);

      const recovery = await timed(() =>
        expect.poll(() => write(`After ${round}`), LONG_WAIT).toBe('ok'),
      );
      slowest.refusalMs = Math.max(slowest.refusalMs, refusal.ms);
      slowest.recoveryMs = Math.max(slowest.recoveryMs, recovery.ms);
    }
    await traffic.untilWritten(20);
  });

  await untilSettled(db);
  await traffic.checkLedger();
  expect(phone.socket.connected).toBe(true);
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  showFigures({ ...slowest, ...traffic.outcomes });
}

describe.skipIf(postgresUrl)('SQLite: a 503, and recovery without a restart, when', () => {
  test('another program locks the file', async () => {
    const deployment = await newDeployment();
    await rideOut(deployment, async () => {
      const other = new Sqlite(sqliteFile(deployment.place.dataDir), { timeout: 0 });
      // Waiting in the driver would stop this process, and the gateway that the server waits for.
      await expect
        .poll(() => other.exec('BEGIN EXCLUSIVE').inTransaction, { ...LONG_WAIT, interval: 1 })
        .toBe(true);
      return () => other.close();
    });
  });

  test.runIf(findProgram(['prlimit']))('the disk is full', async () => {
    await rideOut(await newDeployment(), async ({ pid }) => {
      const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
      limitFiles(0);
      return () => limitFiles('unlimited');
    });
  });
});

/** A way to the database that can go silent without closing, as a cut cable does. */
async function openRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const relay = { isSilent: false, url };
  const listener = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => relay.isSilent || to.write(bytes));
      from.on('error', () => null).on('close', () => relay.isSilent || to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  url.host = `127.0.0.1:${listener.address().port}`;
  return relay;
}

describe.runIf(postgresUrl)('PostgreSQL: a 503, and recovery without a restart, when', () => {
  test('it crashes and starts again', async ({ skip }) => {
    const postgres = (await startPostgres()) ?? skip('There is no PostgreSQL to restart');
    onTestFinished(postgres.remove);
    await rideOut(await newDeployment(postgres.url), async () => {
      await postgres.halt();
      return postgres.start;
    });
  });

  test.runIf(isLongRun)('another program locks a table', async () => {
    const deployment = await newDeployment();
    async function lock() {
      const other = new pg.Client(deployment.place.databaseUrl);
      await other.connect();
      await other.query('BEGIN; LOCK TABLE "Store" IN EXCLUSIVE MODE');
      return () => other.end();
    }
    await rideOut(deployment, lock, { rounds: 2 });
  });

  test.runIf(isLongRun)('it stops answering', async () => {
    const deployment = await newDeployment();
    const relay = await openRelay(deployment.place.databaseUrl);
    const silence = async () => {
      relay.isSilent = true;
      return () => (relay.isSilent = false);
    };
    await rideOut(deployment, silence, { rounds: 2, settings: { DATABASE_URL: relay.url.href } });
  });
});
