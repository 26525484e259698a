import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import SearchableMap from 'minisearch/SearchableMap';
import { quoted } from './mistakes';
import type { Source } from './source';

export interface Columns<Name extends string> {
  required: readonly Name[];
  optional: readonly Name[];
}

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

/** "Store ID", "store_id" and "storeId" are one heading. */
export const headingKey = (heading: string) => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** The row and the delimiter with which the most headings are known ones. */
function likeliestHeader(start: Buffer, known: ReadonlyMap<string, string>) {
  let best = { delimiter: ',', row: 0, headings: [] as string[], score: 0 };
  for (const delimiter of DELIMITERS) {
    const options = {
      ...CSV_OPTIONS,
      delimiter,
      to: MOST_TITLE_ROWS,
      skip_records_with_error: true,
    };
    parse(start, options).forEach((headings, index) => {
      const score = headings.filter((heading) => known.has(headingKey(heading))).length;
      if (score > best.score) best = { delimiter, row: index + 1, headings, score };
    });
  }
  return best;
}

/** The column that an unknown heading looks like a slip or a short form of. */
function probablyMeant(heading: string, names: string[]) {
  const key = headingKey(heading);
  if (key.length < 4) return undefined;
  const byKey = SearchableMap.from(
    names.map((name) => [headingKey(name), name]),
  ) as SearchableMap<string>;
  const [slip] = byKey.fuzzyGet(key, key.length > 5 ? 2 : 1).values();
  const [short] = byKey.atPrefix(key).values();
  return slip?.[0] ?? short;
}

/** Finds the header under any title rows. `names` has each column's name, or null to ignore it. */
export async function readHeader<Name extends string>(source: Source, columns: Columns<Name>) {
  const all = [...columns.required, ...columns.optional];
  const known = new Map(all.map((name) => [headingKey(name), name]));
  const { delimiter, row, headings } = likeliestHeader(await source.start(), known);
  if (row === 0)
    source.mistakes.stop(`this is not CSV with the columns ${columns.required.join(', ')}.`);

  const names = headings.map((heading) => known.get(headingKey(heading)) ?? null);
  const absent = all.filter((name) => !names.includes(name));
  const complain = (cause: string) => source.mistakes.add(`row ${row}`, cause);

  headings.forEach((heading, index) => {
    const name = names[index];
    if (name && names.indexOf(name) < index) complain(`the column ${name} appears twice`);
    if (name || !heading.trim()) return;
    // Ignoring a mistyped prescriptionRequired would put medicines on free sale.
    const meant = probablyMeant(heading, absent);
    if (meant)
      complain(`the column ${quoted(heading)} is unknown. Rename it to ${meant}, or remove it`);
    else source.note(`column ignored: ${quoted(heading)}`);
  });
  for (const name of columns.required)
    if (absent.includes(name)) complain(`the column ${name} is missing`);
  source.mistakes.throwIfAny();

  return { delimiter, row, names };
}
