import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PROJECT_ROOT } from '../src/lib/paths';
import { addShopper, shopForFile } from './support/orders';
import { testSettings } from './support/server';

const { server } = shopForFile();

const page = readFileSync(join(PROJECT_ROOT, 'docs/partner-api.md'), 'utf8');
const commandsUnder = (heading: string) =>
  page.split(`# ${heading}\n`)[1]!.split(/```(?:sh)?\n/)[1];

async function run(heading: string, variables = {}) {
  const script = `${commandsUnder('A worked order')}${commandsUnder(heading)}`;
  const env = {
    PATH: process.env.PATH,
    API: `${server.origin}/api/partner`,
    ...testSettings,
    ...variables,
  };
  return (await promisify(execFile)('sh', ['-ec', script], { env })).stdout;
}

test.each([
  ['Deliver an order', 'standard', 'delivered'],
  ['Hand over a takeaway', 'takeaway', 'collected'],
  ['Reject an order', 'standard', 'cancelled'],
] as const)("the partner guide's commands work: %s", async (heading, fulfilment, end) => {
  await run('Open a store');
  const maya = await addShopper(server);
  const lines = [{ productId: 'rye', qty: 1, priceMinor: 450 }];
  const order = await maya.order({ storeId: 'bakery-1', fulfilment, lines });

  const output = await run(heading, { ORDER: order.id, CODE: order.pickupCode ?? '' });

  expect(output).toContain(`"status":"${end}"`);
  expect((await maya.reread(order)).status).toBe(end);
});
