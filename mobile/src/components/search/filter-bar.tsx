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
import type { Criteria } from '@/lib/search/criteria';
import { filterLabel, SORT_LABELS } from './filter-labels';
import { FilterSheet } from './filter-sheet';

const QUICK: StoreFilters = {
  previouslyOrdered: true,
  minOrders: OFTEN_ORDER_COUNT,
  openNow: true,
  newToMe: true,
};

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

type Refinement = Omit<Required<Criteria>, 'q'>;

interface FilterBarProps {
  place: Point;
  criteria: Required<Criteria>;
  onRefine: (criteria: Criteria) => void;
}

/** The filters that are on, each removable, and then the ones that are most often wanted. */
export function FilterBar({ place, criteria, onRefine }: FilterBarProps) {
  const format = useFormat();
  const [sheet, setSheet] = useState({ isOpen: false, opening: 0 });
  const [{ filters, sort }, showAtOnce] = useOptimistic<Refinement>(criteria);
  const active = activeFilters(filters);
  const offered = (Object.keys(QUICK) as FilterName[]).filter((name) => !active.includes(name));

  // The chip is drawn first, since a new URL renders every navigator above it.
  function refine(next: Refinement) {
    startTransition(async () => {
      showAtOnce(next);
      await nextPaint();
      onRefine(next);
    });
  }
  const change = (changes: StoreFilters) => refine({ filters: { ...filters, ...changes }, sort });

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
        {sort !== 'best' && (
          <Chip
            selected
            label={`${SORT_LABELS[sort]} first`}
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
              label={filterLabel(name, QUICK, format)}
              onPress={() => change({ [name]: QUICK[name] })}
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
