import type { Order } from '@home-delivery/core';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Page } from '@/components/shell/page';
import { EmptyState } from '@/components/ui/empty-state';
import { type QueryLike, QueryState } from '@/components/ui/query-state';
import { isDeadLink } from '@/services/api';

/** The page of an order that is loading, that failed to load, or that isn't this customer's. */
export function OrderPending({ title, query }: { title: string; query: QueryLike<Order> }) {
  const isMissing = isDeadLink(query.error);
  return (
    <Page title={title} back="/orders">
      {isMissing ? (
        <EmptyState
          icon={SearchX}
          title="We can't find that order"
          hint="It may belong to another account."
          action={{ label: 'See your orders', onPress: () => router.dismissTo('/orders') }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Page>
  );
}
