import { type Href, router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useAddresses } from '@/services/addresses';
import { useConfig } from '@/services/config';
import { useShoppingMode } from '@/stores/shopping-mode';
import { CurrentLocationRow } from './current-location-row';
import { FarFromAddressNotice } from './far-from-address-notice';
import { PostalCodeRow } from './postal-code-row';
import { SavedAddressRows } from './saved-address-rows';

interface PlaceSheetProps {
  visible: boolean;
  onClose: () => void;
  /** For a delivery, which needs a saved address. */
  savedOnly?: boolean;
}

export function PlaceSheet({ visible, onClose, savedOnly = false }: PlaceSheetProps) {
  const addresses = useAddresses();
  const hasCodes = useConfig().addressFormat.postalCode !== 'none';
  const [mode] = useShoppingMode();
  const leaveFor = (page: Href) => () => {
    onClose();
    router.push(page);
  };

  return (
    <Sheet
      visible={visible}
      title={savedOnly || mode === 'delivery' ? 'Deliver to' : 'Pick up near'}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="quiet"
            label="Manage"
            className="grow"
            onPress={leaveFor('/addresses')}
          />
          <Button
            variant="wash"
            icon={Plus}
            label="Add address"
            className="grow"
            onPress={leaveFor('/addresses/new')}
          />
        </View>
      }
    >
      <FarFromAddressNotice onSwitch={onClose} />
      <View className="gap-2">
        {!savedOnly && <CurrentLocationRow onChosen={onClose} />}
        <QueryState
          query={addresses}
          loading={<SkeletonCards count={1} />}
          isEmpty={(saved) => saved.length === 0}
        >
          {(saved) => <SavedAddressRows addresses={saved} onChosen={onClose} />}
        </QueryState>
        {!savedOnly && hasCodes && <PostalCodeRow onChosen={onClose} />}
      </View>
    </Sheet>
  );
}
