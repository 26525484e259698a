import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { PickupRunLink } from '@/components/pickup/pickup-run-link';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { groupByCheckout, type OrderGroup } from '@/lib/order-groups';
import { useActiveOrders, usePastOrders } from '@/services/orders';
import { OrderGroupCard } from './order-group-card';
import { pagingProps } from './paging';

const Gap = () => <View className="h-3" />;

function GroupList({
  isPast = false,
  ...list
}: { isPast?: boolean } & Omit<FlashListProps<OrderGroup>, 'renderItem'>) {
  return (
    <FlashList
      keyExtractor={([first]) => first.groupId}
      renderItem={({ item }) => <OrderGroupCard group={item} isPast={isPast} />}
      ItemSeparatorComponent={Gap}
      // A new order comes in at the top, where it should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...PAGE_PADDING, paddingTop: 12 }}
      {...list}
    />
  );
}

function NoOrders({ title, hint }: { title: string; hint: string }) {
  const action = { label: 'Browse stores', onPress: () => router.navigate('/') };
  return <EmptyState icon={ReceiptText} title={title} hint={hint} action={action} />;
}

export function ActiveOrders() {
  const active = useActiveOrders();
  const past = usePastOrders();
  const empty = <NoOrders title="No active orders" hint="Once you pay, follow your order here." />;
  return (
    <GroupList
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
    <GroupList
      isPast
      data={groupByCheckout(past.data ?? [])}
      ListEmptyComponent={<QueryState query={past}>{() => empty}</QueryState>}
      {...pagingProps(past)}
    />
  );
}
