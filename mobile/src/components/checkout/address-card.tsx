import MapPin from 'lucide-react-native/icons/map-pin';
import { usePlace } from '@/hooks/use-place';
import type { Fix } from '@/lib/checkout/obstacles';
import { ChangeRow } from './change-row';

export function AddressCard({ onFix }: { onFix: (fix: Fix) => void }) {
  const address = usePlace().place?.address;
  return (
    <ChangeRow
      icon={MapPin}
      title={address?.label ?? 'Delivery address'}
      subtitle={address?.line ?? 'The agent needs a door to come to'}
      verb={address ? 'Change' : 'Choose'}
      onPress={() => onFix({ to: 'choose_address' })}
    />
  );
}
