import { type Route, routes } from '@home-delivery/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../lib/errors';
import { type Caller, callerCheck } from './caller';
import { rateLimit } from './rate-limits';
import { uploadTurns } from './upload-turns';

const UNLIMITED: readonly Route[] = [routes.getHealth, routes.getLiveness];

/** Returns the check that a request passes before its body is read: who sent it, and how often. */
export function admission(context: Context) {
  const identify = callerCheck(context);
  const limitCustomer = rateLimit(context.settings, 'customer');
  const limitUploads = rateLimit(context.settings, 'upload');
  const limitAddress = rateLimit(context.settings, 'address');
  // Counted apart, so that one device with a dead token can't stop its neighbours signing in.
  const limitBadTokens = rateLimit(context.settings, 'address');
  const turnToUpload = uploadTurns();

  /** A signed-in customer uses their own allowance here too, not that of their address. */
  async function admitAnyone({ headers, ip }: FastifyRequest) {
    const known = await identify('customer', headers.authorization).catch(() => null);
    await (known && 'userId' in known ? limitCustomer(known.userId) : limitAddress(ip));
  }

  return async (route: Route, request: FastifyRequest, reply: FastifyReply): Promise<Caller> => {
    const caller = await identify(route.access, request.headers.authorization).catch(
      async (error: unknown) => {
        if (error instanceof Refusal && error.status === 401) await limitBadTokens(request.ip);
        throw error;
      },
    );
    if (route.access === 'anyone' && !UNLIMITED.includes(route)) await admitAnyone(request);
    if (!('userId' in caller)) return caller;

    await limitCustomer(caller.userId);
    if (route.upload) {
      await limitUploads(caller.userId);
      await turnToUpload(caller.userId, reply.raw);
    }
    return caller;
  };
}
