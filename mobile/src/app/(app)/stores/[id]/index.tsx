import { router, useLocalSearchParams } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { Page } from '@/components/shell/page';
import { Storefront } from '@/components/stores/storefront';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { isDeadLink } from '@/services/api';
import { useStore } from '@/services/stores';

export default function StoreScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(id);
  const isGone = isDeadLink(store.error);
  if (store.data && !isGone) return <Storefront key={id} store={store.data} />;

  return (
    <Page title="Store">
      {isGone ? (
        <EmptyState
          icon={StoreIcon}
          title="This store is no longer here"
          action={{ label: 'Find another', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <QueryState query={store} />
      )}
    </Page>
  );
}
