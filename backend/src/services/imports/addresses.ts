import type { Dependencies } from '../../lib/dependencies';
import { type FoundAddress, streetGatherer } from '../places/streets/gather-streets';
import { saveStreets, type StreetInput } from '../places/streets/save-streets';
import { areaOf } from '../places/streets/street-rows';
import { readOpenAddresses, readOsmAddresses } from './address-files';
import type { Importer } from './importer';
import { isOsmFile, OSM_CREDIT } from './osm-features';
import { openScratchDatabase } from './scratch-database';

const MOST_IN_MEMORY = 2000;

/** Sorts addresses into their areas on disk, since a file may list them in any order. */
async function* byArea(batches: AsyncIterable<FoundAddress[]>) {
  const db = await openScratchDatabase('CREATE TABLE part (area INTEGER, json TEXT)');
  try {
    const insert = db.prepare('INSERT INTO part VALUES (?, ?)');
    const waiting = new Map<number, FoundAddress[]>();
    let count = 0;
    const flush = () => {
      for (const [area, addresses] of waiting) insert.run(area, JSON.stringify(addresses));
      waiting.clear();
    };
    for await (const addresses of batches) {
      for (const address of addresses) {
        const area = areaOf(address);
        if (!waiting.get(area)?.push(address)) waiting.set(area, [address]);
        if ((count += 1) % MOST_IN_MEMORY === 0) flush();
      }
    }
    flush();

    db.exec('CREATE INDEX byArea ON part (area)');
    const areas = db.prepare<[], number>('SELECT DISTINCT area FROM part').pluck().all();
    const parts = db.prepare<[number], string>('SELECT json FROM part WHERE area = ?').pluck();
    for (const area of areas) {
      const addresses = parts.all(area).flatMap((json) => JSON.parse(json) as FoundAddress[]);
      yield { area, addresses };
    }
  } finally {
    db.close();
  }
}

export function addressImporter(deps: Dependencies): Importer<StreetInput> {
  let credit = OSM_CREDIT;
  return {
    noun: 'addresses',

    async *read(source) {
      const isOsm = await isOsmFile(source);
      if (!isOsm) credit = 'OpenAddresses';
      const gather = streetGatherer(deps);
      const found = isOsm ? readOsmAddresses(source) : readOpenAddresses(source);
      for await (const { area, addresses } of byArea(found)) {
        for (const item of await gather(area, addresses)) yield { place: item.name, item };
      }
    },

    countOf: ({ doors }) => doors.filter(({ number }) => number).length,

    save: (streets) => saveStreets(deps, streets, credit).then(() => undefined),
  };
}
