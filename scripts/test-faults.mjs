// The fault tests at full length, on both databases. Arguments go to Vitest.
import { build } from './build.mjs';
import { startPostgres } from './postgres.mjs';
import { succeeds } from './run.mjs';

await build(['install', 'client', 'server']);
const postgres = await startPostgres({ durable: true });
if (!postgres) {
  console.error('The fault tests need PostgreSQL. Install it, and run them again.');
  process.exit(1);
}

const command = `vitest run tests/faults --reporter=verbose ${process.argv.slice(2).join(' ')}`;
const env = { LONG_FAULT_RUN: '1', TEST_POSTGRES_URL: postgres.url };
process.exitCode = (await succeeds(command, { env })) ? 0 : 1;
await postgres.remove();
