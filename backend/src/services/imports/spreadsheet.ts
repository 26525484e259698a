import type { Cells } from './cells';
import type { ColumnMap } from './columns';
import { readCsv } from './csv-rows';
import type { Source } from './source';
import { isWorkbook } from './workbook/open';
import { readWorkbook } from './workbook/rows';

/** The rows of a CSV file or a workbook, told apart by what the file holds and not by its name. */
export async function readSpreadsheet<Name extends string, Item>(
  source: Source,
  map: ColumnMap<Name>,
  toItem: (cells: Cells<Name>) => Item,
  sheetName?: string,
) {
  return (await isWorkbook(source))
    ? readWorkbook(source, map, toItem, sheetName)
    : readCsv(source, map, toItem);
}
