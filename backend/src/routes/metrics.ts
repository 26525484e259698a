import { API_PREFIX } from '@home-delivery/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { unauthorized } from '../lib/errors';
import { sha256 } from '../lib/ids';
import { SECOND } from '../lib/time';
import { bearerOf } from '../middleware/caller';

/** Without `METRICS_KEY` nothing is loaded, measured or served. Register it before other routes. */
export async function serveMetrics(app: FastifyInstance, context: Context) {
  const { METRICS_KEY } = context.settings;
  if (!METRICS_KEY) return;
  const { registry, requests } = (await import('../services/monitoring/metrics')).createMetrics(
    context,
  );

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // By route, since URLs hold ids and searches, and each would be a series of its own.
    const labels = { method, route: routeOptions.url ?? 'other', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / SECOND);
    done();
  });

  app.get(`${API_PREFIX}/metrics`, async ({ headers }, reply) => {
    if (sha256(bearerOf(headers.authorization)) !== sha256(METRICS_KEY))
      throw unauthorized('Send METRICS_KEY as a bearer token.');
    const text = await registry.metrics();
    return reply.type(registry.contentType).header('cache-control', 'no-store').send(text);
  });
}
