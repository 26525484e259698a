import { reloadAppAsync } from 'expo';
import { useUnstableGlobalHref } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { reportCrash } from '@/services/crash-reports';
import { isOnline } from '@/services/connectivity';
import { forgetPersisted, persistedWrites } from '@/stores/persisted';
import { BarePage } from './bare-page';

const isBrowser = Platform.OS === 'web';

/** A full restart, since the cause may be a damaged cache or a screen's code that didn't load. */
async function restart(href: string) {
  // Offline, the app can't open without its saved profile, and a pickup pass may be needed.
  if (isOnline()) forgetPersisted('cache');
  await persistedWrites();
  if (isBrowser) location.assign(href);
  else await reloadAppAsync();
}

export function ErrorScreen({ error }: { error: unknown }) {
  // The router forgets the page as soon as its screens are gone.
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => reportCrash(error), [error]);
  return (
    <BarePage>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        hint="Your cart and your orders are safe."
        action={{ label: 'Retry', onPress: () => void restart(href) }}
      >
        {isBrowser && href !== '/' && (
          <Button variant="text" label="Go to Home" onPress={() => void restart('/')} />
        )}
      </EmptyState>
    </BarePage>
  );
}

export function UnreadableDevice({ onRetry }: { onRetry: () => void }) {
  return (
    <BarePage>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Your saved data can't be read just now"
        hint="Nothing has been erased. If trying again doesn't help, restart your phone."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </BarePage>
  );
}
