import { expect, test } from 'vitest';
import { serverForFile } from './support/server';

const server = serverForFile({ settings: { REGION_COUNTRY: 'jp', REGION_CURRENCY: 'JPY' } });

test('health and the region are open to anyone', async () => {
  expect(await server.stranger.getHealth()).toEqual({ status: 'ok' });
  expect(await server.stranger.getConfig()).toMatchObject({
    country: 'JP',
    currency: 'JPY',
    currencyDigits: 0,
    minimumAge: 18,
    providers: [],
  });
});

test('the API describes itself at /docs', async () => {
  const document = await (await fetch(`${server.origin}/docs/openapi.json`)).json();
  expect(document.paths['/api/config'].get.operationId).toBe('getConfig');
  expect(await (await fetch(`${server.origin}/docs`)).text()).toContain('<html');
  expect((await fetch(`${server.origin}/docs/js/scalar.js`)).status).toBe(200);
  expect(await (await fetch(`${server.origin}/docs/nothing`)).json()).toMatchObject({
    code: 'not_found',
  });
});

test('an unknown API path is a problem reply, not the app', async () => {
  const response = await fetch(`${server.origin}/api/nothing`);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ status: 404, code: 'not_found' });
});
