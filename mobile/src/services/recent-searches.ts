import { ApiError, fold, MAX_QUERY_LENGTH, MAX_RECENT_SEARCHES } from '@home-delivery/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { persistedStore } from '@/stores/persisted';
import { api } from './api';
import { useOnline } from './connectivity';
import { queryClient, SAVED_OFFLINE } from './query-client';

const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('record'), query: z.string() }),
  z.object({ kind: z.literal('forget'), query: z.string().optional() }),
]);
type Change = z.output<typeof changeSchema>;

/** Changes show at once and wait here for the server, so that they work offline too. */
const useUnsent = persistedStore({
  name: 'recent-searches',
  keptFor: 'session',
  schema: z.object({ changes: z.array(changeSchema) }),
  initial: { changes: [] },
});

const recentQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['recent-searches'],
  queryFn: async ({ signal }) => {
    const { items } = await api.listRecentSearches({ query: {} }, { signal });
    return items.map((search) => search.query);
  },
});

function withChange(searches: string[], { kind, query }: Change): string[] {
  if (query === undefined) return [];
  const others = searches.filter((search) => fold(search) !== fold(query));
  return kind === 'record' ? [query, ...others].slice(0, MAX_RECENT_SEARCHES) : others;
}

/** False when the change is worth sending again later. */
async function send(change: Change) {
  try {
    if (change.kind === 'record') await api.recordSearch({ body: { query: change.query } });
    else await api.forgetSearches({ query: { query: change.query } });
    return true;
  } catch (error) {
    return error instanceof ApiError && error.status === 400;
  }
}

let isSending = false;

async function sendUnsent() {
  const [change] = useUnsent.getState().changes;
  if (!change || isSending) return;
  isSending = true;
  const isDone = await send(change);
  isSending = false;
  if (!isDone) return;

  // The queue has been replaced if the customer signed out meanwhile.
  const [first, ...rest] = useUnsent.getState().changes;
  if (first === change) {
    queryClient.setQueryData(recentQuery.queryKey, (searches) =>
      withChange(searches ?? [], change),
    );
    useUnsent.setState({ changes: rest });
    if (rest.length === 0) void queryClient.invalidateQueries(recentQuery);
  }
  await sendUnsent();
}

function enqueue(change: Change) {
  useUnsent.setState(({ changes }) => ({ changes: [...changes, change] }));
  void sendUnsent();
}

export function recordSearch(text: string) {
  const query = text.trim();
  if (query && query.length <= MAX_QUERY_LENGTH) enqueue({ kind: 'record', query });
}

/** Forgets one search, or all of them. */
export const forgetSearch = (query?: string) => enqueue({ kind: 'forget', query });

/** Newest first, or null until first loaded. While mounted, it sends what was changed offline. */
export function useRecentSearches() {
  const { data = [], isPending } = useQuery(recentQuery);
  const { changes } = useUnsent();
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) void sendUnsent();
  }, [isOnline]);
  return isPending ? null : changes.reduce(withChange, data);
}
