import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Example } from './scene';

/** Every operation in the server's OpenAPI document, by its name. */
export async function readOperations({ origin }: { origin: string }) {
  const { paths } = await (await fetch(`${origin}/docs/openapi.json`)).json();
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        operation.operationId,
        { ...operation, path, method: method.toUpperCase() },
      ]),
    ),
  );
}

/** One request exactly as it is given, where `fetch` would tidy it or refuse it. */
export async function exchange(origin: string, options, body?: string | Buffer) {
  const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const sent = request(origin, { ...options, headers: { ...length, ...options.headers } });
  const [response] = await once(sent.end(body), 'response');
  const text = (await buffer(response)).toString();
  const isProblem = response.headers['content-type']?.includes('problem') && text;
  return {
    status: response.statusCode,
    headers: response.headers,
    text,
    problem: isProblem && JSON.parse(text),
  };
}

/** Half a surrogate pair has no proper encoding, so it goes as the bytes that it would have. */
const encode = (value: unknown) =>
  (typeof value === 'string' ? value : JSON.stringify(value))
    .split(/(\p{Cs})/u)
    .map((part, index) => (index % 2 ? '%ED%A0%80' : encodeURIComponent(part)))
    .join('');

const present = (fields = {}) => Object.entries(fields).filter(([, value]) => value !== undefined);

/** Sends an example of an operation, whatever has been put in it. A list repeats a parameter. */
export function perform(
  { origin },
  { method, path },
  example: Omit<Example, 'for'>,
  token?: string,
) {
  const { params, query, headers, body } = example;
  const search = present(query).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${encode(each)}`),
  );
  const options = {
    method,
    path: `${path.replace(/{(\w+)}/g, (_, name) => encode(params[name] ?? ''))}?${search.join('&')}`,
    headers: {
      ...Object.fromEntries(present(headers).map(([name, value]) => [name, encode(value)])),
      ...(token && { authorization: `Bearer ${token}` }),
      // Also without a body, as many clients do.
      'content-type': 'application/json',
    },
  };
  return exchange(origin, options, Buffer.isBuffer(body) ? body : JSON.stringify(body));
}
