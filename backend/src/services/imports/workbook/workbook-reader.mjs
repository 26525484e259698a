import { parentPort, workerData } from 'node:worker_threads';
import { read } from 'xlsx';

// Only `cellStyles` tells which rows are hidden, and only `WTF` reports a damaged sheet.
const options = { dense: true, cellNF: true, cellStyles: true, WTF: true };
const book = read(Buffer.from(workerData), { ...options, cellText: false, cellHTML: false });

/** The answer is copied to the other thread, so it leaves out styles, links and comments. */
const essentialsOf = (sheet) => ({
  '!data': sheet['!data']?.map((row) => row.map(({ t, v, f, z }) => ({ t, v, f, z }))),
  '!merges': sheet['!merges'],
  '!rows': sheet['!rows'],
});

parentPort.postMessage({
  SheetNames: book.SheetNames,
  Workbook: book.Workbook,
  Sheets: Object.fromEntries(
    Object.entries(book.Sheets).map(([name, sheet]) => [name, essentialsOf(sheet)]),
  ),
});
