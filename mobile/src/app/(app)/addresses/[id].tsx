import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { AddressForm } from '@/components/addresses/form/address-form';
import { goBack } from '@/components/shell/go-back';
import { Page } from '@/components/shell/page';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { useAddresses } from '@/services/addresses';

const TITLE = 'Edit address';

export default function EditAddressScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const addresses = useAddresses();
  const saved = addresses.data ?? [];
  const existing = saved.find((address) => address.id === id);

  if (existing) {
    return (
      <AddressForm
        key={id}
        title={TITLE}
        existing={existing}
        others={saved.filter((address) => address !== existing)}
        onSaved={() => goBack('/addresses')}
      />
    );
  }
  return (
    <Page title={TITLE} back="/addresses">
      <QueryState query={addresses}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            title="That address is no longer saved"
            action={{ label: 'See your addresses', onPress: () => router.dismissTo('/addresses') }}
          />
        )}
      </QueryState>
    </Page>
  );
}
