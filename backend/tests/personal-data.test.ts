import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sqliteFile } from '../src/lib/database/sqlite';
import { addCustomerWithHistory } from './support/customer-with-history';
import { postgresUrl } from './support/databases';
import {
  addressAt,
  addShop,
  addShopper,
  at,
  basket,
  connectSocket,
  shopForFile,
  uploadPhoto,
} from './support/orders';
import { refusalOf } from './support/server';
import { readAllTables } from './support/tables';

const { server, gateway } = shopForFile();
const everything = async () => JSON.stringify(await readAllTables(server.context.db));

test('the export holds all that is personal, and after deletion no table holds any of it', async () => {
  const customer = await addCustomerWithHistory(server);
  const exported = await customer.api.exportMe();
  const stored = await everything();
  for (const secret of customer.secrets) {
    expect(stored).toContain(secret);
    expect(JSON.stringify(exported)).toContain(secret);
  }

  const { closed } = await connectSocket(server, customer.token);
  await customer.api.deleteMe();
  await closed;
  expect((await refusalOf(customer.api.getMe())).status).toBe(401);

  const left = await everything();
  const traces = [
    ...customer.secrets,
    customer.id,
    customer.address.id,
    exported.providerUserId,
    '40.123456',
  ];
  expect(traces.filter((trace) => left.includes(trace))).toEqual([]);

  const { api } = await server.customer();
  expect((await api.listReviews(at(customer.pharmacy))).items).toMatchObject([
    { stars: 4, text: '', authorName: null },
  ]);
  expect(await server.storeSystem.getPartnerOrder(at(customer.delivery))).toMatchObject({
    status: 'delivered',
    customerName: null,
  });
});

test('deletion is refused while an order or a payment is open', async () => {
  const [shop, customer] = [await addShop(server), await addShopper(server)];
  const refusal = { status: 409, code: 'account_busy' };

  const group = await customer.pay([basket(shop)], { paymentMethodId: 'test-confirm' });
  expect(await refusalOf(customer.api.deleteMe())).toMatchObject(refusal);
  await customer.api.cancelCheckout(at(group));

  const order = await customer.order(basket(shop));
  expect(await refusalOf(customer.api.deleteMe())).toMatchObject(refusal);
  await customer.api.cancelOrder(at(order));
  await customer.api.deleteMe();
});

test('a refund that is owed still goes out after the account is gone', async () => {
  const customer = await addShopper(server);
  const order = await customer.order(basket(await addShop(server)));
  await server.sweep();
  const balance = gateway.ledger.balanceMinor();
  gateway.misbehave('down');
  await customer.api.cancelOrder(at(order));
  await customer.api.deleteMe();

  gateway.recover();
  server.passMinutes(2);
  await server.sweep();
  expect(gateway.ledger.balanceMinor()).toBe(balance - order.totalMinor);
});

test('the export holds each prescription photo itself', async () => {
  const { api } = await server.customer();
  const photo = await uploadPhoto(api);
  const [{ image }] = (await api.exportMe()).prescriptions;
  const opened = await fetch(image);
  expect({
    contentType: opened.headers.get('content-type'),
    bytes: new Uint8Array(await opened.arrayBuffer()),
  }).toEqual(await api.getPrescription(at(photo)));
});

const isInFiles = (text: string) =>
  readdirSync(server.place.dataDir).some((name) =>
    readFileSync(join(server.place.dataDir, name)).includes(text),
  );

test.skipIf(postgresUrl)("a deleted account is gone from SQLite's files at once", async () => {
  const customer = await addCustomerWithHistory(server);
  const street = 'Wrenfield Hollow';
  await customer.api.addAddress({ body: { ...addressAt(2), line: street } });
  const traces = ['Quillfeather', street, 'gate code is 7731', 'eczema cream'];
  expect(traces.filter(isInFiles)).toEqual(traces);

  await customer.api.deleteMe();
  expect(traces.filter(isInFiles)).toEqual([]);
});

test.skipIf(postgresUrl)('or, if a backup was reading them, after the next sweep', async () => {
  const { api } = await server.customer({ name: 'Ottoline Marchbanks' });
  const backup = new Sqlite(sqliteFile(server.place.dataDir), { readonly: true });
  backup.exec('BEGIN; SELECT * FROM "User"');
  await api.deleteMe();
  backup.exec('COMMIT').close();

  await server.sweep();
  expect(isInFiles('Marchbanks')).toBe(false);
});

test('the gateway is told of a deletion until it has heard, less and less often', async () => {
  const told = vi.spyOn(server.context.gateway!, 'deleteCustomer');
  onTestFinished(() => told.mockRestore());
  const { id, api } = await server.customer();
  const timesTold = () => told.mock.calls.filter(([customer]) => customer === id).length;
  gateway.misbehave('down');
  server.passMinutes(0);
  await api.deleteMe();
  for (let minute = 1; minute <= 8; minute += 1) {
    server.passMinutes(1);
    await server.sweep();
  }
  expect(timesTold()).toBe(5);

  gateway.recover();
  server.passMinutes(8);
  await server.sweep();
  expect(timesTold()).toBe(6);
  expect(await everything()).not.toContain(id);
});

test('after 30 days of silence the last trace of an account goes all the same', async () => {
  const { id, api } = await server.customer();
  gateway.misbehave('down');
  await api.deleteMe();
  expect(await everything()).toContain(id);
  server.passMinutes(31 * 24 * 60);
  await server.sweep();
  expect(await everything()).not.toContain(id);
});
