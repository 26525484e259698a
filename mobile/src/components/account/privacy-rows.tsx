import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ListRow } from '@/components/ui/list-row';
import { devicesQuery, useDownloadMyData } from '@/services/account';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { showToast } from '@/stores/toasts';
import { RowGroup } from './row-group';

export function PrivacyRows() {
  const devices = useQuery(devicesQuery).data;
  const download = useDownloadMyData();
  const isOnline = useOnline();
  const whileOnline = download.isPending ? 'Preparing…' : undefined;

  return (
    <RowGroup caption="Privacy">
      <ListRow
        icon={Smartphone}
        title="Signed-in devices"
        value={devices?.length.toString()}
        onPress={() => router.push('/profile/devices')}
      />
      <ListRow
        icon={Download}
        title="Download my data"
        value={isOnline ? whileOnline : 'Needs a connection'}
        disabled={!isOnline || download.isPending}
        onPress={() =>
          download.mutate(undefined, { onError: (error) => showToast(errorMessage(error)) })
        }
      />
    </RowGroup>
  );
}
