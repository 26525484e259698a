import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { addStore } from './support/catalog';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();

const put = (store, ...items) =>
  server.storeSystem.putProducts({ params: { id: store.id }, body: { items } });

async function productsOf({ id }) {
  const { api } = await server.customer();
  return (await api.listProducts({ params: { id } })).items;
}

describe('a SKU', () => {
  const milk = { sku: '0012', name: 'Milk', section: 'Dairy', priceMinor: 100, currency: 'USD' };

  test('stands in place of an id, and two stores can share it', async () => {
    const [one, other] = [await addStore(server), await addStore(server)];
    const { ids } = await put(one, milk, { ...milk, sku: '12' });
    await put(other, milk);

    expect(await put(one, { sku: '0012', priceMinor: 120 })).toMatchObject({ ids: [ids[0]] });
    expect(await productsOf(one)).toMatchObject([
      { id: ids[0], sku: '0012', priceMinor: 120 },
      { id: ids[1], sku: '12', priceMinor: 100 },
    ]);
    expect(await productsOf(other)).toMatchObject([{ sku: '0012', priceMinor: 100 }]);
  });

  test('belongs to one product of a store', async () => {
    const store = await addStore(server, { products: ['Tea', 'Rice'] });
    const [tea, rice] = store.products.map(({ id }) => ({ id, sku: 'A' }));
    expect(await refusalOf(put(store, tea, rice))).toMatchObject({ code: 'sku_taken' });
    await put(store, tea);
    expect(await refusalOf(put(store, rice))).toMatchObject({ status: 409, code: 'sku_taken' });
    expect(await refusalOf(put(store, { ...milk, sku: undefined }))).toMatchObject({ status: 400 });
  });
});

describe('a photo', () => {
  async function upload({ id }, background) {
    const bytes = await sharp({ create: { width: 3000, height: 1500, channels: 3, background } })
      .withExif({ IFD0: { Artist: 'Shopkeeper' } })
      .jpeg()
      .toBuffer();
    const file = { bytes, contentType: 'image/jpeg' };
    return (await server.storeSystem.putProductPhoto({ params: { id }, file })).imageUrl;
  }
  const statusOf = async (url) => (await fetch(server.origin + url)).status;

  test('is served small, without metadata, for any cache to keep', async () => {
    const store = await addStore(server, { products: ['Tea'] });
    const imageUrl = await upload(store.products[0], 'red');
    expect(await productsOf(store)).toMatchObject([{ imageUrl }]);

    const reply = await fetch(server.origin + imageUrl);
    expect(reply.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    const { width, height, exif } = await sharp(await reply.arrayBuffer()).metadata();
    expect([width, height, exif]).toEqual([1000, 500, undefined]);
  });

  test('goes when it is replaced or cleared, and with its product', async () => {
    const store = await addStore(server, { products: ['Tea', 'Rice'] });
    const [tea, rice] = store.products;
    const urls = [await upload(tea, 'red'), await upload(tea, 'blue'), await upload(rice, 'blue')];
    expect(await Promise.all(urls.map(statusOf))).toEqual([404, 200, 200]);

    await put(store, { id: tea.id, imageUrl: null });
    await server.storeSystem.deleteProduct({ params: { id: rice.id } });
    expect(await Promise.all(urls.map(statusOf))).toEqual([404, 404, 404]);
    expect(await refusalOf(upload(rice, 'red'))).toMatchObject({ status: 404 });
  });
});
