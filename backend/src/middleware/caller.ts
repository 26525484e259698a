import type { Access, Partner } from '@home-delivery/core';
import type { Context } from '../context';
import { forbidden, unauthorized } from '../lib/errors';
import { sha256 } from '../lib/ids';
import { requireSession, type Session } from '../services/accounts/sessions';
import { requireStoreKey, type StoreKey } from '../services/accounts/store-keys';

export interface Callers {
  anyone: object;
  customer: { userId: string; session: Session };
  store: { partner: 'store'; storeKey?: StoreKey };
  delivery: { partner: 'delivery' };
  partner: { partner: Partner; storeKey?: StoreKey };
}
export type Caller = Callers[Access];

export const bearerOf = (authorization = '') => /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';

/** Returns the check that says who is calling a route, or refuses them. */
export function callerCheck(context: Context) {
  // Keys are looked up by hash, so the time that a comparison takes says nothing about them.
  const partners = new Map<string, Partner>();
  const { STORE_SYSTEM_KEY, DELIVERY_SYSTEM_KEY } = context.settings;
  if (STORE_SYSTEM_KEY) partners.set(sha256(STORE_SYSTEM_KEY), 'store');
  if (DELIVERY_SYSTEM_KEY) partners.set(sha256(DELIVERY_SYSTEM_KEY), 'delivery');

  return async (access: Access, authorization?: string): Promise<Caller> => {
    if (access === 'anyone') return {};
    const token = bearerOf(authorization);

    if (access === 'customer') {
      if (!token) throw unauthorized();
      const session = await requireSession(context, token);
      return { userId: session.userId, session };
    }

    const system = partners.get(sha256(token));
    const storeKey = system ? undefined : await requireStoreKey(context, token);
    const partner = system ?? 'store';
    if (access !== 'partner' && access !== partner) throw forbidden();
    return { partner, storeKey };
  };
}
