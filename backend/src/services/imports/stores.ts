import { id, storeInputSchema } from '@home-delivery/core';
import type { Dependencies } from '../../lib/dependencies';
import { upsertMapStores } from '../catalog/map-stores';
import { type StoreChange, upsertStores } from '../catalog/store-writes';
import { isSwapped, SWAPPED } from '../catalog/swapped-position';
import type { HolidayRegion } from '../hours/wall-clock';
import { hoursWarning } from '../hours/warnings';
import { isTimeZone } from '../hours/zones';
import type { Cells } from './cells';
import { type ColumnChoice, ColumnMap, type Columns } from './columns';
import { readCsv } from './csv-rows';
import type { Importer } from './importer';
import { isOsmFile } from './osm-features';
import { readOsmStores } from './osm-stores';
import type { Source } from './source';

const COLUMNS = {
  id: { required: true },
  name: { required: true },
  category: { required: true },
  lat: { required: true },
  lng: { required: true },
  hours: { required: true, multiline: true },
  offersTakeaway: { required: true },
  deliveryRadiusKm: { required: true },
  timeZone: {},
  paused: {},
  preorders: {},
  address: { multiline: true },
  phone: {},
  tags: { multiline: true },
  imageUrl: {},
  prepMinutes: {},
  slotCapacity: {},
  taxRatePercent: {},
} satisfies Columns<string>;
type Column = keyof typeof COLUMNS;

const rowSchema = storeInputSchema.extend({ id });

function toStore(cells: Cells<Column>, source: Source, region: HolidayRegion) {
  const [lat, lng] = [cells.number('lat'), cells.number('lng')];
  if (isSwapped({ lat, lng }, region.country)) cells.refuse('lat', `can't be used. ${SWAPPED}`);
  const store = cells.checked(rowSchema, {
    id: cells.text('id'),
    name: cells.text('name'),
    category: cells.text('category')?.toLowerCase(),
    lat,
    lng,
    hours: cells.text('hours') ?? '',
    offersTakeaway: cells.flag('offersTakeaway'),
    deliveryRadiusKm: cells.number('deliveryRadiusKm'),
    timeZone: cells.text('timeZone'),
    paused: cells.flag('paused'),
    preorders: cells.flag('preorders'),
    address: cells.text('address'),
    phone: cells.text('phone'),
    tags: cells.list('tags'),
    imageUrl: cells.text('imageUrl'),
    prepMinutes: cells.count('prepMinutes'),
    slotCapacity: cells.count('slotCapacity'),
    taxRatePercent: cells.percent('taxRatePercent'),
  });
  if (store.timeZone && !isTimeZone(store.timeZone)) {
    cells.refuse('timeZone', 'is not an IANA time zone, such as Europe/Helsinki');
  }
  if (!store.hours) source.note('closed: no opening hours');
  const warning = store.hours && hoursWarning(store.hours, region);
  if (warning) cells.refuse('hours', `can't be used. ${warning}`);
  return store;
}

export function storeImporter(
  deps: Dependencies,
  osmRadiusKm: number,
  choices?: ColumnChoice[],
): Importer<StoreChange> {
  const { region } = deps.settings;
  let isFromMap = false;
  return {
    noun: 'stores',

    async *read(source) {
      isFromMap = await isOsmFile(source);
      yield* isFromMap
        ? readOsmStores(source, osmRadiusKm, region)
        : readCsv(source, new ColumnMap(COLUMNS, choices), (cells) =>
            toStore(cells, source, region),
          );
    },

    idOf: (store) => store.id,

    async save(stores, source) {
      if (isFromMap) return upsertMapStores(deps, stores, (reason, id) => source.note(reason, id));
      // A file that has no hours for a store must not undo those that its partner has set.
      const withoutHours = stores.filter((store) => !store.hours).map((store) => store.id);
      const rows = await deps.db.read.store.findMany({
        where: { id: { in: withoutHours } },
        select: { id: true },
      });
      const keepHours = new Set(rows.map((row) => row.id));
      return upsertStores(
        deps,
        stores.map((store) => (keepHours.has(store.id) ? { ...store, hours: undefined } : store)),
      );
    },
  };
}
