import { type Category, DIETS, id, storeInputSchema } from '@home-delivery/core';
import type { StoreChange } from '../catalog/store-writes';
import { isSwapped, SWAPPED } from '../catalog/swapped-position';
import { type HolidayRegion, isReadableHours } from '../hours/wall-clock';
import { addressLayoutOf, streetLine } from '../places/address-format';
import type { OsmFeature } from './geojson';
import type { Entry } from './importer';
import { middleOf, readOsm } from './osm-features';
import type { Source } from './source';

/** By tag value. An `amenity` wins over a `shop`: a café that sells tea is still a café. */
const KINDS: Record<Category, string> = {
  food: 'restaurant cafe fast_food food_court ice_cream',
  medicine: 'pharmacy chemist',
  grocery:
    'supermarket convenience greengrocer bakery butcher deli cheese seafood health_food confectionery pastry chocolate dairy farm frozen_food tea coffee spices pasta',
  alcohol: 'alcohol wine beverages',
};
const CATEGORY_OF = new Map(
  Object.entries(KINDS).flatMap(([category, kinds]) =>
    kinds.split(' ').map((kind) => [kind, category]),
  ),
);
const DRINKING_PLACES = ['bar', 'pub', 'biergarten'];

const storeSchema = storeInputSchema.extend({ id });

const mayBeStore = ({ amenity = '', shop = '' }: OsmFeature['tags']) =>
  CATEGORY_OF.has(amenity) || CATEGORY_OF.has(shop) || DRINKING_PLACES.includes(amenity);

/** The store's fields, or why the place is left out. */
function describe({ geometry, tags }: OsmFeature, country: string) {
  const kind = [tags.amenity, tags.shop].find((value) => value && CATEGORY_OF.has(value));
  if (!kind) {
    return DRINKING_PLACES.includes(tags.amenity ?? '')
      ? 'a bar or pub, which sells for drinking there'
      : 'not a food, medicine, grocery or alcohol store';
  }
  if (!tags.name) return 'no name';
  const position = middleOf(geometry);
  // osmium writes a building twice: as an area, and as the line around it.
  if (!position) return 'a line, where a store is a point or an area';

  const street = streetLine(
    addressLayoutOf(country),
    tags['addr:street'] ?? '',
    tags['addr:housenumber'],
  );
  const diets = DIETS.filter((diet) => /^(yes|only)$/.test(tags[`diet:${diet}`] ?? ''));
  const words = [...(tags.cuisine?.split(/[;,]/) ?? []), kind, ...diets].map((tag) =>
    tag.trim().replaceAll('_', ' '),
  );
  return {
    name: tags.name,
    category: CATEGORY_OF.get(kind),
    ...position,
    offersTakeaway: tags.takeaway !== 'no',
    address: street ? [street, tags['addr:city']].filter(Boolean).join(', ') : undefined,
    phone: (tags.phone ?? tags['contact:phone'])?.split(';')[0],
    tags: [...new Set(words.filter(Boolean))],
  };
}

export async function* readOsmStores(
  source: Source,
  deliveryRadiusKm: number,
  region: HolidayRegion,
): AsyncGenerator<Entry<StoreChange>> {
  for await (const { place, item: feature } of readOsm(source, mayBeStore)) {
    const fields = describe(feature, region.country);
    if (typeof fields === 'string') {
      source.note(`skipped: ${fields}`);
      continue;
    }
    if (!feature.id)
      source.mistakes.stop(`${place} has no id. Export with: osmium export -u type_id`);
    if (isSwapped(fields, region.country)) source.mistakes.add(`${place}, geometry`, SWAPPED);

    const given = feature.tags.opening_hours;
    const hours = given && isReadableHours(given, region) ? given : '';
    const { data, error } = storeSchema.safeParse({
      ...fields,
      id: feature.id,
      hours,
      deliveryRadiusKm,
    });
    const field = error?.issues[0]?.path[0];
    if (field === 'id') source.mistakes.add(`${place}, id`, error?.issues[0]?.message ?? '');
    // The operator doesn't write this data, so one odd place must not stop the rest.
    else if (!data) source.note(`skipped: an unusable value for ${String(field)}`);
    else {
      if (!hours)
        source.note(given ? 'closed: unreadable opening hours' : 'closed: no opening hours');
      yield { place, item: data };
    }
  }
}
