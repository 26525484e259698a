import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { OperatorError, Refusal, unauthorized } from '../../lib/errors';
import { newId, newSecret, sha256 } from '../../lib/ids';

/** One business's key. It works like the store system's, for these stores alone. */
export interface StoreKey {
  id: string;
  storeIds: string[];
}

/** Tells a key from a customer's token, for people and for secret scanners. */
const PREFIX = 'store_';

const STORES = { select: { storeId: true }, orderBy: { storeId: 'asc' } } as const;
const storeIdsOf = (key: { stores: { storeId: string }[] }) =>
  key.stores.map(({ storeId }) => storeId);

/** Returns the secret, of which only a hash is stored. */
export function createStoreKey({ db, clock }: Dependencies, given: string[]) {
  const [id, secret, storeIds] = [newId(), PREFIX + newSecret(), [...new Set(given)]];
  return db.write(async (tx) => {
    for (const storeId of storeIds) {
      if ((await tx.store.count({ where: { id: storeId } })) === 0)
        throw new OperatorError(
          `There is no store ${storeId}. Add it first, with \`import stores\`.`,
        );
    }
    const stores = { create: storeIds.map((storeId) => ({ storeId })) };
    await tx.storeKey.create({ data: { id, hash: sha256(secret), createdAt: clock(), stores } });
    return { id, secret };
  });
}

export async function listStoreKeys({ db }: Dependencies) {
  const keys = await db.read.storeKey.findMany({
    select: { id: true, state: true, createdAt: true, stores: STORES },
    orderBy: { id: 'asc' },
  });
  return keys.map((key) => ({ ...key, storeIds: storeIdsOf(key) }));
}

/** Takes the key's id, or the key itself, which may be all that is known of a leaked one. */
export function revokeStoreKey({ db }: Dependencies, idOrSecret: string) {
  return db.write(async (tx) => {
    const [key] = await tx.storeKey.updateManyAndReturn({
      where: { OR: [{ id: idOrSecret }, { hash: sha256(idOrSecret) }] },
      data: { state: 'revoked' },
    });
    if (!key) throw new OperatorError('There is no such key. `keys list` shows their ids.');
    return key.id;
  });
}

/** A backup doesn't know which keys were revoked after it, so none works until it is resumed. */
export const holdStoreKeys = (tx: Transaction) =>
  tx.storeKey.updateMany({ where: { state: 'active' }, data: { state: 'held' } });

/** Resumes the held keys with these ids, or all of them, and returns how many there were. */
export function resumeStoreKeys({ db }: Dependencies, ids?: string[]) {
  return db.write(async (tx) => {
    const resumed = await tx.storeKey.updateManyAndReturn({
      where: { state: 'held', id: ids && { in: ids } },
      data: { state: 'active' },
    });
    const other = ids?.find((id) => !resumed.some((key) => key.id === id));
    if (other) throw new OperatorError(`${other} is not a key on hold. Nothing was changed.`);
    return resumed.length;
  });
}

/** Never cached, so a revocation holds on every server as soon as it is written. */
async function requireActiveKey({ db }: Dependencies, where: { id: string } | { hash: string }) {
  const key = await db.read.storeKey.findUnique({
    where,
    select: { id: true, state: true, stores: STORES },
  });
  if (key?.state === 'active') return { id: key.id, storeIds: storeIdsOf(key) };
  if (key?.state === 'held')
    throw new Refusal(
      401,
      'key_on_hold',
      'The data was restored. Ask the operator to resume this key.',
    );
  throw unauthorized("Send the partner system's key as a bearer token.");
}

export const requireStoreKey = (deps: Dependencies, secret: string): Promise<StoreKey> =>
  requireActiveKey(deps, { hash: sha256(secret) });

/** The key as it is now, for a request that has been under way for a while. */
export const refreshStoreKey = (deps: Dependencies, { id }: StoreKey): Promise<StoreKey> =>
  requireActiveKey(deps, { id });
