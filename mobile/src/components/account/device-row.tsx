import type { Device } from '@home-delivery/core';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { useSignOutDevice } from '@/services/account';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { showToast } from '@/stores/toasts';

const TAG_LENGTH = 4;

export function DeviceRow({ device, all }: { device: Device; all: Device[] }) {
  // Two phones of one model share a name, so each also shows the end of its id.
  const hasNamesake = all.some(({ id, name }) => id !== device.id && name === device.name);
  const name = joinFacts(device.name, hasNamesake && device.id.slice(-TAG_LENGTH).toUpperCase());
  const format = useFormat();
  const isOnline = useOnline();
  const signingOut = useSignOutDevice();
  const signedIn = `Signed in: ${format.dayAndTime(device.createdAt)}`;

  function signOutDevice() {
    signingOut.mutateAsync(device.id).then(
      () => showToast(`${name} is signed out`),
      (error: unknown) => showToast(errorMessage(error)),
    );
  }

  return (
    <ListRow
      icon={MonitorSmartphone}
      tone={device.current ? 'brand' : 'neutral'}
      title={name}
      subtitle={
        device.current
          ? signedIn
          : `${signedIn}\nLast used: ${format.dayAndTime(device.lastSeenAt)}`
      }
      value={
        device.current ? (
          <Tag tone="success" label="This device" />
        ) : (
          <Button
            variant="dangerText"
            size="small"
            label="Sign out"
            aria-label={`Sign out ${name}`}
            busy={signingOut.isPending}
            disabled={!isOnline}
            onPress={signOutDevice}
          />
        )
      }
    />
  );
}
