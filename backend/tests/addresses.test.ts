import { randomUUID } from 'node:crypto';
import { HANDOVER, MAX_ADDRESSES } from '@home-delivery/core';
import { expect, test } from 'vitest';
import { addShop, addShopper, basket, connectSocket, outcomeOf } from './support/orders';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();

const home = {
  label: 'Home',
  line: '48 Alder Street',
  postalCode: '02134',
  city: 'Allston',
  lat: 42.3535,
  lng: -71.1329,
};

const save = (customer, changes = {}) => customer.api.addAddress({ body: { ...home, ...changes } });
const saved = async (customer) =>
  (await customer.api.listAddresses({ query: { limit: 100 } })).items;
const defaultOf = async ({ id }) =>
  (await server.context.db.read.user.findUniqueOrThrow({ where: { id } })).defaultAddressId;

/** The position of `home` is that of its postal code. */
const unsaid = { unit: '', recipient: null, pinSource: 'postal_code' };

test('the first address becomes the default, and a second leaves it so', async () => {
  const maya = await server.customer();
  const first = await save(maya);
  const second = await save(maya, { label: 'Work' });

  expect(first).toEqual({ ...home, ...unsaid, notes: '', id: expect.any(String), userId: maya.id });
  expect(await saved(maya)).toEqual([first, second]);
  expect(await defaultOf(maya)).toBe(first.id);
});

test('an edit replaces the address and keeps its id', async () => {
  const maya = await server.customer();
  const { id } = await save(maya);
  const body = { ...home, line: ' 7 Rue de l’Église 🏠 ', notes: '<b>Ring twice</b>' };
  await maya.api.updateAddress({ params: { id }, body });

  expect(await saved(maya)).toMatchObject([
    { id, line: '7 Rue de l’Église 🏠', notes: body.notes },
  ]);
});

test('a change leaves the fields that it does not name', async () => {
  const maya = await server.customer();
  const address = await save(maya, { notes: 'Ring twice' });
  const change = (body) => maya.api.changeAddress({ params: address, body });

  expect(await change({})).toEqual(address);
  await Promise.all([change({ label: 'Flat' }), change({ line: '50 Alder Street' })]);
  expect(await saved(maya)).toEqual([{ ...address, label: 'Flat', line: '50 Alder Street' }]);
});

test('a save that is repeated under its key leaves one address, with the latest input', async () => {
  const [maya, noor] = [await server.customer(), await server.customer()];
  const id = randomUUID();
  const saveOnce = ({ api }, changes = {}) =>
    api.addAddress({ headers: { 'idempotency-key': id }, body: { ...home, ...changes } });

  await Promise.all([saveOnce(maya), saveOnce(maya), saveOnce(maya)]);
  const last = await saveOnce(maya, { notes: 'Ring twice' });
  expect(await outcomeOf(saveOnce(noor, { line: '1 Other Road' }))).toBe('idempotency_key_reused');

  expect(last).toEqual({ ...home, ...unsaid, notes: 'Ring twice', id, userId: maya.id });
  expect(await saved(maya)).toEqual([last]);
  expect(await saved(noor)).toEqual([]);
});

test("each change to the profile or an address is told to that customer's devices alone", async () => {
  const [maya, noor] = [await server.customer(), await server.customer()];
  const mayas = await connectSocket(server, maya.token);
  const noors = await connectSocket(server, noor.token);

  const params = await save(maya);
  await maya.api.changeAddress({ params, body: { label: 'Flat' } });
  await maya.api.updateMe({ body: { name: 'Maya Lind' } });
  await maya.api.deleteAddress({ params });

  await expect.poll(() => mayas.heard('account:changed')).toHaveLength(4);
  expect(noors.heard('account:changed')).toEqual([]);
});

test('an order goes only to the address that the customer was shown', async () => {
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  const change = (body) => maya.api.changeAddress({ params: maya.address, body });
  const pay = (expectedAddress, key?: string) =>
    maya.pay([basket(shop)], { paymentMethodId: HANDOVER, expectedAddress }, key);

  const moved = await change({ line: '9 New Road' });
  expect(await outcomeOf(pay(maya.address))).toBe('address_changed');

  await change({ notes: 'Use the side door' });
  const group = await pay(moved, 'once');
  expect(group.orders).toMatchObject([{ address: { line: '9 New Road' } }]);

  await change({ line: '11 New Road' });
  expect((await pay(moved, 'once')).id, 'a repeat still finds its order').toBe(group.id);
});

test('deleting the default promotes the oldest other address, until none is left', async () => {
  const maya = await server.customer();
  const [first, second, third] = [await save(maya), await save(maya), await save(maya)];

  await maya.api.deleteAddress({ params: first });
  expect(await defaultOf(maya)).toBe(second.id);
  await maya.api.deleteAddress({ params: third });
  expect(await defaultOf(maya)).toBe(second.id);
  await maya.api.deleteAddress({ params: second });
  expect(await defaultOf(maya)).toBeNull();
});

test.each([
  ['line', ''],
  ['line', '   '],
  ['label', 'x'.repeat(31)],
  ['notes', 'x'.repeat(201)],
  ['city', 'Nul\0'],
  ['lat', 91],
])('an address is refused by name for its %s: %j', async (field, value) => {
  const problem = await refusalOf(save(await server.customer(), { [field]: value }));
  expect(problem).toMatchObject({ status: 400, errors: [{ pointer: `#/${field}` }] });
});

test("another customer's address can't be seen, changed or deleted", async () => {
  const [maya, noor] = [await server.customer(), await server.customer()];
  const address = await save(maya);
  const params = { id: address.id };

  expect(await saved(noor)).toEqual([]);
  expect((await refusalOf(noor.api.updateAddress({ params, body: home }))).status).toBe(404);
  expect((await refusalOf(noor.api.deleteAddress({ params }))).status).toBe(404);
  expect(await saved(maya)).toEqual([address]);
});

test('saves sent at once stop at the limit, and deletes sent at once leave a default', async () => {
  const maya = await server.customer();
  const outcomes = await Promise.allSettled(
    Array.from({ length: MAX_ADDRESSES + 3 }, () => save(maya)),
  );
  const refusals = outcomes.flatMap((each) => (each.status === 'rejected' ? each.reason.code : []));
  expect(refusals).toEqual(Array(3).fill('too_many_addresses'));

  const addresses = await saved(maya);
  await Promise.all(addresses.slice(0, 8).map((params) => maya.api.deleteAddress({ params })));
  expect(await defaultOf(maya)).toBe(addresses[8].id);
});

test('the list comes a page at a time', async () => {
  const maya = await server.customer();
  for (const label of ['A', 'B', 'C']) await save(maya, { label });
  const first = await maya.api.listAddresses({ query: { limit: 2 } });
  const rest = await maya.api.listAddresses({ query: { cursor: first.nextCursor } });

  expect([...first.items, ...rest.items].map(({ label }) => label)).toEqual(['A', 'B', 'C']);
  expect(rest.nextCursor).toBeNull();
});
