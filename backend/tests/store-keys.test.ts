import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import {
  createStoreKey,
  listStoreKeys,
  resumeStoreKeys,
  revokeStoreKey,
} from '../src/services/accounts/store-keys';
import { markRestored } from '../src/services/restores/restored';
import { perform, readOperations } from './faults/support/operations';
import { setScene } from './faults/support/scene';
import { storeInput } from './support/catalog';
import { addShop, addShopper, at, basket, shopForFile } from './support/orders';
import { refusalOf, startTestServer, type TestServer } from './support/server';
import { readAllTables } from './support/tables';

const { server } = shopForFile();

async function openBusiness(on: TestServer = server) {
  const shop = await addShop(on);
  const key = await createStoreKey(on.context, [shop.id]);
  return { shop, key, api: on.apiWith(key.secret) };
}

async function ownServer(options = {}) {
  const own = await startTestServer(options);
  onTestFinished(own.stop);
  return own;
}

test("a key can do all that the store system does, but for its store's rating", async () => {
  const [{ examples }, operations] = [await setScene(server), await readOperations(server)];
  const storeIds = (await server.context.db.read.store.findMany()).map(({ id }) => id);
  const { secret } = await createStoreKey(server.context, storeIds);
  const pausing = { ...at({ id: storeIds[0] }), body: { paused: true } };
  expect(await server.apiWith(secret).putStore(pausing)).toMatchObject({ paused: true });
  const refused = [];
  for (const [name, example] of Object.entries(examples)) {
    if (example.for !== 'store' && example.for !== 'partners') continue;
    const { status, problem } = await perform(server, operations[name], example, secret);
    if (status >= 400) refused.push([name, status, problem.detail]);
  }
  expect(refused).toEqual([['putStore', 403, expect.stringContaining('priorRating')]]);
  expect(JSON.stringify(await readAllTables(server.context.db))).not.toContain(secret);
});

test("the list and the feed hold only the key's own orders", async () => {
  const [ours, theirs, maya] = [
    await openBusiness(),
    await openBusiness(),
    await addShopper(server),
  ];
  const waiting = ours.api.listEvents({ query: { wait: 30 } });
  const other = await maya.order(basket(theirs.shop));
  const own = await maya.order(basket(ours.shop));
  expect((await waiting).items).toMatchObject([{ orderId: own.id }]);

  const found = async (api, query = {}) =>
    (await api.listPartnerOrders({ query })).items.map(({ id }) => id);
  expect(await found(ours.api)).toEqual([own.id]);
  expect(await found(ours.api, { number: own.number, storeId: ours.shop.id })).toEqual([own.id]);
  expect(await found(ours.api, { number: other.number })).toEqual([]);
  await expect(found(ours.api, { storeId: theirs.shop.id })).rejects.toMatchObject({ status: 404 });
  expect(await found(server.storeSystem, { storeId: theirs.shop.id })).toEqual([other.id]);
  expect(await found(server.storeSystem, { number: other.number })).toEqual([other.id]);
  expect(await found(server.storeSystem, { number: '7' })).toEqual([]);
});

test("another store's product answers as one that doesn't exist, and can't be taken over", async () => {
  const [{ api, shop }, theirs] = [await openBusiness(), await addShop(server)];
  const [{ storeId, ...product }] = theirs.products;
  expect(await refusalOf(api.deleteProduct(at(product)))).toEqual(
    await refusalOf(api.deleteProduct(at({ id: 'nothing' }))),
  );
  const refusal = await refusalOf(api.putProducts({ ...at(shop), body: { items: [product] } }));
  expect(refusal).toMatchObject({ status: 404, code: 'not_found' });
  expect(JSON.stringify(refusal)).not.toMatch(new RegExp(`${storeId}|another store`));
});

test("a key can't open a store, nor shed its reviews by deleting its own and opening it again", async () => {
  const { api, shop } = await openBusiness();
  await api.deleteStore(at(shop));
  for (const store of [shop, { id: 'new' }])
    expect(await refusalOf(api.putStore({ ...at(store), body: storeInput() }))).toMatchObject({
      status: 404,
    });
  await expect(createStoreKey(server.context, [shop.id])).rejects.toThrow('There is no store');
});

test('a revoked key stops on every server, also in a request that is waiting', async () => {
  const { key } = await openBusiness();
  const api = (await ownServer({ place: server.place })).apiWith(key.secret);
  await api.listEvents();
  const waiting = refusalOf(api.listEvents({ query: { wait: 60 } }));
  await sleep(100);
  await revokeStoreKey(server.context, key.id);
  expect(await refusalOf(api.listPartnerOrders())).toMatchObject({ status: 401 });
  expect(await waiting).toMatchObject({ status: 401 });
});

test('after a restore no key works until it is resumed, and a revoked one stays so', async () => {
  const own = await ownServer();
  const [kept, leaked] = [await openBusiness(own), await openBusiness(own)];
  await markRestored(own.context.db);
  expect(await refusalOf(leaked.api.listEvents())).toMatchObject({ code: 'key_on_hold' });

  await revokeStoreKey(own.context, leaked.key.secret);
  await expect(resumeStoreKeys(own.context, [leaked.key.id])).rejects.toThrow('not a key on hold');
  expect(await resumeStoreKeys(own.context)).toBe(1);
  expect(await listStoreKeys(own.context)).toMatchObject([
    { state: 'active', storeIds: [kept.shop.id] },
    { state: 'revoked' },
  ]);
  expect((await kept.api.listEvents()).items).toEqual([]);
});

test("a key has ten times a customer's rate limit, to itself", async () => {
  const own = await ownServer({ settings: { RATE_LIMIT_PER_MINUTE: '1' } });
  const [busy, quiet] = [await openBusiness(own), await openBusiness(own)];
  for (let call = 0; call < 10; call++) await busy.api.listEvents();
  expect(await refusalOf(busy.api.listEvents())).toMatchObject({ status: 429 });
  expect((await quiet.api.listEvents()).items).toEqual([]);
});
