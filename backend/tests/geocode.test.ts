import { readdirSync, readFileSync } from 'node:fs';
import { distanceKm } from '@home-delivery/core';
import fc from 'fast-check';
import pLimit from 'p-limit';
import { beforeAll, describe, expect, test } from 'vitest';
import { openDatabase } from '../src/lib/database/open';
import { geocode } from '../src/services/places/geocode';
import { parseGeoNamesLine } from '../src/services/places/geonames';
import { savePostalCodes } from '../src/services/places/postal-codes';
import { hasRealData, realData } from './support/real-data';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();
let api;

const row = (country, postalCode, city, lat, lng, accuracy = 4) => ({
  country,
  postalCode,
  city,
  lat,
  lng,
  accuracy,
});
const citiesOf = async (query) => (await api.geocode({ query })).items.map(({ city }) => city);

beforeAll(async () => {
  ({ api } = await server.customer());
  await savePostalCodes(server.context, [
    row('NL', '3852', 'Ermelo', 52.3, 5.63),
    row('GB', 'SW1A', 'London', 51.501, -0.1416),
    row('CA', 'K1A', 'Ottawa', 45.42, -75.7),
    row('SE', '114 55', 'Stockholm', 59.33, 18.08),
    row('LV', 'LV-1050', 'Riga', 56.95, 24.11),
    row('BR', '69900-000', 'Rio Branco', -9.97, -67.81),
    row('AT', '6902', 'Bregenz', 47.5, 9.75),
    row('AT', '6941', 'Langenegg', 47.47, 9.9, 1),
    row('AT', '6941', 'Oberlangenegg', 47.48, 9.91, 6),
    row('FJ', '0001', 'Taveuni', -16.8, 179.99),
  ]);
});

test.each([
  ['NL', 'Ermelo', ['3852GC', '3852 GC', ' 3852gc ', 'NL-3852 GC', '3852']],
  [undefined, 'Allston', ['02134', '02134-1001', '021341001', '０２１３４']],
  ['gb', 'London', ['SW1A 1AA', 'sw1a1aa', 'SW1A']],
  ['CA', 'Ottawa', ['K1A 0B1', 'k1a-0b1']],
  ['SE', 'Stockholm', ['11455', '114 55', 'SE-114 55', 'S-11455']],
  ['LV', 'Riga', ['1050', 'LV-1050']],
  ['BR', 'Rio Branco', ['69900-120']],
])('each usual spelling in %s finds %s alone', async (country, city, spellings) => {
  for (const postalCode of spellings) {
    expect(await citiesOf({ postalCode, country }), postalCode).toEqual([city]);
  }
});

test('US codes are built in, and keep their leading zeros', async () => {
  const { items } = await api.geocode({ query: { postalCode: '06902' } });
  expect(items).toMatchObject([{ postalCode: '06902', city: 'Stamford', country: 'US' }]);
  expect(await citiesOf({ postalCode: '6902' })).toEqual([]);
});

test.each(['00000', '--', "'; DROP", '😀'])('the unknown code %s finds nothing', async (code) => {
  expect(await citiesOf({ postalCode: code })).toEqual([]);
});

test('the places of one code come surest first, or nearest first, and in pages', async () => {
  const query = { postalCode: '6941', country: 'AT' };
  expect(await citiesOf(query)).toEqual(['Oberlangenegg', 'Langenegg']);
  expect(await citiesOf({ ...query, lat: 47.4, lng: 9.8 })).toEqual(['Langenegg', 'Oberlangenegg']);

  const { nextCursor: cursor } = await api.geocode({ query: { ...query, limit: 1 } });
  expect(await citiesOf({ ...query, cursor })).toEqual(['Langenegg']);
});

test.each([
  [{ lat: 42.3536, lng: -71.133 }, 'Allston'],
  [{ lat: 52.31, lng: 5.7 }, 'Ermelo'],
  [{ lat: -16.8, lng: -179.99 }, 'Taveuni'],
  [{ lat: 0, lng: -30 }, undefined],
  [{ lat: 90, lng: 0 }, undefined],
])('the place nearest to %j is %s', async (point, city) => {
  expect((await citiesOf(point))[0]).toBe(city);
});

test('the first place by position is the nearest of all', async () => {
  const degrees = fc.integer({ min: 0, max: 3000 }).map((steps) => steps / 10_000);
  const anywhere = fc.record({ lat: degrees.map((d) => d - 40), lng: degrees.map((d) => d + 60) });
  const rows = fc
    .sample(anywhere, 200)
    .map(({ lat, lng }, index) => row('TF', String(index), 'Isle', lat, lng));
  await savePostalCodes(server.context, rows);

  await fc.assert(
    fc.asyncProperty(anywhere, async (point) => {
      const { items } = await geocode(server.context, { ...point, limit: 1 });
      const shortest = Math.min(...rows.map((each) => distanceKm(point, each)));
      expect(distanceKm(point, items[0])).toBeCloseTo(shortest, 3);
    }),
    { numRuns: 40 },
  );
});

test.each([
  [{}, '#/postalCode'],
  [{ lat: 1 }, '#/lng'],
  [{ postalCode: '1', country: 'USA' }, '#/country'],
])('the query %j is refused, naming %s', async (query, pointer) => {
  const problem = await refusalOf(api.geocode({ query }));
  expect(problem).toMatchObject({ status: 400, errors: [{ pointer }] });
});

test('what another process saves is found at once, and saving again moves it', async () => {
  const db = await openDatabase(server.place);
  await savePostalCodes({ db }, [row('US', '10001', 'Chelsea', 40, -73)]);
  await savePostalCodes({ db }, Array(2).fill(row('US', '10001', 'Chelsea', 40.75, -74)));
  await db.close();

  const { items } = await api.geocode({ query: { postalCode: '10001' } });
  expect(items).toMatchObject([{ city: 'Chelsea', lat: 40.75 }]);
});

describe('a GeoNames line', () => {
  const line = (code, lat, lng) => `FI\t${code}\tHelsinki\t\t\t\t\t\t\t${lat}\t${lng}\t6\r`;

  test('gives a place, or nothing when it has no position', () => {
    expect(parseGeoNamesLine(line('00100', 60.17, 24.93))).toEqual(
      row('FI', '00100', 'Helsinki', 60.17, 24.93, 6),
    );
    expect(parseGeoNamesLine(line('00100', '', ''))).toBeNull();
  });

  test.each([
    ['FI,00100,Helsinki', /12 tab-separated columns/],
    [line('', 60, 24), /postal code/],
    [line('00100', 'north', 24), /latitude/],
    [line('00100', 60, 181), /longitude/],
  ])('is refused with its fault: %j', (text, fault) => {
    expect(() => parseGeoNamesLine(text)).toThrow(fault);
  });
});

describe.runIf(hasRealData)("GeoNames' own files", () => {
  const files = hasRealData ? readdirSync(realData('postal-codes')) : [];

  test.each(files.filter((name) => name.endsWith('.txt')))(
    '%s loads, and each of its codes is found',
    async (name) => {
      const lines = readFileSync(realData('postal-codes', name), 'utf8').trimEnd().split('\n');
      const rows = lines.map(parseGeoNamesLine);
      await savePostalCodes(server.context, rows);

      const codes = [...new Set(rows.map(({ postalCode }) => postalCode))];
      const { country } = rows[0];
      const eightAtATime = pLimit(8);
      const found = await Promise.all(
        codes.map((postalCode) =>
          eightAtATime(async () => {
            const { items } = await geocode(server.context, { postalCode, country, limit: 1 });
            return items[0]?.postalCode;
          }),
        ),
      );
      expect(found).toEqual(codes);
    },
  );
});
