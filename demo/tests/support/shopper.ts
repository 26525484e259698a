import { randomUUID } from 'node:crypto';
import { signInByHint } from '@home-delivery/backend/tests/support/sign-in';
import { expect } from 'vitest';
import { usualChoices } from '../../town/options';
import type { TestDemo } from './demo';

export const HOME = { lat: 45.5207, lng: -122.6888 };

/** A new customer who lives at `HOME`. */
export async function newShopper(demo: TestDemo, name = 'Alex Rivera') {
  const { token } = await signInByHint(demo.url(), randomUUID());
  const api = demo.apiWith(token);
  await api.updateMe({ body: { name, phone: '+12025550123' } });
  const address = await api.addAddress({
    body: {
      label: 'Home',
      line: '48 Alder Street',
      postalCode: '97205',
      city: 'Portland',
      ...HOME,
    },
  });

  /** Orders the best match for "pizza", and returns ways to watch the order. */
  async function order(choices = {}, paymentMethodId = 'test-ok') {
    const { items } = await api.listStores({ query: { ...HOME, q: 'margherita', openNow: true } });
    const { id: storeId, matches } = items.find((store) => store.name === 'Forno Piccolo');
    const [{ id: productId, priceMinor }] = matches;
    const lines = [{ productId, priceMinor, qty: 1, choices: usualChoices(matches[0]) }];
    const group = await api.checkout({
      headers: { 'idempotency-key': randomUUID() },
      body: {
        addressId: address.id,
        paymentMethodId,
        stores: [{ storeId, fulfilment: 'standard', lines, ...choices }],
      },
    });
    const id = group.orders[0]?.id;
    const now = () => api.getOrder({ params: { id } });
    const becomes = (fields) => expect.poll(now, { timeout: 30_000 }).toMatchObject(fields);
    return { id, storeId, group, now, becomes };
  }
  return { api, token, order };
}
