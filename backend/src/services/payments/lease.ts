import { GATEWAY_TIMEOUT_MS } from '../../clients/gateway';
import { later, SECOND } from '../../lib/time';

/**
 * Whoever is about to call the gateway first moves the row's due time to this. Other servers then
 * leave the row alone, and it comes due again by itself if the caller dies or gets no answer.
 */
export const leaseFrom = (now: Date) => later(now, GATEWAY_TIMEOUT_MS + 3 * SECOND);

export const ASK_AGAIN_MS = 3 * SECOND;

/** When to ask about what the gateway is still processing: the older it is, the longer the wait. */
export function backOff(now: Date, startedAt: Date, longestMs: number) {
  const ageMs = now.getTime() - startedAt.getTime();
  return later(now, Math.min(Math.max(ageMs / 2, ASK_AGAIN_MS), longestMs));
}
