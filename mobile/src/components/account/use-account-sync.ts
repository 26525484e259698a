import { useEffect } from 'react';
import { useMe } from '@/services/account';
import { refreshAccount } from '@/services/addresses';
import { useSocketEvent } from '@/services/socket';
import { usePlaceChoice } from '@/stores/place';

/** Mounted once while signed in: keeps up with the profile and addresses, as any device changes them. */
export function useAccountSync() {
  useSocketEvent('account:changed', () => void refreshAccount());

  // Whoever chose the default address goes on getting the default, whichever that becomes.
  const { defaultAddressId } = useMe();
  const addressId = usePlaceChoice((choice) => choice.addressId);
  useEffect(() => {
    if (addressId && addressId === defaultAddressId) usePlaceChoice.setState({ addressId: null });
  }, [addressId, defaultAddressId]);
}
