import type { FastifyBaseLogger, onResponseHookHandler } from 'fastify';
import { type DestinationStream, pino } from 'pino';
import type { Settings } from './settings';

/** A database or HTTP error can quote what it was sent, so only its kind and stack are logged. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesData = /^(Prisma|DriverAdapter|Zod|Syntax)/.test(error.name);
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesData ? undefined : error.message.replace(/\?\S+/g, ''),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** JSON lines. Fastify's own lines about a request would show its URL, so they are left off. */
export const createLog = ({ LOG_LEVEL }: Settings, to?: DestinationStream): FastifyBaseLogger =>
  pino({ level: LOG_LEVEL, serializers: { err: describeError } }, to);

/** One line a request, by its route: URLs hold positions, searches and sign-in codes. */
export const logRequest: onResponseHookHandler = ({ log, method, routeOptions }, reply, done) => {
  const ms = Math.round(reply.elapsedTime);
  log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'answered');
  done();
};
