import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import type { Cells } from './cells';
import type { ColumnMap } from './columns';
import { CSV_OPTIONS, findHeader } from './csv-header';
import type { Entry } from './importer';
import { CellError } from './mistakes';
import type { Source } from './source';
import { Table } from './table';

const LINE_BREAK = /[\r\n]+/;

const STRAY_QUOTE =
  'a quote opens here and takes in the cells after it. Close it, or write the value out if it is a ditto mark';

/** Reads a CSV file's rows as items. Rows are numbered as a spreadsheet shows them. */
export async function* readCsv<Name extends string, Item>(
  source: Source,
  map: ColumnMap<Name>,
  toItem: (cells: Cells<Name>) => Item,
): AsyncGenerator<Entry<Item>> {
  const { delimiter, ...header } = await findHeader(source, map);
  // Spreadsheets switch to semicolons where the comma is the decimal mark.
  const table = new Table(source, map, header, delimiter === ';' ? ',' : '.');

  const amounts = table.headings.flatMap(({ name }, index) =>
    name && map.columns[name].holds === 'money' ? index : [],
  );

  function readsAsRow(record: string[]) {
    // Where every cell may be blank, any line of prose would pass without this.
    if (amounts.length > 0 && !amounts.some((index) => record[index])) return false;
    try {
      toItem(table.cellsOf(record));
      return true;
    } catch (error) {
      if (error instanceof CellError) return false;
      throw error;
    }
  }

  /** Two stray quotes are valid CSV: they make one cell of all that lies between them. */
  function refuseStrayQuotes(record: string[]) {
    record.forEach((cell, index) => {
      if (!cell.includes(delimiter)) return;
      const name = table.headings[index]?.name;
      const isProse = !name || map.columns[name].multiline;
      const [, ...laterLines] = cell.split(LINE_BREAK).map((line) => line.split(delimiter));
      laterLines.at(-1)?.push(...record.slice(index + 1));
      if (cell === delimiter || (isProse ? laterLines.some(readsAsRow) : laterLines.length > 0))
        throw new CellError(name ?? String(index + 1), STRAY_QUOTE);
    });
  }

  const records: AsyncIterable<string[]> = pipeline(
    source.bytes(),
    parse({ ...CSV_OPTIONS, delimiter }),
    () => undefined,
  );
  let row = 0;
  try {
    for await (const record of records) {
      row += 1;
      if (row <= header.row || !table.isData(record)) continue;
      const entry = table.entry(row, () => {
        refuseStrayQuotes(record);
        return toItem(table.cellsOf(record));
      });
      if (entry) yield entry;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    source.mistakes.stop(
      `a quote that opens in row ${Number(error.records) + 1} is never closed, or the row is too long.`,
    );
  }
  table.reportColumns();
}
