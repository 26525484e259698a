import { expect, onTestFinished, test } from 'vitest';
import { addressAt, addShop, addShopper, basket, shopForFile } from './support/orders';
import { refusalOf, startTestServer } from './support/server';

const { server } = shopForFile();

const recipient = { name: 'Noor Haddad', phone: '(202) 555-0188' };
const forNoor = { ...addressAt(1), unit: 'Apt 3B', recipient };

test('the agent gets the unit and the recipient, and the store the customer', async () => {
  const [maya, shop] = [await addShopper(server), await addShop(server)];
  const { id: addressId } = await maya.api.addAddress({ body: forNoor });
  const params = { id: (await maya.order(basket(shop), { addressId })).id };

  expect(await server.deliverySystem.getPartnerOrder({ params })).toMatchObject({
    customerName: 'Noor Haddad',
    customerPhone: '+12025550188',
    address: { unit: 'Apt 3B' },
  });
  expect(JSON.stringify(await server.storeSystem.getPartnerOrder({ params }))).not.toContain(
    'Noor',
  );
  expect(JSON.stringify(await maya.api.exportMe())).toContain('+12025550188');
});

test('an age-restricted order goes only to the customer', async () => {
  const [maya, shop] = [await addShopper(server), await addShop(server, { category: 'alcohol' })];
  const { id: addressId } = await maya.api.addAddress({ body: forNoor });
  const given = { addressId, ageConfirmed: true };
  expect((await refusalOf(maya.order(basket(shop), given))).code).toBe('recipient_not_allowed');

  const { id } = await maya.order(basket(shop), { ...given, handToCustomer: true });
  expect(await server.deliverySystem.getPartnerOrder({ params: { id } })).toMatchObject({
    customerName: 'Maya Okafor',
    address: { recipient: null },
  });
});

test("a recipient's phone number must be a real one", async () => {
  const { api } = await server.customer();
  const body = { ...forNoor, recipient: { ...recipient, phone: '123' } };
  expect((await refusalOf(api.addAddress({ body }))).errors[0].pointer).toBe('#/recipient/phone');
});

test('a pin that moves loses its source, unless the new one is given', async () => {
  const { api } = await server.customer();
  const { id, lat } = await api.addAddress({ body: { ...addressAt(1), pinSource: 'door' } });
  const sourceAfter = async (body) => (await api.changeAddress({ params: { id }, body })).pinSource;

  expect(await sourceAfter({ notes: 'Knock' })).toBe('door');
  expect(await sourceAfter({ lat: lat + 0.001, pinSource: 'hand' })).toBe('hand');
  expect(await sourceAfter({ lat: lat + 0.002 })).toBeNull();
});

test.each([
  ['US', true, 'required', ['line', 'unit', 'city', 'postalCode']],
  ['FI', false, 'required', ['line', 'unit', 'postalCode', 'city']],
  ['IE', true, 'optional', ['line', 'unit', 'city', 'postalCode']],
  ['AE', true, 'none', ['line', 'unit', 'city']],
  ['QA', false, 'none', ['line', 'unit', 'city']],
])(
  '%s has its own format and rule for postal codes',
  async (country, numberFirst, postalCode, fields) => {
    const own = await startTestServer({ settings: { REGION_COUNTRY: country } });
    onTestFinished(() => own.stop());
    const { api } = await own.customer();

    expect((await api.getConfig()).addressFormat).toEqual({ numberFirst, postalCode, fields });
    const saving = api.addAddress({ body: { ...addressAt(1), postalCode: '' } });
    expect(
      await saving.then(
        () => true,
        () => false,
      ),
    ).toBe(postalCode !== 'required');
  },
);
