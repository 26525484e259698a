import { MAX_QUERY_LENGTH } from '@home-delivery/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { PickupRunLink } from '@/components/pickup/run/pickup-run-link';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-cell';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { useDebounced } from '@/hooks/use-debounced';
import { useActiveOrders, useFoundOrders, usePastOrders } from '@/services/orders';
import { groupByCheckout, type OrderGroup } from './groups';
import { OrderGroupCard } from './order-group-card';

const Gap = () => <View className="h-3" />;

const GROUP_LIST = {
  keyExtractor: ([first]: OrderGroup) => first.groupId,
  ItemSeparatorComponent: Gap,
  CellRendererComponent: ListCell,
  contentContainerStyle: { ...PAGE_PADDING, paddingTop: 12 },
};

function NoOrders({ title, hint }: { title: string; hint: string }) {
  const action = { label: 'Browse stores', onPress: () => router.navigate('/') };
  return <EmptyState icon={ReceiptText} title={title} hint={hint} action={action} />;
}

export function ActiveOrders() {
  const active = useActiveOrders();
  const past = usePastOrders();
  const empty = <NoOrders title="No active orders" hint="Once you pay, follow your order here." />;
  return (
    <FlashList
      {...GROUP_LIST}
      // A new order comes in at the top, where it should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <OrderGroupCard group={item} isPast={false} />}
      data={groupByCheckout(active.data ?? [], past.data)}
      ListHeaderComponent={<PickupRunLink className="mb-3" />}
      ListEmptyComponent={<QueryState query={active}>{() => empty}</QueryState>}
    />
  );
}

export function PastOrders() {
  const [typed, setTyped] = useState('');
  const words = useDebounced(typed.trim());
  const past = usePastOrders();
  const found = useFoundOrders(words);
  const shown = words ? found : past;
  const empty = words ? (
    <EmptyState
      icon={SearchX}
      title="No orders found"
      hint="Try a store, an item or an order number."
    />
  ) : (
    <NoOrders title="No past orders" hint="Finished orders stay here to reorder." />
  );
  return (
    <>
      {Boolean(past.data?.length) && (
        <SearchField
          label="Search past orders"
          placeholder="Store, item or number"
          className="mx-5 mt-3"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <PagedList
        {...GROUP_LIST}
        paging={shown}
        topKey={words}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <OrderGroupCard group={item} isPast />}
        data={groupByCheckout(shown.data ?? [])}
        ListEmptyComponent={<QueryState query={shown}>{() => empty}</QueryState>}
      />
    </>
  );
}
