import { GATEWAY_TIMEOUT_MS } from '../../clients/gateway';
import { later, SECOND } from '../../lib/time';

/**
 * Whoever is about to call the gateway first moves the row's due time to this. Other servers then
 * leave the row alone, and it comes due again by itself if the caller dies or gets no answer.
 */
export const leaseFrom = (now: Date) => later(now, GATEWAY_TIMEOUT_MS + 3 * SECOND);
