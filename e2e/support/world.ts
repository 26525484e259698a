import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { advance as advanceOrder } from '@home-delivery/backend/tests/support/partners';
import { signInByHint } from '@home-delivery/backend/tests/support/sign-in';
import {
  type AddressInput,
  type CheckoutRequest,
  createApi,
  type Order,
  type Product,
  type ProductInput,
  type ProfileChanges,
  type Store,
  type StoreInput,
} from '@home-delivery/core';
import { usualChoices } from '@home-delivery/demo/town/options';
import { DELIVERY_KEY, STORE_KEY } from './demo-server';
import { TIME_ZONE } from './hours';

const KM_PER_DEGREE = 111.195;

/** A degree from every other test's. Making a folder settles a race between processes. */
function claimSpot(data: string) {
  for (let spot = 0; ; spot++) {
    const isNew = mkdirSync(join(data, 'spots', String(spot)), { recursive: true }) !== undefined;
    if (isNew) return { lat: 35 + (spot % 10), lng: -100 + Math.floor(spot / 10) };
  }
}

type StoreOptions = Partial<StoreInput> & { km?: number; products?: Partial<ProductInput>[] };
type TestStore = Store & { products: Product[] };
type OrderOptions = Partial<CheckoutRequest['stores'][number]> & {
  until?: Order['status'];
  paymentMethodId?: string;
};

/** One test's own corner of the map, filled through the public API. */
export function createWorld({ origin, data }: { origin: string; data: string }) {
  const apiWith = (token: string) => createApi({ origin: () => origin, token: () => token });
  const storeSystem = apiWith(STORE_KEY);
  const deliverySystem = apiWith(DELIVERY_KEY);
  const here = claimSpot(data);
  const north = (km: number) => ({ lat: here.lat + km / KM_PER_DEGREE, lng: here.lng });

  /** Always open, `km` to the north, with one product at 1000 unless told otherwise. */
  async function store({
    km = 1,
    products = [{}],
    ...fields
  }: StoreOptions = {}): Promise<TestStore> {
    const params = { id: randomUUID() };
    const defaults = {
      name: 'Corner Market',
      category: 'grocery',
      hours: '24/7',
      timeZone: TIME_ZONE,
      address: '12 Market Street',
      offersTakeaway: true,
      deliveryRadiusKm: 5,
    } as const;
    const body = { ...defaults, ...north(km), ...fields };
    const saved = await storeSystem.putStore({ params, body });
    const usual = { name: 'Oat milk', section: 'Everyday', priceMinor: 1000, currency: 'USD' };
    const items = products.map((product) => ({
      id: randomUUID(),
      prescriptionRequired: false,
      ...usual,
      ...product,
    }));
    await storeSystem.putProducts({ params, body: { items } });
    return { ...saved, products: items.map((item) => ({ ...item, storeId: saved.id }) as Product) };
  }

  const advance = (order: Order, until: Order['status']) =>
    advanceOrder({ storeSystem, deliverySystem }, order, until);

  /** Signed in with a complete profile, and no address yet. The same `hint` is the same person. */
  async function customer({
    hint = randomUUID(),
    ...profile
  }: ProfileChanges & { hint?: string } = {}) {
    const { token } = await signInByHint(origin, hint);
    const api = apiWith(token);
    const details = { name: 'Maya Okafor', phone: '+12025550123', dateOfBirth: '1990-05-17' };
    const { id } = await api.updateMe({ body: { ...details, ...profile } });

    const address = (fields: Partial<AddressInput> = {}) => {
      const home = {
        label: 'Home',
        line: '48 Alder Street',
        postalCode: '97205',
        city: 'Larkfield',
      };
      return api.addAddress({ body: { ...home, ...here, ...fields } });
    };

    /** One of each of the store's products, paid by card and sent to the default address. */
    async function order(
      from: TestStore,
      { until, paymentMethodId = 'test-ok', ...choices }: OrderOptions = {},
    ) {
      const lines = from.products.map(({ id, priceMinor, options }) => ({
        productId: id,
        choices: usualChoices({ options }),
        qty: 1,
        priceMinor,
      }));
      const addressId = (await api.getMe()).defaultAddressId ?? (await address()).id;
      const { orders } = await api.checkout({
        headers: { 'idempotency-key': randomUUID() },
        body: {
          addressId,
          paymentMethodId,
          ageConfirmed: true,
          stores: [{ storeId: from.id, fulfilment: 'standard', lines, ...choices }],
        },
      });
      if (until) await advance(orders[0], until);
      return api.getOrder({ params: { id: orders[0].id } });
    }

    return { id, hint, token, api, address, order };
  }

  return { here, north, storeSystem, deliverySystem, store, advance, customer };
}
export type World = ReturnType<typeof createWorld>;
export type Customer = Awaited<ReturnType<World['customer']>>;
