import { describe, expect, test } from 'vitest';
import { resetFeedCursors } from '../src/services/events/feed';
import { kmNorth } from './support/catalog';
import {
  addShop,
  addShopper,
  advance,
  AGENT,
  at,
  basket,
  endOfFeed,
  outcomeOf,
  report,
  shopForFile,
  takeaway,
} from './support/orders';
import { refusalOf } from './support/server';

const { server } = shopForFile();

const setUp = async () => ({ store: await addShop(server), maya: await addShopper(server) });
const idsIn = ({ items }) => items.map(({ id }) => id);

describe('moves', () => {
  test('take a delivery from placed to delivered, each step once and by its own partner', async () => {
    const { store, maya } = await setUp();
    const order = await maya.order(basket(store));
    const byStore = (status) => outcomeOf(report(server.storeSystem, order, status));
    const byAgent = (status) => outcomeOf(report(server.deliverySystem, order, status));

    expect(await byStore('preparing')).toBe('invalid_transition');
    expect(await byAgent('accepted')).toBe('forbidden');
    expect(await Promise.all([byStore('accepted'), byStore('accepted')])).toEqual(['ok', 'ok']);
    expect(await byStore('cancelled')).toBe('invalid_transition');
    expect(await byStore('preparing')).toBe('ok');
    expect(await byStore('ready')).toBe('invalid_transition');
    expect(await byAgent('picked_up_by_agent')).toBe('invalid_transition');
    await server.deliverySystem.assignAgent({ ...at(order), body: AGENT });
    expect(await byAgent('picked_up_by_agent')).toBe('ok');
    expect(await byStore('delivered')).toBe('forbidden');
    expect(await byAgent('delivered')).toBe('ok');

    const { timeline, agentName, etaAt } = await maya.reread(order);
    expect(timeline.map(({ status }) => status).join()).toBe(
      'placed,accepted,preparing,picked_up_by_agent,delivered',
    );
    expect([agentName, etaAt]).toEqual(['Sam', null]);
  });

  test("give an ETA by our estimate, then the store's, then the agent's position", async () => {
    server.setTime('2027-01-06T12:00Z');
    const store = await addShop(server, kmNorth(-0.9));
    const maya = await addShopper(server);
    const order = await maya.order(basket(store));
    const etaOf = async (which) => (await maya.reread(which)).etaAt?.slice(11, 16);

    expect(await etaOf(order)).toBe('12:33');
    expect(await etaOf(await maya.order(basket(store, { fulfilment: 'express' })))).toBe('12:23');
    await report(server.storeSystem, order, { status: 'accepted', readyInMinutes: 5 });
    expect(await etaOf(order)).toBe('12:23');
    await advance(server, order, 'picked_up_by_agent');
    expect(await etaOf(order)).toBe('12:08');
    await server.deliverySystem.reportPosition({ ...at(order), body: kmNorth(0.6) });
    expect(await etaOf(order)).toBe('12:02');
  });
});

describe("a customer's orders", () => {
  test('are listed by tab, newest first, in pages', async () => {
    const { store, maya } = await setUp();
    server.setTime(new Date());
    const ids: string[] = [];
    for (let count = 0; count < 4; count += 1) ids.unshift((await maya.order(basket(store))).id);
    await maya.api.cancelOrder({ params: { id: ids[1]! } });

    const first = await maya.api.listOrders({ query: { tab: 'active', limit: 2 } });
    const second = await maya.api.listOrders({
      query: { tab: 'active', cursor: first.nextCursor! },
    });

    expect([idsIn(first), idsIn(second), second.nextCursor]).toEqual([
      [ids[0], ids[2]],
      [ids[3]],
      null,
    ]);
    expect(idsIn(await maya.api.listOrders({ query: { tab: 'past' } }))).toEqual([ids[1]]);
    expect(idsIn(await maya.api.listOrders())).toEqual(ids);
  });

  test('do not exist for another customer', async () => {
    const { store, maya } = await setUp();
    const order = await maya.order(takeaway(store));
    const { api } = await server.customer();

    const calls = [
      api.getOrder(at(order)),
      api.cancelOrder(at(order)),
      api.listMessages(at(order)),
      api.announceArrival({ ...at(order), body: { state: 'here' } }),
      api.addReview({ ...at(order), body: { stars: 1 } }),
      api.getCheckout({ params: { id: order.groupId } }),
      api.cancelCheckout({ params: { id: order.groupId } }),
    ];
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls.map(() => 'not_found'));
  });

  test('leave a notification for each step and agent message, unread until it is opened', async () => {
    const { store, maya } = await setUp();
    const [order, other] = [await maya.order(basket(store)), await maya.order(basket(store))];
    await report(server.storeSystem, other, { status: 'cancelled', reason: 'We ran out' });
    await server.deliverySystem.sendAgentMessage({ ...at(order), body: { text: 'Which door?' } });
    await maya.api.markNotificationsRead({ body: { orderId: other.id } });

    const first = await maya.api.listNotifications({ query: { limit: 2 } });
    const second = await maya.api.listNotifications({ query: { cursor: first.nextCursor! } });

    expect(first.unread).toBe(2);
    expect([...first.items, ...second.items]).toMatchObject([
      { orderId: order.id, kind: 'message', body: 'Which door?', read: false },
      {
        orderId: other.id,
        title: 'Order cancelled',
        body: 'Corner Grocer: We ran out',
        read: true,
      },
      { orderId: other.id, title: 'Order placed', read: true },
      { orderId: order.id, title: 'Order placed', read: false },
    ]);
  });
});

describe('partners', () => {
  test('each see what their job needs, and nothing personal from a day after the end', async () => {
    const { store, maya } = await setUp();
    const order = await maya.order(basket(store), { tip: { percent: 10 } });
    await server.deliverySystem.sendAgentMessage({ ...at(order), body: { text: 'Hello Maya' } });
    await advance(server, order);
    const views = () =>
      Promise.all(
        [server.storeSystem, server.deliverySystem].map((partner) =>
          partner.getPartnerOrder(at(order)),
        ),
      );

    server.passMinutes(24 * 60 - 1);
    const [ofStore, ofDelivery] = await views();
    expect(ofStore).toMatchObject({
      number: order.number,
      customerName: 'Maya Okafor',
      collectMinor: 0,
      lines: [{ name: 'Whole milk' }],
    });
    expect(JSON.stringify(ofStore)).not.toMatch(/Linden|\+1202|1990-05-17|tipMinor/);
    expect(ofDelivery).toMatchObject({
      address: { notes: 'Ring twice' },
      customerPhone: '+12025550123',
      tipMinor: 100,
    });
    expect(ofDelivery?.lines).toEqual([{ qty: 1 }]);

    server.passMinutes(1);
    const chat = await server.deliverySystem.listAgentMessages(at(order));
    expect(JSON.stringify([await views(), chat])).not.toMatch(/Maya|Linden|\+1202/);
  });

  test('list orders by status, and the delivery system never sees a takeaway', async () => {
    const { store, maya } = await setUp();
    const [delivery, pickup] = [await maya.order(basket(store)), await maya.order(takeaway(store))];
    for (const order of [delivery, pickup]) await advance(server, order, 'preparing');
    const query = { status: 'preparing' } as const;

    expect(idsIn(await server.storeSystem.listPartnerOrders({ query }))).toEqual([
      pickup.id,
      delivery.id,
    ]);
    expect(idsIn(await server.deliverySystem.listPartnerOrders({ query }))).toEqual([delivery.id]);
    expect(await outcomeOf(server.deliverySystem.getPartnerOrder(at(pickup)))).toBe('not_found');
    expect(await outcomeOf(server.deliverySystem.assignAgent({ ...at(pickup), body: AGENT }))).toBe(
      'not_found',
    );
  });
});

describe('the feed', () => {
  test("holds each partner's own events, in order", async () => {
    const { store, maya } = await setUp();
    const after = await endOfFeed(server.storeSystem);
    const [delivery, pickup] = [await maya.order(basket(store)), await maya.order(takeaway(store))];
    await maya.api.announceArrival({ ...at(pickup), body: { state: 'on_my_way' } });
    await server.deliverySystem.sendAgentMessage({ ...at(delivery), body: { text: 'Hello' } });
    const feedOf = async (partner) =>
      (await partner.listEvents({ query: { after } })).items.map(({ type, orderId }) => [
        type,
        orderId,
      ]);

    expect(await feedOf(server.storeSystem)).toEqual([
      ['order:status', delivery.id],
      ['order:status', pickup.id],
      ['order:arrival', pickup.id],
    ]);
    expect(await feedOf(server.deliverySystem)).toEqual([
      ['order:status', delivery.id],
      ['chat:message', delivery.id],
    ]);
  });

  test('wakes a waiting reader, and skips nothing while orders commit side by side', async () => {
    const store = await addShop(server);
    const shoppers = await Promise.all(Array.from({ length: 12 }, () => addShopper(server)));
    let after = await endOfFeed(server.storeSystem);

    const ordering = Promise.all(shoppers.map((shopper) => shopper.order(basket(store))));
    const seen: string[] = [];
    while (seen.length < shoppers.length) {
      const page = await server.storeSystem.listEvents({ query: { after, wait: 60 } });
      expect(page.items).not.toEqual([]);
      seen.push(...page.items.map(({ orderId }) => orderId));
      after = page.nextCursor;
    }

    expect(seen.toSorted()).toEqual((await ordering).map(({ id }) => id).toSorted());
    expect(await server.storeSystem.listEvents({ query: { after, wait: 0.05 } })).toEqual({
      items: [],
      nextCursor: after,
    });
  });

  test('refuses a cursor that is not its own, or is from before a restore', async () => {
    const after = await endOfFeed(server.storeSystem);
    await server.context.db.write(resetFeedCursors);

    expect(await refusalOf(server.storeSystem.listEvents({ query: { after } }))).toMatchObject({
      status: 409,
      code: 'cursor_reset',
    });
    expect(
      (await refusalOf(server.storeSystem.listEvents({ query: { after: '12' } }))).errors,
    ).toMatchObject([{ pointer: '#/after' }]);
    expect(await endOfFeed(server.storeSystem)).not.toBe(after);
  });
});
