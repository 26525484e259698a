import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/lib/database/open';
import { cancelAsOperator } from '../src/services/orders/moves';
import { kmNorth } from './support/catalog';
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
import { startTestServer } from './support/server';

const { server, gateway } = shopForFile();

/** What a socket hears comes after the reply of the call that caused it. */
const eventually = (read: () => unknown) => expect.poll(read, { timeout: 20_000, interval: 10 });

async function setUp(kind = basket) {
  const [store, maya] = [await addShop(server), await addShopper(server)];
  const order = await maya.order(kind(store));
  return { store, maya, order, phone: await connectSocket(server, maya.token) };
}

const anotherServer = (settings = {}) =>
  startTestServer({ place: server.place, settings: { ...gateway.settings, ...settings } });

const postPosition = (order, km: number, moment?: string, via = server) =>
  via.deliverySystem.reportPosition({ ...at(order), body: { ...kmNorth(km), at: moment } });

describe('connecting', () => {
  test.each([undefined, 'no-such-token', { token: 1 }])(
    'is refused with the token %j',
    async (token) => {
      await expect(connectSocket(server, token)).rejects.toThrow('unauthorized');
    },
  );

  test('is limited to 20 sockets for each customer', async () => {
    const { token } = await server.customer();
    const tries = await Promise.allSettled(
      Array.from({ length: 22 }, () => connectSocket(server, token)),
    );
    const refusals = tries.flatMap((each) =>
      each.status === 'rejected' ? each.reason.message : [],
    );
    expect(refusals).toEqual(['too_many_sockets', 'too_many_sockets']);
  });

  test('ends with the session, by sign-out or by expiry', async () => {
    const [maya, noor] = [await server.customer(), await server.customer()];
    const [mayas, noors] = [
      await connectSocket(server, maya.token),
      await connectSocket(server, noor.token),
    ];

    await maya.api.signOut();
    expect(await mayas.closed).toBe('io server disconnect');
    await server.sweep();
    expect(await noors.say({ id: 'none' }, 'Still here')).toEqual({ error: 'not_found' });

    server.passMinutes(91 * 24 * 60);
    await server.sweep();
    expect(await noors.closed).toBe('io server disconnect');
  });
});

describe('status changes', () => {
  test("reach the order's customer, in order, and nobody else", async () => {
    const { order, phone } = await setUp(takeaway);
    const stranger = await connectSocket(server, (await server.customer()).token);

    await advance(server, order, 'ready');

    const { id, pickupCode } = order;
    await eventually(() => phone.heard('order:status')).toEqual(
      ['accepted', 'preparing', 'ready'].map((status) => ({ id, status, pickupCode })),
    );
    await eventually(() => phone.heard('notification').at(-1)).toMatchObject({
      orderId: id,
      title: 'Ready for pickup',
    });
    await stranger.say(order, 'Anything for me?');
    expect(stranger.heard('order:status')).toEqual([]);
  });

  test('made by a command in another process reach the customer and a waiting partner', async () => {
    const { order, phone } = await setUp();
    const after = await endOfFeed(server.storeSystem);
    const waiting = server.storeSystem.listEvents({ query: { after, wait: 60 } });
    const db = await openDatabase(server.place);
    const { settings, clock, log } = server.context;

    await cancelAsOperator({ db, settings, clock, log }, order.id, 'No agent is free');
    await db.close();

    expect((await waiting).items).toMatchObject([{ type: 'order:status', orderId: order.id }]);
    await eventually(() => phone.heard('order:status')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('that were missed are fetched, and never sent again on reconnecting', async () => {
    const { maya, order, phone } = await setUp();
    phone.socket.close();
    await report(server.storeSystem, order, 'accepted');
    await server.deliverySystem.sendAgentMessage({ ...at(order), body: { text: 'Nearly there' } });

    for (let count = 0; count < 3; count += 1) {
      const again = await connectSocket(server, maya.token);
      await again.say(order, '');
      expect([again.heard('order:status'), again.heard('chat:message')]).toEqual([[], []]);
      again.socket.close();
    }

    expect((await maya.reread(order)).status).toBe('accepted');
    expect((await maya.api.listMessages(at(order))).items).toMatchObject([
      { text: 'Nearly there' },
    ]);
  });
});

describe("the agent's position", () => {
  test('is sent on at once, is never from the future, and never goes back in time', async () => {
    server.setTime('2027-01-06T12:00Z');
    const { maya, order, phone } = await setUp();

    await postPosition(order, 0.2, '2027-01-06T11:59:00Z');
    await postPosition(order, 0.1, '2027-01-06T11:58:00Z');
    await postPosition(order, 0.3, '2030-01-01T00:00:00Z');

    const last = { orderId: order.id, ...kmNorth(0.3), at: '2027-01-06T12:00:00.000Z' };
    await eventually(() => phone.heard('agent:position')).toMatchObject([kmNorth(0.2), last]);
    expect((await maya.reread(order)).agentPosition).toEqual(last);
  });

  test('outlasts the server that heard it, and is forgotten when the order closes', async () => {
    const { maya, order } = await setUp();
    const stored = () =>
      server.context.db.read.agentPosition.count({ where: { orderId: order.id } });
    const other = await anotherServer();
    await postPosition(order, 0.4, undefined, other);
    await other.stop();

    await postPosition(order, 0.1, '2020-01-01T00:00:00Z');
    expect(await stored()).toBe(1);
    expect((await maya.reread(order)).agentPosition?.lat).toBeCloseTo(kmNorth(0.4).lat, 9);

    await postPosition(order, 0.9);
    await advance(server, order);
    await server.sweep();
    expect([await stored(), (await maya.reread(order)).agentPosition]).toEqual([0, null]);
    expect(await outcomeOf(postPosition(order, 1))).toBe('order_closed');
  });

  test('that was on its way as the order closed lets no later one through', async () => {
    const { order } = await setUp();
    await advance(server, order);
    const position = { orderId: order.id, ...kmNorth(0.9), at: new Date().toISOString() };
    const { sockets } = server.context;
    for (const hear of sockets.listeners('sightings')) hear([{ userId: order.userId, position }]);

    expect(await outcomeOf(postPosition(order, 1))).toBe('order_closed');
  });
});

describe('chat', () => {
  test('runs both ways from placed, and a repeated clientId stores nothing new', async () => {
    const { order, phone } = await setUp();

    const acks = await Promise.all(
      [1, 2].map(() => phone.say(order, 'Gate code at side door', 'c1')),
    );
    const reply = await server.deliverySystem.sendAgentMessage({
      ...at(order),
      body: { text: 'Thanks' },
    });

    const { items } = await server.deliverySystem.listAgentMessages(at(order));
    expect(items).toMatchObject([
      { senderRole: 'customer', text: 'Gate code at side door' },
      reply,
    ]);
    expect(acks).toEqual([{ message: items[0] }, { message: items[0] }]);
    await eventually(() => phone.heard('chat:message')).toEqual(items);
  });

  test("refuses bad messages, others' orders, takeaways and closed orders", async () => {
    const { store, maya, order, phone } = await setUp();
    const stranger = await connectSocket(server, (await server.customer()).token);
    phone.socket.emit('chat:send');

    for (const text of [' ', 'x'.repeat(501), 'a\0b'])
      expect(await phone.say(order, text)).toEqual({ error: 'invalid' });
    expect(await phone.socket.emitWithAck('chat:send')).toEqual({ error: 'invalid' });
    expect(await stranger.say(order, 'Hello')).toEqual({ error: 'not_found' });
    expect(await phone.say(await maya.order(takeaway(store)), 'Hello')).toEqual({
      error: 'chat_closed',
    });

    const sent = await phone.say(order, 'x'.repeat(500), 'c1');
    await advance(server, order);
    expect(await phone.say(order, 'Hello')).toEqual({ error: 'chat_closed' });
    expect(await phone.say(order, 'x'.repeat(500), 'c1')).toEqual(sent);
  });

  test('has a rate limit of its own', async () => {
    const { maya, order } = await setUp();
    const strict = await anotherServer({ RATE_LIMIT_PER_MINUTE: '10' });
    onTestFinished(() => strict.stop());
    const phone = await connectSocket(strict, maya.token);

    expect(await phone.say(order, 'One')).toHaveProperty('message');
    expect(await phone.say(order, 'Two')).toEqual({ error: 'too_fast' });
  });
});

test.runIf(postgresUrl)('positions and sign-outs cross from one server to another', async () => {
  const { maya, order, phone } = await setUp();
  const other = await anotherServer();
  onTestFinished(() => other.stop());

  await postPosition(order, 0.5, undefined, other);
  await eventually(() => phone.heard('agent:position')).toMatchObject([kmNorth(0.5)]);
  await other.apiWith(maya.token).signOut();
  expect(await phone.closed).toBe('io server disconnect');
});

test.runIf(postgresUrl)(
  'the link between servers comes back after its connection drops',
  async () => {
    const { order, phone } = await setUp();
    const other = await anotherServer();
    onTestFinished(() => other.stop());

    const dropped = await server.context.db.pool!.query(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

    expect(dropped.rowCount).toBe(2);
    await eventually(async () => {
      await postPosition(order, 0.5, undefined, other);
      return phone.heard('agent:position');
    }).not.toEqual([]);
  },
);

test('a stop answers long polls, finishes a checkout under way, and lets sockets reconnect', async () => {
  const stopping = await anotherServer();
  const [store, maya] = [await addShop(stopping), await addShopper(stopping)];
  const phone = await connectSocket(stopping, maya.token);
  const after = await endOfFeed(stopping.deliverySystem);
  const waiting = stopping.deliverySystem.listEvents({ query: { after, wait: 60 } });
  await once(stopping.app.server, 'request');
  gateway.misbehave('slow');
  const paying = maya.pay([takeaway(store)]);
  await eventually(() => gateway.calls.some(({ url }) => url.includes(maya.id))).toBe(true);

  await stopping.stop();

  expect(await waiting).toEqual({ items: [], nextCursor: after });
  expect((await paying).paymentState).toBe('paid');
  expect(await phone.closed).toBe('transport close');
});
