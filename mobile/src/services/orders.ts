import {
  type AgentPosition,
  type ArrivalReport,
  isDelivery,
  type Order,
  type ProblemReport,
  readAllPages,
  SECOND,
} from '@home-delivery/core';
import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { isActive, type StatusChange, withPosition, withStatus } from '@/lib/orders/changes';
import { useSavedActiveOrders } from '@/stores/active-orders';
import { setProblemDraft } from '@/stores/outbox';
import { api, isMissing } from './api';
import { isKnownStatus } from './known-values';
import { PAGED, queryClient, SAVED_OFFLINE } from './query-client';

// An order is cached in one place: the active list while it is open, its own query after that.
const orderKeys = {
  all: ['orders'],
  active: ['orders', 'active'],
  past: ['orders', 'past'],
  found: (q: string) => ['orders', 'found', q],
  one: (id: string) => ['orders', 'one', id],
};

const find = (orders: Order[] | null | undefined, id: string) =>
  orders?.find((order) => order.id === id);

const activeOrders = () => queryClient.getQueryData<Order[]>(orderKeys.active);

const activeQuery = queryOptions({
  queryKey: orderKeys.active,
  async queryFn({ signal }) {
    const orders = await readAllPages((page) =>
      api.listOrders({ query: { ...page, tab: 'active' } }, { signal }),
    );
    // One that has ended stays here until Past has it, so that offline it is always in a list.
    const ended = (activeOrders() ?? []).filter(({ id }) => !find(orders, id));
    await Promise.all(ended.map(({ id }) => fetchEnded(id, signal)));
    // The server stores positions in batches, so a fetch can be behind the socket.
    return orders.map((order) =>
      withPosition(order, find(activeOrders(), order.id)?.agentPosition),
    );
  },
  initialData: () => useSavedActiveOrders.getState().orders ?? undefined,
  initialDataUpdatedAt: 0,
});

const pastQuery = infiniteQueryOptions({
  queryKey: orderKeys.past,
  queryFn: ({ pageParam: cursor, signal }) =>
    api.listOrders({ query: { tab: 'past', cursor: cursor || undefined } }, { signal }),
  ...PAGED,
});

// The list may be begun by an order that ends, before any screen has asked for it.
queryClient.setQueryDefaults(orderKeys.past, SAVED_OFFLINE);

const pastOrders = () =>
  queryClient.getQueryData(pastQuery.queryKey)?.pages.flatMap((page) => page.items);

/** Open orders, newest first. They are there offline, from the moment of paying. */
export const useActiveOrders = () => useQuery(activeQuery);

const takeawaysOf = (orders: Order[]) => orders.filter((order) => !isDelivery(order.fulfilment));

export const useWaitingPickups = () => useQuery({ ...activeQuery, select: takeawaysOf });

/** No event tells of a store that pauses or changes its hours, so a waiting pickup asks again. */
export const useFreshPickups = () =>
  useQuery({
    ...activeQuery,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => takeawaysOf(state.data ?? []).length > 0 && 30 * SECOND,
  });

export const usePastOrders = ({ enabled = true } = {}) =>
  useInfiniteQuery({
    ...pastQuery,
    enabled,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

/** Past orders by store, item or number. The last answer stays until the next one arrives. */
export const useFoundOrders = (q: string) =>
  useInfiniteQuery({
    queryKey: orderKeys.found(q),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listOrders({ query: { tab: 'past', q, cursor: cursor || undefined } }, { signal }),
    ...PAGED,
    enabled: q !== '',
    placeholderData: keepPreviousData,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

export function useOrder(id: string) {
  const active = useQuery({ ...activeQuery, select: (orders) => find(orders, id) }).data;
  const query = useQuery({
    queryKey: orderKeys.one(id),
    queryFn: ({ signal }) => api.getOrder({ params: { id } }, { signal }),
    enabled: !active,
    initialData: () => find(pastOrders(), id),
    initialDataUpdatedAt: 0,
    ...SAVED_OFFLINE,
  });
  return { order: active ?? query.data, query };
}

const NO_PAST_ORDERS = { pages: [{ items: [], nextCursor: null }], pageParams: [''] };

/** Shown, on its page and under Past, until the server's own copies have been fetched. */
function moveToPast(order: Order) {
  queryClient.setQueryData(orderKeys.one(order.id), order, { updatedAt: 0 });
  queryClient.setQueryData(pastQuery.queryKey, (past = NO_PAST_ORDERS) => ({
    ...past,
    pages: past.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== order.id);
      const items = index === 0 ? [order, ...others] : others;
      return { ...page, items: items.sort((a, b) => b.createdAt.localeCompare(a.createdAt)) };
    }),
  }));
  void queryClient.invalidateQueries(pastQuery);
}

async function fetchEnded(id: string, signal: AbortSignal) {
  try {
    const order = await api.getOrder({ params: { id } }, { signal });
    if (!isActive(order)) moveToPast(order);
  } catch (error) {
    if (!isMissing(error)) throw error;
  }
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'updated' || query.queryHash !== hashKey(orderKeys.active)) return;
  const orders = activeOrders();
  const saved = useSavedActiveOrders.getState().orders;
  if (!orders || orders === saved) return;
  useSavedActiveOrders.setState({ orders });
});

/** Drops answers that are under way, since they may have been read before the change. */
export async function refreshOrders() {
  await queryClient.cancelQueries({ queryKey: orderKeys.all });
  await queryClient.invalidateQueries({ queryKey: orderKeys.all });
}

/** Takes in orders that were just paid for or changed, without waiting for a fetch. */
export function rememberOrders(orders: Order[]) {
  const known = activeOrders() ?? [];
  const added = orders.filter((order) => !find(known, order.id));
  const updated = known.map((order) => find(orders, order.id) ?? order);
  queryClient.setQueryData(activeQuery.queryKey, [...added, ...updated].filter(isActive));
  orders.filter((order) => !isActive(order)).forEach(moveToPast);
  void refreshOrders();
}

/** Returns the order if the app knows it and the status is new. */
export function applyStatus(change: StatusChange) {
  const known = find(activeOrders(), change.id);
  const changed = known && isKnownStatus(change.status) ? withStatus(known, change) : known;
  rememberOrders(changed ? [changed] : []);
  return changed === known ? undefined : changed;
}

export const applyPosition = (position: AgentPosition) =>
  void queryClient.setQueryData(activeQuery.queryKey, (orders) =>
    orders?.map((order) => (order.id === position.orderId ? withPosition(order, position) : order)),
  );

// A refusal usually means that the order has moved on, so it is read again.
const CHANGES_AN_ORDER = {
  onSuccess: (order: Order) => rememberOrders([order]),
  onError: () => void refreshOrders(),
};

export const useCancelOrder = (id: string) =>
  useMutation({ mutationFn: () => api.cancelOrder({ params: { id } }), ...CHANGES_AN_ORDER });

export const useAnnounceArrival = (id: string) =>
  useMutation({
    mutationFn: (body: ArrivalReport) => api.announceArrival({ params: { id }, body }),
    ...CHANGES_AN_ORDER,
  });

export const useReportProblem = (id: string) =>
  useMutation({
    mutationFn: (body: ProblemReport) => api.reportProblem({ params: { id }, body }),
    ...CHANGES_AN_ORDER,
    onSuccess(order) {
      setProblemDraft(id, null);
      rememberOrders([order]);
    },
  });
