import { copyFileSync, existsSync, readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqlite } from '@home-delivery/backend/lib/database/sqlite';
import { startSession } from '@home-delivery/backend/services/accounts/sessions';
import { claimDatabase } from '@home-delivery/backend/services/database/owner';
import { addCustomerWithHistory } from '@home-delivery/backend/tests/support/customer-with-history';
import { scratchFolder } from '@home-delivery/backend/tests/support/files';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  connectSocket,
  shopForFile,
} from '@home-delivery/backend/tests/support/orders';
import { refusalOf } from '@home-delivery/backend/tests/support/server';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { PRODUCTION, runCommand, startCommand } from './support/command';

const { server, gateway } = shopForFile();
const refusal = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

function inScratchFolder() {
  const cwd = scratchFolder();
  const run = (...args) => runCommand(args, { cwd, env: PRODUCTION });
  return { cwd, run, backUp: () => run('backup', 'copy.db', '--data', server.place.dataDir) };
}

test("a running server's backup brings everything back, but no session and no partner's cursor", async () => {
  const { cwd, run, backUp } = inScratchFolder();
  const customer = await addCustomerWithHistory(server);
  const { nextCursor } = await server.storeSystem.listEvents();
  expect((await backUp()).code).toBe(0);
  expect((await run('restore', 'copy.db')).code).toBe(0);

  const restored = await startCommand(['serve'], { cwd, env: PRODUCTION });
  expect((await refusalOf(restored.apiWith(customer.token).getMe())).code).toBe('unauthorized');
  const db = await openSqlite(join(cwd, 'data/server'));
  const signingIn = db.write((tx) => startSession(tx, customer.id, 'New phone', new Date()));
  const api = restored.apiWith(await signingIn.finally(() => db.close()));
  expect(await api.exportMe()).toEqual({
    ...(await customer.api.exportMe()),
    devices: [expect.objectContaining({ deviceName: 'New phone' })],
    exportedAt: expect.any(String),
  });
  expect(await api.getPrescription(at(customer.photo))).toEqual(
    await customer.api.getPrescription(at(customer.photo)),
  );
  expect(
    (await refusalOf(restored.storeSystem.listEvents({ query: { after: nextCursor } }))).code,
  ).toBe('cursor_reset');

  expect(await run('restore', 'copy.db', '--force')).toMatchObject(refusal('Stop it first'));
  await restored.stop('SIGKILL');
  expect(await run('restore', 'copy.db')).toMatchObject(refusal('already holds data'));
  expect((await run('restore', 'copy.db', '--force')).code).toBe(0);
  expect(await backUp()).toMatchObject(refusal('exists'));
});

test("a damaged, a newer and a demo's backup are each refused", async () => {
  const { cwd, run, backUp } = inScratchFolder();
  await backUp();
  const variant = (name, change) => {
    copyFileSync(join(cwd, 'copy.db'), join(cwd, name));
    change(join(cwd, name));
    return name;
  };
  const withSql = (sql) => (file) => new Sqlite(file).exec(sql).close();

  for (const damage of [
    (file) => truncateSync(file, 20_000),
    (file) => writeFileSync(file, 'notes'),
  ]) {
    expect(await run('restore', variant('damaged.db', damage))).toMatchObject(
      refusal('not a whole home-delivery backup'),
    );
  }
  const newer = variant('newer.db', withSql('INSERT INTO schemaversion (version) VALUES (999)'));
  expect(await run('restore', newer)).toMatchObject(refusal('A newer version'));
  expect(readdirSync(join(cwd, 'data/server'))).toEqual([]);

  const demos = variant('demo.db', withSql(`INSERT INTO "Fact" VALUES ('owner', 'demo')`));
  await run('restore', demos, '--data', 'other');
  expect(await run('serve', '--data', 'other')).toMatchObject(refusal('made by the demo'));

  const production = await openSqlite(join(cwd, 'live'));
  await claimDatabase(production, 'serve').finally(() => production.close());
  expect(await run('restore', demos, '--data', 'live', '--force')).toMatchObject(
    refusal("can't replace production data"),
  );
});

test('backing up a folder with no database is an error, not an empty backup', async () => {
  const { cwd, run } = inScratchFolder();
  expect(await run('backup', 'copy.db')).toMatchObject(refusal('There is no database'));
  expect(existsSync(join(cwd, 'copy.db'))).toBe(false);
});

test('a forgotten DATABASE_URL is an error, not a restore with nothing held', async () => {
  const { run } = inScratchFolder();
  expect(await run('restored')).toMatchObject(refusal('DATABASE_URL is not set'));
  expect(await run('orders', 'settle')).toMatchObject(refusal('DATABASE_URL is not set'));
});

test('the operator cancels an order that is under way, and the customer hears why and is refunded', async () => {
  const { run } = inScratchFolder();
  const customer = await addShopper(server);
  const order = await customer.order(basket(await addShop(server)));
  await advance(server, order, 'picked_up_by_agent');
  const { heard } = await connectSocket(server, customer.token);
  const cancel = () =>
    run(
      'orders',
      'cancel',
      order.number,
      '--reason',
      'The ID check failed',
      '--data',
      server.place.dataDir,
    );

  expect((await cancel()).code).toBe(0);
  await expect
    .poll(() => heard('order:status'), { timeout: 10_000 })
    .toContainEqual(expect.objectContaining({ status: 'cancelled' }));
  await server.sweep();
  expect(await customer.reread(order)).toMatchObject({
    cancelReason: expect.stringContaining('The ID check failed'),
    refundedMinor: order.totalMinor,
  });
  expect(gateway.ledger.refunds()).toHaveLength(1);
  expect((await cancel()).code).toBe(1);
});

test('the operator follows a complaint from the list to its refund, by the short number', async () => {
  const { run } = inScratchFolder();
  const orders = (...args) => run('orders', ...args, '--data', server.place.dataDir);
  const customer = await addShopper(server);
  const order = await customer.order(basket(await addShop(server)));
  await advance(server, order);
  const body = { kind: 'damaged', lineIds: [order.lines[0].id], text: 'It leaked' } as const;
  await customer.api.reportProblem({ ...at(order), body });
  expect((await orders('attention')).stdout).toMatch(
    new RegExp(`${order.number}.*problem.*damaged`),
  );

  const refund = (amount, typed = order.number) =>
    orders('refund', typed, '--amount', amount, '--reason', 'Leaking carton');
  const refused = await Promise.all([
    ...['-1', '0', '4.999', '13'].map((each) => refund(each)),
    refund('1', '999999'),
  ]);
  expect(refused).toMatchObject(
    ['not a price', 'more than nothing', 'decimal', '$12.90 is left', 'not found'].map(refusal),
  );
  expect((await refund('4,99')).stdout).toContain('recorded a refund of $4.99');
  await server.sweep();
  expect((await customer.reread(order)).refundedMinor).toBe(499);
  expect((await orders('show', `#${order.number}`)).stdout).toMatch(
    /delivered[^]*\$4\.99.*refunded.*Leaking carton[^]*damaged.*Whole milk.*It leaked/,
  );
  // Other tests' complaints are on the same server.
  const { code, stdout } = await orders('attention');
  expect(code).toBe(0);
  expect(stdout).not.toContain(`'${order.number}'`);
});

test('after a restore the operator settles what is held, and repeats a deletion', async () => {
  const { run, backUp } = inScratchFolder();
  const customer = await addShopper(server);
  const shop = await addShop(server, { name: 'Corner Dairy' });
  const [first, second] = [await customer.order(basket(shop)), await customer.order(basket(shop))];
  await backUp();
  expect((await run('restore', 'copy.db')).stdout).toContain('on hold: 2');

  const [settle, deletion] = [
    (...args) => run('orders', 'settle', ...args),
    () => run('accounts', 'delete', 'unknown', customer.id),
  ];
  expect((await settle()).stdout).toMatch(
    new RegExp(`${first.id}.*${first.number}.*placed.*charge-${first.groupId}.*Corner Dairy`),
  );
  expect(await deletion()).toMatchObject(refusal('Settle or cancel that first'));
  expect(await settle(first.id)).toMatchObject(refusal('Add one of'));
  expect(await settle('typo', first.number, '--delivered')).toMatchObject({
    ...refusal('typo: Nothing with that id is held'),
    stdout: expect.stringContaining(`${first.number}: recorded as paid`),
  });
  expect((await run('restored')).stdout).toContain('on hold: 1');
  expect((await settle('--all', '--refunded')).stdout).toBe(
    `${second.id}: recorded as cancelled and paid back.\n`,
  );
  expect(await deletion()).toMatchObject({ code: 0, stdout: expect.stringContaining('Deleted') });
});
