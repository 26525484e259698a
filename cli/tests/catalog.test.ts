import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFile } from '@home-delivery/backend/lib/database/sqlite';
import { scratchFolder } from '@home-delivery/backend/tests/support/files';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { PRODUCTION, runCommand, startCommand } from './support/command';

test('what older rules let in is listed at the first start, and by `review` until it is mended', async () => {
  const cwd = scratchFolder();
  const options = { cwd, env: PRODUCTION };
  function importCsv(kind, lines, ...args) {
    writeFileSync(join(cwd, 'file.csv'), lines.join('\n'));
    return runCommand(['import', kind, 'file.csv', ...args], options);
  }
  const importStores = () =>
    importCsv('stores', [
      'id,name,category,lat,lng,hours,offersTakeaway,deliveryRadiusKm',
      'willow,Willow,medicine,40.75,-73.99,24/7,yes,3',
      'basket,Basket,grocery,40.75,-73.99,24/7,yes,3',
    ]);
  const products = [
    'id,storeId,name,section,price,currency,A=B,Vegan',
    'plasters,willow,Plasters,First aid,2,USD,no,no',
    'lager,basket,Lager,Beer & wine,2,USD,no,yes',
  ];
  const choices = ['--column', 'A=B=prescriptionRequired', '--column', 'Vegan=ignore'];
  await importStores();
  expect((await importCsv('products', products, ...choices)).stdout).toMatch(
    /1 age-restricted by the section "Beer & wine"\s+lager "Lager"/,
  );

  new Sqlite(sqliteFile(join(cwd, 'data/server')))
    .exec(`UPDATE "Store" SET "hours" = 'Mo-Fr 9-5' WHERE "id" = 'basket'`)
    .exec('UPDATE "Product" SET "prescriptionSaid" = false, "ageRestricted" = NULL')
    .close();
  async function startLog() {
    const server = await startCommand(['serve'], options);
    await server.stop();
    return server.output.stdout;
  }
  const warnings = /basket.*Mo-Fr 9-5[^]*willow plasters[^]*basket lager/;
  expect(await startLog()).toMatch(warnings);
  expect(await startLog()).not.toContain('basket');
  expect((await runCommand(['review'], options)).stdout).toMatch(warnings);

  await importStores();
  await importCsv('products', products, ...choices);
  expect((await runCommand(['review'], options)).stdout).toContain('Nothing');
});
