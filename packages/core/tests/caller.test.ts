import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createApi } from '../src';

async function apiAnswering(answer) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createApi({ origin: () => `http://127.0.0.1:${server.address().port}` });
}

test.each([
  ['never begins', () => {}],
  ['stops halfway, as in a tunnel', (response) => response.write('{"status":')],
  ["is a captive portal's page", (response) => response.end('<h1>Accept our terms</h1>')],
])('a reply that %s counts as no answer', async (_, answer) => {
  const api = await apiAnswering(answer);
  await expect(api.getHealth({}, { timeout: 300 })).rejects.toMatchObject({ unreachable: true });
});
