// Photographs the demo in a browser, and writes the README's strip to docs/screenshots.webp.
import { build } from './build.mjs';
import { getChromium } from './chromium.mjs';
import { succeeds } from './run.mjs';

await build();
const env = { CHROMIUM_PATH: await getChromium() };
process.exitCode = (await succeeds('playwright test -c e2e/screenshots', { env })) ? 0 : 1;
