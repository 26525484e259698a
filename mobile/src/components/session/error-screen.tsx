import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { reportCrash } from '@/services/crash-reports';
import { isOnline } from '@/services/connectivity';
import { forgetPersisted, persistedWrites } from '@/stores/persisted';
import { BarePage } from './bare-page';

/** A full restart, since the cause may be a damaged cache or a screen's code that didn't load. */
async function restart() {
  // Offline, the cache holds the only copy of a pickup pass.
  if (isOnline()) forgetPersisted('cache');
  await persistedWrites();
  await reloadAppAsync();
}

export function ErrorScreen({ error }: { error: Error }) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <BarePage>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        hint="Your cart and your orders are safe."
        action={{ label: 'Retry', onPress: () => void restart() }}
      />
    </BarePage>
  );
}
