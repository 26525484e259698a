import {
  activeFilters,
  type FilterName,
  OFTEN_ORDER_COUNT,
  type Point,
  type StoreFilters,
} from '@home-delivery/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { startTransition, useOptimistic, useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { CountBadge } from '@/components/ui/count-badge';
import { Rail } from '@/components/ui/rail';
import { useFormat } from '@/hooks/use-format';
import { changeFilters, type Criteria, isNarrowed } from '@/lib/search/criteria';
import { useMe } from '@/services/account';
import { useFavourites } from '@/services/favourites';
import { filterLabel, sortLabel, typedFilterLabel } from './filter-labels';
import { FilterSheet } from './filter-sheet';
import { useSearchListing } from './use-search-listing';

/** The filters that are most often wanted, with this customer's diet and favourites if they have any. */
function useQuickFilters(): StoreFilters {
  const { diets } = useMe();
  const favourite = Boolean(useFavourites().data?.storeIds.length);
  return {
    previouslyOrdered: true,
    favourite,
    diet: diets?.[0],
    minOrders: OFTEN_ORDER_COUNT,
    openNow: true,
    newToMe: true,
  };
}

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

type Refinement = Required<Pick<Criteria, 'filters' | 'sort'>>;

interface FilterBarProps {
  place: Point;
  criteria: Required<Criteria>;
  onRefine: (criteria: Criteria) => void;
  onChangeText: (text: string) => void;
}

/** The filters that were typed or chosen, each removable, and then the quick ones. */
export function FilterBar({ place, criteria, onRefine, onChangeText }: FilterBarProps) {
  const format = useFormat();
  const [sheet, setSheet] = useState({ isOpen: false, opening: 0 });
  const [{ filters, sort }, showAtOnce] = useOptimistic<Refinement>(criteria);
  const active = activeFilters(filters);
  const { typed } = useSearchListing(criteria.q ? place : null, criteria);
  const typedOnly = typed.filter(
    ({ filter, value }) => filter === 'sort' || filters[filter] !== value,
  );
  const quick = useQuickFilters();
  const offered = (Object.keys(quick) as FilterName[]).filter(
    (name) => quick[name] && !active.includes(name) && !typed.some(({ filter }) => filter === name),
  );

  // The chip is drawn first, since a new URL renders every navigator above it.
  function refine(next: Refinement) {
    startTransition(async () => {
      showAtOnce(next);
      await nextPaint();
      onRefine(next);
    });
  }
  const change = (changes: StoreFilters) =>
    refine({ filters: changeFilters(filters, changes), sort });

  function openSheet() {
    Keyboard.dismiss();
    setSheet({ isOpen: true, opening: sheet.opening + 1 });
  }

  return (
    <>
      <Rail>
        <Chip
          label="Filters"
          aria-label={active.length > 0 ? `Filters, ${active.length} on` : 'Filters'}
          icon={SlidersHorizontal}
          trailing={active.length > 0 && <CountBadge count={active.length} />}
          onPress={openSheet}
        />
        {criteria.showsAll && !isNarrowed({ q: criteria.q, filters, sort }) && (
          <Chip selected label="All stores" onRemove={() => refine({ filters, sort })} />
        )}
        {typedOnly.map((each) => (
          <Chip
            key={each.words}
            selected
            label={typedFilterLabel(each, format)}
            onRemove={() => onChangeText(each.queryWithout)}
          />
        ))}
        {sort !== 'best' && (
          <Chip
            selected
            label={sortLabel(sort)}
            onRemove={() => refine({ filters, sort: 'best' })}
          />
        )}
        {[...active, ...offered].map((name) =>
          active.includes(name) ? (
            <Chip
              key={name}
              selected
              label={filterLabel(name, filters, format)}
              onRemove={() => change({ [name]: undefined })}
            />
          ) : (
            <Chip
              key={name}
              label={filterLabel(name, quick, format)}
              onPress={() => change({ [name]: quick[name] })}
            />
          ),
        )}
      </Rail>
      {/* Each opening starts a new draft from the filters that are on. */}
      {sheet.opening > 0 && (
        <FilterSheet
          key={sheet.opening}
          visible={sheet.isOpen}
          place={place}
          criteria={criteria}
          onApply={onRefine}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
