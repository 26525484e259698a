import { type Route, routes } from '@home-delivery/core';
import { startStandInSignIn } from '@home-delivery/demo/sign-in';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createStoreKey } from '../../src/services/accounts/store-keys';
import {
  addShop,
  addShopper,
  at,
  basket,
  connectSocket,
  report,
  shopForFile,
} from '../support/orders';
import { addCustomer, DELIVERY_KEY, startTestServer, STORE_KEY } from '../support/server';
import { readAllTables } from '../support/tables';
import { perform, readOperations } from './support/operations';
import { LONG_WAIT } from './support/run';
import { SECRET, setScene } from './support/scene';

const standIn = await startStandInSignIn();
const { server } = shopForFile({}, { providers: standIn.providers });
afterAll(() => standIn.close());

/** What each caller gets from each kind of route. A caller who is not listed gets 401. */
const ANSWERS = {
  customers: { owner: 'ok', other: 'ok' },
  owner: { owner: 'ok', other: 404 },
  store: { store: 'ok', delivery: 403 },
  delivery: { delivery: 'ok', store: 403 },
  partners: { store: 'ok', delivery: 'ok' },
};

/** What another store's key gets. It may ask for a list, which must show it no secret. */
function answerToOtherStore({ access, params }: Route) {
  if (access === 'customer') return 401;
  if (access === 'delivery') return 403;
  return params ? 404 : 'ok';
}

async function deadTokens() {
  const [signedOut, deleted] = [await server.customer(), await server.customer()];
  await Promise.all([signedOut.api.signOut(), deleted.api.deleteMe()]);
  const expired = await addCustomer(server.context.db, new Date('2020-01-01'));
  return {
    stranger: undefined,
    madeUp: 'made-up',
    signedOut: signedOut.token,
    deleted: deleted.token,
    expired: expired.token,
  };
}

/** Every row that names the customer, or belongs to the catalogue or to an order. */
async function worldOf({ id }) {
  const { Store, Product, Order, Message, AgentPosition, ...tables } = await readAllTables(
    server.context.db,
  );
  const own = Object.values(tables)
    .flat()
    .filter((row) => row.userId === id || row.id === id);
  return { Store, Product, Order, Message, AgentPosition, own };
}

test('every route answers its own callers, and tells nobody else anything', async () => {
  const operations = await readOperations(server);
  const { maya, examples, pickup } = await setScene(server);
  expect(Object.keys(examples).sort(), 'every route has an example').toEqual(
    Object.keys(operations).sort(),
  );
  const otherStore = (await createStoreKey(server.context, [(await addShop(server)).id])).secret;
  const tokens = { ...(await deadTokens()), otherStore, store: STORE_KEY, delivery: DELIVERY_KEY };
  const secrets = new RegExp([SECRET, maya.id, pickup.id, pickup.pickupCode].join('|'));

  const faults = [];
  async function visit(name: string, caller: string, token: string) {
    const example = examples[name];
    const answers = { ...ANSWERS[example.for], otherStore: answerToOtherStore(routes[name]) };
    const expected = example.for === 'anyone' ? 'ok' : (answers[caller] ?? 401);
    const { status, text, problem } = await perform(server, operations[name], example, token);
    // Two examples can only be refused: a made-up sign-in code, and a deletion with orders open.
    const isOk = status < 400 || name === 'finishSignIn' || problem.code === 'account_busy';
    if ((isOk ? 'ok' : status) !== expected) faults.push(`${name} gave ${caller} ${status}`);
    if (!isEntitled(name, caller) && secrets.test(text))
      faults.push(`${name} told ${caller} ${text}`);
  }
  const isEntitled = (name, caller) =>
    caller !== 'other' && ANSWERS[examples[name].for]?.[caller] === 'ok';

  const before = await worldOf(maya);
  for (const name of Object.keys(examples)) {
    const callers = { ...tokens, other: (await server.customer()).token, owner: maya.token };
    for (const [caller, token] of Object.entries(callers)) {
      if (!isEntitled(name, caller)) await visit(name, caller, token);
    }
  }
  expect(await worldOf(maya)).toEqual(before);

  // The same requests work for the right callers, so the refusals were about who asked.
  for (const name of Object.keys(examples)) {
    for (const [caller, token] of Object.entries({ ...tokens, owner: maya.token })) {
      if (isEntitled(name, caller)) await visit(name, caller, token);
    }
  }
  expect(faults).toEqual([]);
});

test("another customer's photo can't be put on a line, even without their address", async () => {
  const { prescribed } = await setScene(server);
  await expect((await addShopper(server)).pay([prescribed])).rejects.toMatchObject({ status: 404 });
});

test("a socket needs a live customer's token", async () => {
  const { expired, ...dead } = await deadTokens();
  await expect(connectSocket(server, expired)).rejects.toThrow('session_expired');
  for (const token of [...Object.values(dead), STORE_KEY, DELIVERY_KEY]) {
    await expect(connectSocket(server, token)).rejects.toThrow('unauthorized');
  }
});

test('a token just signed out on another server opens no socket', async () => {
  const other = await startTestServer({ place: server.place });
  onTestFinished(other.stop);
  const maya = await server.customer();
  await maya.api.getMe();
  await other.apiWith(maya.token).signOut();
  await expect(connectSocket(server, maya.token)).rejects.toThrow('unauthorized');
});

test('every socket event concerns its own customer alone', async () => {
  const { maya, order } = await setScene(server);
  const other = await addShopper(server);
  const [hers, theirs] = [
    await connectSocket(server, maya.token),
    await connectSocket(server, other.token),
  ];
  const { sockets } = server.context.sockets.sockets;
  const ownEvents = sockets
    .get(hers.socket.id)
    .eventNames()
    .filter((name) => name !== 'error');
  expect(ownEvents, 'every event from a client is tried here').toEqual(['chat:send']);
  expect(await theirs.say(order, 'Hello')).toEqual({ error: 'not_found' });

  const overheard = [];
  theirs.socket.onAny((name, payload) => overheard.push([name, payload]));
  for (const name of ['join', 'subscribe', 'order:status'])
    theirs.socket.emit(name, `customer:${maya.id}`);
  await report(server.storeSystem, order, 'accepted');
  await server.deliverySystem.assignAgent({ ...at(order), body: { agentId: 'a', name: 'Sam' } });
  await server.deliverySystem.reportPosition({ ...at(order), body: { lat: 1, lng: 1 } });
  await hers.say(order, 'Hello');
  for (const name of [
    'order:status',
    'order:changed',
    'agent:position',
    'chat:message',
    'notification',
  ]) {
    await expect.poll(() => hers.heard(name).length, LONG_WAIT).toBe(1);
  }
  // Events keep their order, so any that were sent to this socket arrive before this answer.
  await theirs.say(order, 'Hello');
  expect(overheard).toEqual([]);
});

test("a client can't set a price, a fee, a status or an owner", async () => {
  const [maya, other, shop] = [
    await addShopper(server),
    await addShopper(server),
    await addShop(server),
  ];
  const forged = {
    id: 'mine',
    userId: other.id,
    status: 'delivered',
    paymentState: 'refunded',
    authProvider: 'apple',
    totalMinor: 1,
    subtotalMinor: 1,
    deliveryFeeMinor: 0,
    tipMinor: -500,
  };
  const group = await maya.pay([{ ...basket(shop), ...forged }], forged);
  expect(group).toMatchObject({
    userId: maya.id,
    paymentState: 'paid',
    orders: [
      {
        userId: maya.id,
        status: 'placed',
        subtotalMinor: 1000,
        deliveryFeeMinor: 290,
        tipMinor: 0,
      },
    ],
  });
  const cheap = basket(shop, { lines: [{ ...basket(shop).lines[0], priceMinor: 1 }] });
  await expect(maya.pay([cheap])).rejects.toMatchObject({ code: 'prices_changed' });
  expect(await maya.api.updateMe({ body: forged })).toMatchObject({
    id: maya.id,
    authProvider: 'google',
  });
  expect((await maya.api.addAddress({ body: { ...maya.address, ...forged } })).userId).toBe(
    maya.id,
  );
  expect((await other.api.listAddresses()).items).toHaveLength(1);
});
