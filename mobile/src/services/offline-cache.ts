import { addressSchema, configSchema, userSchema } from '@home-delivery/core';
import type { DehydratedState, Query } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { APP_VERSION } from '@/stores/app-version';
import { persistedStore } from '@/stores/persisted';
import { useSession } from '@/stores/session';
import { queryClient, SAVED_OFFLINE } from './query-client';

/** Android reads at most 2 MB as one value, and a browser gives a site about 5 MB. */
const MAX_CHARACTERS = 800_000;
const SAVE_DELAY_MS = 500;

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

type Queries = DehydratedState['queries'];

const sizeOf = (data: unknown) => JSON.stringify(data).length;

/** The last good answer, whatever happened to later refetches, and due for a refetch itself. */
const AT_REST = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };

/** What is on screen comes first, then the newest. */
function thoseThatFit(queries: Queries) {
  const shown = (hash: string) => Number(queryClient.getQueryCache().get(hash)?.isActive() ?? 0);
  let room = MAX_CHARACTERS;
  return [...queries]
    .sort(
      (a, b) =>
        shown(b.queryHash) - shown(a.queryHash) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .flatMap(({ queryKey, state, ...query }) => {
      const size = sizeOf(state.data);
      const needed = size + 2 * query.queryHash.length;
      if (needed > room) return [];
      room -= needed;
      return { ...query, queryKey: [...queryKey], size, state: { ...state, ...AT_REST } };
    });
}

/** A saved answer with the defaults of any newer fields, or nothing if it can't be used. */
function restored(query: z.output<typeof savedQuery>) {
  const { queryKey, size, state } = query;
  if (size !== sizeOf(state.data)) return [];
  const parsed = KEPT_ACROSS_VERSIONS.get(queryKey[0])?.safeParse(state.data);
  if (parsed?.success) return { ...query, state: { ...state, data: parsed.data } };
  // Another version's answers may have another shape.
  return useOfflineCache.getState().version === APP_VERSION ? query : [];
}

let latest: Queries = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function save() {
  if (timer === undefined) return;
  clearTimeout(timer);
  timer = undefined;
  if (useSession.getState().token)
    useOfflineCache.setState({ version: APP_VERSION, queries: thoseThatFit(latest) });
}

// The app may be killed without notice once it leaves the foreground.
AppState.addEventListener('change', save);

const answersOf = (queries: Queries) =>
  queries.flatMap(({ state }) => [state.data, state.dataUpdatedAt]);

const persister: Persister = {
  // Called for every event of any query, while a save writes up to the whole limit.
  persistClient({ clientState: { queries } }) {
    if (!shallow(answersOf(queries), answersOf(latest))) timer ??= setTimeout(save, SAVE_DELAY_MS);
    latest = queries;
  },
  restoreClient() {
    const queries = useOfflineCache.getState().queries.flatMap(restored) as unknown as Queries;
    return { timestamp: Date.now(), buster: '', clientState: { mutations: [], queries } };
  },
  removeClient: () => void useOfflineCache.setState({ queries: [] }),
};

const isWorthSaving = ({ meta, state }: Query) => !!meta?.savedOffline && state.data !== undefined;

export const persistOptions = {
  persister,
  dehydrateOptions: { shouldDehydrateQuery: isWorthSaving },
  hydrateOptions: { defaultOptions: { queries: SAVED_OFFLINE } },
};
