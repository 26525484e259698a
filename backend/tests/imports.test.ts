import { writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { mapImporter } from '../src/services/imports/map';
import { postalCodeImporter } from '../src/services/imports/postal-codes';
import { productImporter } from '../src/services/imports/products/importer';
import { runImport } from '../src/services/imports/run-import';
import { storeImporter } from '../src/services/imports/stores';
import { addStore } from './support/catalog';
import { scratchFile } from './support/files';
import { hasRealData, realData } from './support/real-data';
import { serverForFile } from './support/server';

const server = serverForFile({ settings: { REGION_COUNTRY: 'FI', REGION_CURRENCY: 'EUR' } });
const read = () => server.context.db.read;

const importProducts = async (content, options = {}) =>
  runImport(await productImporter(server.context), scratchFile('products.csv', content), options);
const importStores = (content) =>
  runImport(storeImporter(server.context, 3), scratchFile('stores', content));
const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

describe('products', () => {
  const HEADER = 'id,storeId,name,section,price,currency,prescriptionRequired';
  const clean = (s) =>
    `${HEADER}\n${s}1,${s},"Crème, 2 dl",Dairy,1234.50,EUR,false\n${s}2,${s},12" pizza,Frozen,4.60,EUR,true\n`;
  const productsOf = (storeId) =>
    read().product.findMany({
      where: { storeId },
      select: { name: true, section: true, priceMinor: true, prescriptionRequired: true },
      orderBy: { id: 'asc' },
    });
  const EXPECTED = [
    { name: 'Crème, 2 dl', section: 'Dairy', priceMinor: 123450, prescriptionRequired: false },
    { name: '12" pizza', section: 'Frozen', priceMinor: 460, prescriptionRequired: true },
  ];

  test.each([
    ['a clean file', clean],
    [
      'a byte-order mark and Windows line ends',
      (s) => `\uFEFF${clean(s).replaceAll('\n', '\r\n')}`,
    ],
    ['UTF-16', (s) => Buffer.from(`\uFEFF${clean(s)}`, 'utf16le')],
    [
      'a title, blank rows and a repeated header',
      (s) => `Price list, January\n\n${clean(s)},,,,,,\n\n${HEADER}\n`,
    ],
    [
      'semicolons, decimal commas, signs, and headings in another case and order',
      (s) =>
        `sep=;\nName;Store ID;ID;PRICE;Section;Currency;prescription_required;Shelf\n` +
        `Crème, 2 dl;${s};${s}1;1 234,50 €;Dairy;eur;no;A\n"12"" pizza"; ${s} ;${s}2;€4,6;Frozen;€;YES;B`,
    ],
  ])('%s gives the same products', async (_, contentFor) => {
    const { id } = await addStore(server);
    await importProducts(contentFor(id));
    expect(await productsOf(id)).toEqual(EXPECTED);
  });

  test('a dry run changes nothing, and neither does a second run', async () => {
    const { id } = await addStore(server);
    expect(await importProducts(clean(id), { dryRun: true })).toMatchObject({
      count: 2,
      counts: null,
    });
    expect(await productsOf(id)).toEqual([]);
    await importProducts(clean(id));
    expect((await importProducts(clean(id))).counts).toEqual({
      created: 0,
      updated: 0,
      unchanged: 2,
    });
  });

  test('a long file is saved as it was checked, even if it changes meanwhile', async () => {
    const { id } = await addStore(server);
    const names = Array.from({ length: 4100 }, (_, number) => `Crème ${number}`);
    const rows = names.map((name, number) => `${id}-${number},${id},${name},Dairy,1,EUR,no\n`);
    const file = scratchFile('products.csv', `${HEADER}\n${rows.join('')}`);
    const saved = [];
    function onProgress(stage, fraction) {
      if (stage === 'Saving' && saved.push(fraction) === 1) writeFileSync(file, '');
    }
    await runImport(await productImporter(server.context), file, { onProgress });

    expect(saved).toEqual([2000 / 4100, 4000 / 4100, 1]);
    expect((await productsOf(id)).map(({ name }) => name).sort()).toEqual(names.sort());
  });

  test('a new price with a blank cell keeps the prescription rule', async () => {
    const { id } = await addStore(server);
    await importProducts(clean(id));
    await importProducts(`${HEADER}\n${id}2,${id},Pills,Frozen,5,EUR,`);
    expect((await productsOf(id))[1]).toMatchObject({
      priceMinor: 500,
      prescriptionRequired: true,
    });
  });

  test.each([
    ['x,STORE,Tea,Drinks,"1,234",EUR,no', /row 4, column price: "1,234" could have a decimal mark/],
    ['x,STORE,Tea,Drinks,2,USD,no', /row 4, column currency: "USD" is not the region's currency/],
    ['x,STORE,,Drinks,2,EUR,no', /row 4, column name: it is empty/],
    [
      'x,STORE,Tea,Drinks,2,EUR,maybe',
      /row 4, column prescriptionRequired: "maybe" is not yes or no/,
    ],
    ['x,nowhere,Tea,Drinks,2,EUR,no', /row 4, column storeId: "nowhere" is no store/],
    ['x,STORE,Tea, green,Drinks,2,EUR,no', /row 4, column 8: there are more cells than headings/],
    ['STORE1,STORE,Tea,Drinks,2,EUR,no', /row 4, column id: \S+ is in an earlier row too/],
    ['x,STORE,"Tea,Drinks,2,EUR,no', /a quote that opens in row 4 is never closed/],
  ])('the row %s is refused by place and cause, and nothing is saved', async (row, message) => {
    const { id } = await addStore(server);
    await expect(importProducts(clean(id) + row.replaceAll('STORE', id))).rejects.toThrow(message);
    expect(await productsOf(id)).toEqual([]);
  });

  test('a file that could be misread is refused', async () => {
    const { id } = await addStore(server);
    await expect(importProducts(Buffer.from(clean(id), 'latin1'))).rejects.toThrow(
      /row 2, column name: this is not UTF-8/,
    );
    await expect(importProducts(clean(id).replace('Required', 'Requierd'))).rejects.toThrow(
      '--column "prescriptionRequierd=prescriptionRequired"',
    );
    await expect(importProducts(clean(id).replace(',price', ',cost'))).rejects.toThrow(
      /the column price is missing/,
    );
  });

  test("another store's product id is refused", async () => {
    const [first, second] = [await addStore(server), await addStore(server)];
    await importProducts(clean(first.id));
    const taken = `${HEADER}\n${first.id}1,${second.id},Tea,Drinks,2,EUR,no`;
    await expect(importProducts(taken)).rejects.toThrow(`is a product of the store ${first.id}`);
  });

  test("prices in another currency than the database's are refused", async () => {
    await importProducts(clean((await addStore(server)).id));
    const { settings } = server.context;
    const inDollars = {
      ...server.context,
      settings: { ...settings, region: { ...settings.region, currency: 'USD' } },
    };
    await expect(productImporter(inDollars)).rejects.toThrow('This database holds prices in EUR');
  });
});

describe('stores', () => {
  const HEADER = 'id;name;category;lat;lng;hours;offersTakeaway;deliveryRadiusKm;tags';
  const place = (id, properties, geometry = { type: 'Point', coordinates: [24.94, 60.17] }) => ({
    type: 'Feature',
    id,
    geometry,
    properties,
  });

  test('a CSV row becomes a store in the zone of its position', async () => {
    await importStores(
      `${HEADER}\ncsv;Kulma;Grocery;60,17;24,94;"Mo-Fr 08:00-20:00; Sa off";1;2,5;organic, local`,
    );
    const { api } = await server.customer();
    expect(await api.getStore({ params: { id: 'csv' } })).toMatchObject({
      category: 'grocery',
      lat: 60.17,
      deliveryRadiusKm: 2.5,
      offersTakeaway: true,
      timeZone: 'Europe/Helsinki',
      tags: ['organic', 'local'],
    });
  });

  test('unreadable hours in CSV are a mistake', async () => {
    await expect(importStores(`${HEADER}\nbad;Kulma;food;60;24;whenever;1;2;`)).rejects.toThrow(
      /row 2, column hours/,
    );
  });

  test('OpenStreetMap places are sorted by their tags, and the report counts the rest', async () => {
    const building = [
      [24, 60],
      [24, 61],
      [25, 61],
      [25, 60],
      [24, 60],
    ];
    const { count, notes } = await importStores(
      collection(
        place('n1', {
          name: 'Apteekki',
          amenity: 'pharmacy',
          opening_hours: '24/7',
          takeaway: 'no',
        }),
        place(
          'a2',
          { name: 'Alko', shop: 'alcohol', opening_hours: 'ask us' },
          { type: 'MultiPolygon', coordinates: [[building]] },
        ),
        place(
          'w1',
          { name: 'Alko', shop: 'alcohol' },
          { type: 'LineString', coordinates: building },
        ),
        place('n3', { name: 'Pubi', amenity: 'pub' }),
        place('n4', { amenity: 'cafe' }),
      ),
    );
    expect(count).toBe(2);
    expect([...notes.keys()].map((note) => note.split(',')[0])).toEqual([
      'closed: unreadable opening hours',
      'skipped: a line',
      'skipped: a bar or pub',
      'skipped: no name',
    ]);
    expect(
      await read().store.findMany({ where: { id: { in: ['a2', 'n1'] } }, orderBy: { id: 'asc' } }),
    ).toMatchObject([
      {
        category: 'alcohol',
        lat: 60.5,
        lng: 24.5,
        hours: '',
        offersTakeaway: true,
        deliveryRadiusKm: 3,
      },
      { category: 'medicine', hours: '24/7', offersTakeaway: false },
    ]);
  });

  test('importing again keeps hours that the partner has since set', async () => {
    const file = collection(place('n5', { name: 'Kahvila', amenity: 'cafe' }));
    await importStores(file);
    await server.storeSystem.putStore({ params: { id: 'n5' }, body: { hours: '24/7' } });
    expect((await importStores(file)).counts.unchanged).toBe(1);
  });

  test('GeoJSON that is cut short, or has no ids, is refused', async () => {
    const cafe = (id) => collection(place(id, { name: 'Kahvila', amenity: 'cafe' }));
    await expect(importStores(cafe('n6').slice(0, -2))).rejects.toThrow('not a whole GeoJSON');
    await expect(importStores(cafe(undefined))).rejects.toThrow('osmium export -u type_id');
    expect(await read().store.count({ where: { id: 'n6' } })).toBe(0);
  });

  test.skipIf(!hasRealData)('central Helsinki imports, with its streets', async () => {
    const stores = await runImport(
      storeImporter(server.context, 3),
      realData('helsinki/places.geojson'),
    );
    expect([stores.count, stores.notes.get('skipped: no name')]).toEqual([396, 6]);
    const map = await runImport(mapImporter(server.context), realData('helsinki/streets.geojson'));
    expect(map.count).toBeGreaterThan(750);
  });
});

test('an imported street is on the map, with its credit', async () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [10.001, 50.001],
      [10.003, 50.003],
    ],
  };
  const street = {
    type: 'Feature',
    geometry,
    properties: { name: 'Mühlweg', highway: 'residential' },
  };
  await runImport(mapImporter(server.context), scratchFile('map.geojson', collection(street)));
  const { api } = await server.customer();
  expect(await api.getMap({ query: { bbox: '10,50,10.005,50.005' } })).toMatchObject({
    features: [{ properties: { kind: 'street', name: 'Mühlweg' } }],
    credits: ['© OpenStreetMap contributors'],
  });
});

test('postal codes are imported whole or not at all', async () => {
  const line = 'FI\t99999\tKorvatunturi\t\t\t\t\t\t\t68.07\t29.31\t4\r\n';
  const importCodes = (content) =>
    runImport(postalCodeImporter(server.context), scratchFile('FI.txt', content));
  const { api } = await server.customer();
  const found = async () =>
    (await api.geocode({ query: { postalCode: '99999' } })).items.map(({ city }) => city);

  await expect(importCodes(`${line}FI\t1`)).rejects.toThrow(/line 2: expected 12/);
  expect(await found()).toEqual([]);
  await importCodes(`\uFEFF${line}`);
  expect(await found()).toEqual(['Korvatunturi']);
});
