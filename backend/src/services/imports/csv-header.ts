import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import type { ColumnMap } from './columns';
import type { Source } from './source';
import { likeliestHeader, MOST_TITLE_ROWS } from './table';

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

/** Finds the header under any title rows, and the delimiter with which most of it is known. */
export async function findHeader(source: Source, map: ColumnMap<string>) {
  const start = await source.start();
  const readings = DELIMITERS.map((delimiter) => {
    const rows = parse(start, {
      ...CSV_OPTIONS,
      delimiter,
      to: MOST_TITLE_ROWS,
      skip_records_with_error: true,
    });
    return { delimiter, rows, ...likeliestHeader(rows, map) };
  });
  const { delimiter, row, header } = readings.reduce((best, next) =>
    next.score > best.score ? next : best,
  );
  if (row === 0)
    source.mistakes.stop(map.noHeader(readings.flatMap(({ rows }) => rows.slice(0, 3))));
  return { delimiter, row, header };
}
