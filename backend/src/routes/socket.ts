import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export function serveSockets(_app: FastifyInstance, _context: Context) {
  return Promise.resolve();
}
