import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { Dependencies } from '../../lib/dependencies';
import { OperatorError } from '../../lib/errors';
import { parseGeoNamesLine, type PostalRow } from '../places/geonames';
import { savePostalCodes } from '../places/postal-codes';
import type { Importer } from './importer';
import { isGarbled, NOT_UTF8 } from './mistakes';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

export const postalCodeImporter = (deps: Dependencies): Importer<PostalRow> => ({
  noun: 'postal places',

  async *read(source) {
    if ((await source.start()).toString().startsWith(ZIP_SIGNATURE)) {
      source.mistakes.stop('this is a zip archive. Unpack it, and import the .txt file inside.');
    }
    let number = 0;
    for await (const line of createInterface({
      input: Readable.from(source.text()),
      crlfDelay: Infinity,
    })) {
      const place = `line ${(number += 1)}`;
      try {
        if (isGarbled(line)) throw new OperatorError(NOT_UTF8);
        const item = parseGeoNamesLine(line.normalize());
        if (item) yield { place, item };
        else if (line.trim()) source.note('skipped: no position');
      } catch (error) {
        if (!(error instanceof OperatorError)) throw error;
        source.mistakes.add(place, error.message);
      }
    }
  },

  save: (rows) => savePostalCodes(deps, rows).then(() => undefined),
});
