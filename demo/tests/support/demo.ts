import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signInByHint } from '@home-delivery/backend/tests/support/sign-in';
import { createApi } from '@home-delivery/core';
import { afterAll, beforeAll } from 'vitest';
import { type DemoOptions, startDemo } from '../../demo';

/** A demo on a free port and a new data folder. */
export async function startTestDemo(options: Partial<DemoOptions> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'demo-'));
  const remove = () => rmSync(dataDir, { recursive: true, force: true });
  const env = { RATE_LIMIT_PER_MINUTE: '1000000', ...options.env };
  const start = (changes = {}) => startDemo({ port: 0, dataDir, ...options, ...changes, env });
  let demo = await start().catch((error) => {
    remove();
    throw error;
  });
  const apiWith = (token?: string) => createApi({ origin: () => demo.url, token: () => token });

  return {
    url: () => demo.url,
    apiWith,
    storeSystem: () => apiWith(demo.keys.store),
    deliverySystem: () => apiWith(demo.keys.delivery),
    signIn: async (hint: string) => apiWith((await signInByHint(demo.url, hint)).token),
    async restart(changes: Partial<DemoOptions> = {}) {
      await demo.close();
      demo = await start(changes);
    },
    async stop() {
      await demo.close();
      remove();
    },
  };
}
export type TestDemo = Awaited<ReturnType<typeof startTestDemo>>;

/** One demo for the tests of a file or a `describe`. */
export function sharedDemo(options: Partial<DemoOptions> = {}) {
  const demo = {} as TestDemo;
  beforeAll(async () => void Object.assign(demo, await startTestDemo(options)));
  afterAll(() => demo.stop());
  return demo;
}
