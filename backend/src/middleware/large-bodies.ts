import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { preValidationHookHandler } from 'fastify';
import pLimit from 'p-limit';
import { SECOND } from '../lib/time';

const MANY_ITEMS = 200;
/** So that a client that doesn't read its reply can't keep the others waiting. */
const LONGEST_TURN_MS = 2 * SECOND;

const hasManyItems = (body: unknown) =>
  typeof body === 'object' &&
  body !== null &&
  'items' in body &&
  Array.isArray(body.items) &&
  body.items.length > MANY_ITEMS;

/**
 * Validates and answers long lists one at a time. Otherwise many price lists could be validated in
 * one turn of the event loop, and a single stock flag would be written after them all.
 */
export function queueLargeBodies(): preValidationHookHandler {
  const oneAtATime = pLimit(1);
  return (request, reply, done) => {
    if (!hasManyItems(request.body)) {
      done();
      return;
    }
    void oneAtATime(async () => {
      await sleep(0);
      done();
      const ended = finished(reply.raw).catch(() => null);
      await Promise.race([ended, sleep(LONGEST_TURN_MS, null, { ref: false })]);
    });
  };
}
