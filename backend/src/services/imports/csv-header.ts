import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import type { ColumnMap } from './columns';
import type { Source } from './source';

export const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Allows the inch mark in: 12" pizza
  relax_quotes: true,
  // Allows a space before a quoted cell.
  ltrim: true,
  max_record_size: 100_000,
};

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 30;

/** The row and the delimiter with which the most headings are known ones. */
function likeliestHeader(start: Buffer, map: ColumnMap<string>) {
  let best = { delimiter: ',', row: 0, header: [] as string[], score: 0 };
  for (const delimiter of DELIMITERS) {
    const options = {
      ...CSV_OPTIONS,
      delimiter,
      to: MOST_TITLE_ROWS,
      skip_records_with_error: true,
    };
    parse(start, options).forEach((header, index) => {
      const score = map.score(header);
      if (score > best.score) best = { delimiter, row: index + 1, header, score };
    });
  }
  return best;
}

/** Finds the header under any title rows. */
export async function findHeader(source: Source, map: ColumnMap<string>) {
  const found = likeliestHeader(await source.start(), map);
  if (found.row === 0)
    source.mistakes.stop(`this is not CSV with the columns ${map.required.join(', ')}.`);
  return found;
}
