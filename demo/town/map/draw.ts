import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { spanOf } from '@home-delivery/backend/services/places/grid';
import {
  type MapFeatureInput,
  readMap,
  saveMapFeatures,
} from '@home-delivery/backend/services/places/map-features';
import { streetGatherer } from '@home-delivery/backend/services/places/streets/gather-streets';
import { saveStreets } from '@home-delivery/backend/services/places/streets/save-streets';
import { areaOf } from '@home-delivery/backend/services/places/streets/street-rows';
import { type Box, boxesAround, type Point } from '@home-delivery/core';
import { blocksOf, DISTRICT, districtOf, plotsAt } from './plan';
import { buildingsOf, groundOf, type Shape } from './shapes';
import { type GridPoint, type StreetGrid, streetGridAt } from './street-grid';

const CREDIT = 'Made-up streets';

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

type Save = (deps: Dependencies, grid: StreetGrid, district: GridPoint) => Promise<unknown>;

const saveShapes =
  (shapesOf: (district: GridPoint) => Shape[]): Save =>
  (deps, grid, district) =>
    saveMapFeatures(
      deps,
      shapesOf(district).flatMap((shape) => toFeatures(grid, shape)),
      CREDIT,
    );

const saveDoors: Save = async (deps, grid, district) => {
  // Beside real addresses, made-up ones would be suggested too.
  const real = { where: { credit: { not: CREDIT } }, select: { id: true } };
  if (await deps.db.read.street.findFirst(real)) return;
  const addresses = blocksOf(district)
    .flatMap(plotsAt)
    .map(({ street, number, ...plot }) => ({
      street,
      number,
      postalCode: '',
      city: '',
      ...grid.pointOf(plot),
    }))
    .filter(grid.holds);
  const gather = streetGatherer(deps);
  for (const area of new Set(addresses.map(areaOf))) {
    const inArea = addresses.filter((address) => areaOf(address) === area);
    await saveStreets(deps, await gather(area, inArea), CREDIT);
  }
};

/** Each layer is drawn once a map comes close enough to show it. */
const LAYERS = [
  { save: saveShapes(groundOf), widestDegrees: 0.18 },
  { save: saveShapes(buildingsOf), widestDegrees: 0.045 },
  { save: saveDoors, widestDegrees: 0.012 },
];

/** Far enough to hold a street of each name. */
const LOOKUP_REACH_KM = 2;

/** Returns the functions that fill a place with made-up streets, unless real ones were imported. */
export function mapDrawer(deps: Dependencies) {
  // Saving anything twice is harmless, so this needn't outlive the process.
  const saves = new Map<string, Promise<void>>();

  async function draw(box: Box, layers: typeof LAYERS) {
    const [west, south, east, north] = box;
    const grid = streetGridAt({ lat: (south + north) / 2, lng: (west + east) / 2 });
    const pieces = layers.flatMap((layer) =>
      [...districtsIn(grid, box)].map((district) => ({
        key: [grid.name, LAYERS.indexOf(layer), district.x, district.y].join(),
        save: () => layer.save(deps, grid, district),
      })),
    );
    const missing = pieces.filter(({ key }) => !saves.has(key));

    async function saveMissing() {
      if (await hasRealMap(deps, box)) return;
      for (const piece of missing) await piece.save();
    }
    if (missing.length > 0) {
      const saving = saveMissing();
      for (const { key } of missing) saves.set(key, saving);
      saving.catch(() => missing.map(({ key }) => saves.delete(key)));
    }
    await Promise.all(pieces.flatMap(({ key }) => saves.get(key) ?? []));
  }

  return {
    drawMap: (box: Box) =>
      draw(
        box,
        LAYERS.filter((layer) => box[0] <= box[2] && spanOf(box) <= layer.widestDegrees),
      ),
    addDoorsAround: async (point: Point) => {
      const [box] = boxesAround(point, LOOKUP_REACH_KM).filter((each) => spanOf(each) < 1);
      if (box)
        await draw(
          box,
          LAYERS.filter(({ save }) => save === saveDoors),
        );
    },
  };
}
