import { activeFilters, type ListedStore, type Point } from '@home-delivery/core';
import { View } from 'react-native';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { openStore } from '@/components/stores/open-store';
import { SpellingNote } from '@/components/stores/spelling-note';
import { Notice } from '@/components/ui/notice';
import { Outdated } from '@/components/ui/outdated';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { plural } from '@/lib/plural';
import type { Criteria } from '@/lib/search/criteria';
import { needsServer } from '@/lib/search/offline';
import { recordSearch } from '@/services/recent-searches';
import { itemsOf } from '@/services/stores';
import { useShoppingMode } from '@/stores/shopping-mode';
import { showToast } from '@/stores/toasts';
import { filterLabel } from './filter-labels';
import { NoMatch } from './no-match';
import { ResultCard } from './result-card';
import { Suggestions } from './suggestions';
import { useSearchListing } from './use-search-listing';

interface SearchResultsProps {
  place: Point;
  criteria: Required<Criteria>;
  onRefine: (criteria: Criteria) => void;
  onSearch: (text: string) => void;
  onChangeText: (text: string) => void;
}

export function SearchResults({ place, onSearch, ...search }: SearchResultsProps) {
  const { criteria, onChangeText } = search;
  const format = useFormat();
  const { listing, typed } = useSearchListing(place, criteria);
  const [shoppingMode, setShoppingMode] = useShoppingMode();
  const asksForTakeaway =
    criteria.filters.takeaway ?? typed.some(({ filter }) => filter === 'takeaway');
  const mode = asksForTakeaway ? 'takeaway' : shoppingMode;
  const answer = listing.data?.pages[0];
  const skipped = activeFilters(criteria.filters)
    .filter(needsServer)
    .map((name) => ` “${filterLabel(name, criteria.filters, format)}” needs a connection.`);

  /** The cards promised a pickup, so that is how the store has to go into the cart. */
  function adoptMode() {
    if (mode === shoppingMode) return;
    setShoppingMode(mode);
    showToast('Switched to Takeaway');
  }

  function open(store: ListedStore) {
    adoptMode();
    recordSearch(answer?.correctedQuery ?? criteria.q);
    openStore(store);
  }

  const header = answer && (
    <View>
      {answer.isOffline && (
        <Notice
          title="Searching saved stores only"
          message={`Hours and prices may have changed.${skipped.join('')}`}
        />
      )}
      {/* Its height is fixed, so that suggestions don't move the results as they come and go. */}
      <View className="min-h-11 flex-row items-center gap-3">
        {answer.total > 0 && <SpellingNote answer={answer} onAccept={onChangeText} />}
        <Suggestions place={place} typed={criteria.q} onSearch={onSearch} />
        {answer.total > 0 && (
          <Text variant="secondary" role="status" aria-live="polite" className="ml-auto shrink-0">
            {plural(answer.total, 'store')}
          </Text>
        )}
      </View>
    </View>
  );

  return (
    <Outdated when={listing.isPlaceholderData}>
      <PagedList
        paging={listing}
        data={itemsOf(listing.data)}
        topKey={listing.isPlaceholderData ? undefined : JSON.stringify(criteria)}
        keyExtractor={(store) => store.id}
        renderItem={({ item }) => (
          <ResultCard
            store={item}
            mode={mode}
            asked={answer?.correctedQuery ?? answer?.q ?? ''}
            onOpen={open}
            onChooseProduct={adoptMode}
          />
        )}
        contentContainerStyle={{ ...PAGE_PADDING, paddingTop: 0 }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState query={listing}>
            {() => answer && <NoMatch {...search} typed={typed} answer={answer} />}
          </QueryState>
        }
      />
    </Outdated>
  );
}
