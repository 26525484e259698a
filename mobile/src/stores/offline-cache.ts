import { addressSchema, configSchema, userSchema } from '@home-delivery/core';
import { dehydrate, type DehydratedState, hydrate, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { z } from 'zod';
import { queryClient, SAVED_OFFLINE } from '@/services/query-client';
import { persistedStore } from './persisted';
import { useSession } from './session';

/** Android reads at most 2 MB as one value, and a browser gives a site about 5 MB. */
const MAX_CHARACTERS = 800_000;
const SAVE_DELAY_MS = 500;

/** Another version's answers may have another shape. */
const APP_VERSION = Constants.expoConfig?.version ?? '';

/**
 * No screen opens without the first two, not even a pickup pass. So after an update these are
 * still used if they have today's shape, in case the next launch is offline.
 */
const KEPT_ACROSS_VERSIONS = new Map<unknown, z.ZodType>([
  ['me', userSchema],
  ['config', configSchema],
  ['addresses', z.array(addressSchema)],
]);

const savedQuery = z.looseObject({
  queryKey: z.array(z.unknown()),
  queryHash: z.string(),
  /** The answer's size when it was saved. One that differs now has been damaged. */
  size: z.number(),
  state: z.looseObject({
    data: z.custom((data) => typeof data === 'object'),
    dataUpdatedAt: z.number(),
  }),
});

const useOfflineCache = persistedStore({
  name: 'queries',
  keptFor: 'cache',
  schema: z.object({ version: z.string(), queries: z.array(savedQuery) }),
  initial: { version: APP_VERSION, queries: [] },
});

const isWorthSaving = (query: Query) =>
  query.meta?.savedOffline === true && query.state.data !== undefined;

const sizeOf = (data: unknown) => JSON.stringify(data).length;

/** What is on screen comes first, then the newest. */
function queriesThatFit() {
  const candidates = queryClient.getQueryCache().getAll().filter(isWorthSaving);
  candidates.sort(
    (a, b) =>
      Number(b.isActive()) - Number(a.isActive()) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = MAX_CHARACTERS;
  return new Set(
    candidates.filter((query) => {
      const size = sizeOf(query.state.data) + 2 * query.queryHash.length;
      if (size > room) return false;
      room -= size;
      return true;
    }),
  );
}

/** The last good answer, whatever happened to later refetches, and due for a refetch itself. */
const AT_REST = {
  status: 'success',
  fetchStatus: 'idle',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

function save() {
  if (!useSession.getState().token) return;
  const fitting = queriesThatFit();
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => fitting.has(query),
  });
  useOfflineCache.setState({
    version: APP_VERSION,
    queries: queries.map((query) => ({
      ...query,
      queryKey: [...query.queryKey],
      size: sizeOf(query.state.data),
      state: { ...query.state, ...AT_REST },
    })),
  });
}

export function restoreOfflineCache() {
  const { version, queries } = useOfflineCache.getState();
  const usable = queries.filter(({ queryKey, size, state: { data } }) => {
    const fits = () => KEPT_ACROSS_VERSIONS.get(queryKey[0])?.safeParse(data).success;
    return size === sizeOf(data) && (version === APP_VERSION || fits());
  });
  hydrate(queryClient, { mutations: [], queries: usable } as unknown as DehydratedState, {
    defaultOptions: { queries: SAVED_OFFLINE },
  });
}

export function keepOfflineCacheSaved() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveIfDue() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    save();
  }
  const stopListening = queryClient.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && event.query.meta?.savedOffline) timer ??= setTimeout(saveIfDue, SAVE_DELAY_MS);
  });
  // Leaving the foreground may be the last thing that the app hears.
  const leaving = AppState.addEventListener('change', saveIfDue);
  return () => {
    stopListening();
    leaving.remove();
    saveIfDue();
  };
}
