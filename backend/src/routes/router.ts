import {
  API_PREFIX,
  type FileBytes,
  type ParsedRequest,
  type Route,
  type RouteName,
  type RouteReply,
  type Routes,
  routes,
} from '@home-delivery/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../lib/errors';
import { type Caller, callerCheck, type Callers } from '../middleware/caller';
import { rateLimit } from '../middleware/rate-limits';
import { routeSchema } from './route-schema';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on API routes before the body is read. */
    caller: Caller | null;
  }
}

export type Incoming<R extends Route> = ParsedRequest<R> &
  Callers[R['access']] &
  (R extends { upload: true } ? { body: Buffer } : unknown) & { request: FastifyRequest };

/** Handlers by their name in the route table. Each calls one service and returns its answer. */
export type Handlers = {
  [Name in RouteName]: (
    incoming: Incoming<Routes[Name]>,
  ) => RouteReply<Routes[Name]> | Promise<RouteReply<Routes[Name]>>;
};

const UNLIMITED: readonly Route[] = [routes.getHealth, routes.getLiveness];

function send(route: Route, reply: FastifyReply, result: unknown) {
  reply.header('cache-control', 'no-store');
  if (!route.reply) return reply.status(204).send();
  if (route.reply === 'redirect') return reply.redirect((result as { location: string }).location);
  if (route.reply !== 'file') return reply.send(result);
  const { bytes, contentType } = result as FileBytes;
  return reply.type(contentType).send(bytes);
}

/** Serves the route table: checks who is calling, parses the request, and calls its handler. */
export function serveRoutes(app: FastifyInstance, context: Context, handlers: Partial<Handlers>) {
  const identify = callerCheck(context);
  const limitCustomer = rateLimit(context.settings, 'customer');
  const limitAddress = rateLimit(context.settings, 'address');

  async function admit(route: Route, request: FastifyRequest) {
    const caller = await identify(route.access, request.headers.authorization).catch(
      async (error: unknown) => {
        if (error instanceof Refusal && error.status === 401) await limitAddress(request.ip);
        throw error;
      },
    );
    if ('userId' in caller) await limitCustomer(caller.userId);
    else if (route.access === 'anyone' && !UNLIMITED.includes(route))
      await limitAddress(request.ip);
    request.caller = caller;
  }

  function serve(scope: FastifyInstance, name: RouteName) {
    const route: Route = routes[name];
    const handle = handlers[name] as (incoming: object) => unknown;
    scope.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: routeSchema(name, route),
      ...(route.bodyLimit && { bodyLimit: route.bodyLimit }),
      onRequest: (request) => admit(route, request),
      async handler(request, reply) {
        const { params, query, headers, caller } = request;
        const body = route.upload ? (request.body ?? Buffer.alloc(0)) : request.body;
        return send(
          route,
          reply,
          await handle({ params, query, headers, body, request, ...caller }),
        );
      },
    });
  }

  const names = Object.keys(handlers) as RouteName[];
  const isUpload = (name: RouteName) => 'upload' in routes[name];

  app.decorateRequest('caller', null);
  for (const name of names) if (!isUpload(name)) serve(app, name);
  void app.register((uploads, _options, done) => {
    // An upload is judged by its content, whatever type it claims to be.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) => {
      parsed(null, bytes);
    });
    for (const name of names.filter(isUpload)) serve(uploads, name);
    done();
  });
}
