import { type MapFeatureKind, text } from '@home-delivery/core';
import type { Dependencies } from '../../lib/dependencies';
import { type MapFeatureInput, saveMapFeatures } from '../places/map-features';
import { MapReplacement } from '../places/map-replacement';
import type { OsmFeature } from './geojson';
import type { Importer } from './importer';
import { OSM_CREDIT, readOsm } from './osm-features';

/** Each kind of shape, by the `key=value` tags that make it one. */
type Kinds = [MapFeatureKind, RegExp][];

const LINES: Kinds = [
  ['major', /^highway=(motorway|trunk|primary|secondary|tertiary)(_link)?$/],
  ['street', /^highway=(residential|unclassified|living_street|pedestrian|service|road)$/],
  ['path', /^highway=(footway|path|cycleway|steps|track|bridleway)$/],
  ['river', /^waterway=(river|stream|canal)$/],
  ['coast', /^natural=coastline$/],
];

const AREAS: Kinds = [
  ['water', /^(natural=(water|bay)|waterway=riverbank|landuse=(reservoir|basin))$/],
  ['park', /^(leisure=(park|garden|nature_reserve)|landuse=(grass|forest|cemetery)|natural=wood)$/],
  ['building', /^building=(?!no$)/],
];

function kindOf(tags: OsmFeature['tags'], kinds: Kinds) {
  const pairs = Object.entries(tags).map((pair) => pair.join('='));
  return kinds.find(([, pattern]) => pairs.some((pair) => pattern.test(pair)))?.[0];
}

const mayBeDrawn = (tags: OsmFeature['tags']) =>
  Boolean(kindOf(tags, LINES) ?? kindOf(tags, AREAS));

function shapesOf(geometry: OsmFeature['geometry']): MapFeatureInput['geometry'][] {
  switch (geometry?.type) {
    case 'LineString':
    case 'Polygon':
      return [geometry];
    case 'MultiLineString':
      return geometry.coordinates.map((coordinates) => ({ type: 'LineString', coordinates }));
    case 'MultiPolygon':
      return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
    default:
      return [];
  }
}

const nameSchema = text(200).min(1).nullable().catch(null);

/** The feature's shapes, or why it is left out. */
function toMapFeatures({ id, geometry, tags }: OsmFeature): MapFeatureInput[] | string {
  const shapes = shapesOf(geometry);
  const kind = kindOf(tags, shapes[0]?.type === 'Polygon' ? AREAS : LINES);
  if (!kind || shapes.length === 0) return 'not a street, water, park or building';
  if (tags.tunnel === 'yes' || tags.tunnel === 'culvert') return 'underground';
  const properties = { kind, name: nameSchema.parse(tags.name) };
  return shapes.map((shape) => ({ geometry: shape, properties, sourceId: id }));
}

export function mapImporter(deps: Dependencies): Importer<MapFeatureInput> {
  const replacement = new MapReplacement(OSM_CREDIT);
  return {
    noun: 'map features',

    async *read(source) {
      for await (const { place, item: feature } of readOsm(source, mayBeDrawn)) {
        const features = toMapFeatures(feature);
        if (typeof features === 'string') source.note(`skipped: ${features}`);
        else for (const item of features) yield { place, item };
      }
    },

    async save(features) {
      replacement.add(await saveMapFeatures(deps, features, OSM_CREDIT));
      return undefined;
    },

    finish: (source) =>
      replacement.removeOlder(deps, () => source.note('removed: replaced by this map')),
  };
}
