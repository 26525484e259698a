import { PlacePrompt } from '@/components/home/place-prompt';
import { SearchPanel } from '@/components/search/search-panel';
import { TabPage } from '@/components/shell/tab-page';
import { useFreshStores } from '@/components/stores/use-fresh-stores';
import { usePlace } from '@/hooks/use-place';

export default function SearchScreen() {
  const { place } = usePlace();
  useFreshStores();
  return place ? (
    <TabPage title="Search" hideTitle scroll={false}>
      <SearchPanel place={place} />
    </TabPage>
  ) : (
    <TabPage title="Search">
      <PlacePrompt />
    </TabPage>
  );
}
