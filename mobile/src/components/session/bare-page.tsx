import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/shell/offline-banner';
import { PageBody, type PageBodyProps } from '@/components/shell/page-body';

/** A page with no bars, clear of the status bar and the home bar. */
export function BarePage(props: PageBodyProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <OfflineBanner />
      <PageBody {...props} />
    </View>
  );
}
