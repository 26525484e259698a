// Runs every suite, or those named: npm test -- server phone browser
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from './build.mjs';
import { getChromium } from './chromium.mjs';
import { withPostgres } from './postgres.mjs';
import { ROOT, succeeds } from './run.mjs';

const REPORT = join(ROOT, '.cache/test-report.json');
const totals = { passed: 0, failed: 0, skipped: 0 };

/** With REQUIRE_ALL_SUITES, as in CI, a suite that can't run is a failure. */
function skipSuite(name, fix) {
  console.log(`Skipped ${name}. ${fix}`);
  totals[process.env.REQUIRE_ALL_SUITES ? 'failed' : 'skipped'] += 1;
}

const jestCounts = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests,
});

const playwrightCounts = ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky,
  skipped: stats.skipped,
});

async function runSuite(command, countsOf, options) {
  rmSync(REPORT, { force: true });
  const succeeded = await succeeds(command, options);
  const counts = existsSync(REPORT) ? countsOf(JSON.parse(readFileSync(REPORT, 'utf8'))) : {};
  totals.passed += counts.passed ?? 0;
  totals.skipped += counts.skipped ?? 0;
  // A suite can fail without a failing test, as when a file does not load.
  totals.failed += counts.failed || (succeeded ? 0 : 1);
}

function serverSuite(TEST_POSTGRES_URL) {
  if (!TEST_POSTGRES_URL)
    skipSuite('the tests on PostgreSQL', 'Install it, or set TEST_POSTGRES_URL.');
  const command = `vitest run --reporter=default --reporter=json --outputFile="${REPORT}"`;
  return runSuite(command, jestCounts, { env: { TEST_POSTGRES_URL } });
}

const SUITES = {
  server() {
    const given = process.env.TEST_POSTGRES_URL;
    return given ? serverSuite(given) : withPostgres(serverSuite);
  },

  phone: () =>
    runSuite(`jest --json --outputFile="${REPORT}"`, jestCounts, { cwd: join(ROOT, 'mobile') }),

  async browser() {
    const CHROMIUM_PATH = await getChromium();
    if (!CHROMIUM_PATH)
      return skipSuite('the browser tests', 'Install Chrome, or set CHROMIUM_PATH.');
    const env = { CHROMIUM_PATH, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
    await runSuite('playwright test -c e2e --reporter=list,json', playwrightCounts, { env });
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!names.every((name) => name in SUITES)) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  process.exit(1);
}

await build();
mkdirSync(join(ROOT, '.cache'), { recursive: true });
for (const name of names) await SUITES[name]();

const { passed, failed, skipped } = totals;
console.log(`\n${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`);
process.exitCode = failed ? 1 : 0;
