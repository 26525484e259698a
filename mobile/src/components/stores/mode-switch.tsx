import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useShoppingMode } from '@/stores/shopping-mode';

const MODES = [
  { value: 'delivery', label: 'Delivery', icon: Bike },
  { value: 'takeaway', label: 'Takeaway', icon: Footprints },
] as const;

export function ModeSwitch({ onDelivery }: { onDelivery?: () => void }) {
  const [mode, setMode] = useShoppingMode();
  return (
    <SegmentedControl
      label="Delivery or takeaway"
      options={MODES}
      value={mode}
      onChange={(chosen) => {
        setMode(chosen);
        if (chosen === 'delivery') onDelivery?.();
      }}
    />
  );
}
