import { maxHeaderSize } from 'node:http';
import fastify, { type FastifyInstance, type FastifyRequest, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { compile, type ZodType } from 'zod';
import type { SignInProviders } from './clients/sign-in/provider';
import type { Basics, Context } from './context';
import { startSweeping } from './jobs/sweep';
import { logRequest } from './lib/log';
import { paths } from './lib/paths';
import { answerBrokenRequest, answerWithProblem } from './middleware/problems';
import { securityHeaders } from './middleware/security-headers';
import { ARRIVAL_LIMITS, hangUpOnEndlessBody } from './middleware/slow-senders';
import { serveDocs } from './routes/docs';
import { allHandlers } from './routes/handlers';
import { serveRoutes } from './routes/router';
import { serveSockets } from './routes/socket';
import type { Hints } from './routes/system';
import { answerBrokenLink, serveWebBuild } from './routes/web';
import { createSessionCache } from './services/accounts/sessions';
import { claimCurrency } from './services/database/currency';
import { openOrdering } from './services/orders/ordering';
import { openRestoreWatch } from './services/restores/restored';
import { openSearchIndex } from './services/search-index/live-index';
import { createHistoryCache } from './services/search/history';

declare module 'fastify' {
  interface FastifyInstance {
    /** The address at which this request's sender reaches the server. */
    originOf(request: FastifyRequest): string;
  }
}

export interface ServerParts extends Basics {
  providers: SignInProviders;
  originOf: FastifyInstance['originOf'];
  hints?: Hints;
  /** Off, and the background sweep runs only when someone calls it. */
  sweeps?: boolean;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
}

/** Builds the server from what it is given. The caller listens, and closes the database last. */
export async function buildServer(parts: ServerParts): Promise<Server> {
  const { db, settings, clock, log, providers } = parts;
  const basics = { db, settings, clock, log };
  await claimCurrency(basics);
  const context: Context = {
    ...basics,
    providers,
    restoreWatch: await openRestoreWatch(db),
    sessions: createSessionCache(),
    searchIndex: await openSearchIndex(basics),
    histories: createHistoryCache(),
    ordering: await openOrdering(basics),
  };

  const secure = securityHeaders(settings);
  const app: FastifyInstance = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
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

  await serveDocs(app);
  serveRoutes(app, context, allHandlers(context, parts.hints ?? {}));
  serveSockets(app, context);
  await serveWebBuild(app, paths.webBuild);

  const sweeping = parts.sweeps === false ? null : startSweeping(context);
  app.addHook('onClose', async () => {
    await sweeping?.stop();
    await Promise.all([context.ordering.close(), context.searchIndex.close()]);
  });
  return { app, context };
}
