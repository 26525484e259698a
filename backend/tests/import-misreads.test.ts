import { describe, expect, test } from 'vitest';
import { productImporter } from '../src/services/imports/products/importer';
import { runImport } from '../src/services/imports/run-import';
import { storeImporter } from '../src/services/imports/stores';
import { addStore, storeInput } from './support/catalog';
import { scratchFile } from './support/files';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile({ settings: { REGION_COUNTRY: 'FI', REGION_CURRENCY: 'EUR' } });
const HEADER = 'id,storeId,name,section,price,currency';

/** Imports lines into a new store, whose id stands where they have @. */
async function importLines(lines, { category = 'grocery', choices = {} } = {}) {
  const { id } = await addStore(server, { category });
  const columns = Object.entries(choices).map(([theirs, ours]) => ({ theirs, ours }));
  const file = scratchFile('products.csv', lines.join('\n').replaceAll('@', id));
  const summary = await runImport(await productImporter(server.context, { column: columns }), file);
  const query = { where: { storeId: id }, orderBy: { id: 'asc' } };
  return { ...summary, products: await server.context.db.read.product.findMany(query) };
}

/** A product for each of a column's values. */
const withColumn = (heading, ...values) => [
  `${HEADER},${heading}`,
  ...values.map((value, at) => `@${at},@,Item ${at},Shelf,1,EUR,${value}`),
];

describe('a rule of sale under another heading', () => {
  test.each([
    ['Rx', 'yes', 'no', 'prescriptionRequired'],
    ['Prescription only', 'POM', 'OTC', 'prescriptionRequired'],
    ['Requires prescription?', 'TRUE', 'FALSE', 'prescriptionRequired'],
    ['OTC', 'no', 'yes', 'prescriptionRequired'],
    ['Reseptilääke', 'kyllä', 'ei', 'prescriptionRequired'],
    ['18+', 'x', 'no', 'ageRestricted'],
    ['Age limit', '18', '0', 'ageRestricted'],
    ['Minimum age', '18.0', '0.0', 'ageRestricted'],
    ['Available', 'yes', 'no', 'inStock'],
    ['Stock', '12', '0', 'inStock'],
    ['Stock status', 'instock', 'Sold out', 'inStock'],
    ['Out of stock', 'no', 'yes', 'inStock'],
  ])('%s with %s and %s is read as %s', async (heading, yes, no, field) => {
    const { products, notes } = await importLines(withColumn(heading, yes, no));
    expect(products.map((product) => product[field])).toEqual([true, false]);
    expect([...notes.keys()].join()).toContain(`${field}: "${heading}"`);
  });

  test.each([
    [['Age limit', '20'], 'row 2, column "Age limit": "20" is above 18'],
    [['Out of stock', '12'], 'row 2, column "Out of stock": "12" is not yes or no'],
    [['Prescription class', 'II'], '--column "Prescription class=prescriptionRequired"'],
    [['Rx,OTC', 'yes,no'], 'prescriptionRequired appears twice, as "Rx" and "OTC"'],
    [['Controlled', 'yes', '', 'n/a', 'No'], '--column "Controlled=ignore"'],
    [['Class', 'RX', 'OTC'], '"Class" is unknown, and holds only yes and no'],
    [['', 'ja', 'nein'], '--column "column 7=ignore"'],
  ])('%j is refused by name', async (column, message) => {
    await expect(importLines(withColumn(...column))).rejects.toThrow(message);
  });

  test('an unknown column is mapped, reversed or dropped as the operator says', async () => {
    const lines = withColumn('Controlled,Gone,Vegan,Aisle', 'yes,yes,yes,1', 'no,no,no,7');
    const choices = { controlled: 'prescriptionRequired', Gone: 'outOfStock', Vegan: 'ignore' };
    expect((await importLines(lines, { choices })).products).toMatchObject([
      { prescriptionRequired: true, inStock: false },
      { prescriptionRequired: false, inStock: true },
    ]);
    await expect(importLines(lines, { choices: { ...choices, Vegan: 'diet' } })).rejects.toThrow(
      'must end in ignore or one of id,',
    );
    await expect(importLines(lines, { choices: { ...choices, Halal: 'ignore' } })).rejects.toThrow(
      "a heading that the file doesn't have",
    );
  });

  test('a column with our own name wins over a synonym', async () => {
    const { products } = await importLines(withColumn('Stock,inStock', '12,no'));
    expect(products).toMatchObject([{ inStock: false }]);
  });
});

test("a pharmacy's new product needs a word on prescription, in a column or not", async () => {
  for (const lines of [withColumn('Aisle', 'A'), withColumn('Rx', '')]) {
    await expect(importLines(lines, { category: 'medicine' })).rejects.toThrow(
      'row 2, column prescriptionRequired: A new product of a medicine store must say',
    );
  }
});

test('drinks that are restricted by their section are listed', async () => {
  const { products, examples } = await importLines([
    `${HEADER},ageRestricted`,
    '@1,@,Lager,Beer & wine,2,EUR,',
    '@2,@,Corkscrew,Beer & wine,2,EUR,no',
    '@3,@,Tonic,Ginger beer & mixers,2,EUR,',
  ]);
  expect(products.map(({ ageRestricted }) => ageRestricted)).toEqual([true, false, null]);
  expect([...examples]).toEqual([
    ['age-restricted by the section "Beer & wine"', [`${products[0].id} "Lager"`]],
  ]);
});

test('allergens that are left blank are not declared, and an unknown one is refused', async () => {
  const lines = withColumn(
    'Allergens,Diets,Keywords',
    'Milk; soy,Gluten-free,latte',
    'None,,',
    ',,',
  );
  expect((await importLines(lines)).products).toMatchObject([
    { allergens: '["milk","soy"]', diets: '["gluten_free"]', keywords: '["latte"]' },
    { allergens: '[]' },
    { allergens: null },
  ]);
  await expect(importLines(withColumn('Allergens', 'wheat'))).rejects.toThrow(/allergens.*gluten/);
});

describe('damaged cells', () => {
  const header = `${HEADER},description,Notes`;

  test.each([
    [['@1,@,Bun,",1,EUR,,', '@2,@,Cake,",240,EUR,,'], 'section: a quote opens here'],
    [['@1,@,"Bun,Bakery,1,EUR,,', '@2,@,Family pizza 16",Hot,240,EUR,,'], 'name: a quote opens'],
    [['@1,@,Bun,Bakery,1,EUR,",', '@2,@,Cake,Bakery,240,EUR,",'], 'description: a quote opens'],
    [['@1,@,Bun,Bakery,1,EUR,,"', '@2,@,Cake,Bakery,240,EUR,,"'], '8: a quote opens here'],
    [['@1,@,Bun,Bakery,1,EUR,","'], 'description: a quote opens here'],
    [['@1,@,Bun,"""",1,EUR,,'], 'section: "\\"" is a ditto mark'],
    [['@1,@,Bun,〃,1,EUR,,'], 'section: "〃" is a ditto mark'],
    [['@1,@,#N/A,Bakery,1,EUR,,'], 'name: "#N/A" is a spreadsheet'],
    [['@1,@,Bun,#BEZUG!,1,EUR,,'], 'section: "#BEZUG!" is a spreadsheet'],
    [['@1,@,Bun,Bakery,1,EUR,NULL,'], 'description: "NULL" is a spreadsheet'],
    [['6.41E12,@,Bun,Bakery,1,EUR,,'], 'id: "6.41E12" is a long number'],
    [['"6,41E+12",@,Bun,Bakery,1,EUR,,'], 'id: "6,41E+12" is a long number'],
  ])('%j is refused', async (rows, message) => {
    await expect(importLines([header, ...rows])).rejects.toThrow(`row 2, column ${message}`);
  });

  test('their honest lookalikes are kept', async () => {
    const description = 'Contains:\nwheat,milk,eggs,soy,nuts,sesame,celery,mustard';
    const row = `6E12,@,"#1 pizza\n16""",Hot,1,EUR,"${description}",#N/A`;
    expect((await importLines([header, row])).products).toMatchObject([
      { id: '6E12', name: '#1 pizza 16"', description },
    ]);
  });
});

describe('latitude and longitude', () => {
  const importAt = (position) =>
    runImport(
      storeImporter(server.context, 3),
      scratchFile(
        'stores.csv',
        `id,name,category,lat,lng,hours,offersTakeaway,deliveryRadiusKm\ns,Kulma,food,${position},24/7,yes,3`,
      ),
    );

  test('are refused when they only make sense the other way round', async () => {
    await expect(importAt('24.94,60.17')).rejects.toThrow(/row 2, column lat: .* swapped/);
    const body = storeInput({ lat: 24.94, lng: 60.17 });
    expect(
      await refusalOf(server.storeSystem.putStore({ params: { id: 's' }, body })),
    ).toMatchObject({ status: 400, errors: [{ pointer: '#/lat' }] });
  });

  test('are taken at their word at home, and abroad', async () => {
    for (const position of ['60.17,24.94', '59.44,24.75', '40.75,-73.99'])
      expect((await importAt(position)).count).toBe(1);
  });
});
