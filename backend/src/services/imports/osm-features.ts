import { type Point, sum } from '@home-delivery/core';
import { type OsmFeature, readFeatures, startsAsJson } from './geojson';
import { readPbf, startsAsPbf } from './osm-pbf';
import type { Source } from './source';

export const OSM_CREDIT = '© OpenStreetMap contributors';

export const isOsmFile = async (source: Source) =>
  (await startsAsPbf(source)) || (await startsAsJson(source));

/** From .osm.pbf, which holds everything, only the wanted features. From GeoJSON, all. */
export async function* readOsm(source: Source, isWanted: (tags: OsmFeature['tags']) => boolean) {
  yield* (await startsAsPbf(source)) ? readPbf(source, isWanted) : readFeatures(source);
}

/** The position of a point or an area. */
export function middleOf(geometry: OsmFeature['geometry']): Point | undefined {
  if (geometry?.type === 'Point') {
    const [lng, lat] = geometry.coordinates;
    return { lat, lng };
  }
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return undefined;
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates[0];
  // A ring's last corner repeats its first.
  const corners = rings?.[0]?.slice(1) ?? [];
  const mean = (axis: 0 | 1) => sum(corners.map((corner) => corner[axis])) / corners.length;
  return { lat: mean(1), lng: mean(0) };
}
