import { existsSync } from 'node:fs';
import { extname, join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../lib/errors';

const SHELL = 'index.html';
const NOT_THE_APP = /^\/(api|docs|demo)(\/|$)/;

/** Expo puts a hash of the content in these files' names. */
const isVersioned = (file: string) => /\/(_expo\/static|assets)\//.test(file.replaceAll(sep, '/'));

/** Serves the web build. Any other page is one of the app's own, so that deep links work. */
export async function serveWebBuild(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      reply.header('cache-control', isVersioned(file) ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const wantsPage = request.headers.accept?.includes('text/html') === true || !extname(path);
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!isRead || !wantsPage || NOT_THE_APP.test(path)) throw notFound('page');
    // Looked for each time, since the web build can come and go under a running server.
    if (!existsSync(join(root, SHELL))) throw notFound('page');
    return reply.sendFile(SHELL);
  });
}
