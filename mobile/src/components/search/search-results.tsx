import { activeFilters, type FilterName, type ListedStore, type Point } from '@home-delivery/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { openStore } from '@/components/stores/open-store';
import { SpellingNote } from '@/components/stores/spelling-note';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { plural } from '@/lib/plural';
import type { Criteria } from '@/lib/search/criteria';
import { needsServer } from '@/lib/search/offline';
import { recordSearch } from '@/services/recent-searches';
import { itemsOf, useStoreListing } from '@/services/stores';
import { useShoppingMode } from '@/stores/shopping-mode';
import { filterLabel } from './filter-labels';
import { ResultCard } from './result-card';

interface SearchResultsProps {
  place: Point;
  criteria: Required<Criteria>;
  onRefine: (criteria: Criteria) => void;
  onChangeText: (text: string) => void;
}

interface NoMatchProps extends Omit<SearchResultsProps, 'place'> {
  loosen?: { filter: FilterName; total: number } | null;
}

function NoMatch({ criteria, loosen, onRefine, onChangeText }: NoMatchProps) {
  const format = useFormat();
  const { filters, sort } = criteria;
  const active = activeFilters(filters);
  const clear =
    active.length > 0
      ? { label: 'Clear filters', onPress: () => onRefine({ filters: {}, sort }) }
      : { label: 'Start over', onPress: () => onChangeText('') };

  return (
    <EmptyState icon={SearchX} title="No stores match. Clear filters.">
      <View className="max-w-full gap-2">
        {loosen && active.includes(loosen.filter) && (
          <Button
            label={`Remove “${filterLabel(loosen.filter, filters, format)}” to see ${plural(loosen.total, 'store')}`}
            onPress={() => onRefine({ filters: { ...filters, [loosen.filter]: undefined }, sort })}
          />
        )}
        <Button variant="outlined" {...clear} />
      </View>
    </EmptyState>
  );
}

export function SearchResults({ place, ...search }: SearchResultsProps) {
  const { criteria, onChangeText } = search;
  const format = useFormat();
  const listing = useStoreListing(place, criteria);
  const [mode] = useShoppingMode();
  const isPickup = mode === 'takeaway' || criteria.filters.takeaway === true;
  const answer = listing.data?.pages[0];
  const skipped = activeFilters(criteria.filters)
    .filter(needsServer)
    .map((name) => ` “${filterLabel(name, criteria.filters, format)}” needs a connection.`);

  function open(store: ListedStore) {
    recordSearch(answer?.correctedQuery ?? criteria.q);
    openStore(store);
  }

  const header = answer && (
    <View className="gap-2 pb-2.5">
      {answer.isOffline && (
        <Notice
          title="Searching saved stores only"
          message={`Hours and prices may have changed.${skipped.join('')}`}
        />
      )}
      <View className="flex-row items-center gap-3">
        <SpellingNote answer={answer} onAccept={onChangeText} />
        {answer.total > 0 && (
          <Text variant="secondary" role="status" aria-live="polite" className="ml-auto shrink-0">
            {plural(answer.total, 'store')}
          </Text>
        )}
      </View>
    </View>
  );

  return (
    <PagedList
      paging={listing}
      data={itemsOf(listing.data)}
      topKey={listing.isPlaceholderData ? undefined : JSON.stringify(criteria)}
      keyExtractor={(store) => store.id}
      renderItem={({ item }) => (
        <ResultCard
          store={item}
          isPickup={isPickup}
          asked={answer?.correctedQuery ?? criteria.q}
          onOpen={open}
        />
      )}
      contentContainerStyle={{ ...PAGE_PADDING, paddingTop: 4 }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={listing}>
          {() => <NoMatch {...search} loosen={answer?.loosen} />}
        </QueryState>
      }
    />
  );
}
