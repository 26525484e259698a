import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { OpenInMaps } from '@/components/pickup/open-in-maps';
import { RunPlan } from '@/components/pickup/run/run-plan';
import { usePickupPlan } from '@/components/pickup/use-pickup-plan';
import { Page } from '@/components/shell/page';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { plural } from '@/lib/plural';
import { useWaitingPickups } from '@/services/orders';

export default function PickupRunScreen() {
  const pickups = useWaitingPickups();
  // With no position and no place, as on a new device, the trip begins at one of its stores.
  const plan = usePickupPlan({ watch: true, orFromFirstStore: true });
  const stops = plan.trips[0]?.stops ?? [];
  const first = stops[0]?.pickups[0];

  return (
    <Page
      title="Pickup run"
      back="/orders"
      offlineHint="Your codes still work."
      accessory={first && <Text color="muted">{plural(stops.length, 'stop')}</Text>}
      footer={
        first && (
          <OpenInMaps store={first.order.store} size="large" label="Open first stop in Maps" />
        )
      }
    >
      <QueryState query={pickups}>
        {(waiting) =>
          waiting.length > 0 ? (
            <RunPlan plan={plan} waiting={waiting} />
          ) : (
            <EmptyState
              icon={ShoppingBag}
              title="Nothing left to pick up"
              hint="Takeaway orders from several stores become one trip here."
              action={{ label: 'See your orders', onPress: () => router.dismissTo('/orders') }}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
