import swagger from '@fastify/swagger';
import apiReference from '@scalar/fastify-api-reference';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

/** Serves `/docs` and `/docs/openapi.json`. Register it before the routes that it describes. */
export async function serveDocs(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Delivery API', version: '1.0.0' },
      components: {
        securitySchemes: {
          customer: bearer("A customer's session token"),
          store: bearer('STORE_SYSTEM_KEY'),
          delivery: bearer('DELIVERY_SYSTEM_KEY'),
        },
      },
    },
    transform: jsonSchemaTransform,
    hideUntagged: true,
  });
  await app.register(apiReference, {
    routePrefix: '/docs',
    configuration: { withDefaultFonts: false, telemetry: false, agent: { disabled: true } },
  });
}
