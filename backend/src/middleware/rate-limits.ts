import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../lib/errors';
import type { Settings } from '../lib/settings';

/** Each limit, as a multiple of `RATE_LIMIT_PER_MINUTE`. */
const SHARES = {
  customer: 1,
  /** Callers without a session, by address. Many customers can share one. */
  address: 5,
  /** A store's own key. The two systems' keys have no limit. */
  storeKey: 10,
  chat: 1 / 10,
  upload: 1 / 20,
  export: 1 / 60,
};

/** Returns a check that counts one use by `key`, and refuses it past the minute's limit. */
export function rateLimit({ RATE_LIMIT_PER_MINUTE }: Settings, kind: keyof typeof SHARES) {
  const points = Math.ceil(RATE_LIMIT_PER_MINUTE * SHARES[kind]);
  const limiter = new RateLimiterMemory({ points, duration: 60 });

  return async (key: string) => {
    try {
      await limiter.consume(key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal(429, 'too_fast', 'Too many requests. Try again in a minute.', {
        retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
      });
    }
  };
}
