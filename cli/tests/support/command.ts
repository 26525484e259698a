import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PROJECT_ROOT } from '@home-delivery/backend/lib/paths';
import { DELIVERY_KEY, STORE_KEY } from '@home-delivery/backend/tests/support/server';
import { createApi } from '@home-delivery/core';
import { onTestFinished } from 'vitest';
import { addressWhenReady } from '../../../scripts/ready.mjs';

export const COMMAND = join(PROJECT_ROOT, 'dist/cli/main.mjs');

export const PRODUCTION = {
  PUBLIC_URL: 'http://localhost:3000',
  STORE_SYSTEM_KEY: STORE_KEY,
  DELIVERY_SYSTEM_KEY: DELIVERY_KEY,
};

interface Surroundings {
  cwd: string;
  env?: Record<string, string>;
}

/** Starts the built command with only the given settings, and ends it with the test. */
function launch(args: string[], { cwd, env }: Surroundings) {
  const child = spawn(process.execPath, [COMMAND, ...args], { cwd, env: { ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, output, ended };
}

export const runCommand = (args: string[], surroundings: Surroundings) =>
  launch(args, surroundings).ended;

/** Runs `demo` or `serve` on a free port, and waits until it is ready. */
export async function startCommand(args: string[], surroundings: Surroundings) {
  const { child, output, ended } = launch([...args, '--port', '0'], surroundings);
  const address = await addressWhenReady(child).catch((cause) => {
    throw new Error(output.stderr, { cause });
  });
  const origin = `http://127.0.0.1:${new URL(address).port}`;
  const apiWith = (token?: string) => createApi({ origin: () => origin, token: () => token });
  return {
    origin,
    pid: child.pid,
    output,
    apiWith,
    storeSystem: apiWith(STORE_KEY),
    deliverySystem: apiWith(DELIVERY_KEY),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended),
  };
}
