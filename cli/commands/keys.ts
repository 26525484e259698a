import { OperatorError } from '@home-delivery/backend/lib/errors';
import {
  createStoreKey,
  listStoreKeys,
  resumeStoreKeys,
  revokeStoreKey,
} from '@home-delivery/backend/services/accounts/store-keys';
import { type DataOption, withExistingData } from '../dependencies';

export interface CreateKeyOptions extends DataOption {
  store: string[];
}

export interface ResumeKeysOptions extends DataOption {
  all?: boolean;
}

/** The key is alone on standard output, so that a script can take it. */
export const createKey = (options: CreateKeyOptions) =>
  withExistingData(options, async (deps) => {
    const { id, secret } = await createStoreKey(deps, options.store);
    console.error(`Created the key ${id}. It is shown only this once:`);
    console.log(secret);
  });

export const listKeys = (options: DataOption) =>
  withExistingData(options, async (deps) => {
    const keys = await listStoreKeys(deps);
    if (keys.length === 0) console.error('There are no keys. Make one with `keys create`.');
    for (const { id, state, createdAt, storeIds } of keys)
      console.log([id, state.padEnd(7), createdAt.toISOString(), storeIds.join(' ')].join('  '));
  });

export const revokeKey = (id: string, options: DataOption) =>
  withExistingData(options, async (deps) => {
    console.log(`Revoked ${await revokeStoreKey(deps, id)}.`);
  });

export async function resumeKeys(ids: string[], options: ResumeKeysOptions) {
  if (Boolean(options.all) === ids.length > 0) throw new OperatorError('Give ids, or --all.');
  await withExistingData(options, async (deps) => {
    console.log(`Keys resumed: ${await resumeStoreKeys(deps, options.all ? undefined : ids)}.`);
  });
}
