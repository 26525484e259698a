import { describe, expect, test } from 'vitest';
import { hasRealData, realData } from './support/real-data';
import { serverForFile } from './support/server';
import { shopWithFiles } from './support/shop-files';

const server = serverForFile();

/** Imports a sample twice, since the second time must change nothing. */
async function importSample(name: string, { category = 'grocery', ...options } = {}) {
  const shop = await shopWithFiles(server, category);
  const { products } = await shop.importFile(realData('shop-files', name), options);
  const { counts } = await shop.importFile(realData('shop-files', name), options);
  expect(counts).toEqual({ created: 0, updated: 0, unchanged: products.length });
  return products;
}

describe.skipIf(!hasRealData)("the samples of shop software's makers", () => {
  test.each([
    ['woocommerce-sample_products.csv', 19, 'cc-beanie', 'Beanie', 'Accessories', 1800],
    [
      'shopify-gatsby-products.csv',
      300,
      'fantastic-bronze-lamp-plum',
      'Fantastic Bronze Lamp, plum',
      'Garden',
      2003,
    ],
    [
      'shopify-transporter-products.csv',
      3,
      'a-456',
      'Mens Casual Hightop Sports Shoe, Black / 10',
      'Footwear',
      2000,
    ],
    [
      'openfoodnetwork-120-products.csv',
      120,
      '2',
      'Imported Product 2, Orange Tree',
      'Vegetables',
      300,
    ],
    ['bagisto-products.xlsx', 8, 'SP-001', 'Arctic Cozy Knit Unisex Beanie', 'Winter Wear', 1400],
    ['unopim-1000-products.xlsx', 1000, '101', 'Kitaab', 'Other', 14200],
  ])('%s gives %i products', async (file, count, sku, name, section, priceMinor) => {
    const products = await importSample(file);
    expect(products).toHaveLength(count);
    expect(products.find((each) => each.sku === sku)).toMatchObject({ name, section, priceMinor });
    expect(products.map(({ description }) => description).join()).not.toMatch(/<\w|&\w+;/);
  });

  test("on a menu, WooCommerce's variations are options", async () => {
    const products = await importSample('woocommerce-sample_products.csv', { category: 'food' });
    const shirt = products.find(({ sku }) => sku === 'cc-tee');
    expect([products.length, shirt.priceMinor]).toEqual([12, 2500]);
    expect(JSON.parse(shirt.options).map(({ choices }) => choices.map(({ name }) => name))).toEqual(
      [
        ['Blue', 'Green', 'Red'],
        ['Large', 'Medium', 'Small'],
      ],
    );
  });

  test.each(['csv', 'xlsx'])("Foodsoft's %s asks about net prices and deposits", async (kind) => {
    const file = `foodsoft-articles.${kind}`;
    await expect(importSample(file)).rejects.toThrow(/Deposit=addToPrice[^]*\(net\)=beforeTax/);
    const columns = {
      'Price (net)': 'beforeTax',
      Deposit: 'addToPrice',
      'Group order granularity': 'ignore',
    };
    expect(await importSample(file, { columns })).toMatchObject([
      { sku: '29932', description: '1 kg', priceMinor: 248, taxRatePercent: 6 },
      { sku: '28391', description: '100g', priceMinor: 589 },
      { sku: '1829', name: 'Appelsap (verpakt)', priceMinor: 380 },
      { sku: '177813', section: 'Vegetables', priceMinor: 127 },
    ]);
  });

  test("FoodCoopShop's asks about the deposit, and leaves out what is inactive", async () => {
    const file = 'foodcoopshop-products.csv';
    await expect(importSample(file)).rejects.toThrow(/Pfand=ignore[^]*Produktdeklaration=ignore/);
    const columns = { Pfand: 'ignore', Produktdeklaration: 'ignore' };
    expect(await importSample(file, { columns })).toMatchObject([
      {
        name: 'Brombeeren',
        description: '1 kg\nBrombeeren haben viel Vitamin C und sind sehr gesund',
        priceMinor: 2330,
        taxRatePercent: 10,
      },
    ]);
  });

  test.each([
    ['openfoodnetwork-template.csv', /there are no products in it/],
    ['foodsoft-articles.ods', /such as \.ods.*Save it as \.xlsx/],
    ['spreadsheet-damaged.csv', /price is missing[^]*not UTF-8[^]*"5,90095E\+12" is a long number/],
  ])('%s is refused', async (file, message) => {
    await expect(importSample(file)).rejects.toThrow(message);
  });
});
