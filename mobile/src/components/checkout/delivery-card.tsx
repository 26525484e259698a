import { iconOfLabel } from '@/components/addresses/labels';
import { usePlace } from '@/hooks/use-place';
import type { Fix } from '@/lib/checkout/obstacles';
import { ChoiceCard } from './choice-card';

export function DeliveryCard({ onFix }: { onFix: (fix: Fix) => void }) {
  const address = usePlace().place?.address;
  return (
    <ChoiceCard
      icon={iconOfLabel(address?.label ?? '')}
      title={address?.label ?? 'Delivery address'}
      subtitle={address?.line ?? 'The agent needs a door to come to'}
      isChosen={Boolean(address)}
      onPress={() => onFix({ to: 'choose_address' })}
    />
  );
}
