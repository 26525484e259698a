// Exports the web build to dist/web at the project's root, where the server looks for it.
// `--quick` leaves out the service worker and the compressed twins.
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const app = fileURLToPath(new URL('..', import.meta.url));
// Expo only exports to a folder inside the app.
const staging = join(app, 'dist/web');
const target = join(app, '../dist/web');

function exportApp() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', staging], {
    cwd: app,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: staging,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/sentry-*.js'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    swDest: join(staging, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|docs|demo|socket\.io)([/?]|$)/],
    skipWaiting: true,
    clientsClaim: true,
  });
}

async function writeCompressedTwins() {
  const names = await readdir(staging, { recursive: true });
  const texts = names.filter((name) => /\.(js|css|html|svg|json|ico)$/.test(name));
  // Brotli's last two levels take thirty times as long, for a tenth less.
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await Promise.all(
    texts.map(async (name) => {
      const file = join(staging, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
    }),
  );
}

const { values } = parseArgs({ options: { quick: { type: 'boolean' } } });
exportApp();
if (!values.quick) {
  await writeServiceWorker();
  await writeCompressedTwins();
}
await rm(target, { recursive: true, force: true });
await mkdir(dirname(target), { recursive: true });
await rename(staging, target);
console.log(`The web build is in ${target}`);
