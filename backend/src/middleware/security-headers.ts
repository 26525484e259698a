import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../lib/settings';

function headersWith(settings: Settings, scripts: string[]) {
  const isHttps = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  const crashReports = settings.SENTRY_DSN ? [new URL(settings.SENTRY_DSN).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: scripts,
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Stores host their own pictures, and a photo is a blob until it is sent.
        imgSrc: ["'self'", 'https:', 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...crashReports],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // This header would cut the link between the app and its sign-in and payment popups.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: isHttps,
  });
}

/** Returns the hook that sets the headers. */
export function securityHeaders(settings: Settings) {
  const strict = headersWith(settings, ["'self'"]);
  // The API reference starts itself with an inline script, and shows nobody's data.
  const forDocs = headersWith(settings, ["'self'", "'unsafe-inline'"]);

  return (request: FastifyRequest, reply: FastifyReply, done: () => void) => {
    const setHeaders = request.routeOptions.url?.startsWith('/docs') ? forDocs : strict;
    setHeaders(request.raw, reply.raw, () => {
      done();
    });
  };
}
