import { Greeting } from '@/components/home/greeting';
import { PlacePrompt } from '@/components/home/place-prompt';
import { StoreFeed } from '@/components/home/store-feed';
import { ActiveOrderHero } from '@/components/orders/active-order-hero';
import { OperatorNotice } from '@/components/shell/operator-notice';
import { TabPage } from '@/components/shell/tab-page';
import { useFreshStores } from '@/components/stores/use-fresh-stores';
import { usePlace } from '@/hooks/use-place';
import { useConfig } from '@/services/config';

export default function HomeScreen() {
  const { place } = usePlace();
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
      <StoreFeed place={place} />
    </TabPage>
  );
}
