import { Redirect, useFocusEffect } from 'expo-router';
import { TakeawayMap } from '@/components/home/takeaway-map';
import { TabPage } from '@/components/shell/tab-page';
import { useFreshStores } from '@/components/stores/use-fresh-stores';
import { usePlace } from '@/hooks/use-place';
import { setShoppingMode } from '@/stores/shopping-mode';

/** What is added from the map is picked up, also when a link or Back has led here. */
const switchToTakeaway = () => setShoppingMode('takeaway');

/** Home as a map. It is a page of its own, so that Back returns to the list. */
export default function MapScreen() {
  const { place, loading } = usePlace();
  useFocusEffect(switchToTakeaway);
  useFreshStores();

  if (!place) return loading ? null : <Redirect href="/" />;
  return (
    <TabPage title="Takeaway map" hideTitle scroll={false}>
      <TakeawayMap place={place} />
    </TabPage>
  );
}
