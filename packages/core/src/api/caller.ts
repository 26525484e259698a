import ky, { type KyResponse } from 'ky';
import type { z } from 'zod';
import { ApiError, problemSchema, sessionEndedError, unreachableError } from './problem';
import { API_PREFIX, type FileBytes, type Route, type RouteInput, type RouteReply } from './route';
import { type RouteName, type Routes, routes } from './routes';

export const REQUEST_TIMEOUT_MS = 10_000;

interface CallOptions {
  signal?: AbortSignal;
  /** For the reply to begin, and then for the rest of it. */
  timeout?: number;
  /** Sends the request in place of the platform's `fetch`. */
  fetch?: typeof fetch;
}

type Call<R extends Route> =
  object extends RouteInput<R>
    ? (input?: RouteInput<R>, options?: CallOptions) => Promise<RouteReply<R>>
    : (input: RouteInput<R>, options?: CallOptions) => Promise<RouteReply<R>>;

export type Api = { [Name in RouteName]: Call<Routes[Name]> };

interface ApiOptions {
  /** The server's address, without `/api`. */
  origin: () => string;
  token?: () => string | null | undefined;
  /** Gets each JSON reply first, with the schema that it should fit. */
  readJson?: (schema: z.ZodType, reply: unknown) => unknown;
  /** Is told how each call ended, and with which token it was made. */
  onSettled?: (error: ApiError | null, token: string | null) => void;
}

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  file?: FileBytes;
}

export function routeUrl(origin: string, { path }: Route, { params, query }: AnyInput = {}) {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query ?? {}).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return `${origin}${API_PREFIX}${filled}${search && `?${search}`}`;
}

async function readReply(
  route: Route,
  response: KyResponse,
  readJson: ApiOptions['readJson'],
): Promise<unknown> {
  // Anything but a problem reply came from a proxy or a captive portal, so parsing it throws.
  if (!response.ok) throw new ApiError(problemSchema.parse(await response.json()));
  if (!route.reply) return undefined;
  if (route.reply !== 'file') {
    const reply = await response.json();
    return readJson && route.reply !== 'redirect' ? readJson(route.reply, reply) : reply;
  }
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    contentType: response.headers.get('content-type'),
  };
}

/** ky's own limit ends with the headers, and a link can also die in the middle of a body. */
function within<Reply>(timeoutMs: number, reading: Promise<Reply>) {
  return new Promise<Reply>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The reply stopped halfway')), timeoutMs);
    void reading.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** One typed function per route, for the app, the stand-ins and the tests. */
export function createApi({ origin, token: currentToken, readJson, onSettled }: ApiOptions): Api {
  async function call(route: Route, input: AnyInput = {}, options: CallOptions = {}) {
    const token = currentToken?.() ?? null;
    const { file } = input;
    const { signal, fetch, timeout = REQUEST_TIMEOUT_MS } = options;
    try {
      const response = await ky(routeUrl(origin(), route, input), {
        method: route.method,
        headers: {
          ...input.headers,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(file && { 'content-type': file.contentType }),
        },
        ...(file ? { body: file.bytes } : { json: input.body }),
        signal,
        fetch,
        timeout,
        // Whether a call is safe to repeat is its caller's to decide.
        retry: 0,
        throwHttpErrors: false,
      });
      const reply = await within(timeout, readReply(route, response, readJson));
      // A reply that arrives after a sign-out must not reach the next customer.
      if (route.access === 'customer' && token && token !== currentToken?.())
        throw sessionEndedError();
      onSettled?.(null, token);
      return reply;
    } catch (cause) {
      if (signal?.aborted) throw cause;
      const error = cause instanceof ApiError ? cause : unreachableError(cause);
      onSettled?.(error, token);
      throw error;
    }
  }

  const calls = Object.entries(routes).map(([name, route]) => [name, call.bind(null, route)]);
  return Object.fromEntries(calls) as Api;
}
