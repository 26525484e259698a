import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { OpenInMaps } from '@/components/pickup/open-in-maps';
import { planRun } from '@/components/pickup/pickups';
import { RunPlan } from '@/components/pickup/run/run-plan';
import { useTripStart } from '@/components/pickup/use-trip-start';
import { Page } from '@/components/shell/page';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { plural } from '@/lib/plural';
import { useWaitingPickups } from '@/services/orders';
import { useTravelMode } from '@/stores/travel-mode';

export default function PickupRunScreen() {
  const pickups = useWaitingPickups();
  const now = useNow();
  const { mode } = useTravelMode();
  // With no position and no place, as on a new device, the trip begins at one of its stores.
  const from = useTripStart({ watch: true }).from ?? pickups.data?.[0]?.store;
  const run = from && planRun(pickups.data ?? [], { from, now, mode });
  const first = run?.visits[0]?.stop;

  return (
    <Page
      title="Pickup run"
      back="/orders"
      offlineHint="Your codes still work."
      accessory={first && <Text color="muted">{plural(run.visits.length, 'stop')}</Text>}
      footer={
        first && (
          <OpenInMaps store={first.order.store} size="large" label="Open first stop in Maps" />
        )
      }
    >
      <QueryState query={pickups}>
        {() =>
          from && first ? (
            <RunPlan run={run} first={first} from={from} now={now} />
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
