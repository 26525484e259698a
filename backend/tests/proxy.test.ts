import { expect, test } from 'vitest';
import { startTestServer } from './support/server';

test.each([
  ['loopback', 200],
  ['false', 429],
])(
  'with TRUST_PROXY=%s, a second forwarded address gets %i once the first is at its limit',
  async (TRUST_PROXY, expected) => {
    const server = await startTestServer({ settings: { TRUST_PROXY, RATE_LIMIT_PER_MINUTE: '1' } });
    const statusFrom = async (address) =>
      (await fetch(`${server.origin}/api/config`, { headers: { 'x-forwarded-for': address } }))
        .status;

    for (let request = 0; request < 5; request += 1) await statusFrom('192.0.2.1');
    const statuses = [await statusFrom('192.0.2.1'), await statusFrom('192.0.2.2')];
    await server.stop();
    expect(statuses).toEqual([429, expected]);
  },
);
