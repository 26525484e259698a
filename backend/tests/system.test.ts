import { expect, test } from 'vitest';
import { readSettings } from '../src/lib/settings';
import { serverForFile } from './support/server';

const server = serverForFile({
  settings: { REGION_COUNTRY: 'jp', REGION_CURRENCY: 'JPY', MINIMUM_AGE: undefined },
});

test('health and the region are open to anyone', async () => {
  expect(await server.stranger.getHealth()).toEqual({ status: 'ok' });
  expect(await server.stranger.getConfig()).toMatchObject({
    country: 'JP',
    currency: 'JPY',
    currencyDigits: 0,
    minimumAge: 20,
    providers: [],
  });
});

test("the minimum age is the country's drinking age, unless it is set", () => {
  const ageWith = (given) => readSettings(given).region.minimumAge;
  expect([{}, { REGION_COUNTRY: 'FI' }, { MINIMUM_AGE: '18' }].map(ageWith)).toEqual([21, 18, 18]);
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
