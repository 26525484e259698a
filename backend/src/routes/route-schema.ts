import { problemSchema, type Route } from '@home-delivery/core';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const nothing = (description: string) => z.undefined().describe(description);

function successOf({ reply }: Route) {
  if (!reply) return { 204: nothing('Done') };
  if (reply === 'redirect') return { 302: nothing('Go on to `Location`') };
  return { 200: reply === 'file' ? z.unknown().describe("The file's bytes") : reply };
}

/** A route of the table in Fastify's terms, for validation and the OpenAPI document. */
export function routeSchema(name: string, route: Route): FastifySchema {
  const { params, query, headers, body, access } = route;
  const isPartners = access !== 'anyone' && access !== 'customer';
  return {
    operationId: name,
    summary: route.summary,
    tags: [isPartners ? 'Partners' : 'Customers'],
    security: securityOf(route).map((scheme) => ({ [scheme]: [] })),
    ...(params && { params }),
    ...(query && { querystring: query }),
    // Validation replaces the request's headers, so the others have to pass through.
    ...(headers instanceof z.ZodObject && { headers: headers.loose() }),
    ...(body && { body }),
    response: { ...successOf(route), default: problemSchema },
  };
}

function securityOf({ access }: Route) {
  if (access === 'anyone') return [];
  return access === 'partner' ? ['store', 'delivery'] : [access];
}
