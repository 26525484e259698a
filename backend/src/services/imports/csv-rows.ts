import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { Cells } from './cells';
import { type Columns, CSV_OPTIONS, headingKey, readHeader } from './csv-header';
import type { Entry } from './importer';
import { CellError, isGarbled, NOT_UTF8 } from './mistakes';
import type { Source } from './source';

const isBlank = (cell: string) => cell.trim() === '';

const IS_PLAIN = /^[ -~]*$/;

function tidied(text: string, column: string) {
  if (isGarbled(text)) throw new CellError(column, NOT_UTF8);
  return text.normalize().replaceAll('\u00A0', ' ');
}

function cellsByName<Name extends string>(record: string[], names: (Name | null)[]) {
  const texts: Partial<Record<Name, string>> = {};
  record.forEach((cell, index) => {
    const name = names[index];
    const text = cell.trim();
    if (!text) return;
    if (name === undefined) {
      throw new CellError(
        String(index + 1),
        'there are more cells than headings. Put quotes around a value that holds the separator',
      );
    }
    if (name) texts[name] = IS_PLAIN.test(text) ? text : tidied(text, name);
  });
  return texts;
}

/** Reads a CSV file's rows as items. Rows are numbered as a spreadsheet shows them. */
export async function* readCsv<Name extends string, Item>(
  source: Source,
  columns: Columns<Name>,
  toItem: (cells: Cells<Name>) => Item,
): AsyncGenerator<Entry<Item>> {
  const { delimiter, names, row: headerRow } = await readHeader(source, columns);
  const keys = names.map((name) => name && headingKey(name));
  const isHeader = (record: string[]) =>
    keys.every((key, index) => !key || headingKey(record[index] ?? '') === key);
  // Spreadsheets switch to semicolons where the comma is the decimal mark.
  const decimalMark = delimiter === ';' ? ',' : '.';

  const records: AsyncIterable<string[]> = pipeline(
    source.bytes(),
    parse({ ...CSV_OPTIONS, delimiter }),
    () => undefined,
  );
  let row = 0;
  try {
    for await (const record of records) {
      row += 1;
      // Files that were joined end to end repeat their header.
      if (row <= headerRow || record.every(isBlank) || isHeader(record)) continue;
      try {
        yield {
          place: `row ${row}`,
          item: toItem(new Cells(cellsByName(record, names), decimalMark)),
        };
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        source.mistakes.add(`row ${row}, column ${error.column}`, error.message);
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    source.mistakes.stop(
      `a quote that opens in row ${Number(error.records) + 1} is never closed, or the row is too long.`,
    );
  }
}
