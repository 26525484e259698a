import { router, useLocalSearchParams } from 'expo-router';
import { ActiveOrders, PastOrders } from '@/components/orders/order-lists';
import { TabPage } from '@/components/shell/tab-page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useActiveOrders } from '@/services/orders';

export default function OrdersScreen() {
  const isPast = useLocalSearchParams<{ tab?: string }>().tab === 'past';
  const count = useActiveOrders().data?.length;

  return (
    <TabPage title="Orders" scroll={false}>
      <SegmentedControl
        role="tab"
        label="Orders"
        className="mx-5 mt-3"
        options={[
          { value: 'active', label: 'Active', count },
          { value: 'past', label: 'Past' },
        ]}
        value={isPast ? 'past' : 'active'}
        onChange={(tab) => router.setParams({ tab })}
      />
      {isPast ? <PastOrders /> : <ActiveOrders />}
    </TabPage>
  );
}
