import { expect, onTestFinished, test, vi } from 'vitest';
import { createStoreKey, revokeStoreKey } from '../src/services/accounts/store-keys';
import { addShop, addShopper, basket, shopForFile } from './support/orders';
import { startTestServer, STORE_KEY } from './support/server';

const METRICS_KEY = 'metrics-key-for-tests-0123456789';
const { server, gateway } = shopForFile({ METRICS_KEY });

const scrape = ({ origin } = server, key = METRICS_KEY) =>
  fetch(`${origin}/api/metrics`, { headers: { authorization: `Bearer ${key}` } });

async function readMetrics(on = server) {
  const samples = (await (await scrape(on)).text()).matchAll(/^(?:home_delivery_)?(\w.*) (\S+)$/gm);
  return Object.fromEntries([...samples].map(([, name, value]) => [name, Number(value)]));
}

test('metrics are for the bearer of their key, and absent without one', async () => {
  expect((await scrape()).headers.get('content-type')).toContain('text/plain');
  for (const key of ['', STORE_KEY]) expect((await scrape(server, key)).status).toBe(401);
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  expect((await scrape(plain)).status).toBe(404);
});

test('a silent store and a failing gateway show in the metrics and the log', async () => {
  const warn = vi.spyOn(server.context.log, 'warn');
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  const order = await maya.order(basket(shop));
  await maya.reread(order);
  gateway.misbehave('down');
  server.passMinutes(16);
  await server.sweep();
  await maya.pay([basket(shop)]);
  server.passMinutes(1);

  const metrics = await readMetrics();
  expect(metrics).toMatchObject({
    'orders{status="placed"}': 0,
    'orders{status="cancelled"}': 1,
    order_timeouts_total: 1,
    pending_charges: 1,
    'owed_refunds{state="pending"}': 1,
    'owed_refund_age_seconds{state="pending"}': 60,
    'request_duration_seconds_count{method="GET",route="/api/orders/:id",status="200"}': 1,
    nodejs_eventloop_lag_p99_seconds: expect.any(Number),
  });
  expect(JSON.stringify(metrics)).not.toContain(order.id);
  expect(warn).toHaveBeenCalledWith(
    { storeId: shop.id, orderId: order.id },
    'a store did not answer an order',
  );
  expect(warn).toHaveBeenCalledWith(expect.anything(), 'no answer from the gateway');
});

test("a feed's lag is the age of its oldest unhandled event, on every server", async () => {
  const other = await startTestServer({ place: server.place, settings: { METRICS_KEY } });
  onTestFinished(other.stop);
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  const key = await createStoreKey(server.context, [shop.id]);
  const lag = async () =>
    (await readMetrics())[`feed_lag_seconds{feed="${key.id}",stores="${shop.id}"}`];
  const api = other.apiWith(key.secret);
  async function readFeed(after?: string) {
    const { nextCursor } = await api.listEvents({ query: { after } });
    await other.context.feedReaders.save();
    return nextCursor;
  }

  server.passMinutes(0);
  await maya.order(basket(shop));
  server.passMinutes(5);
  const cursor = await readFeed();
  expect(await lag()).toBe(300);
  await readFeed(cursor);
  expect(await lag()).toBe(0);
  await revokeStoreKey(server.context, key.id);
  expect(await lag()).toBeUndefined();
});
