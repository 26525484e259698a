import { expect, test } from 'vitest';
import { addShop, addShopper, at, basket, connectSocket, shopForFile } from './support/orders';
import { addSeasonedCustomer } from './support/seasoned-customer';
import { refusalOf } from './support/server';
import { readAllTables } from './support/tables';

const { server, gateway } = shopForFile();
const everything = async () => JSON.stringify(await readAllTables(server.context.db));

test('the export holds all that is personal, and after deletion no table holds any of it', async () => {
  const customer = await addSeasonedCustomer(server);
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
