import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SurfaceContext } from '@/components/ui/surface';
import { OfflineBanner } from './offline-banner';

export function TopBar({ offlineHint, children }: PropsWithChildren<{ offlineHint?: string }>) {
  const { top } = useSafeAreaInsets();
  return (
    <SurfaceContext value="card">
      <View role="banner" className="border-b border-outline bg-card" style={{ paddingTop: top }}>
        <View className="min-h-14 flex-row items-center gap-2 px-4">{children}</View>
      </View>
      <OfflineBanner hint={offlineHint} />
    </SurfaceContext>
  );
}
