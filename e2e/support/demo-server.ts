import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addressWhenReady } from '../../scripts/ready.mjs';

export const STORE_KEY = 'store-system-key-for-app-tests-0123456789';
export const DELIVERY_KEY = 'delivery-system-key-for-app-tests-0123456789';

export interface ServerOptions {
  /** By default there is no demo town, and the stand-in store and agent do nothing. */
  flags?: string[];
  settings?: Record<string, string>;
}

/** The real `demo` command in a process of its own, on loopback, with a new database. */
export async function startDemoServer(root: string, options: ServerOptions = {}) {
  const { flags = ['--empty', '--manual'], settings } = options;
  const data = await mkdtemp(join(tmpdir(), 'home-delivery-test-'));
  const env = {
    ...process.env,
    DATABASE_URL: undefined,
    STORE_SYSTEM_KEY: STORE_KEY,
    DELIVERY_SYSTEM_KEY: DELIVERY_KEY,
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...settings,
  };

  const spawnCli = (args: string[]) =>
    spawn(process.execPath, ['dist/cli/main.mjs', ...args, '--data', data], {
      cwd: root,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });

  async function launch(port: string) {
    const child = spawnCli(['demo', '--port', port, ...flags]);
    const exited = once(child, 'exit');
    const origin = await addressWhenReady(child);
    return { origin, kill: () => (child.kill('SIGKILL'), exited) };
  }

  let running = await launch('0');
  const { origin } = running;
  return {
    origin,
    root,
    data,
    /** Runs another command, such as an import, on this server's data. */
    async cli(...args: string[]) {
      const child = spawnCli(args);
      child.stdout.resume();
      const [code] = await once(child, 'exit');
      if (code !== 0) throw new Error(`"${args.join(' ')}" ended with code ${code}`);
    },
    crash: () => running.kill(),
    async startAgain() {
      running = await launch(new URL(origin).port);
    },
    async stop() {
      await running.kill();
      await rm(data, { recursive: true, force: true });
    },
  };
}
export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;
