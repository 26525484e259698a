import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../src/lib/log';
import { readSettings } from '../../src/lib/settings';
import { answerWithProblem } from '../../src/middleware/problems';
import { answerBrokenLink, serveWebBuild } from '../../src/routes/web';
import { postgresUrl } from '../support/databases';
import { scratchFolder } from '../support/files';
import {
  addShop,
  addShopper,
  addressAt,
  advance,
  at,
  basket,
  connectSocket,
  outcomeOf,
  uploadPhoto,
} from '../support/orders';
import { serverForFile, startTestServer } from '../support/server';
import { exchange } from './support/operations';
import { times } from './support/run';

const logLines: string[] = [];
const log = createLog(readSettings({ LOG_LEVEL: 'debug' }), {
  write: (line) => logLines.push(line),
});
const server = serverForFile({ log, settings: { PUBLIC_URL: 'https://shop.example' } });

const MARKUP = '<img src=x onerror=alert(1)>\n{"level":60}\u001b[2J';

describe('replies', () => {
  test.each(['/api/config', '/api/me', '/api/nothing', '/api/stores/%zz', '/orders/1'])(
    'from %s carry the security headers',
    async (path) => {
      const { headers } = await exchange(server.origin, { path });
      expect(headers).toMatchObject({
        'content-security-policy': expect.stringMatching(
          /default-src 'self';script-src 'self';.*frame-ancestors 'none'/,
        ),
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'cache-control': expect.stringMatching(/no-store|no-cache/),
      });
    },
  );

  test.each(['GET', 'OPTIONS'])('to a %s from another site allow it nothing', async (method) => {
    const headers = { origin: 'https://elsewhere.example', 'access-control-request-method': 'PUT' };
    for (const path of ['/api/config', '/socket.io/?EIO=4&transport=polling']) {
      const reply = await exchange(server.origin, { method, path, headers });
      expect(Object.keys(reply.headers).join()).not.toContain('access-control');
    }
  });

  test('count an emoji as one character', async () => {
    const { api } = await server.customer();
    const rename = (length) => outcomeOf(api.updateMe({ body: { name: '🥛'.repeat(length) } }));
    expect([await rename(100), await rename(101)]).toEqual(['ok', 'invalid']);
  });

  test("give people's text back without its control characters, and the log never holds it", async () => {
    const maya = await addShopper(server);
    const order = await maya.order(basket(await addShop(server)), { paymentMethodId: 'handover' });
    const { message } = await (await connectSocket(server, maya.token)).say(order, MARKUP);
    await advance(server, order);
    expect([
      message.text,
      (await maya.api.updateMe({ body: { name: MARKUP } })).name,
      (await maya.api.addAddress({ body: { ...addressAt(1), notes: MARKUP } })).notes,
      (await maya.api.addReview({ ...at(order), body: { stars: 1, text: MARKUP } })).text,
    ]).toEqual(times(4, () => MARKUP.replace('\u001b', '')));

    await outcomeOf(maya.api.getOrder(at({ id: MARKUP })));
    await exchange(server.origin, { path: `/${encodeURIComponent(MARKUP)}%zz` });
    await exchange(
      server.origin,
      { method: 'POST', path: '/api/auth/google', headers: { 'content-type': 'application/json' } },
      MARKUP,
    );
    expect(logLines.map((line) => JSON.parse(line).msg)).toContain('answered');
    expect(logLines.join()).not.toMatch(new RegExp(`onerror|${maya.token}`));
  });
});

test.each([
  ['application/json', ''],
  ['application/json', '{}'],
  ['application/x-www-form-urlencoded', ''],
])('a route without a body takes a %s of "%s"', async (type, body) => {
  const headers = {
    authorization: `Bearer ${(await server.customer()).token}`,
    'content-type': type,
  };
  const reply = await exchange(
    server.origin,
    { method: 'POST', path: '/api/auth/sign-out', headers },
    body,
  );
  expect(reply.status).toBe(204);
});

test('a deep link is the app when there is a web build, and a quiet 404 when there is none', async () => {
  const [root, linesBefore] = [scratchFolder(), logLines.length];
  const app = fastify({ loggerInstance: log.child({}, { level: 'warn' }) }).setErrorHandler(
    answerWithProblem,
  );
  await serveWebBuild(app, root);
  const open = (url) => app.inject({ url, headers: { accept: 'text/html' } });

  for (const url of ['/', '/orders/1']) expect((await open(url)).json().code).toBe('not_found');
  expect(logLines.slice(linesBefore)).toEqual([]);
  writeFileSync(join(root, 'index.html'), 'The app');
  expect((await open('/orders/1')).body).toBe('The app');
});

test('a mangled link opens the app too, unless it is a call to the API', async () => {
  const root = scratchFolder();
  writeFileSync(join(root, 'index.html'), 'The app');
  const app = fastify({ frameworkErrors: answerBrokenLink(root) });
  await serveWebBuild(app, root);
  const open = (url) => app.inject({ url, headers: { accept: 'text/html' } });

  for (const url of ['/stores/%00', '/stores/%zz', '/stores//1']) {
    expect(await open(url), url).toMatchObject({ statusCode: 404, body: 'The app' });
  }
  expect((await open('/api/stores/%zz')).json().code).toBe('invalid');
});

// These wait for real timeouts, and never reach the database.
describe.skipIf(postgresUrl)('a sender', () => {
  /** Sends the start of a request and then `rest`. Resolves with all it heard, once it is cut off. */
  async function heardAfter(start: string, rest: AsyncIterable<string> | [] = []) {
    const socket = connect(server.app.server.address().port, '127.0.0.1');
    let heard = '';
    socket
      .on('data', (text) => (heard += text))
      .on('error', () => null)
      .write(start);
    Readable.from(rest).pipe(socket, { end: false });
    await new Promise((resolve) => socket.on('close', resolve));
    return heard;
  }
  const POST = 'POST /api/auth/google HTTP/1.1\r\nhost: here\r\ncontent-type: application/json\r\n';

  test.each([
    ['headers', POST],
    ['body', `${POST}content-length: 100\r\n\r\n{`],
  ])('who stalls in the %s is told so, and cut off', async (_, start) => {
    const { requestTimeout, headersTimeout } = server.app.server;
    expect([headersTimeout, requestTimeout]).toEqual([20_000, 60_000]);
    Object.assign(server.app.server, { requestTimeout: 50, headersTimeout: 50 });
    onTestFinished(() => void Object.assign(server.app.server, { requestTimeout, headersTimeout }));
    expect(await heardAfter(start)).toMatch(/^HTTP\/1.1 408[^]*"code":"too_slow"/);
  });

  test('whose body never ends is refused, and cut off', async () => {
    async function* chunks() {
      for (let count = 0; count < 3000; count += 1) {
        yield `10000\r\n${' '.repeat(0x10000)}\r\n`;
        await new Promise((resolve) => setTimeout(resolve, 10));
      }
    }
    expect(await heardAfter(`${POST}transfer-encoding: chunked\r\n\r\n`, chunks())).toMatch(
      /^HTTP\/1.1 413/,
    );
  });

  test.each([
    ['is not HTTP', 'Hello\r\n\r\n'],
    ['has too long an address', `GET /api/stores?q=${'a'.repeat(20_000)} HTTP/1.1\r\n\r\n`],
  ])('whose request %s gets a problem reply', async (_, start) => {
    expect(await heardAfter(start)).toMatch(/^HTTP\/1.1 400[^]*"code":"invalid"/);
  });
});

test("uploads that stall hold up only their sender's next one, and only until they are dropped", async () => {
  const [maya, other] = [await server.customer(), await server.customer()];
  const headers = {
    authorization: `Bearer ${maya.token}`,
    expect: '100-continue',
    'content-length': 100,
  };
  const stalled = times(10, () =>
    request(`${server.origin}/api/prescriptions`, { method: 'POST', headers }).on(
      'error',
      () => null,
    ),
  );
  await Promise.all(stalled.map((upload) => once(upload, 'continue')));

  const next = uploadPhoto(maya.api);
  const first = await Promise.race([
    next.then(() => 'hers'),
    uploadPhoto(other.api).then(() => 'theirs'),
  ]);
  expect(first).toBe('theirs');
  for (const upload of stalled.reverse()) upload.destroy();
  expect(await next).toHaveProperty('id');
});

test("customers behind one address don't lock each other out", async () => {
  const strict = await startTestServer({ settings: { RATE_LIMIT_PER_MINUTE: '4' } });
  onTestFinished(strict.stop);
  const outcomesOf = async (count, call) =>
    new Set(await Promise.all(times(count, () => outcomeOf(call()))));
  const greedy = await strict.customer();

  expect(await outcomesOf(30, () => greedy.api.getMe())).toEqual(new Set(['ok', 'too_fast']));
  expect(await outcomesOf(30, () => strict.apiWith('dead').getMe())).toEqual(
    new Set(['unauthorized', 'too_fast']),
  );
  expect(await outcomesOf(20, () => strict.stranger.getConfig())).toEqual(new Set(['ok']));
  const { status, headers } = await exchange(strict.origin, { path: '/api/config' });
  expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);

  for (let count = 0; count < 30; count += 1) {
    const { api } = await strict.customer();
    expect([await outcomeOf(api.getConfig()), await outcomeOf(api.getMe())]).toEqual(['ok', 'ok']);
  }
  expect(await outcomesOf(30, () => strict.storeSystem.listEvents())).toEqual(new Set(['ok']));
  expect(await outcomesOf(30, () => strict.stranger.getHealth())).toEqual(new Set(['ok']));
});
