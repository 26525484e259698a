import type { CellObject, WorkBook, WorkSheet } from 'xlsx';
import type { Cells } from '../cells';
import type { ColumnMap } from '../columns';
import type { Entry } from '../importer';
import { quoted } from '../mistakes';
import type { Source } from '../source';
import { likeliestHeader, MOST_TITLE_ROWS, Table } from '../table';
import { cellText, type Formatter, plainText } from './cell-text';
import { openWorkbook } from './open';

/** Both levels have holes, which `forEach`, `map` and `some` pass over. */
type Grid = CellObject[][];

/** A value that is merged down over several rows belongs to each of them. */
function gridOf(sheet: WorkSheet) {
  const grid: Grid = sheet['!data'] ?? [];
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const cell = grid[first.r]?.[first.c];
    if (!cell) continue;
    grid.slice(first.r + 1, last.r + 1).forEach((row) => (row[first.c] = cell));
  }
  return grid;
}

/** The one sheet that has a table of ours. */
function chooseSheet(source: Source, book: WorkBook, map: ColumnMap<string>, wanted?: string) {
  const sheets = book.SheetNames.map((name, index) => {
    const sheet = book.Sheets[name] ?? {};
    const grid = gridOf(sheet);
    const top = Array.from(grid.slice(0, MOST_TITLE_ROWS), (row?: CellObject[]) =>
      Array.from(row ?? [], plainText),
    );
    const isHidden = Boolean(book.Workbook?.Sheets?.[index]?.Hidden);
    return { name, grid, rows: sheet['!rows'], isHidden, top, ...likeliestHeader(top, map) };
  });
  const offered = sheets.filter(({ name, isHidden }) => (wanted ? name === wanted : !isHidden));
  const withHeadings = offered.filter(({ score }) => score > 0);
  const tables = withHeadings.filter(({ score }) => score > 1);
  const [chosen, another] = tables.length > 0 ? tables : withHeadings;

  if (another || offered.length === 0) {
    const choices = (another ? withHeadings : sheets).map(({ name }) => `--sheet ${quoted(name)}`);
    source.mistakes.stop(`say which sheet to read, with ${choices.join(' or ')}.`);
  }
  if (!chosen) return source.mistakes.stop(map.noHeader(offered.flatMap(({ top }) => top)));
  for (const { name, grid } of sheets)
    if (name !== chosen.name && grid.length > 0) source.remark(`sheet ignored: ${quoted(name)}`);
  return chosen;
}

export async function* readWorkbook<Name extends string, Item>(
  source: Source,
  map: ColumnMap<Name>,
  toItem: (cells: Cells<Name>) => Item,
  sheetName?: string,
): AsyncGenerator<Entry<Item>> {
  const book = await openWorkbook(source);
  const { grid, rows, header, row: headerRow } = chooseSheet(source, book, map, sheetName);
  const width = grid.reduce((most, row) => Math.max(most, row.findLastIndex(plainText) + 1), 0);
  const headings = Array.from({ length: width }, (_, index) => header[index] ?? '');
  const table = new Table(source, map, { header: headings, row: headerRow }, '.');
  const context = {
    formatter: (await import('xlsx')).SSF as Formatter,
    date1904: book.Workbook?.WBProps?.date1904,
    isCalculated: grid.some((row) => row.some((cell) => cell.f !== undefined && cell.v)),
  };

  function textOf(cell: CellObject, index: number) {
    const name = table.headings[index]?.name;
    return name ? cellText(cell, name, map.columns[name], context) : plainText(cell);
  }

  for (let row = headerRow + 1; row <= grid.length; row++) {
    const cells = grid[row - 1];
    if (!cells || !table.isData(cells.map(plainText))) continue;
    // A filter hides products that are on sale, and people hide those that no longer are.
    if (rows?.[row - 1]?.hidden) {
      const cause = 'it is hidden or filtered out. Show it to have it imported, or delete it';
      source.mistakes.add(`row ${row}`, cause);
    }
    const entry = table.entry(row, () => toItem(table.cellsOf(cells.map(textOf))));
    if (entry) yield entry;
  }
  table.reportColumns();
}
