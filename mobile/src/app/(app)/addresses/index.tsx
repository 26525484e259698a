import { AddressList } from '@/components/addresses/address-list';
import { Page } from '@/components/shell/page';
import { QueryState } from '@/components/ui/query-state';
import { useAddresses } from '@/services/addresses';

export default function AddressesScreen() {
  const addresses = useAddresses();
  return (
    <Page title="Addresses" offlineHint="Changes have to wait.">
      <QueryState query={addresses}>{(saved) => <AddressList addresses={saved} />}</QueryState>
    </Page>
  );
}
