import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SurfaceContext } from '@/components/ui/surface';
import { Text } from '@/components/ui/text';
import { useIsOutdated } from '@/stores/app-version';
import { OfflineBanner } from './offline-banner';

/** It blocks nothing, since a customer at the counter needs their pass with any version. */
function UpdateBanner() {
  return (
    <View role="alert" className="border-b border-outline bg-warning-wash px-5 py-2.5">
      <Text variant="label" color="warning">
        Please update the app. This version may show old or missing details.
      </Text>
    </View>
  );
}

export function TopBar({ offlineHint, children }: PropsWithChildren<{ offlineHint?: string }>) {
  const { top } = useSafeAreaInsets();
  const isOutdated = useIsOutdated();
  return (
    <SurfaceContext value="card">
      <View role="banner" className="border-b border-outline bg-card" style={{ paddingTop: top }}>
        <View className="min-h-14 flex-row items-center gap-2 px-4">{children}</View>
      </View>
      <OfflineBanner hint={offlineHint} />
      {isOutdated && <UpdateBanner />}
    </SurfaceContext>
  );
}
