import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useWaitingPickups } from '@/services/orders';

/** Shows while two or more takeaway orders are waiting. */
export function PickupRunLink({ className }: { className?: string }) {
  const count = useWaitingPickups().data?.length ?? 0;
  if (count < 2) return null;

  return (
    <Card selected padding="rows" className={className}>
      <ListRow
        role="link"
        icon={Route}
        title="Pickup run"
        subtitle={`Plan the way to your ${count} pickups`}
        onPress={() => router.navigate('/pickup-run')}
      />
    </Card>
  );
}
