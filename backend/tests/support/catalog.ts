import { EARTH_RADIUS_KM, type ProductInput, type StoreInput } from '@home-delivery/core';
import { newId } from '../../src/lib/ids';
import type { TestServer } from './server';

/** In Manhattan, so stores here keep New York's time. */
export const CENTRE = { lat: 40.75, lng: -73.99 };

export const kmNorth = (km: number, from = CENTRE) => ({
  lat: from.lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI),
  lng: from.lng,
});

export const storeInput = (given: Partial<StoreInput> = {}): StoreInput => ({
  name: 'Corner Grocer',
  category: 'grocery',
  ...CENTRE,
  hours: '24/7',
  offersTakeaway: true,
  deliveryRadiusKm: 5,
  ...given,
});

type GivenProduct = string | Partial<ProductInput>;

export const productInput = ({ settings }: TestServer['context'], given: GivenProduct) => ({
  id: newId(),
  name: 'Whole milk',
  section: 'Everyday',
  priceMinor: 1000,
  currency: settings.region.currency,
  prescriptionRequired: false,
  ...(typeof given === 'string' ? { name: given } : given),
});

/** Adds products, each given by its name or by the fields that matter, and returns them in full. */
export async function addProducts(server: TestServer, storeId: string, given: GivenProduct[]) {
  const items = given.map((product) => productInput(server.context, product));
  await server.storeSystem.putProducts({ params: { id: storeId }, body: { items } });
  return items.map((item) => ({ ...item, storeId }));
}

/** A grocery at the centre that is always open, added as a partner would. */
export async function addStore(
  server: TestServer,
  {
    id = newId(),
    products = [],
    ...given
  }: Partial<StoreInput> & { id?: string; products?: GivenProduct[] } = {},
) {
  const store = await server.storeSystem.putStore({ params: { id }, body: storeInput(given) });
  return { ...store, products: products.length > 0 ? await addProducts(server, id, products) : [] };
}
