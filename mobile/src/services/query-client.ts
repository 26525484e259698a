import { ApiError, OVERLOADED, type Page, SECOND } from '@home-delivery/core';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onSignOut } from '@/stores/session';
import { useConnectivity } from './connectivity';

function retriesFor(error: unknown) {
  if (!(error instanceof ApiError) || error.status < 500) return 0;
  return error.code === OVERLOADED ? 3 : 2;
}

const LONGEST_BACK_OFF_MS = 15 * SECOND;

/** No sooner than the server asked, and spread out, so that refused apps don't return together. */
export function backOffMs(failures: number, error: unknown) {
  const asked = error instanceof ApiError ? Number(error.problem.retryAfterSeconds) : 0;
  const leastMs = asked > 0 ? asked * SECOND : SECOND / 2;
  return Math.min(leastMs * 2 ** failures, LONGEST_BACK_OFF_MS) * (1 + Math.random());
}

// With `always`, a call made offline fails at once. By default it would wait behind a spinner.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 15_000,
      retry: (failures, error) => failures < retriesFor(error),
      retryDelay: backOffMs,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into the options of a query whose last answer should be there offline, after a relaunch too. */
export const SAVED_OFFLINE = { meta: { savedOffline: true }, gcTime: Infinity };

/**
 * Spread into the options of a list that comes a page at a time. The first page's cursor is empty,
 * since a saved list would bring `undefined` back as `null`.
 */
export const PAGED = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

/** Refetches what is on screen, and has the rest refetched when it is next shown. */
export const refetchAll = () => void queryClient.invalidateQueries();

/** The `useMutation` hooks that have run and are still mounted. */
const mountedWrites = new Set<{ getCurrentResult(): { error: unknown }; reset(): void }>();
queryClient.getMutationCache().subscribe((event) => {
  if (event.type === 'observerAdded') mountedWrites.add(event.observer);
  if (event.type === 'observerRemoved') mountedWrites.delete(event.observer);
});

/** "We can't reach the server" is no longer true, so it is cleared from every screen. */
function clearUnreachableErrors() {
  for (const write of mountedWrites) {
    const { error } = write.getCurrentResult();
    if (error instanceof ApiError && error.unreachable) write.reset();
  }
}

useConnectivity.subscribe(({ online }) => {
  if (!online) return;
  clearUnreachableErrors();
  refetchAll();
});

focusManager.setEventListener((setFocused) => {
  const foreground = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => foreground.remove();
});

onSignOut(() => queryClient.clear());

/**
 * Whether a query has yet to succeed or fail. `isPending` won't do for holding a section back: a
 * failed query is pending again as soon as the section mounts and retries, and so on for ever.
 */
export const isFirstLoad = (query: { isPending: boolean; isFetched: boolean }) =>
  query.isPending && !query.isFetched;
