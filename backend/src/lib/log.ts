import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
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

/** JSON lines. A request is logged by its route, since URLs hold positions, searches and codes. */
export function createLog({ LOG_LEVEL }: Settings, to?: DestinationStream): FastifyBaseLogger {
  const req = (request: FastifyRequest) => ({
    method: request.method,
    route: request.routeOptions.url,
  });
  return pino({ level: LOG_LEVEL, serializers: { req, err: describeError } }, to);
}
