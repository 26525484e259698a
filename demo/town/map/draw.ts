import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { spanOf } from '@home-delivery/backend/services/places/grid';
import {
  type MapFeatureInput,
  readMap,
  saveMapFeatures,
} from '@home-delivery/backend/services/places/map-features';
import type { Box } from '@home-delivery/core';
import { DISTRICT, districtOf } from './plan';
import { buildingsOf, groundOf, type Shape } from './shapes';
import { type GridPoint, type StreetGrid, streetGridAt } from './street-grid';

const CREDIT = 'Made-up streets';

/** Each layer is drawn once a map comes close enough to show it. */
const LAYERS = [
  { shapesOf: groundOf, widestDegrees: 0.18 },
  { shapesOf: buildingsOf, widestDegrees: 0.045 },
];

/** About as far as a district can reach out of a box. */
const OVERHANG_DEGREES = 0.03;

function* districtsIn(grid: StreetGrid, [west, south, east, north]: Box): Generator<GridPoint> {
  const corners = [south, north].flatMap((lat) =>
    [west, east].map((lng) => districtOf(grid.gridPointOf({ lat, lng }))),
  );
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  for (let x = Math.min(...xs); x <= Math.max(...xs); x += DISTRICT) {
    for (let y = Math.min(...ys); y <= Math.max(...ys); y += DISTRICT) yield { x, y };
  }
}

function toFeatures(grid: StreetGrid, { kind, name, outline }: Shape): MapFeatureInput[] {
  const points = outline.map(grid.pointOf);
  if (!points.every(grid.holds)) return [];
  const line = points.map(({ lat, lng }): [number, number] => [lng, lat]);
  const geometry: MapFeatureInput['geometry'] =
    outline[0] === outline.at(-1)
      ? { type: 'Polygon', coordinates: [line] }
      : { type: 'LineString', coordinates: line };
  return [{ geometry, properties: { kind, name: name ?? null } }];
}

async function hasRealMap(deps: Dependencies, [west, south, east, north]: Box) {
  const margin = OVERHANG_DEGREES;
  const around: Box = [west - margin, south - margin, east + margin, north + margin];
  return (await readMap(deps, around)).credits.some((credit) => credit !== CREDIT);
}

/** Returns the function that fills a box with made-up streets, unless real ones were imported. */
export function mapDrawer(deps: Dependencies) {
  // Saving a shape twice is harmless, so this needn't outlive the process.
  const saves = new Map<string, Promise<void>>();

  return async (box: Box) => {
    const [west, south, east, north] = box;
    const layers = LAYERS.filter((layer) => west <= east && spanOf(box) <= layer.widestDegrees);
    const grid = streetGridAt({ lat: (south + north) / 2, lng: (west + east) / 2 });
    const pieces = layers.flatMap(({ shapesOf }, layer) =>
      [...districtsIn(grid, box)].map((district) => ({
        key: [grid.name, layer, district.x, district.y].join(),
        shapes: () => shapesOf(district),
      })),
    );
    const missing = pieces.filter(({ key }) => !saves.has(key));

    async function save() {
      if (await hasRealMap(deps, box)) return;
      const shapes = missing.flatMap((piece) => piece.shapes());
      await saveMapFeatures(
        deps,
        shapes.flatMap((shape) => toFeatures(grid, shape)),
        CREDIT,
      );
    }
    if (missing.length > 0) {
      const saving = save();
      for (const { key } of missing) saves.set(key, saving);
      saving.catch(() => missing.map(({ key }) => saves.delete(key)));
    }
    await Promise.all(pieces.flatMap(({ key }) => saves.get(key) ?? []));
  };
}
