import type { Store } from '@home-delivery/core';
import { useState } from 'react';
import { useDocumentTitle } from '@/components/shell/use-document-title';
import { usePageFocus } from '@/components/shell/use-page-focus';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { useColors } from '@/theme/use-colors';
import { StoreProducts } from './store-products';
import { StoreSearch } from './store-search';
import { ViewCartFooter } from './view-cart-footer';

export function Storefront({ store }: { store: Store }) {
  const { page } = useColors();
  const [isSearching, setSearching] = useState(false);
  useDocumentTitle(store.name);
  usePageFocus();

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: page }}>
      {isSearching ? (
        <StoreSearch store={store} onClose={() => setSearching(false)} />
      ) : (
        <StoreProducts store={store} onSearch={() => setSearching(true)} />
      )}
      <ViewCartFooter />
    </KeyboardAvoidingView>
  );
}
