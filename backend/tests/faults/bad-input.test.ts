import { startStandInSignIn } from '@home-delivery/demo/sign-in';
import { startTestGateway } from '@home-delivery/demo/tests/support/gateway';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { newDatabaseLocation, postgresUrl } from '../support/databases';
import { connectSocket } from '../support/orders';
import { DELIVERY_KEY, startTestServer, STORE_KEY } from '../support/server';
import { BAD_VALUES, valuesFor } from './support/bad-values';
import { perform, readOperations } from './support/operations';
import { showFigures } from './support/run';
import { setScene } from './support/scene';

const standIn = await startStandInSignIn();
const gateway = await startTestGateway();
afterAll(() => Promise.all([standIn.close(), gateway.close()]));

async function startScene(databaseServer: string | null) {
  const place = await newDatabaseLocation(databaseServer);
  const server = await startTestServer({
    place,
    providers: standIn.providers,
    settings: gateway.settings,
  });
  onTestFinished(() => server.stop().then(place.remove));
  server.setTime('2027-03-01T17:00:00Z');
  return { server, ...(await setScene(server)) };
}

const PARTS = { path: 'params', query: 'query', header: 'headers' };

const pathsIn = (value: unknown, path: string[]) => [
  path,
  ...(value && typeof value === 'object' && !Buffer.isBuffer(value)
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

/** Every field that the document or the example names, such as `body/stores/0/storeId`. */
function fieldsOf({ parameters = [], requestBody }, { body }) {
  const named = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
  const paths = [
    ...parameters.map((parameter) => [PARTS[parameter.in], parameter.name]),
    ...named.map((name) => ['body', name]),
    ...(body ? pathsIn(body, ['body']) : []),
  ];
  return [...new Set(paths.map((path) => path.join('/')))];
}

function replace(whole, [key, ...rest]: string[], value: unknown) {
  const part = rest.length > 0 ? replace(whole?.[key], rest, value) : value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: part });
}

/** Whether a 400 points at the field, into it, or at the choice that it is part of. */
function namesField({ errors }, field: string) {
  const [part, ...path] = field.split('/');
  const sent = `#/${path.join('/')}`;
  const isAbout = ({ pointer }) =>
    pointer.startsWith(sent) || (pointer !== '#/' && sent.startsWith(pointer));
  // An address that can't be decoded is refused before its route is known.
  return errors.some(isAbout) || (part === 'params' && errors[0].detail.includes('valid url'));
}

test('bad input in any field of any route is named, never a 500, and alike on both databases', async () => {
  const scenes = [await startScene(null), ...(postgresUrl ? [await startScene(postgresUrl)] : [])];
  const operations = await readOperations(scenes[0].server);
  const faults = new Map<string, string>();
  const statuses: Record<number, number> = {};

  async function answerOf({ server, maya, examples }, name, field, value) {
    const example = examples[name];
    const token = { store: STORE_KEY, partners: STORE_KEY, delivery: DELIVERY_KEY }[example.for];
    const sent = replace(example, field.split('/'), value);
    const { status, problem } = await perform(server, operations[name], sent, token ?? maya.token);
    statuses[status] = (statuses[status] ?? 0) + 1;
    const isNamed = status !== 400 || namesField(problem, field);
    return {
      status,
      code: problem?.code,
      errors: problem?.errors?.map(({ pointer }) => pointer),
      isNamed,
    };
  }

  for (const [name, example] of Object.entries(scenes[0].examples)) {
    for (const field of fieldsOf(operations[name], example)) {
      for (const value of valuesFor(field)) {
        const answers = await Promise.all(
          scenes.map((scene) => answerOf(scene, name, field, value)),
        );
        const isAlike = new Set(answers.map((answer) => JSON.stringify(answer))).size === 1;
        if (!isAlike || answers[0].status >= 500 || !answers[0].isNamed) {
          faults.set(`${name} ${field}`, JSON.stringify({ answers, value }).slice(0, 300));
        }
      }
    }
  }
  expect(Object.fromEntries(faults)).toEqual({});
  // The requests were good enough to get past the door.
  expect(Object.keys(statuses)).toEqual(expect.arrayContaining(['200', '400', '404']));
  showFigures(statuses);
});

test('bad input in any part of a chat message gets a plain refusal', async () => {
  const { server, maya, order } = await startScene(postgresUrl ?? null);
  const { socket } = await connectSocket(server, maya.token);
  const good = { orderId: order.id, text: 'Hello', clientId: 'one' };
  const messages = [...BAD_VALUES, Buffer.from('bytes')].flatMap((value) => [
    value,
    ...Object.keys(good).map((field) => ({ ...good, [field]: value })),
  ]);

  const errors = new Set();
  for (const message of messages)
    errors.add((await socket.emitWithAck('chat:send', message)).error);
  expect(errors).toEqual(new Set([undefined, 'invalid', 'not_found']));
});
