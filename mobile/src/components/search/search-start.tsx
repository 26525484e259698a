import type { Point } from '@home-delivery/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { ScrollView, View } from 'react-native';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { DISMISS_KEYBOARD_ON_DRAG } from '@/components/ui/dismiss-keyboard';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import type { Criteria } from '@/lib/search/criteria';
import { readSearchText } from '@/lib/search/search-text';
import { isFirstLoad } from '@/services/query-client';
import { forgetSearch, recordSearch } from '@/services/recent-searches';
import { useBuyAgain, useOrderAgain } from '@/services/search';
import { showUndo } from '@/stores/toasts';
import { BuyAgain } from './buy-again';
import { CategoryShortcuts } from './category-shortcuts';
import { KeptLists } from './list/kept-lists';
import { OrderAgain } from './order-again';

interface SearchStartProps {
  place: Point;
  recent: string[] | null;
  onSearch: (text: string) => void;
  onRefine: (criteria: Criteria) => void;
  onWriteList: () => void;
}

function forgetOne(query: string) {
  forgetSearch(query);
  showUndo(`"${query}" removed`, () => recordSearch(query));
}

function forgetAll(newestFirst: string[]) {
  forgetSearch();
  showUndo('Recent searches cleared', () => [...newestFirst].reverse().forEach(recordSearch));
}

function RecentSearches({ recent, onSearch }: Pick<SearchStartProps, 'recent' | 'onSearch'>) {
  if (!recent?.length) return null;
  return (
    <View role="group" aria-label="Recent searches">
      <SectionHeader
        title="Recent searches"
        action={{ label: 'Clear all', onPress: () => forgetAll(recent) }}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {recent.map((query) => (
          <Chip
            key={query}
            label={query}
            icon={readSearchText(query).kind === 'list' ? ListChecks : undefined}
            onPress={() => onSearch(query)}
            onRemove={() => forgetOne(query)}
          />
        ))}
      </View>
    </View>
  );
}

/** What Search shows before anything is asked: the customer's own history, and ways to begin. */
export function SearchStart({ place, recent, onSearch, onRefine, onWriteList }: SearchStartProps) {
  const history = [useOrderAgain(place), useBuyAgain(place)];
  // The sections show together, since each would push down those that came before it.
  if (!recent || history.some(isFirstLoad)) {
    return (
      <View style={PAGE_PADDING}>
        <SkeletonCards />
      </View>
    );
  }

  return (
    <ScrollView
      {...DISMISS_KEYBOARD_ON_DRAG}
      contentContainerStyle={{ ...PAGE_PADDING, paddingTop: 0, gap: 6 }}
    >
      <RecentSearches recent={recent} onSearch={onSearch} />
      <KeptLists onOpen={onSearch} />
      <OrderAgain
        place={place}
        onSeeAll={() => onRefine({ filters: { previouslyOrdered: true } })}
      />
      <BuyAgain place={place} />
      <CategoryShortcuts onChoose={(category) => onRefine({ filters: { category } })} />
      <Card padding="rows" className="mt-1.5">
        <ListRow
          icon={ListChecks}
          title="Search a whole list"
          subtitle="Milk, bread, lager: get the fewest stores that have it all."
          onPress={onWriteList}
        />
      </Card>
    </ScrollView>
  );
}
