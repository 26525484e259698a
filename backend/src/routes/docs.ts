import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { notFound } from '../lib/errors';
import { answerWithProblem } from '../middleware/problems';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

/** The reference page holds 25 MB, so it is an app of its own, built for its first visitor. */
async function buildReference(app: FastifyInstance) {
  const reference = fastify({ loggerInstance: app.log.child({}, { level: 'error' }) })
    .setErrorHandler(answerWithProblem)
    .setNotFoundHandler(() => Promise.reject(notFound('page')));
  await reference.register(import('@scalar/fastify-api-reference'), {
    routePrefix: '/docs',
    configuration: {
      content: () => app.swagger(),
      withDefaultFonts: false,
      telemetry: false,
      agent: { disabled: true },
    },
  });
  await reference.ready();
  return { routing: reference.routing.bind(reference) };
}

/** Serves `/docs` and `/docs/openapi.json`. Register it before the routes that it describes. */
export async function serveDocs(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Delivery API', version: '2.0.0' },
      components: {
        securitySchemes: {
          customer: bearer("A customer's session token"),
          store: bearer("STORE_SYSTEM_KEY, or a store's own key"),
          delivery: bearer('DELIVERY_SYSTEM_KEY'),
        },
      },
    },
    transform: jsonSchemaTransform,
    hideUntagged: true,
  });

  let building: ReturnType<typeof buildReference> | undefined;
  for (const url of ['/docs', '/docs/*']) {
    app.get(url, async (request, reply) => {
      const { routing } = await (building ??= buildReference(app));
      routing(request.raw, reply.hijack().raw);
    });
  }
}
