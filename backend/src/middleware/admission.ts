import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import { type Route, routes } from '@home-delivery/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../context';
import { Refusal } from '../lib/errors';
import { type Caller, callerCheck } from './caller';
import { rateLimit } from './rate-limits';

const UNLIMITED: readonly Route[] = [routes.getHealth, routes.getLiveness];

const UPLOADS_AT_ONCE = 4;

/**
 * Queues each caller's uploads. An upload keeps its place until the reply ends. A body that
 * waits stays unread, so one caller can't fill the server's memory with photos.
 */
function uploadQueue() {
  const queues = new Map<string, LimitFunction>();

  return (callerId: string, reply: ServerResponse) =>
    new Promise<void>((begin) => {
      const queue = queues.get(callerId) ?? pLimit(UPLOADS_AT_ONCE);
      queues.set(callerId, queue);
      void queue(async () => {
        begin();
        await finished(reply).catch(() => null);
        if (queue.activeCount + queue.pendingCount === 1) queues.delete(callerId);
      });
    });
}

/** Returns the check that a request passes before its body is read: who sent it, and how often. */
export function admission(context: Context) {
  const identify = callerCheck(context);
  const limitCustomer = rateLimit(context.settings, 'customer');
  const limitUploads = rateLimit(context.settings, 'upload');
  const limitStoreKey = rateLimit(context.settings, 'storeKey');
  const limitAddress = rateLimit(context.settings, 'address');
  // Counted separately, so that a device with a bad token can't block sign-in from its IP address.
  const limitBadTokens = rateLimit(context.settings, 'address');
  const turnToUpload = uploadQueue();

  /** A signed-in customer uses their own allowance here too, not that of their IP address. */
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
    if ('storeKey' in caller && caller.storeKey) {
      await limitStoreKey(caller.storeKey.id);
      if (route.upload) await turnToUpload(caller.storeKey.id, reply.raw);
    }
    if (!('userId' in caller)) return caller;

    await limitCustomer(caller.userId);
    if (route.upload) {
      await limitUploads(caller.userId);
      await turnToUpload(caller.userId, reply.raw);
    }
    return caller;
  };
}
