import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { productImporter } from '../src/services/imports/products/importer';
import { runImport } from '../src/services/imports/run-import';
import { scratchFile, scratchFolder } from './support/files';
import { serverForFile } from './support/server';
import { shopWithFiles } from './support/shop-files';

const server = serverForFile();
const newShop = (category?: string) => shopWithFiles(server, category);
const load = async (lines: string[], options = {}) => (await newShop()).load(lines, options);
const productsOf = async (lines: string[], options = {}) => (await load(lines, options)).products;

describe('which product a row is about', () => {
  test('a name and a price are enough, and the next file finds it by name', async () => {
    const shop = await newShop();
    const [tea] = (await shop.load(['Item,Price', 'Tea,2', 'Total,2'])).products;
    const { products } = await shop.load(['Product name;Price (USD)', 'TEA;2,50']);
    expect(products).toMatchObject([{ id: tea.id, section: 'Other', priceMinor: 250 }]);
  });

  test('one name in two sizes or sections is two products', async () => {
    const shop = await newShop();
    const header = 'Name,Size,Category,Price';
    await shop.load([header, 'Milk,1 L,Dairy,1', 'Milk,2 L,Dairy,2', 'Milk,1 L,Cafe,3']);
    const { counts, products } = await shop.load([header, 'Milk,1 L,Cafe,4', 'Milk,2 L,Dairy,2']);
    expect(counts).toEqual({ created: 0, updated: 1, unchanged: 1 });
    expect(products.map(({ priceMinor }) => priceMinor)).toEqual([100, 200, 400]);
    await expect(shop.load(['Name,Price', 'Milk,5'])).rejects.toThrow('several products fit');
  });

  test('a barcode and a new price change one store alone, and nothing but the price', async () => {
    const [one, other] = [await newShop(), await newShop()];
    const lines = ['SKU,EAN,Name,Price,18+', `A1,'0012345678905,Gin,20,yes`];
    const [before] = (await one.load(lines)).products;
    await other.load(lines);
    const [after] = (await one.load(['Barcode,New price', '0012345678905,22'])).products;
    expect(after).toEqual({ ...before, priceMinor: 2200, version: after.version });
    expect(await other.products()).toMatchObject([{ barcode: '0012345678905', priceMinor: 2000 }]);
  });

  test.each([
    ['12345678905,3', `is the store's "012345678905" but for its leading zeros`],
    ['999,3', 'the store has no "999" yet, and a new product needs a name'],
    ['012345678905,3\n012345678905,4', 'row 3, column barcode: "012345678905" is in row 2 too'],
    ['6410410000000,3', 'a code that a spreadsheet has changed'],
    ['1-Mar,3', 'a code that a spreadsheet has changed'],
  ])('the price row %j is refused', async (row, message) => {
    const shop = await newShop();
    await shop.load(['Barcode,Name,Price', '012345678905,Tea,2']);
    await expect(shop.load(['Barcode,Price', row])).rejects.toThrow(message);
  });

  test('our own format takes a SKU in place of an id', async () => {
    const shop = await newShop();
    for (const price of [2, 3]) {
      const text = `sku,storeId,name,section,price,currency\n007,${shop.id},Tea,Drinks,${price},USD`;
      await runImport(await productImporter(server.context), scratchFile('own.csv', text));
    }
    expect(await shop.products()).toMatchObject([{ sku: '007', priceMinor: 300 }]);
  });
});

describe('the price', () => {
  test.each([
    ['Cost price,Unit price', '1,2', 200],
    ['Cost,Sale price', '1,2', 200],
    ['Old price,New price,Price per kg', '1,2,8', 200],
    ['Price excl. VAT,Price incl. VAT', '1,2', 200],
    ['Price (EUR),Price (USD)', '1,2', 200],
    ['Regular price,Sale price', '3,2', 200],
    ['Regular price,Sale price,Date sale price ends', '3,2,2001-01-31 23:59:59', 300],
  ])('under %s is found', async (headings, cells, priceMinor) => {
    expect(await productsOf([`Name,${headings}`, `Tea,${cells}`])).toMatchObject([{ priceMinor }]);
  });

  test.each([
    ['Price,Retail price', '--column "Price=price" or --column "Retail price=price"'],
    ['Price,Sale price', '--column "Price=price" or --column "Sale price=price"'],
    ['Purchase price,Aisle', '"Purchase price" is what the shop pays'],
    ['Net price,VAT', '--column "Net price=beforeTax"'],
    ['Price €,Aisle', 'is in €, and REGION_CURRENCY is USD'],
    ['Kwota,Aisle', /--column "THEIRS=price"[^]*not read: "Kwota", "Aisle"/],
  ])('under %s is not guessed', async (headings, message) => {
    await expect(load([`Name,${headings}`, 'Tea,2,3'])).rejects.toThrow(message);
  });

  test('is what the operator says, with tax and a deposit if asked', async () => {
    const lines = ['Name,Price,Net,VAT,Deposit', 'Juice,9,3.21,6%,0.40'];
    const columns = { Price: 'ignore', Net: 'beforeTax', Deposit: 'addToPrice' };
    expect(await productsOf(lines, { columns })).toMatchObject([
      { priceMinor: 380, taxRatePercent: 6 },
    ]);
  });
});

test('the rules of sale hold in a file that says little', async () => {
  const pharmacy = await newShop('medicine');
  await expect(pharmacy.load(['Name,Price', 'Pills,2'])).rejects.toThrow('must say whether');
  await expect(load(['Name,Price,Controlled', 'Pills,2,yes'])).rejects.toThrow('Controlled=ignore');
  expect(
    await productsOf(['Name,Price,Categories', 'Haze,4,"Offers, Drinks > Beer > Craft"']),
  ).toMatchObject([{ section: 'Beer / Craft', ageRestricted: true }]);
});

test('HTML becomes text, and other text stays as it is', async () => {
  const products = await productsOf([
    'Name,Description,Price',
    'Salt &amp; pepper,<p>Fine<br>ground</p><script>x()</script><ul><li>50&nbsp;g</li></ul>,1',
    'Cream,"Fat <5%, for <you & me>\nFresh, cold, white",1',
  ]);
  expect(products).toMatchObject([
    { name: 'Salt & pepper', description: 'Fine\nground\n50 g' },
    { description: 'Fat <5%, for <you & me>\nFresh, cold, white' },
  ]);
});

const optionsOf = ({ options }) =>
  JSON.parse(options).map(({ name, min, max, choices }) => [
    `${name} ${min}-${max}`,
    ...choices.map((each) => `${each.name} ${each.priceMinor}${each.inStock ? '' : ' out'}`),
  ]);

describe('options', () => {
  test('are written in one cell, and keep their ids', async () => {
    const shop = await newShop('food');
    const cell = 'Size: 0,3 l, Large +2,50 | Extras (any): Ice; Lime (+$1) (sold out)';
    const lines = ['Name,Price,Options', `Cola,2,"${cell}"`];
    expect((await shop.load(lines)).products.map(optionsOf)).toEqual([
      [
        ['Size 1-1', '0,3 l 0', 'Large 250'],
        ['Extras 0-2', 'Ice 0', 'Lime 100 out'],
      ],
    ]);
    expect((await shop.load(lines)).counts).toMatchObject({ unchanged: 1 });
  });

  test.each(['Size: Small 8.50; Large 12.50', 'Small; Large', 'Size (3): Small; Large'])(
    '%j is refused',
    async (cell) => {
      await expect(load(['Name,Price,Options', `Pizza,8,${cell}`])).rejects.toThrow(
        'row 2, column options',
      );
    },
  );
});

describe('variants', () => {
  const lines = (status: string) => [
    'Handle,Title,Option1 Name,Option1 Value,Variant SKU,Variant Price,Stock,Status',
    `soup,Soup,Size,Bowl,S2,7,5,${status}`,
    'soup,,,Cup,S1,4,0,',
    'soup,,,,,,,',
    'roll,Roll,Title,Default Title,R,1,5,active',
    'pie,Pie,Title,Default Title,P,to come,5,draft',
  ];

  test('are products in a shop, and go off sale with their parent', async () => {
    const shop = await newShop();
    expect((await shop.load(lines('active'))).products).toMatchObject([
      { sku: 'S2', name: 'Soup, Bowl', priceMinor: 700, inStock: true },
      { sku: 'S1', name: 'Soup, Cup', priceMinor: 400, inStock: false },
      { sku: 'R', name: 'Roll' },
    ]);
    const { products } = await shop.load(lines('archived'));
    expect(products.map(({ inStock }) => inStock)).toEqual([false, false, true]);
  });

  test('are an option on a menu', async () => {
    const shop = await newShop('food');
    const { products } = await shop.load(lines('active'));
    expect(products).toMatchObject([{ name: 'Soup', priceMinor: 400 }, { name: 'Roll' }]);
    expect(products.map(optionsOf)).toEqual([[['Size 1-1', 'Bowl 300', 'Cup 0 out']], []]);
    expect((await shop.load(lines('draft'))).products[0].inStock).toBe(false);
  });
});

test('--replace removes the rest, asks before more than half, and a dry run tells all', async () => {
  const shop = await newShop();
  const { products } = await shop.load(['SKU,Name,Price', 'a,A,1', 'b,B,1', 'c,C,1', 'd,D,1']);
  const next = ['SKU,Name,Price', 'a,A,2', 'b,B,1', 'e,E,1'];

  const dry = await shop.load(next, { replace: true, dryRun: true });
  expect(dry.products).toEqual(products);
  expect(Object.fromEntries(dry.examples)).toEqual({
    'would be added': ['e "E" at 1.00'],
    'would be changed': ['a "A": price 1.00 to 2.00'],
    'would be removed': ['c "C"', 'd "D"'],
  });

  const short = next.slice(0, 2);
  await expect(shop.load(short, { replace: true })).rejects.toThrow(/remove 3 of .* 4.*--force/);
  expect(await shop.products()).toEqual(products);
  expect((await shop.load(next, { replace: true })).products).toHaveLength(3);
  expect((await shop.load(short, { replace: true, force: true })).products).toHaveLength(1);
});

test('--images takes the photo that a row names, or that is named after it', async () => {
  const [shop, images] = [await newShop(), scratchFolder()];
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  for (const name of ['007.png', 'IMG 1.PNG', 'rice.png', 'spare.png'])
    writeFileSync(join(images, name), await picture.png().toBuffer());
  const lines = [
    'SKU,Name,Price,Photo',
    '007,Tea,1,',
    '8,Jam,1,img 1.png',
    '9,Rice,1,',
    '10,Oil,1,x.jpg',
  ];

  const { products, examples } = await shop.load(lines, { images });
  for (const { imageUrl } of products.slice(0, 3))
    expect((await fetch(server.origin + imageUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect(Object.fromEntries(examples)).toEqual({
    'photo not found in the folder': ['"x.jpg"'],
    'photo of no product': ['"spare.png"'],
  });
  expect((await shop.load(lines, { images })).counts).toMatchObject({ unchanged: 4 });

  writeFileSync(join(images, '10.jpg'), 'not a picture');
  await expect(shop.load(lines, { images })).rejects.toThrow(`row 5: its photo "10.jpg" can't`);
});

test('alcohol in a file without sections is restricted by its name', async () => {
  const drinks = ['Lager 6 x 330 ml', 'Merlot 75 cl', 'Smirnoff vodka', 'Karhu olut 0,33 l'];
  const others = ['Ginger beer', 'Alcohol-free lager', 'Wine gums', 'Cranberry juice cocktail'];
  const { load } = await shopWithFiles(server);
  const rows = [...drinks, ...others].map((name) => `"${name}",2.50`);
  const { products, notes } = await load(['Name,Price', ...rows]);
  expect(products.filter((each) => each.ageRestricted).map(({ name }) => name)).toEqual(drinks);
  expect([...notes.keys()]).toContain('age-restricted by the name');
});
