import { describe, expect, test } from 'vitest';
import { mapImporter } from '../src/services/imports/map';
import { runImport } from '../src/services/imports/run-import';
import { storeImporter } from '../src/services/imports/stores';
import { scratchFile } from './support/files';
import { serverForFile } from './support/server';

const server = serverForFile({ settings: { REGION_COUNTRY: 'FI', REGION_CURRENCY: 'EUR' } });
const fileOf = (features) => scratchFile('town.geojson', JSON.stringify({ features }));

describe('stores from a newer OpenStreetMap', () => {
  const importCafe = (id, tags = {}, radiusKm = 3) => {
    const properties = { name: 'Kahvila', amenity: 'cafe', opening_hours: '24/7', ...tags };
    const geometry = { type: 'Point', coordinates: [24.94, 60.17] };
    return runImport(
      storeImporter(server.context, radiusKm),
      fileOf([{ id, geometry, properties }]),
    );
  };
  const putStore = (id, body) => server.storeSystem.putStore({ params: { id }, body });
  const stored = (id) => server.context.db.read.store.findUnique({ where: { id } });
  const hours = 'Mo-Fr 08:00-16:00';

  test('follow the map, except in what the partner has said', async () => {
    await importCafe('n1', { phone: '09 123' });
    await putStore('n1', { hours, deliveryRadiusKm: 1, category: 'food' });
    const { examples } = await importCafe(
      'n1',
      { name: 'Leipomo', amenity: '', shop: 'bakery' },
      5,
    );
    expect(await stored('n1')).toMatchObject({
      name: 'Leipomo',
      phone: null,
      category: 'food',
      hours,
      deliveryRadiusKm: 1,
    });
    expect([...examples.values()]).toEqual([['n1: category, hours, deliveryRadiusKm']]);
  });

  test('stay away once the partner has removed them', async () => {
    await importCafe('n2');
    await server.storeSystem.deleteStore({ params: { id: 'n2' } });
    expect((await importCafe('n2')).notes.get('skipped: removed by its partner')).toBe(1);
    expect(await stored('n2')).toBeNull();
  });

  test('keep whatever differs, if they were stored with no record of who set it', async () => {
    await importCafe('n3');
    await server.context.db.write((tx) =>
      tx.store.update({ where: { id: 'n3' }, data: { hours, mapFields: null } }),
    );
    await importCafe('n3');
    await importCafe('n3', { name: 'Uusi' });
    expect(await stored('n3')).toMatchObject({ name: 'Uusi', hours });
  });
});

describe('a newer map', () => {
  /** Corners are in thousandths of a degree from `lng`, 50. */
  const mapAt = (lng) => ({
    line: (name, corners, { id, ...tags } = {}) => ({
      id,
      properties: { name, highway: 'residential', ...tags },
      geometry: {
        type: 'LineString',
        coordinates: corners.map(([x, y]) => [lng + x / 1000, 50 + y / 1000]),
      },
    }),
    async names(...features) {
      await runImport(mapImporter(server.context), fileOf(features));
      const where = { west: { gte: lng, lt: lng + 1 } };
      return (await server.context.db.read.mapShape.findMany({ where }))
        .map(({ name }) => name)
        .sort();
    },
  });

  test('replaces changed streets and drops vanished ones, but only in its own area', async () => {
    const { line, names } = mapAt(10);
    const west = line('West', [
      [0, 0],
      [0, 4],
    ]);
    const east = line('East', [
      [4, 0],
      [4, 4],
    ]);
    const highway = line('Highway', [
      [2, 2],
      [21, 2],
    ]);
    await names(
      line('Next town', [
        [20, 1],
        [22, 3],
      ]),
    );
    await names(
      west,
      east,
      highway,
      line('Bent', [
        [0, 1],
        [4, 1],
      ]),
      line('Gone', [
        [1, 2],
        [3, 3],
      ]),
    );
    await names(
      line(
        'Brook',
        [
          [1, 1],
          [3, 3],
        ],
        { highway: '', waterway: 'stream' },
      ),
    );

    expect(
      await names(
        west,
        east,
        highway,
        line('Bent', [
          [0, 1],
          [2, 2],
          [4, 1],
        ]),
      ),
    ).toEqual(['Bent', 'Brook', 'East', 'Highway', 'Next town', 'West']);
  });

  test('knows a street that has moved by its id', async () => {
    const { line, names } = mapAt(12);
    await names(
      line(
        'Old',
        [
          [0, 0],
          [4, 0],
        ],
        { id: 'w1' },
      ),
    );
    expect(
      await names(
        line(
          'New',
          [
            [0, 1],
            [4, 1],
          ],
          { id: 'w1' },
        ),
      ),
    ).toEqual(['New']);
  });
});
