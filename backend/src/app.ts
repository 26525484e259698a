import { maxHeaderSize } from 'node:http';
import { isOpenStatus } from '@home-delivery/core';
import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyRequest, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import { compile, type ZodType } from 'zod';
import { createGateway } from './clients/gateway';
import type { SignInProviders } from './clients/sign-in/provider';
import type { Context } from './context';
import { startSweeping } from './jobs/sweep';
import type { Dependencies } from './lib/dependencies';
import { logRequest } from './lib/log';
import { paths } from './lib/paths';
import { MINUTE } from './lib/time';
import { queueLargeBodies } from './middleware/large-bodies';
import { queueRequests } from './middleware/overload';
import { answerBrokenRequest, answerWithProblem } from './middleware/problems';
import { securityHeaders } from './middleware/security-headers';
import { ARRIVAL_LIMITS, hangUpOnEndlessBody } from './middleware/slow-senders';
import { serveDocs } from './routes/docs';
import { allHandlers } from './routes/handlers';
import { serveMetrics } from './routes/metrics';
import { serveRoutes } from './routes/router';
import { serveSockets } from './routes/socket';
import type { Hints } from './routes/system';
import { answerBrokenLink, serveArtwork, serveWebBuild } from './routes/web';
import { createSessionCache } from './services/accounts/sessions';
import { claimCurrency } from './services/database/currency';
import { createFeedReaders } from './services/events/feed-readers';
import { closeDeadSockets, openSockets } from './services/events/sockets';
import { openEventTail } from './services/events/tail';
import { emitToCustomers } from './services/notifications/socket-events';
import { createPositions } from './services/orders/positions';
import { openRestoreWatch } from './services/restores/restored';
import { createHistoryCache } from './services/search/history';
import { openSearchIndex } from './services/search-index/live-index';

declare module 'fastify' {
  interface FastifyInstance {
    /** The address at which this request's sender reaches the server. */
    originOf(request: FastifyRequest): string;
  }
}

export interface ServerParts extends Dependencies {
  providers: SignInProviders;
  originOf: FastifyInstance['originOf'];
  hints?: Hints;
  /** When false, the background sweep does not start, and tests run it themselves. */
  sweeps?: boolean;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
}

async function openContext({ db, settings, clock, log, providers }: ServerParts): Promise<Context> {
  const deps = { db, settings, clock, log };
  await claimCurrency(deps);
  const sessions = createSessionCache();
  const histories = createHistoryCache();
  const feedReaders = createFeedReaders(deps);
  // Opened first, so that a restore during the rest of the start is noticed.
  const restoreWatch = await openRestoreWatch(deps, async () => {
    sessions.byTokenHash.clear();
    histories.clear();
    positions.clear();
    feedReaders.clear();
    await closeDeadSockets(deps, sockets);
    await eventTail.restart();
    await searchIndex.rebuild();
  });
  const searchIndex = await openSearchIndex(deps);
  const sockets = await openSockets(deps);
  const positions = createPositions(deps, sockets);
  const eventTail = await openEventTail(deps, (events) => {
    for (const { orderId, status } of events) {
      if (status && !isOpenStatus(status)) positions.forget(orderId);
    }
    return emitToCustomers(deps, sockets, events);
  });
  const gateway = createGateway(deps);
  const paymentMethods: Context['paymentMethods'] = new LRUCache({ max: 10_000, ttl: 10 * MINUTE });
  const caches = { sessions, histories, paymentMethods, positions, feedReaders, searchIndex };
  return { ...deps, ...caches, providers, gateway, sockets, eventTail, restoreWatch };
}

async function closeContext({ eventTail, sockets, positions, searchIndex, log }: Context) {
  await Promise.all([eventTail.stop(), searchIndex.close()]);
  await sockets.sockets.adapter.close();
  await positions.save().catch((err: unknown) => {
    log.warn({ err }, 'could not store the last positions');
  });
}

/** Builds the server from what it is given. The caller listens, and closes the database last. */
export async function buildServer(parts: ServerParts): Promise<Server> {
  const context = await openContext(parts);
  const secure = securityHeaders(context.settings);
  const app: FastifyInstance = fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUST_PROXY,
    // These come before any hook has run.
    frameworkErrors: (error, request, reply) =>
      secure(request, reply, () => answerBrokenLink(paths.webBuild)(error, request, reply)),
    clientErrorHandler: answerBrokenRequest,
    // Each route's schema limits its own parameters, and says which one is too long.
    routerOptions: { maxParamLength: maxHeaderSize },
    ...ARRIVAL_LIMITS,
  });
  app.decorate('originOf', parts.originOf);
  app.setValidatorCompiler(validatorCompiler);
  // Parsing a reply drops any field that the contract doesn't name.
  app.setSerializerCompiler<ZodType>(({ schema }) => {
    let compiled: ZodType | undefined;
    return (reply) => JSON.stringify((compiled ??= compile(schema)).parse(reply));
  });
  app.setErrorHandler(answerWithProblem);
  app.addHook('onResponse', logRequest);
  app.addHook('onResponse', hangUpOnEndlessBody);
  app.addHook('onRequest', secure);
  queueRequests(app, context);
  app.addHook('preValidation', queueLargeBodies());

  await serveMetrics(app, context);
  await serveDocs(app);
  await app.register(compress, { global: false, encodings: ['gzip'] });
  serveRoutes(app, context, allHandlers(context, parts.hints ?? {}));
  serveSockets(app, context);
  await serveArtwork(app);
  await serveWebBuild(app, paths.webBuild);

  const sweeping = parts.sweeps === false ? null : startSweeping(context);
  app.addHook('onClose', async () => {
    await sweeping?.stop();
    await closeContext(context);
  });
  return { app, context };
}
