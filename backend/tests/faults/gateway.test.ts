import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { GATEWAY_FAULTS, startTestGateway } from '@home-delivery/demo/tests/support/gateway';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { GATEWAY_TIMEOUT_MS } from '../../src/clients/gateway';
import { createLog } from '../../src/lib/log';
import { readSettings } from '../../src/lib/settings';
import { addShop, addShopper, basket } from '../support/orders';
import { startTestServer } from '../support/server';
import { checkLedger, untilSettled } from './support/ledger';
import { LONG_WAIT, showFigures, sized } from './support/run';
import { openTraffic } from './support/traffic';

async function startShop(options: Parameters<typeof startTestServer>[0] = {}) {
  const gateway = await startTestGateway();
  const log = createLog(readSettings({ LOG_LEVEL: 'silent' }));
  const settings = { ...gateway.settings, ...options.settings };
  const server = await startTestServer({ log, ...options, settings });
  onTestFinished(() => server.stop().then(gateway.close));
  return { server, gateway, db: server.context.db };
}

test('every kind of gateway fault under traffic settles by itself, and the ledger balances', async () => {
  const { server, gateway, db } = await startShop({ sweeps: true });
  const traffic = await openTraffic(db, gateway.ledger, server);

  await traffic.during([server], async () => {
    for (let round = 0; round < sized(1, 2); round += 1) {
      for (const fault of GATEWAY_FAULTS) {
        const goal = gateway.calls.length + sized(8, 30);
        // In the long run, slow enough that we give up on a call that then goes through.
        gateway.misbehave(fault, {
          delayMs: sized(100, GATEWAY_TIMEOUT_MS + 500),
          methodsToo: true,
        });
        await expect.poll(() => gateway.calls.length, LONG_WAIT).toBeGreaterThan(goal);
        gateway.recover();
        await traffic.untilWritten(sized(20, 200));
      }
    }
    gateway.misbehave('down');
  });
  gateway.recover();
  const settledMs = await untilSettled(db);
  await gateway.deliverLateCalls();

  await traffic.checkLedger();
  showFigures({ settledMs, charges: gateway.ledger.charges().length, ...traffic.outcomes });
});

test('an answer that never ends counts as no answer', async () => {
  let wasCutOff;
  const endless = createServer((_request, response) => {
    wasCutOff = once(response, 'close');
    const spaces = Buffer.alloc(65_536, ' ');
    new Readable({
      read() {
        this.push(spaces);
      },
    }).pipe(response);
  }).listen(0, '127.0.0.1');
  await once(endless, 'listening');
  onTestFinished(() => endless.close().closeAllConnections());
  const PAYMENT_GATEWAY_URL = `http://127.0.0.1:${endless.address().port}`;
  const { server } = await startShop({ settings: { PAYMENT_GATEWAY_URL } });

  const group = await (await addShopper(server)).pay([basket(await addShop(server))]);
  expect(group).toMatchObject({ paymentState: 'pending', orders: [] });
  await wasCutOff;
});

test('a database that fails just after the charge leaves the payment pending, and then paid', async () => {
  const { server, gateway, db } = await startShop();
  const [maya, shop] = [await addShopper(server), await addShop(server)];
  const { write } = db;
  const diskFull = new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
  db.write = (work) =>
    gateway.ledger.charges().length > 0 ? Promise.reject(diskFull) : write(work);

  const group = await maya.pay([basket(shop)]);
  expect(group).toMatchObject({ paymentState: 'pending', orders: [] });
  db.write = write;
  server.passMinutes(1);
  await server.sweep();
  expect((await maya.rereadGroup(group)).paymentState).toBe('paid');
  await checkLedger(db, gateway.ledger);
});

test('the ledger check itself notices a lost write, a stray charge and a voided one', async () => {
  const { server, gateway, db } = await startShop();
  const { paymentRef } = await (await addShopper(server)).pay([basket(await addShop(server))]);
  const faultsFound = (acknowledged = []) =>
    checkLedger(db, gateway.ledger, acknowledged).catch((error) => error.actual.join());

  expect(await faultsFound()).toBeUndefined();
  expect(await faultsFound([['Order', { id: 'lost' }]])).toContain('Order lost');
  gateway.ledger.charge('stray', gateway.ledger.charges()[0]);
  gateway.ledger.void(paymentRef);
  expect(await faultsFound()).toMatch(/stray belongs to 0 groups.*unpaid orders.*does not balance/);
});
