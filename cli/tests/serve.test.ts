import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { storeInput } from '@home-delivery/backend/tests/support/catalog';
import { scratchFolder } from '@home-delivery/backend/tests/support/files';
import { STORE_KEY } from '@home-delivery/backend/tests/support/server';
import { beginSignIn } from '@home-delivery/backend/tests/support/sign-in';
import { expect, test } from 'vitest';
import { PRODUCTION, runCommand, startCommand } from './support/command';

test('every mistake in the settings is named at once', async () => {
  const env = {
    PUBLIC_URL: 'http://shop.example',
    STORE_SYSTEM_KEY: 'short',
    REGION_CURRENCY: 'EURO',
    GOOGLE_CLIENT_ID: 'id',
    MINIMUM_AGE: 'adult',
  };
  const { code, stderr } = await runCommand(['serve'], { cwd: scratchFolder(), env });
  expect(code).toBe(1);
  expect(
    stderr
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.trim().split(' ')[0]),
  ).toEqual([
    'PUBLIC_URL',
    'STORE_SYSTEM_KEY',
    'REGION_CURRENCY',
    'MINIMUM_AGE',
    'DELIVERY_SYSTEM_KEY',
    'GOOGLE_CLIENT_SECRET',
  ]);
});

test('it starts from .env, warns of what is missing, and has no stand-in', async () => {
  const cwd = scratchFolder();
  writeFileSync(
    join(cwd, '.env'),
    Object.entries(PRODUCTION)
      .map((pair) => pair.join('='))
      .join('\n'),
  );
  const server = await startCommand(['serve'], { cwd });

  expect(server.output.stdout).toMatch(/No sign-in provider is set[^]*no map/);
  expect(await server.apiWith().getConfig()).toMatchObject({ providers: [], notice: null });
  for (const path of ['/demo', '/demo/sign-in/google', '/api/auth/google/start']) {
    expect((await fetch(server.origin + path)).ok).toBe(false);
  }
});

test('configured providers are offered, and sign-in goes to their real pages', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const env = {
    ...PRODUCTION,
    GOOGLE_CLIENT_ID: 'google-id',
    GOOGLE_CLIENT_SECRET: 'google-secret',
    APPLE_CLIENT_ID: 'apple-id',
    APPLE_TEAM_ID: 'team',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
  };
  const server = await startCommand(['serve'], { cwd: scratchFolder(), env });
  expect((await server.apiWith().getConfig()).providers).toEqual(['google', 'apple']);

  // Only the redirect is read. It is not followed.
  const { page } = await beginSignIn(server.origin, 'google', {
    redirectUri: `${env.PUBLIC_URL}/auth/done`,
  });
  expect(page.host).toBe('accounts.google.com');
  expect(page.searchParams.get('redirect_uri')).toBe(`${env.PUBLIC_URL}/api/auth/google/callback`);
});

test("the demo and production refuse each other's database", async () => {
  const surroundings = { cwd: scratchFolder(), env: PRODUCTION };
  await (await startCommand(['demo', '--data', 'a'], surroundings)).stop();
  await (await startCommand(['serve', '--data', 'b'], surroundings)).stop();

  expect(await runCommand(['serve', '--data', 'a'], surroundings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('made by the demo'),
  });
  expect(await runCommand(['demo', '--data', 'b'], surroundings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('belongs to a production server'),
  });
});

test('logs are JSON lines without tokens, positions or searches', async () => {
  const server = await startCommand(['serve'], { cwd: scratchFolder(), env: PRODUCTION });
  const query = { lat: 60.12345, lng: 24.54321, q: 'ibuprofen' };
  await server
    .apiWith('a-secret-token')
    .listStores({ query })
    .catch(() => {});
  await fetch(`${server.origin}/api/nothing?q=ibuprofen`);
  await server.storeSystem.putStore({ params: { id: 'a' }, body: storeInput(query) });
  const { stdout } = await server.stop();

  const routes = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).route);
  expect(routes).toContain('/api/partner/stores/:id');
  expect(stdout).not.toMatch(
    new RegExp(`60\\.12345|24\\.54321|ibuprofen|a-secret-token|${STORE_KEY}`),
  );
});

test('a stop finishes the request under way', async () => {
  const server = await startCommand(['serve'], { cwd: scratchFolder(), env: PRODUCTION });
  const headers = {
    authorization: `Bearer ${STORE_KEY}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.origin}/api/partner/stores/a`, { method: 'PUT', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await expect
    .poll(() =>
      server
        .apiWith()
        .getLiveness()
        .then(
          () => 'up',
          () => 'closing',
        ),
    )
    .toBe('closing');
  const [response] = await once(slow.end(JSON.stringify(storeInput())), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
});
