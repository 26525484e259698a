import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';

/** Lets a plugin read posted forms, whether or not the server that it joins already can. */
export async function readForms(app: FastifyInstance) {
  if (!app.hasContentTypeParser('application/x-www-form-urlencoded')) await app.register(formBody);
}
