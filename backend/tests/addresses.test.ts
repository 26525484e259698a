import { MAX_ADDRESSES } from '@home-delivery/core';
import { expect, test } from 'vitest';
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

test('the first address becomes the default, and a second leaves it so', async () => {
  const maya = await server.customer();
  const first = await save(maya);
  const second = await save(maya, { label: 'Work' });

  expect(first).toEqual({ ...home, notes: '', id: expect.any(String), userId: maya.id });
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
