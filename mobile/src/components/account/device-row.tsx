import type { Device } from '@home-delivery/core';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useFormat } from '@/hooks/use-format';
import { useSignOutDevice } from '@/services/account';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { showToast } from '@/stores/toasts';

export function DeviceRow({ device }: { device: Device }) {
  const format = useFormat();
  const isOnline = useOnline();
  const signingOut = useSignOutDevice();

  function signOutDevice() {
    signingOut.mutateAsync(device.id).then(
      () => showToast(`${device.name} is signed out`),
      (error: unknown) => showToast(errorMessage(error)),
    );
  }

  return (
    <ListRow
      icon={MonitorSmartphone}
      tone={device.current ? 'brand' : 'neutral'}
      title={device.name}
      subtitle={
        device.current
          ? `Signed in: ${format.day(device.createdAt)}`
          : `Last used: ${format.day(device.lastSeenAt)}`
      }
      value={
        device.current ? (
          <Tag tone="success" label="This device" />
        ) : (
          <Button
            variant="dangerText"
            size="small"
            label="Sign out"
            aria-label={`Sign out ${device.name}`}
            busy={signingOut.isPending}
            disabled={!isOnline}
            onPress={signOutDevice}
          />
        )
      }
    />
  );
}
