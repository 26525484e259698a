import type { Store } from '@home-delivery/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { BarTitle } from '@/components/shell/bar-title';
import { TopBar } from '@/components/shell/top-bar';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Outdated } from '@/components/ui/outdated';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { useDebounced } from '@/hooks/use-debounced';
import { lengthRefusal } from '@/lib/search/search-text';
import { itemsOf, useProducts } from '@/services/stores';
import { ProductList, toListRows } from './product-list';
import { SpellingNote } from './spelling-note';
import { useBackKey } from './use-back-key';

export function StoreSearch({ store, onClose }: { store: Store; onClose: () => void }) {
  const [text, setText] = useState('');
  const words = useDebounced(text).trim();
  const refusal = lengthRefusal(words);
  const products = useProducts(store.id, { q: refusal || !words ? undefined : words });
  const answer = refusal ? undefined : products.data?.pages[0];
  useBackKey(onClose);

  return (
    <View role="main" className="flex-1">
      <TopBar offlineHint="Searching saved products.">
        <IconButton icon={ChevronLeft} label="Close search" onPress={onClose} />
        <View className="flex-1 flex-row p-1">
          <BarTitle title={store.name} />
        </View>
      </TopBar>
      <View className="gap-2 px-5 py-3">
        <SearchField
          autoFocus
          label={`Search ${store.name}`}
          placeholder="Search this store"
          value={text}
          error={refusal}
          onChangeText={setText}
        />
        {answer && <SpellingNote answer={answer} onAccept={setText} />}
      </View>
      {!refusal && (
        <Outdated when={products.isPlaceholderData}>
          <ProductList
            store={store}
            data={toListRows(itemsOf(products.data), { bySection: false })}
            paging={products}
            topKey={products.isPlaceholderData ? undefined : words}
            ListEmptyComponent={
              <View className="px-5">
                <QueryState query={products}>
                  {() => (
                    <EmptyState
                      icon={SearchX}
                      title="No products match"
                      hint="Try another word, or fewer of them."
                    />
                  )}
                </QueryState>
              </View>
            }
          />
        </Outdated>
      )}
    </View>
  );
}
