import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { PickupRunLink } from '@/components/pickup/run/pickup-run-link';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-cell';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { useActiveOrders, usePastOrders } from '@/services/orders';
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
  const past = usePastOrders();
  const empty = <NoOrders title="No past orders" hint="Finished orders stay here to reorder." />;
  return (
    <PagedList
      {...GROUP_LIST}
      paging={past}
      renderItem={({ item }) => <OrderGroupCard group={item} isPast />}
      data={groupByCheckout(past.data ?? [])}
      ListEmptyComponent={<QueryState query={past}>{() => empty}</QueryState>}
    />
  );
}
