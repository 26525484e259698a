// Installs and builds whatever is missing or stale. It runs before anything is installed, so it
// uses Node alone. It talks on standard error, which leaves standard output to the command after it.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { ROOT, succeeds } from './run.mjs';

const STAMPS = join(ROOT, 'node_modules/.cache/home-delivery');
const NOT_INPUTS = /^(node_modules|dist|tests|android|ios|\..*|.*-env\.d\.ts)$/;
const LOCKFILE = 'package-lock.json';

const STEPS = {
  install: {
    doing: 'Installing dependencies (a few minutes the first time)',
    inputs: [LOCKFILE],
    output: 'node_modules',
    command: `npm ${existsSync(join(ROOT, 'node_modules')) ? 'install --no-save' : 'ci'} --include=dev --loglevel=error --no-dry-run`,
  },
  client: {
    doing: 'Generating the database client',
    inputs: [LOCKFILE, 'backend/prisma'],
    output: 'backend/src/generated',
    command: 'npm run -s db:generate',
  },
  artwork: {
    doing: 'Drawing the artwork',
    inputs: [LOCKFILE, 'backend/vocabulary', 'demo'],
    output: 'dist/artwork',
    command: 'npm run -s build -w demo',
  },
  server: {
    doing: 'Building the server',
    inputs: [LOCKFILE, 'tsdown.config.ts', 'packages/core', 'backend', 'demo', 'cli'],
    output: 'dist/cli',
    command: 'tsdown',
  },
  web: {
    doing: 'Building the web app (a minute or two the first time)',
    inputs: [LOCKFILE, 'packages/core', 'mobile'],
    output: 'dist/web',
    command: 'npm run -s build -w mobile',
  },
};

function digest(path, hash) {
  const full = join(ROOT, path);
  if (!statSync(full).isDirectory()) return void hash.update(path).update(readFileSync(full));
  for (const name of readdirSync(full).sort())
    if (!NOT_INPUTS.test(name)) digest(`${path}/${name}`, hash);
}

function fingerprint({ inputs }) {
  const hash = createHash('sha256');
  for (const input of inputs) digest(input, hash);
  return hash.digest('hex');
}

function stamp(name, value = fingerprint(STEPS[name])) {
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(join(STAMPS, name), value);
}

/** Brings the named steps up to date, in order. Without names, all of them. */
export async function build(names = Object.keys(STEPS)) {
  for (const name of names) {
    const step = STEPS[name];
    const file = join(STAMPS, name);
    const current = fingerprint(step);
    const isBuilt = existsSync(join(ROOT, step.output)) && existsSync(file);
    if (isBuilt && readFileSync(file, 'utf8') === current) continue;

    console.error(`${step.doing}…`);
    rmSync(file, { force: true });
    const options = { stdio: ['ignore', 2, 2], env: { HOME_DELIVERY_BUILDING: '1' } };
    if (!(await succeeds(step.command, options))) {
      console.error(`That failed: ${step.command}`);
      process.exit(1);
    }
    stamp(name, current);
  }
}

/** npm's `prepare`: after an install, and before a pack or an install from git. */
export async function prepare() {
  if (process.env.HOME_DELIVERY_BUILDING) return;
  const justInstalled = ['ci', 'install'].includes(process.env.npm_command);
  if (justInstalled && existsSync(join(ROOT, 'node_modules/tsdown'))) stamp('install');
  await build();
}
