import type { ServerOptions } from 'node:http';
import type { FastifyServerOptions, onResponseHookHandler } from 'fastify';
import { SECOND } from '../lib/time';

/** Fastify's options for how long a request may take to arrive. It has no limit of its own. */
export const ARRIVAL_LIMITS = {
  requestTimeout: 60 * SECOND,
  http: { headersTimeout: 20 * SECOND, connectionsCheckingInterval: SECOND },
} satisfies FastifyServerOptions & { http: ServerOptions };

const DISCARD_FOR_MS = 3 * SECOND;

/**
 * Many clients read no answer until they have sent their whole body, so the rest of a refused
 * body is read and thrown away. This stops that from going on for ever.
 */
export const hangUpOnEndlessBody: onResponseHookHandler = ({ raw }, _reply, done) => {
  const hangUp = () => raw.complete || raw.destroy();
  if (!raw.complete) setTimeout(hangUp, DISCARD_FOR_MS).unref();
  done();
};
