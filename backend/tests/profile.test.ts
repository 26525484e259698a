import { afterEach, expect, test } from 'vitest';
import { startSession } from '../src/services/accounts/sessions';
import { connectSocket } from './support/orders';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();
afterEach(() => server.setTime());

test.each([
  ['(202) 555-0142', '+12025550142'],
  ['202.555.0142', '+12025550142'],
  ['tel:+1-202-555-0142', '+12025550142'],
  ['\u202a+44 (0)20 7946 0958\u202c', '+442079460958'],
  ['0044 20 7946 0958', '+442079460958'],
  ['２０２５５５０１４２', '+12025550142'],
])('the phone number %s is stored as %s', async (phone, stored) => {
  const { api } = await server.customer();
  expect((await api.updateMe({ body: { phone } })).phone).toBe(stored);
});

test.each([
  ['phone', '555 0142'],
  ['name', '   '],
  ['name', 'a\0b'],
  ['dateOfBirth', '2001-02-29'],
  ['dateOfBirth', '2999-01-01'],
  ['dateOfBirth', '1090-01-01'],
])('a %s of %j is refused by name, and nothing changes', async (field, value) => {
  const { api } = await server.customer();
  const before = await api.getMe();
  const problem = await refusalOf(api.updateMe({ body: { name: 'Changed', [field]: value } }));
  expect(problem).toMatchObject({ status: 400, errors: [{ pointer: `#/${field}` }] });
  expect(await api.getMe()).toEqual(before);
});

test('fields that are left out stay, and a birth date can be removed', async () => {
  const { api } = await server.customer();
  const before = await api.getMe();
  expect(await api.updateMe({ body: { dateOfBirth: null } })).toEqual({
    ...before,
    dateOfBirth: null,
  });
});

test("the default address must be one of the customer's own", async () => {
  const { api } = await server.customer();
  expect((await refusalOf(api.updateMe({ body: { defaultAddressId: 'other' } }))).status).toBe(404);
});

test('one device can sign out another, and nobody else can', async () => {
  const { id, api } = await server.customer();
  const tablet = server.apiWith(
    await server.context.db.write((tx) => startSession(tx, id, 'Tablet', new Date())),
  );
  await tablet.getMe();
  const { items } = await api.listDevices();
  expect(items.map(({ name, current }) => [name, current])).toEqual([
    ['Tablet', false],
    ['Test phone', true],
  ]);

  const params = { id: items[0].id };
  expect((await refusalOf((await server.customer()).api.signOutDevice({ params }))).status).toBe(
    404,
  );
  await api.signOutDevice({ params });
  expect((await refusalOf(tablet.getMe())).status).toBe(401);
});

test('a token stops working at sign-out, and after 90 days unused, and the refusal says which', async () => {
  const [leaving, idle] = [await server.customer(), await server.customer()];
  async function expectRefusal({ api, token }: typeof idle, code: string) {
    await expect(connectSocket(server, token)).rejects.toMatchObject({ data: { code } });
    expect(await refusalOf(api.getMe())).toMatchObject({ status: 401, code });
  }
  await leaving.api.signOut();
  await expectRefusal(leaving, 'unauthorized');

  for (const [days, code] of [
    [91, 'session_expired'],
    [365, 'session_expired'],
    [365, 'unauthorized'],
  ] as const) {
    server.passMinutes(days * 24 * 60);
    await server.sweep();
    await expectRefusal(idle, code);
  }
});

test('tokens are stored only as hashes', async () => {
  const { id, token } = await server.customer();
  const rows = await server.context.db.read.session.findMany({ where: { userId: id } });
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('diets and allergens to avoid are kept until they are sent again, and are exported', async () => {
  const { api } = await server.customer();
  expect(await api.getMe()).toMatchObject({ diets: [], avoidAllergens: [] });

  await api.updateMe({ body: { diets: ['vegan'], avoidAllergens: ['nuts', 'soy', 'nuts'] } });
  await api.updateMe({ body: { name: 'Changed' } });
  const { profile } = await api.exportMe();
  expect(profile).toMatchObject({ diets: ['vegan'], avoidAllergens: ['nuts', 'soy'] });

  const unknown = api.updateMe({ body: { avoidAllergens: ['kryptonite'] } });
  expect(await refusalOf(unknown)).toMatchObject({ status: 400 });
  const cleared = await api.updateMe({ body: { avoidAllergens: [] } });
  expect(cleared).toMatchObject({ diets: ['vegan'], avoidAllergens: [] });
});
