import { useLocalSearchParams } from 'expo-router';
import { OperatorNotice } from '@/components/account/operator-notice';
import { Greeting } from '@/components/home/greeting';
import { PlacePrompt } from '@/components/home/place-prompt';
import { StoreFeed } from '@/components/home/store-feed';
import { TakeawayMap } from '@/components/home/takeaway-map';
import { ActiveOrderHero } from '@/components/orders/active-order-hero';
import { TabPage } from '@/components/shell/tab-page';
import { useConfig } from '@/hooks/use-config';
import { useFreshStores } from '@/hooks/use-fresh-stores';
import { usePlace } from '@/hooks/use-place';
import { useSetUrlParams } from '@/hooks/use-set-url-params';
import { useShoppingMode } from '@/stores/shopping-mode';

export default function HomeScreen() {
  const { place } = usePlace();
  const [mode] = useShoppingMode();
  const { view } = useLocalSearchParams<{ view?: string }>();
  const setParams = useSetUrlParams();
  const { notice } = useConfig();
  useFreshStores();

  if (!place) {
    return (
      <TabPage title="Home" hideTitle>
        <Greeting />
        <OperatorNotice notice={notice} />
        <ActiveOrderHero />
        <PlacePrompt />
      </TabPage>
    );
  }
  return (
    <TabPage title="Home" hideTitle scroll={false}>
      {mode === 'takeaway' && view === 'map' ? (
        <TakeawayMap place={place} onShowList={() => setParams({ view: undefined })} />
      ) : (
        <StoreFeed place={place} onShowMap={() => setParams({ view: 'map' })} />
      )}
    </TabPage>
  );
}
