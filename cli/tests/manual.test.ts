import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '@home-delivery/backend/lib/paths';
import { scratchFolder } from '@home-delivery/backend/tests/support/files';
import { expect, test } from 'vitest';
import { COMMAND, startCommand } from './support/command';

const blocksOf = (page, language) =>
  [
    ...readFileSync(join(PROJECT_ROOT, 'docs', page), 'utf8').matchAll(
      new RegExp(`\`\`\`${language}\\n([^]*?)\`\`\``, 'g'),
    ),
  ].map((match) => match[1]);

test("the manual's commands take an empty folder to a restored, running server", async () => {
  const cwd = scratchFolder();
  const [stores, products] = blocksOf('imports.md', 'csv');
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-73.99, 40.75],
      [-73.98, 40.75],
    ],
  };
  const files = {
    'stores.csv': stores,
    'products.csv': products,
    'FI.txt': 'FI\t00100\tHelsinki\t\t\t\t\t\t\t60.17\t24.94\t6\n',
    'streets.geojson': JSON.stringify({
      features: [{ geometry, properties: { highway: 'primary' } }],
    }),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(cwd, name), content);

  const [writeSettings, backUpAndRestore] = blocksOf('deployment.md', 'sh');
  const script = [
    `home-delivery() { "${process.execPath}" "${COMMAND}" "$@"; }`,
    writeSettings,
    ...blocksOf('imports.md', 'sh'),
    backUpAndRestore,
  ];
  const { stdout } = await promisify(execFile)('bash', ['-ec', script.join('\n')], {
    cwd,
    env: { PATH: process.env.PATH },
  });
  expect(stdout).toMatch(/2 stores[^]*2 products[^]*1 postal[^]*1 map[^]*Backed up[^]*Restored/);

  const server = await startCommand(['serve', '--host', '127.0.0.1', '--data', 'restored'], {
    cwd,
  });
  const key = /STORE_SYSTEM_KEY=(\w+)/.exec(readFileSync(join(cwd, '.env'), 'utf8'))[1];
  expect(await server.apiWith(key).putStore({ params: { id: 'willow' }, body: {} })).toMatchObject({
    name: 'Willow Pharmacy',
    isOpen: true,
  });
  expect(server.output.stdout).not.toContain('no map');
});
