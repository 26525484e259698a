import { extname, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../lib/errors';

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
    const isShell = path === '/' || path === '/index.html';
    if (!isRead || !wantsPage || isShell || NOT_THE_APP.test(path)) throw notFound('page');
    return reply.sendFile('index.html');
  });
}
