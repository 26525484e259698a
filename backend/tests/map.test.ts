import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { cellOf, cellsFor } from '../src/services/places/grid';
import { hasMap, saveMapFeatures } from '../src/services/places/map-features';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();
let api;

const line = (kind, name, ...coordinates) => ({
  geometry: { type: 'LineString', coordinates },
  properties: { kind, name },
});
const square = (kind, name, lng, lat, size) => ({
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [lng, lat],
        [lng + size, lat],
        [lng + size, lat + size],
        [lng, lat + size],
        [lng, lat],
      ],
    ],
  },
  properties: { kind, name },
});

const bends = Array.from({ length: 200 }, (_, step) => [10 + step / 1e4, 50 + (step % 2) / 1e5]);
const town = [
  line('major', 'Ring Road', ...bends),
  line('street', 'Alder Street', [10, 50.001], [10.002, 50.001]),
  line('path', 'Towpath', [10, 50.002], [10.001, 50.002]),
  square('park', 'Linden Park', 10.001, 50.001, 0.003),
  square('building', 'Mill', 10.0005, 50.0005, 0.0001),
];

const around = (size) => [10 - size / 2, 50 - size / 2, 10 + size / 2, 50 + size / 2].join();
const mapOf = (bbox) => api.getMap({ query: { bbox } });
const namesIn = async (bbox) =>
  (await mapOf(bbox)).features.map(({ properties }) => properties.name).sort();

beforeAll(async () => {
  ({ api } = await server.customer());
});

test('a server without a map says so, and answers with an empty one', async () => {
  expect(await hasMap(server.context)).toBe(false);
  expect(await api.getMapStart()).toEqual({ center: null });
  expect(await mapOf(around(1))).toEqual({ type: 'FeatureCollection', features: [], credits: [] });
});

test('features saved twice are there once, with their credit', async () => {
  await saveMapFeatures(server.context, [...town, ...town], '© Town survey');
  await saveMapFeatures(server.context, town, '© Town survey');

  const { features, credits } = await mapOf(around(0.008));
  expect(features).toHaveLength(town.length);
  expect(features).toContainEqual({ type: 'Feature', id: expect.any(String), ...town[1] });
  expect(credits).toEqual(['© Town survey']);
  expect((await api.getMapStart()).center.lat).toBeCloseTo(50, 1);
});

test('a larger box leaves out the smaller things', async () => {
  expect(await namesIn(around(0.08))).toEqual(['Alder Street', 'Linden Park', 'Ring Road']);
  expect(await namesIn(around(0.7))).toEqual(['Ring Road']);
  expect(await namesIn('-180,-90,180,90')).toEqual([]);
});

test('a larger box has fewer points in a line, and the same ends', async () => {
  const [{ geometry }] = (await mapOf(around(0.7))).features;
  expect(geometry.coordinates.length).toBeLessThan(bends.length / 4);
  expect([geometry.coordinates[0], geometry.coordinates.at(-1)]).toEqual([
    [10, 50],
    [10.0199, 50.00001],
  ]);
});

test('a box holds only what reaches into it, across the date line too', async () => {
  const east = line('street', 'East', [179.998, -16.8], [179.999, -16.8]);
  const west = line('street', 'West', [-179.999, -16.8], [-179.998, -16.8]);
  await saveMapFeatures(server.context, [east, west], '© Island survey');

  expect(await namesIn('10.015,49.999,10.016,50.001')).toEqual(['Ring Road']);
  expect(await namesIn('179.99,-16.81,-179.99,-16.79')).toEqual(['East', 'West']);
});

test('a shape of any size is filed where a close look at any part of it searches', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const size = fc.double({ min: -16, max: 6, noNaN: true }).map((power) => 2 ** power);
  fc.assert(
    fc.property(share, share, size, share, share, (x, y, span, across, up) => {
      const [west, south] = [-180 + x * (360 - span), -90 + y * (180 - span)];
      const [lng, lat] = [west + across * span, south + up * span];
      const spot = [lng, lat, lng, lat] as const;
      const cell = cellOf('path', [west, south, west + span, south + span]);
      expect(cellsFor(spot, spot)).toContain(cell);
    }),
  );
});

test.each(['', '1,2,3', '1,2,3,4,5', 'a,b,c,d', '0,5,1,4', '0,0,181,1', ',,,'])(
  'the box %j is refused',
  async (bbox) => {
    const { status, errors } = await refusalOf(mapOf(bbox));
    expect([status, errors[0].pointer]).toEqual([400, expect.stringMatching(/^#\/bbox/)]);
  },
);

test('a large shape is clipped to the box, with an id for each part', async () => {
  const shore = Array.from({ length: 2001 }, (_, step) => {
    const angle = ((step % 2000) / 1000) * Math.PI;
    return [20 + 0.3 * Math.cos(angle), 40 + 0.3 * Math.sin(angle)];
  });
  const lake = {
    geometry: { type: 'Polygon', coordinates: [shore] },
    properties: { kind: 'water', name: 'Lake' },
  };
  await saveMapFeatures(server.context, [lake], '© Lake survey');

  const [first] = (await mapOf('20.295,39.995,20.305,40.005')).features;
  const [second] = (await mapOf('20.295,40.005,20.305,40.015')).features;
  expect(first.id).not.toBe(second.id);
  for (const [lng, lat] of first.geometry.coordinates.flat()) {
    expect(Math.max(Math.abs(lng - 20.3), Math.abs(lat - 40))).toBeLessThan(0.0052);
  }
  expect(await namesIn('20.28,40.28,20.29,40.29')).toEqual([]);
});

test('a box with too many shapes is thinned all over, and comes compressed', async () => {
  const roads = Array.from({ length: 12_000 }, (_, step) => {
    const [lng, lat] = [30 + Math.floor(step / 100) / 200, 10 + (step % 100) / 200];
    return line('major', null, [lng, lat], [lng + 0.004, lat]);
  });
  await saveMapFeatures(server.context, [...roads, square('water', 'Bay', 30, 10, 3)], '© Roads');

  const { token } = await server.customer();
  const headers = { authorization: `Bearer ${token}` };
  const reply = await fetch(`${server.origin}/api/map?bbox=30,10,30.6,10.6`, { headers });
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  const { features } = await reply.json();
  const inEast = features.filter(({ geometry }) => geometry.coordinates[0][0] >= 30.3);
  expect(features).toHaveLength(8000);
  expect(inEast.length / features.length).toBeCloseTo(0.5, 1);
});
