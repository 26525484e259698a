import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import pLimit, { type LimitFunction } from 'p-limit';

const AT_ONCE = 4;

/**
 * Returns a wait for a customer's turn to upload, which lasts until the reply ends. A body that
 * waits stays unread, so one customer can't fill the server's memory with photos.
 */
export function uploadTurns() {
  const queues = new Map<string, LimitFunction>();

  return (userId: string, reply: ServerResponse) =>
    new Promise<void>((begin) => {
      const queue = queues.get(userId) ?? pLimit(AT_ONCE);
      queues.set(userId, queue);
      void queue(async () => {
        begin();
        await finished(reply).catch(() => null);
        if (queue.activeCount + queue.pendingCount === 1) queues.delete(userId);
      });
    });
}
