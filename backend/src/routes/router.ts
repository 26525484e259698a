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
import { jsonStream } from '../lib/json-stream';
import { admission } from '../middleware/admission';
import type { Caller, Callers } from '../middleware/caller';
import { refuseLostRace } from '../middleware/problems';
import { assertInScope } from '../middleware/store-scope';
import { routeSchema } from './route-schema';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on API routes before the body is read. */
    caller: Caller | null;
    /** The body as it came, before parsing dropped the fields that the route doesn't know. */
    sentBody: unknown;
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

type BodyKind = 'json' | 'bytes' | 'none';

const bodyKindOf = (route: Route): BodyKind =>
  route.upload ? 'bytes' : route.body ? 'json' : 'none';

/** Makes a scope read bodies in this way. Only JSON has to say what type it is. */
function readBodiesAs(kind: BodyKind, scope: FastifyInstance) {
  if (kind === 'json') return;
  scope.removeAllContentTypeParsers();
  if (kind === 'bytes') {
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) => {
      parsed(null, bytes);
    });
  } else {
    // Many clients name a type on every POST, with or without a body.
    scope.addContentTypeParser('*', (_request, _unread, parsed) => parsed(null));
  }
}

function send(route: Route, reply: FastifyReply, result: unknown) {
  reply.header(
    'cache-control',
    route.immutable ? 'public, max-age=31536000, immutable' : 'no-store',
  );
  if (!route.reply) return reply.status(204).send();
  if (route.reply === 'redirect') return reply.redirect((result as { location: string }).location);
  if (route.reply !== 'file') {
    if (!route.streamed) return reply.send(result);
    const json = jsonStream(route.reply.parse(result) as object);
    return reply.type('application/json; charset=utf-8').send(json);
  }
  const { bytes, contentType } = result as FileBytes;
  return reply.type(contentType).send(bytes);
}

/** Serves the route table: checks who is calling, parses the request, and calls its handler. */
export function serveRoutes(app: FastifyInstance, context: Context, handlers: Handlers) {
  const admit = admission(context);

  function serve(scope: FastifyInstance, name: RouteName) {
    const route: Route = routes[name];
    const handle = handlers[name] as (incoming: object) => unknown;
    scope.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: routeSchema(name, route),
      ...(route.bodyLimit && { bodyLimit: route.bodyLimit }),
      compress: route.compressed ? {} : false,
      async onRequest(request, reply) {
        request.caller = await admit(route, request, reply);
      },
      preValidation(request, _reply, done) {
        request.sentBody = request.body;
        done();
      },
      async handler(request, reply) {
        const { params, query, headers, caller } = request;
        const body = route.upload ? (request.body ?? Buffer.alloc(0)) : request.body;
        if (caller && 'storeKey' in caller && caller.storeKey)
          await assertInScope(context, route, caller.storeKey, params);
        let result: unknown;
        try {
          result = await handle({ params, query, headers, body, request, ...caller });
        } catch (error) {
          await refuseLostRace(context, caller, error);
          throw error;
        }
        return send(route, reply, result);
      },
    });
  }

  app.decorateRequest('caller', null);
  app.decorateRequest('sentBody', null);
  const names = Object.keys(routes) as RouteName[];
  for (const kind of ['json', 'bytes', 'none'] as const) {
    void app.register((scope, _options, done) => {
      readBodiesAs(kind, scope);
      for (const name of names) if (bodyKindOf(routes[name]) === kind) serve(scope, name);
      done();
    });
  }
}
