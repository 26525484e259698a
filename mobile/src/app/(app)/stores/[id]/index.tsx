import { ApiError, type Store } from '@home-delivery/core';
import { router, useLocalSearchParams } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Page } from '@/components/shell/page';
import { useDocumentTitle } from '@/components/shell/use-document-title';
import { StoreSearch } from '@/components/stores/store-search';
import { StoreShelves } from '@/components/stores/store-shelves';
import { ViewCartFooter } from '@/components/stores/view-cart-footer';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { useStore } from '@/services/stores';
import { useColors } from '@/theme/use-colors';

function Storefront({ store }: { store: Store }) {
  const { page } = useColors();
  const [isSearching, setSearching] = useState(false);
  useDocumentTitle(store.name);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: page }}>
      {isSearching ? (
        <StoreSearch store={store} onClose={() => setSearching(false)} />
      ) : (
        <StoreShelves store={store} onSearch={() => setSearching(true)} />
      )}
      <ViewCartFooter />
    </KeyboardAvoidingView>
  );
}

export default function StoreScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(id);
  const isGone = store.error instanceof ApiError && [400, 404].includes(store.error.status);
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
