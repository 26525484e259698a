import { createReadStream, existsSync } from 'node:fs';
import { extname, join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { notFound } from '../lib/errors';
import { paths } from '../lib/paths';
import { answerWithProblem } from '../middleware/problems';
import { ARTWORK_PREFIX } from '../services/vocabulary/artwork';

const SHELL = 'index.html';
const NOT_THE_APP = /^\/(api|docs|demo)(\/|$)/;

/** Expo puts a hash of the content in these files' names. */
const isVersioned = (file: string) => /\/(_expo\/static|assets)\//.test(file.replaceAll(sep, '/'));

function isForTheApp(root: string, { url, method, headers }: FastifyRequest) {
  const [path = ''] = url.split('?');
  const wantsPage = headers.accept?.includes('text/html') === true || !extname(path);
  const isRead = method === 'GET' || method === 'HEAD';
  // Looked for each time, since the web build can come and go under a running server.
  return isRead && wantsPage && !NOT_THE_APP.test(path) && existsSync(join(root, SHELL));
}

/** A malformed link opens the app, which explains the error. */
export const answerBrokenLink =
  (root: string) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const isMangled = error.statusCode === 400 || error.statusCode === 403;
    if (!isMangled || !isForTheApp(root, request)) {
      answerWithProblem(error, request, reply);
      return;
    }
    void reply
      .status(404)
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(createReadStream(join(root, SHELL)));
  };

/** Serves the pictures that `artworkUrl` names. */
export async function serveArtwork(app: FastifyInstance, prefix = ARTWORK_PREFIX) {
  const options = { maxAge: '7d', decorateReply: false, suppressWarning: true };
  await app.register(fastifyStatic, { root: paths.artwork, prefix, ...options });
}

/** Serves the web build. Any other page is one of the app's own, so that deep links work. */
export async function serveWebBuild(app: FastifyInstance, root: string) {
  await app.register(async (files) => {
    files.setErrorHandler(answerBrokenLink(root));
    await files.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
      setHeaders(reply, file) {
        const keep = isVersioned(file) ? 'max-age=31536000, immutable' : 'no-cache';
        reply.header('cache-control', keep);
      },
    });
    files.setNotFoundHandler((request, reply) => {
      if (!isForTheApp(root, request)) throw notFound('page');
      return reply.sendFile(SHELL);
    });
  });
}
