import { execFileSync } from 'node:child_process';
import { answerGatewayPage } from '@home-delivery/demo/tests/support/gateway';
import { beforeEach, expect, test } from 'vitest';
import { findProgram } from '../../scripts/run.mjs';
import { startSession } from '../src/services/accounts/sessions';
import { cancelAsOperator } from '../src/services/orders/moves';
import { markRestored } from '../src/services/restores/restored';
import { listHeld, settleHeld, type Settlement } from '../src/services/restores/settle';
import { CENTRE } from './support/catalog';
import { postgresUrl } from './support/databases';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  connectSocket,
  endOfFeed,
  outcomeOf,
  report,
  shopForFile,
  takeaway,
} from './support/orders';

const { server, gateway } = shopForFile();

const settle = ({ id }: { id: string }, as: Settlement) =>
  settleHeld(server.context, id, as).then(
    () => 'ok',
    (error) => error.code,
  );
const heldStates = async () => (await listHeld(server.context)).map(({ state }) => state);
const moneyCalls = () => gateway.calls.filter(({ method }) => method !== 'GET').length;

async function signInAgain({ id }: { id: string }) {
  const { db, clock } = server.context;
  const token = await db.write((tx) => startSession(tx, id, 'Phone', clock()));
  return { token, api: server.apiWith(token) };
}

beforeEach(async () => {
  for (const held of await listHeld(server.context)) await settle(held, 'refunded');
});

/** A database with one of everything open, restored an hour later. */
async function restoreWithAllOpen() {
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  const placed = await maya.order(basket(shop));
  const accepted = await maya.order(takeaway(shop));
  await advance(server, accepted, 'accepted');
  const cancelled = await maya.order(basket(shop));
  await maya.api.cancelOrder(at(cancelled));
  const confirming = () => maya.pay([basket(shop)], { paymentMethodId: 'test-confirm' });
  const givenUp = await confirming();
  await maya.api.cancelCheckout(at(givenUp));
  const pending = await confirming();
  await answerGatewayPage(pending.actionUrl!, 'confirm');

  await markRestored(server.context.db);
  server.passMinutes(60);
  const { api } = await signInAgain(maya);
  const [calls, balance] = [moneyCalls(), gateway.ledger.balanceMinor()];
  async function sweep() {
    await server.sweep();
    return { calls: moneyCalls() - calls, returned: balance - gateway.ledger.balanceMinor() };
  }
  return { maya, api, sweep, placed, accepted, cancelled, givenUp, pending };
}

test('after a restore every session is over, and nothing that was open moves money', async () => {
  const { maya, api, sweep, placed, pending } = await restoreWithAllOpen();
  expect(await heldStates()).toEqual([
    'placed',
    'accepted',
    'refund owed',
    'void owed',
    'charge pending',
  ]);

  const attempts = [
    api.cancelOrder(at(placed)),
    report(server.storeSystem, placed, 'cancelled'),
    api.cancelCheckout(at(pending)),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(['on_hold', 'on_hold', 'on_hold']);
  expect((await api.getCheckout(at(pending))).paymentState).toBe('pending');
  expect(await sweep()).toEqual({ calls: 0, returned: 0 });
  expect((await api.getOrder(at(placed))).status).toBe('placed');
  expect(await outcomeOf(maya.api.getMe())).toBe('unauthorized');
});

test('what was in truth delivered is recorded so, and keeps its money', async () => {
  const { api, sweep, placed, accepted, cancelled, givenUp, pending } = await restoreWithAllOpen();
  for (const each of [placed, accepted, pending])
    expect(await settle(each, 'delivered')).toBe('ok');
  for (const each of [cancelled, givenUp])
    expect(await settle(each, 'delivered')).toBe('invalid_transition');
  expect(await settle(placed, 'refunded')).toBe('not_held');

  expect(await sweep()).toEqual({ calls: 0, returned: 0 });
  expect(await heldStates()).toEqual(['refund owed', 'void owed']);
  expect((await api.getOrder(at(placed))).status).toBe('delivered');
  expect((await api.getOrder(at(accepted))).status).toBe('collected');
  expect(await api.getCheckout(at(pending))).toMatchObject({
    paymentState: 'paid',
    orders: [{ status: 'delivered' }],
  });
});

test('what was paid back already is recorded so, and not paid back again', async () => {
  const { api, sweep, placed, cancelled, givenUp, pending } = await restoreWithAllOpen();
  for (const each of [placed, cancelled, givenUp, pending]) await settle(each, 'refunded');

  expect(await sweep()).toEqual({ calls: 0, returned: 0 });
  for (const order of [placed, cancelled]) {
    expect(await api.getOrder(at(order))).toMatchObject({
      status: 'cancelled',
      refundedMinor: order.totalMinor,
    });
  }
  for (const group of [givenUp, pending]) {
    expect(await api.getCheckout(at(group))).toMatchObject({
      paymentState: 'failed',
      reversal: 'done',
    });
  }
});

test('what is released carries on, and the operator can cancel and refund what is held', async () => {
  const { sweep, placed, accepted, cancelled, givenUp, pending } = await restoreWithAllOpen();
  for (const each of [placed, cancelled, givenUp, pending]) await settle(each, 'release');
  await cancelAsOperator(server.context, accepted.id, 'The store lost it');

  await sweep();
  expect((await sweep()).returned).toBe(
    placed.totalMinor + accepted.totalMinor + cancelled.totalMinor + pending.totalMinor,
  );
  expect(await heldStates()).toEqual([]);
});

test('the partners can finish a held order, which ends its hold', async () => {
  const { placed } = await restoreWithAllOpen();
  await advance(server, placed);
  expect(await heldStates()).not.toContain('placed');
  expect(await settle(placed, 'release')).toBe('not_held');
});

test('a refund that was owed stays held when its order is delivered', async () => {
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  const order = await maya.order(basket(shop));
  const body = { amountMinor: 100, reason: 'Bruised' };
  await server.storeSystem.putRefund({ params: { id: order.id, ref: 'bruised' }, body });
  await markRestored(server.context.db);
  await advance(server, order);
  const balance = gateway.ledger.balanceMinor();

  expect(await settle(order, 'delivered')).toBe('invalid_transition');
  await server.sweep();
  expect(await heldStates()).toEqual(['refund owed']);
  expect(gateway.ledger.balanceMinor()).toBe(balance);

  await settle(order, 'release');
  await server.sweep();
  expect(gateway.ledger.balanceMinor()).toBe(balance - 100);
});

test.runIf(postgresUrl && findProgram(['pg_restore']))(
  'a server left running through pg_restore moves no money, and then starts afresh',
  async () => {
    const { context, storeSystem, place } = server;
    const [shop, maya] = [await addShop(server), await addShopper(server)];
    const order = await maya.order(basket(shop));
    const dump = execFileSync('pg_dump', ['--format=custom', place.databaseUrl]);

    await advance(server, order);
    await addShop(server, { name: 'Lost Grocer', products: ['Quince'] });
    const cursor = await endOfFeed(storeSystem);
    const { closed } = await connectSocket(server, maya.token);
    await server.sweep();

    const restoring = ['--clean', '--single-transaction', '--dbname', place.databaseUrl];
    execFileSync('pg_restore', restoring, { input: dump });
    // To the version that the index holds, which then looks current.
    const value = context.searchIndex.index.version;
    await context.db.write((tx) =>
      tx.counter.update({ where: { name: 'catalog' }, data: { value } }),
    );
    server.passMinutes(60);
    await expect(server.sweep()).rejects.toThrow('home-delivery restored');

    await markRestored(context.db);
    await server.sweep();
    await closed;
    const { api, token } = await signInAgain(maya);
    expect((await api.getOrder(at(order))).status).toBe('placed');
    expect((await api.listStores({ query: { ...CENTRE, q: 'quince' } })).items).toEqual([]);

    const { heard } = await connectSocket(server, token);
    await advance(server, order);
    await expect.poll(() => heard('order:status')).toHaveLength(4);
    const reading = storeSystem.listEvents({ query: { after: cursor } });
    expect(await outcomeOf(reading)).toBe('cursor_reset');
  },
);
