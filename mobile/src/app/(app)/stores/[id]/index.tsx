import { useLocalSearchParams } from 'expo-router';
import { Page } from '@/components/shell/page';
import { Storefront } from '@/components/stores/storefront';
import { StoreGone } from '@/components/stores/store-gone';
import { QueryState } from '@/components/ui/query-state';
import { isDeadLink } from '@/services/api';
import { useStore } from '@/services/stores';

export default function StoreScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(id);
  const isGone = isDeadLink(store.error);
  if (store.data && !isGone) return <Storefront key={id} store={store.data} />;

  return <Page title="Store">{isGone ? <StoreGone /> : <QueryState query={store} />}</Page>;
}
