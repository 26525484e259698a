import { describe, expect, test } from 'vitest';
import { utils, write } from 'xlsx';
import { serverForFile } from './support/server';
import { shopWithFiles } from './support/shop-files';

const server = serverForFile();

const sheetOf = (rows: unknown[][], layout = {}) => ({ ...utils.aoa_to_sheet(rows), ...layout });

function workbook(sheets: Record<string, object>, bookType = 'xlsx'): Buffer {
  const book = { SheetNames: Object.keys(sheets), Sheets: sheets };
  return write(book, { type: 'buffer', bookType, cellStyles: true, compression: true });
}

const load = async (file: Buffer, options = {}) =>
  (await shopWithFiles(server)).load(file, options);

const number = (v: number, z?: string, f?: string) => ({ t: 'n', v, z, f });

function loadRow(cells: object) {
  const row = { Name: 'Tea', Price: 2, ...cells };
  return load(workbook({ Sheet1: sheetOf([Object.keys(row), Object.values(row)]) }));
}

describe('a cell', () => {
  test.each([
    [{ Barcode: number(12345678905, '0000000000000') }, { sku: '0012345678905' }],
    [{ Barcode: number(6410405082657, '0.00E+00') }, { sku: '6410405082657' }],
    [{ SKU: '007' }, { sku: '007' }],
    [{ Price: number(4.6000000000000005) }, { priceMinor: 460 }],
    [{ Price: number(1234.5, '[$$-409]#,##0.00') }, { priceMinor: 123450 }],
    [{ Price: number(2.4975, '0.00', '1.998*1.25') }, { priceMinor: 250 }],
    [{ Price: number(2.5, '0') }, { priceMinor: 250 }],
    [{ VAT: number(0.255, '0%') }, { taxRatePercent: 25.5 }],
    [
      { Rx: true, Stock: 0 },
      { prescriptionRequired: true, inStock: false },
    ],
  ])('%j is read as it is meant', async (cells, product) => {
    expect((await loadRow(cells)).products).toMatchObject([product]);
  });

  test.each([
    [{ SKU: number(45352, 'd-mmm') }, 'turned it into the date 2024-03-01'],
    [{ Price: number(45352, 'dd.mm.yy') }, 'turned it into the date'],
    [{ Barcode: number(12345678901234500000) }, 'that a spreadsheet has shortened'],
    [{ Price: number(2, '#,##0.00\\ "€"') }, 'is not a price in USD'],
    [{ Price: number(0.5, '0%') }, 'is not a price'],
    [{ Price: number(1.234) }, 'has more decimals than USD'],
    [{ Price: { t: 'e', v: 0x2a } }, 'its formula gives an error'],
    [{ Rx: number(0, undefined, 'A1') }, 'its formula has no result'],
    [{ VAT: 0.14 }, 'Write it as 14%'],
  ])('%j is refused', async (cells, message) => {
    await expect(loadRow(cells)).rejects.toThrow(message);
  });
});

const LIST = [
  ['Price list'],
  [],
  ['Category', 'Name', 'Price'],
  ['Tea', 'Green', 2],
  ['', 'Black', 3],
];

test('the table is found under a title and among other sheets, with its merged cells', async () => {
  const merges = ['A1:C1', 'A4:A5'].map((range) => utils.decode_range(range));
  const sheets = { Notes: sheetOf([['Call Ann']]), List: sheetOf(LIST, { '!merges': merges }) };
  const { products, notes } = await load(workbook(sheets));
  expect(products).toMatchObject([
    { name: 'Green', section: 'Tea' },
    { name: 'Black', section: 'Tea' },
  ]);
  expect([...notes.keys()]).toContain('sheet ignored: "Notes"');
});

test('of two tables, the operator chooses one', async () => {
  const file = workbook({ Old: sheetOf(LIST), New: sheetOf(LIST.slice(0, -1)) });
  await expect(load(file)).rejects.toThrow('--sheet "Old" or --sheet "New"');
  expect((await load(file, { sheet: 'New' })).products).toHaveLength(1);
});

test('a hidden row is neither sold nor dropped unasked', async () => {
  const rows = Object.assign([], { 4: { hidden: true } });
  await expect(load(workbook({ List: sheetOf(LIST, { '!rows': rows }) }))).rejects.toThrow(
    'row 5: it is hidden',
  );
});

test('what is too large, cut short or of another kind is refused with the way on', async () => {
  const file = workbook({ List: sheetOf(LIST) });
  const claimingSize = (size: number) => {
    const copy = Buffer.from(file);
    copy.writeUInt32LE(size, copy.indexOf('PK\x01\x02') + 24);
    return copy;
  };
  for (const [bytes, message] of [
    [Buffer.concat([file], 20_000_001), 'up to 20 MB'],
    [claimingSize(20_000_001), 'up to 20 MB when unzipped'],
    [claimingSize(1), 'damaged'],
    [file.subarray(0, 2000), 'damaged or cut short'],
    [workbook({ List: sheetOf(LIST) }, 'ods'), 'Save it as .xlsx'],
    [workbook({ List: sheetOf(LIST) }, 'xls'), 'old .xls workbook'],
  ] as const)
    await expect(load(bytes)).rejects.toThrow(message);
});
