// The fault tests at full length, on both databases. Arguments go to Vitest.
import { build } from './build.mjs';
import { withPostgres } from './postgres.mjs';
import { succeeds } from './run.mjs';

async function runFaultTests(TEST_POSTGRES_URL) {
  if (!TEST_POSTGRES_URL) {
    console.error('The fault tests need PostgreSQL. Install it, and run them again.');
    process.exit(1);
  }
  const command = `vitest run tests/faults --reporter=verbose ${process.argv.slice(2).join(' ')}`;
  const env = { LONG_FAULT_RUN: '1', TEST_POSTGRES_URL };
  process.exitCode = (await succeeds(command, { env })) ? 0 : 1;
}

await build(['install', 'client', 'server']);
await withPostgres(runFaultTests, { durable: true });
