import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxesAround, deliversAt, distanceKm } from '../src';

test('a degree of the equator is 111.195 km, across the date line too', () => {
  expect(distanceKm({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(111.19508, 5);
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.19508, 5);
});

test('a distance equal to the radius is in range', () => {
  expect([3, 3.000001].map((km) => deliversAt({ deliveryRadiusKm: 3 }, km))).toEqual([true, false]);
});

test('the boxes around a point hold any point at that distance', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(point, point, (centre, { lat, lng }) =>
      boxesAround(centre, distanceKm(centre, { lat, lng })).some(
        ([west, south, east, north]) => lng >= west && lng <= east && lat >= south && lat <= north,
      ),
    ),
    { numRuns: 2000 },
  );
});
