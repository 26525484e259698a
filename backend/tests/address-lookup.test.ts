import { readFileSync } from 'node:fs';
import { distanceKm } from '@home-delivery/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { addressImporter } from '../src/services/imports/addresses';
import { runImport } from '../src/services/imports/run-import';
import { storeImporter } from '../src/services/imports/stores';
import { scratchFile } from './support/files';
import { hasRealData } from './support/real-data';
import { refusalOf, serverForFile, startTestServer } from './support/server';
import { scoreTown, TOWNS } from './support/typed-addresses';

const server = serverForFile({ settings: { REGION_COUNTRY: 'DE' } });
let api;

const HERE = { lat: 50.01, lng: 8.01 };
const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const csv = (...doors: [string, string, number, number, string?, string?][]) =>
  [
    HEADER,
    ...doors.map(
      ([street, number, lat, lng, code = '55116', city = 'Mainz']) =>
        `${lng},${lat},${number},${street},,${city},,,${code},,`,
    ),
  ].join('\n');
const TOWN = csv(
  ['Hauptstraße', '1', 50.01, 8.01],
  ['Hauptstraße', '2', 50.0102, 8.01],
  ['Hauptstraße', '9', 50.01, 8.014],
  ['Hauptstraße', '12a', 50.0102, 8.015, '', ''],
  ['Hauptstraße', '1', 52.51, 13.41, '10827', 'Berlin'],
  ['Müllerweg', '3-7', 50.02, 8.02],
  ['Berliner Straße', '4', 50.021, 8.021],
  ['Karl-Marx-Allee', '5', 50.022, 8.022],
  ['Straße des 17. Juni', '17', 50.023, 8.023],
  ['RUE DE LA PAIX', '8', 50.024, 8.024],
  ['Calle Mayor', '6', 50.025, 8.025],
  ['улица Ленина', '10', 50.026, 8.026],
);

const importText = (text: string | Buffer, context = server.context) =>
  runImport(addressImporter(context), scratchFile('addresses', text));
const find = async (query) => (await api.findAddresses({ query })).items;
const first = async (q: string) => (await find({ q, ...HERE }))[0];

beforeAll(async () => {
  ({ api } = await server.customer());
});

test('an import counts its addresses, and repeating it changes nothing', async () => {
  expect((await importText(TOWN)).count).toBe(12);
  const before = await server.context.db.read.street.findMany({ orderBy: { id: 'asc' } });
  await importText(TOWN);
  expect(await server.context.db.read.street.findMany({ orderBy: { id: 'asc' } })).toEqual(before);
});

test.each([
  ['Hauptstraße 9', 'Hauptstraße 9', ''],
  ['9 hauptstrasse', 'Hauptstraße 9', ''],
  ['Haupt Str. 9, 2. OG links', 'Hauptstraße 9', '2. OG links'],
  ['Huaptstr 12 A', 'Hauptstraße 12a', ''],
  ['Hauptstrase 9 b 5, 55116 Mainz, Germany', 'Hauptstraße 9', 'b 5'],
  ['Muellerweg 5', 'Müllerweg 3-7', ''],
  ['mullerweg 3-7', 'Müllerweg 3-7', ''],
  ['Berlinerstr. 4', 'Berliner Straße 4', ''],
  ['karl marx allee 5', 'Karl-Marx-Allee 5', ''],
  ['Str. des 17. Juni 17', 'Straße des 17. Juni 17', ''],
  ['Apt 3B, 8 r. paix', 'Rue De La Paix 8', 'Apt 3B'],
  ['C/ Mayor, 6, 3º izq', 'Calle Mayor 6', '3º izq'],
  ['ул. Ленена, д. 10, кв. 4', 'улица Ленина 10', 'кв. 4'],
])('%j finds its door', async (q, line, unit) => {
  expect(await first(q)).toMatchObject({
    line,
    unit,
    postalCode: '55116',
    city: 'Mainz',
    precision: 'door',
  });
});

test('two letters suggest streets, the nearest first, and one letter none', async () => {
  expect(await first('Ha')).toMatchObject({
    line: 'Hauptstraße',
    city: 'Mainz',
    precision: 'street',
  });
  expect((await find({ q: 'Ha', lat: 52.5, lng: 13.4 }))[0].city).toBe('Berlin');
  expect(await find({ q: 'H', ...HERE })).toEqual([]);
});

test('a city or a postal code outweighs nearness', async () => {
  expect((await first('Hauptstr 1')).city).toBe('Mainz');
  expect((await first('Hauptstr 1 Berlin')).city).toBe('Berlin');
  expect((await first('Hauptstr 1, 10827')).city).toBe('Berlin');
  expect((await find({ q: 'Hauptstr 1', postalCode: '10827' }))[0].city).toBe('Berlin');
});

test('an unknown number is placed between its neighbours, and an unknown street is not guessed', async () => {
  expect(await first('Hauptstr 5')).toMatchObject({
    line: 'Hauptstraße 5',
    lat: 50.01,
    lng: 8.012,
    precision: 'street',
  });
  expect(await first('Gartenstraße 9')).toBeUndefined();
});

test('a position gives the doors within 100 m, and a close map their numbers', async () => {
  const near = await find({ lat: 50.0103, lng: 8.01 });
  expect(near.map(({ line }) => line)).toEqual(['Hauptstraße 2', 'Hauptstraße 1']);

  const map = await api.getMap({ query: { bbox: '8.009,50.009,8.011,50.011' } });
  expect(map.houseNumbers.map(({ number }) => number)).toEqual(['1', '2']);
  expect(map.credits).toEqual(['OpenAddresses']);
  expect(await api.getMap({ query: { bbox: '8,50,8.1,50.1' } })).not.toHaveProperty('houseNumbers');
});

test('a query needs a text or a whole position, and any text is answered', async () => {
  expect((await refusalOf(find({}))).status).toBe(400);
  expect((await refusalOf(find({ q: 'Ha', lat: 50 }))).status).toBe(400);
  const piece = fc.oneof(
    fc.constantFrom(' ', ', ', '#', '-', '12', "'", '%', '"', 'str', 'Haupt', '街'),
    fc.string({ unit: 'grapheme-ascii' }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { minLength: 1 }), async (pieces) => {
      expect(await find({ q: `${pieces.join('')}.`, ...HERE })).toBeInstanceOf(Array);
    }),
    { numRuns: 40, seed: 1 },
  );
});

test('a newer file moves its doors and leaves the others', async () => {
  await importText(csv(['Hauptstr.', '9', 50.0105, 8.014]));
  expect(await find({ q: 'Hauptstr 9', ...HERE, limit: 1 })).toMatchObject([{ lat: 50.0105 }]);
  expect((await first('Hauptstr 2')).precision).toBe('door');
});

test('a file that is cut off, or of another kind, is refused whole', async () => {
  await expect(importText(`${csv(['Neuweg', '1', 50, 8])}\n8.1,50.1,2,Neu`)).rejects.toThrow(
    'cut off',
  );
  await expect(importText('name,price\nMilk,2')).rejects.toThrow('LON, LAT, NUMBER, STREET');
  expect(await first('Neuweg 1')).toBeUndefined();
});

describe.skipIf(!hasRealData)('real towns', () => {
  async function serverIn(country: string) {
    const own = await startTestServer({ settings: { REGION_COUNTRY: country } });
    onTestFinished(() => own.stop());
    return own;
  }

  test.each(['Helsinki', 'Queens', 'Seattle', 'Vancouver'] as const)(
    '%s: 95 in 100 typed addresses find their door first',
    async (name) => {
      const town = TOWNS[name];
      const own = await serverIn(town.country);
      await runImport(addressImporter(own.context), town.file);
      const { api } = await own.customer();
      const randoms = fc.sample(fc.noBias(fc.nat(9999)), { seed: 1, numRuns: 40_000 });
      const random = () => (randoms.pop() ?? 0) / 10_000;
      const scores = [
        ...(await scoreTown(town, 15, random, (query) => api.findAddresses({ query }))).values(),
      ];
      const tried = scores.reduce((total, score) => total + score.tried, 0);
      const misses = scores.flatMap((score) => score.misses);
      expect(misses.length / tried, misses.join('\n')).toBeLessThan(0.05);
    },
    60_000,
  );

  test('a cut-off .osm.pbf file is refused', async () => {
    const bytes = readFileSync(TOWNS.Seattle.file);
    await expect(importText(bytes.subarray(0, bytes.length - 9))).rejects.toThrow('cut off');
  });

  test("stores from .osm.pbf have their diets, and the country's order of address", async () => {
    const { context } = await serverIn('US');
    await runImport(storeImporter(context, 3), TOWNS.Seattle.file);
    const stores = await context.db.read.store.findMany({ where: { address: { not: null } } });
    expect(stores.length).toBeGreaterThan(3);
    for (const { address } of stores) expect(address).toMatch(/^\d+ /);
    expect(stores.map(({ tags }) => tags).join()).toMatch(/vegetarian|vegan/);
  });

  test('a stair and a flat follow a Finnish number', async () => {
    const own = await serverIn('FI');
    await runImport(addressImporter(own.context), TOWNS.Helsinki.file);
    const { api } = await own.customer();
    const [door] = (await api.findAddresses({ query: { q: 'Mikonkatu 18 A 5' } })).items;
    expect(door).toMatchObject({
      line: 'Mikonkatu 18',
      unit: 'A 5',
      postalCode: '00100',
      precision: 'door',
    });
    const [swedish] = (await api.findAddresses({ query: { q: 'Mikaelsgatan 18' } })).items;
    expect(distanceKm(door, swedish)).toBe(0);
  });
});
