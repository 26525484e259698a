import { useQuery } from '@tanstack/react-query';
import { DeviceRow } from '@/components/account/device-row';
import { Page } from '@/components/shell/page';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { devicesQuery } from '@/services/account';

export default function DevicesScreen() {
  const devices = useQuery({ ...devicesQuery, refetchOnMount: 'always' });
  return (
    <Page title="Signed-in devices" back="/profile" offlineHint="Signing a device out has to wait.">
      <Text color="muted">Sign out any device that you have lost or don&apos;t recognise.</Text>
      <QueryState query={devices}>
        {(items) => (
          <Card padding="rows">
            <Divided>
              {items.map((device) => (
                <DeviceRow key={device.id} device={device} all={items} />
              ))}
            </Divided>
          </Card>
        )}
      </QueryState>
    </Page>
  );
}
