import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { CartGroup } from '@/lib/cart/model';

interface PickupTimeRowProps {
  group: CartGroup;
  /** The server has said that the chosen time is unavailable. */
  refused?: boolean;
  onPress: () => void;
}

export function PickupTimeRow({
  group: { store, pickupAt },
  refused,
  onPress,
}: PickupTimeRowProps) {
  const { dayAndTime } = useFormat();
  const now = useNow();
  const isLost = refused === true || (pickupAt !== null && Date.parse(pickupAt) < now);
  const unchosen = store.isOpen ? 'As soon as possible' : 'Not chosen';
  const chosen = pickupAt ? dayAndTime(pickupAt, store.timeZone) : unchosen;

  return (
    <Pressable className="min-h-[52px] flex-row items-center gap-2.5 py-2" onPress={onPress}>
      <Icon icon={Clock} color="brand" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium">Pickup time</Text>
        <Text weight="semibold" color={isLost ? 'danger' : 'brandInk'} className="shrink">
          {isLost ? 'Choose a new time' : chosen}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Pressable>
  );
}
