// Installs the project from a tarball and from git, and runs `demo` and `serve` from each.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { addressWhenReady } from './ready.mjs';
import { ROOT, succeeds } from './run.mjs';

const SETTINGS = {
  PUBLIC_URL: 'http://localhost:3000',
  STORE_SYSTEM_KEY: 's'.repeat(32),
  DELIVERY_SYSTEM_KEY: 'd'.repeat(32),
};

const scratch = mkdtempSync(join(tmpdir(), 'home-delivery-package-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

async function checkServes(program, command, paths, settings) {
  const server = spawn(program, [command, '--port', '0'], {
    cwd: mkdtempSync(join(scratch, 'elsewhere-')),
    env: { PATH: process.env.PATH, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    const address = await addressWhenReady(server);
    const page = await (await fetch(`${address}/orders`)).text();
    const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
    for (const path of [script, '/api/health', '/docs', ...paths]) {
      assert.equal((await fetch(address + path)).status, 200, `${command} answers ${path}`);
    }
  } finally {
    server.kill();
    await ended;
  }
}

async function checkInstall(name, install, programs) {
  const prefix = join(scratch, name);
  mkdirSync(prefix);
  // What docs/deployment.md has a project's own folder begin with.
  const manifest = { allowScripts: { 'better-sqlite3': true } };
  writeFileSync(join(prefix, 'package.json'), JSON.stringify(manifest));
  const command = `npm install --loglevel=error --prefix "${prefix}" ${install}`;
  assert(await succeeds(command, { cwd: prefix }));
  const program = join(prefix, programs, 'home-delivery');
  await checkServes(program, 'demo', ['/demo', '/artwork/pizza.webp']);
  await checkServes(program, 'serve', ['/artwork/shopping-bags.webp'], SETTINGS);
  console.log(`Installed from ${name}: demo and serve both run, with the web app.`);
}

// npm 12 skips the install script of any package that allowScripts doesn't name.
const readJson = (name) => JSON.parse(readFileSync(join(ROOT, name), 'utf8'));
const { allowScripts } = readJson('package.json');
for (const [path, { hasInstallScript }] of Object.entries(readJson('package-lock.json').packages)) {
  const name = path.split('node_modules/').at(-1);
  assert(!hasInstallScript || name in allowScripts, `Add ${name} to allowScripts in package.json`);
}

assert(await succeeds(`npm pack --silent --pack-destination "${scratch}"`));
const [tarball] = readdirSync(scratch);
const repository = `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`;
await Promise.all([
  checkInstall(
    'tarball',
    `--global --allow-scripts=better-sqlite3 "${join(scratch, tarball)}"`,
    'bin',
  ),
  checkInstall('git', `--allow-git=root "${repository}"`, 'node_modules/.bin'),
]);
