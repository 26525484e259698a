import { checkoutBodySchema } from '@home-delivery/core';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { jsonStream } from '../src/lib/json-stream';
import { type Priority, RequestQueue } from '../src/middleware/request-queue';
import { writeCatalog } from '../src/services/catalog/changes';
import { checkOut } from '../src/services/checkout/checkout';
import {
  addShop,
  addShopper,
  at,
  basket,
  outcomeOf,
  report,
  shopForFile,
  takeaway,
} from './support/orders';

describe('the request queue', () => {
  /** Each request is its own priority. Returns what became of them, in order. */
  function simulate(turns: { ms: number; arrive?: Priority[]; hasRoom?: boolean }[]) {
    const queue = new RequestQueue<Priority>();
    const outcomes = turns.map(({ ms, arrive = [], hasRoom = true }) => {
      for (const priority of arrive) queue.add(priority, priority);
      return queue.turn(ms, { hasRoom });
    });
    const count = (kind: 'started' | 'refused', priority: Priority) =>
      outcomes.flatMap((outcome) => outcome[kind]).filter((each) => each === priority).length;
    return { queue, count };
  }
  const many = <Item>(length: number, item: Item) => Array.from({ length }, () => item);
  const browsing = (length: number) => many<Priority>(length, 'browsing');

  test.each([
    [
      'a burst that clears within a second',
      [{ ms: 0, arrive: browsing(400) }, ...many(400, { ms: 2 })],
    ],
    [
      'fifty requests on a slow machine',
      [{ ms: 0, arrive: browsing(50) }, ...many(50, { ms: 90 })],
    ],
    ['one long pause', [{ ms: 0, arrive: browsing(100) }, { ms: 30_000 }, ...many(100, { ms: 2 })]],
    [
      'a few slow clients',
      [{ ms: 0, arrive: browsing(20) }, ...many(500, { ms: 400, arrive: browsing(1) })],
    ],
  ])('refuses nothing in %s', (_name, turns) => {
    const { queue, count } = simulate(turns);
    expect([count('refused', 'browsing'), queue.isOverloaded]).toEqual([0, false]);
  });

  const flood = many(500, { ms: 10, arrive: browsing(10) });

  test('past capacity it refuses browsing, and still serves some', () => {
    const { queue, count } = simulate(flood);
    expect(queue.isOverloaded).toBe(true);
    expect(count('started', 'browsing')).toBe(500);
    expect(queue.length).toBeLessThanOrEqual(100);
  });

  test('checkouts and essential requests go before the flood', () => {
    const arrive: Priority[] = [...browsing(10), 'essential', 'checkout'];
    const { count } = simulate([...flood, ...many(50, { ms: 10, arrive })]);
    expect([count('started', 'essential'), count('started', 'checkout')]).toEqual([50, 50]);
    expect(count('started', 'browsing')).toBe(500);
  });

  test('too many checkouts are refused too, but nothing essential', () => {
    const arrive = [...many<Priority>(5, 'checkout'), ...many<Priority>(5, 'essential')];
    const { count } = simulate(many(500, { ms: 10, arrive }));
    expect(count('refused', 'checkout')).toBeGreaterThan(1800);
    expect(count('refused', 'essential')).toBe(0);
  });

  test('overload ends by itself', () => {
    expect(simulate([...flood, ...many(250, { ms: 10 })]).queue.isOverloaded).toBe(false);
  });
});

describe('a server', () => {
  const { server, gateway } = shopForFile();
  afterEach(() => void vi.restoreAllMocks());

  const bodyFor = (shop) => ({ paymentMethodId: 'test-ok', stores: [takeaway(shop)] });

  /** Holds a transaction open until the returned function is called. */
  async function hold(write: (work: (tx) => Promise<void>) => Promise<void>, lock?: string) {
    let release!: () => void;
    await new Promise<void>((holding) => {
      void write(async (tx) => {
        if (lock) await tx.lock(lock);
        holding();
        await new Promise<void>((resolve) => (release = resolve));
      });
    });
    return release;
  }

  test('sheds browsing and says so in its health, while passes and status reports go on', async () => {
    const [shop, maya] = [await addShop(server), await addShopper(server)];
    const [order] = (await maya.pay([basket(shop)])).orders;
    const backlog = vi.spyOn(server.context.db, 'backlog').mockReturnValue(Infinity);
    const browse = () => server.app.inject(`/api/stores/${shop.id}`);

    for (const reply of await Promise.all(Array.from({ length: 120 }, browse))) {
      expect([reply.statusCode, reply.headers['retry-after']]).toEqual([503, '2']);
    }
    expect(await outcomeOf(server.stranger.getHealth())).toBe('overloaded');
    expect(await server.stranger.getLiveness()).toEqual({ status: 'ok' });
    await report(server.storeSystem, order!, 'accepted');
    expect(await maya.api.getOrder(at(order!))).toMatchObject({ status: 'accepted' });

    backlog.mockRestore();
    await vi.waitFor(() => server.stranger.getHealth(), 20_000);
    expect(await maya.api.getStore(at(shop))).toMatchObject({ id: shop.id });
  });

  test('does not charge a checkout whose client is about to give up, and keeps its key free', async () => {
    const [shop, maya] = [await addShop(server), await addShopper(server)];
    const body = checkoutBodySchema.parse(bodyFor(shop));
    const charges = gateway.ledger.charges().length;
    const late = { key: 'key', returnUrl: '', timeLeftMs: () => 1000 };
    await expect(checkOut(server.context, maya.id, body, late)).rejects.toMatchObject({
      code: 'overloaded',
    });
    expect(gateway.ledger.charges()).toHaveLength(charges);
    expect(await maya.pay([basket(shop)], {}, 'key')).toMatchObject({ paymentState: 'paid' });
  });

  test('does not charge a checkout whose client has gone', async () => {
    const [shop, maya] = [await addShop(server), await addShopper(server)];
    const { db } = server.context;
    const release = await hold(db.write, `user:${maya.id}`);
    const write = vi.spyOn(db, 'write');
    const hungUp = new Promise((resolve) => {
      server.app.server.once('request', (_request, reply) => reply.once('close', resolve));
    });

    const leaving = new AbortController();
    const request = { headers: { 'idempotency-key': 'key' }, body: bodyFor(shop) };
    maya.api.checkout(request, { signal: leaving.signal }).catch(() => null);
    await vi.waitFor(() => expect(write).toHaveBeenCalled(), 20_000);
    leaving.abort();
    await hungUp;
    release();
    await expect(write.mock.results[0]!.value).rejects.toMatchObject({ code: 'overloaded' });
    expect(await db.read.checkoutGroup.count({ where: { userId: maya.id } })).toBe(0);
  });

  test('writes an export a piece at a time, as the same JSON', async () => {
    const long = {
      empty: [],
      none: undefined,
      at: new Date(0),
      rows: new Array(9).fill('é'.repeat(1e5)),
    };
    const pieces: Buffer[] = [];
    for await (const piece of jsonStream(long)) pieces.push(piece);
    expect(Buffer.concat(pieces).toString()).toBe(JSON.stringify(long));

    const [shop, maya] = [await addShop(server), await addShopper(server)];
    const { id } = await maya.order(basket(shop));
    expect(await maya.api.exportMe()).toMatchObject({ orders: [{ id }], checkouts: [{}] });
  });

  test('takes long product lists in turn, and deletes their store', async () => {
    const shop = await addShop(server);
    const list = (aisle: string) =>
      Array.from({ length: 1100 }, (_, number) => ({
        ...{
          id: `${shop.id}-${aisle}${number}`,
          sku: aisle + number,
          name: 'Oats',
          section: aisle,
        },
        ...{ priceMinor: 100, currency: 'USD' },
      }));
    await Promise.all(
      ['a', 'b'].map((aisle) =>
        server.storeSystem.putProducts(
          { ...at(shop), body: { items: list(aisle) } },
          { timeout: 60_000 },
        ),
      ),
    );
    const count = () => server.context.db.read.product.count({ where: { storeId: shop.id } });
    expect(await count()).toBe(2201);
    await server.storeSystem.deleteStore(at(shop));
    expect(await count()).toBe(0);
  });

  test('lets the event loop turn between queued writes', async () => {
    let hasTurned = false;
    setImmediate(() => (hasTurned = true));
    const write = () => server.context.db.write(() => Promise.resolve(hasTurned));
    expect(await Promise.all([write(), write(), write()])).toContain(true);
  });

  test('keeps waiting catalogue writes away from the connections', async () => {
    const release = await hold((work) => writeCatalog(server.context, work));
    const write = vi.spyOn(server.context.db, 'write');
    const waiting = Array.from({ length: 30 }, () => writeCatalog(server.context, vi.fn()));
    await server.stranger.getHealth();
    expect(write).not.toHaveBeenCalled();
    release();
    await Promise.all(waiting);
    expect(write).toHaveBeenCalledTimes(30);
  });
});
