import {
  CATEGORIES,
  choiceKey,
  DIETS,
  DISTANCE_CHOICES,
  FILTER_CHOICES,
  type FilterName,
  OFTEN_ORDER_COUNT,
  type Point,
  SORTS,
  type StoreFilters,
} from '@home-delivery/core';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Divided } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { plural } from '@/lib/plural';
import { changeFilters, contradicts, type Criteria, isNarrowed } from '@/lib/search/criteria';
import { useFilterCounts } from '@/services/search';
import { filterLabel, limitText, SORT_LABELS } from './filter-labels';

interface FilterSheetProps {
  visible: boolean;
  place: Point;
  criteria: Required<Criteria>;
  onApply: (criteria: Criteria) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, place, criteria, onApply, onClose }: FilterSheetProps) {
  const format = useFormat();
  const [filters, setFilters] = useState(criteria.filters);
  const [sort, setSort] = useState(criteria.sort);
  const { data: counts } = useFilterCounts(visible ? place : null, { q: criteria.q, filters });
  const distances = DISTANCE_CHOICES[format.unit.label === 'mi' ? 'miles' : 'km'];

  function choice<Name extends FilterName>(name: Name, value: NonNullable<StoreFilters[Name]>) {
    const key = choiceKey(name, value);
    const isOn = filters[name] === value;
    const label = filterLabel(name, { [name]: value }, format);
    const toggle = () => setFilters(changeFilters(filters, { [name]: isOn ? undefined : value }));
    // Counts keep the other filters on, which this choice would not.
    const count = contradicts(filters, { [name]: value }) ? undefined : counts?.choices[key];
    return { key, isOn, label, toggle, count };
  }

  function chip(option: ReturnType<typeof choice>, shortLabel?: string, leading?: ReactNode) {
    const { key, isOn, label, toggle, count } = option;
    return (
      <Chip
        key={key}
        className="grow"
        label={shortLabel ?? label}
        aria-label={count === undefined ? label : `${label}, ${plural(count, 'store')}`}
        leading={leading}
        // Brackets keep a count apart from a label that is a number itself.
        count={count !== undefined && (shortLabel ? `(${count})` : String(count))}
        selected={isOn}
        onPress={toggle}
      />
    );
  }

  function switchRow({ isOn, label, toggle, count }: ReturnType<typeof choice>) {
    return <Switch title={label} value={count?.toString()} checked={isOn} onChange={toggle} />;
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="quiet"
        size="large"
        label="Reset"
        className="grow"
        onPress={() => {
          setFilters({});
          setSort('best');
        }}
      />
      <Button
        size="large"
        label={counts ? `Show ${plural(counts.total, 'store')}` : 'Show stores'}
        className="grow-[2]"
        onPress={() => {
          onApply({ filters, sort, showsAll: !isNarrowed({ q: criteria.q, filters, sort }) });
          onClose();
        }}
      />
    </View>
  );
  const star = <Icon icon={Star} size={13} color="star" filled />;

  return (
    <Sheet visible={visible} title="Filters" onClose={onClose} footer={footer}>
      <ChipGroup title="Category">
        {CATEGORIES.map((category) => (
          // Two by two, so that none is left alone on a row.
          <View key={category} className="min-w-[5.5rem] grow basis-2/5">
            {chip(choice('category', category))}
          </View>
        ))}
      </ChipGroup>
      <ChipGroup title="Rating">
        {FILTER_CHOICES.minRating.map((stars) =>
          chip(choice('minRating', stars), `${stars}+`, star),
        )}
      </ChipGroup>
      <ChipGroup title="Distance">
        {distances.map((km) => chip(choice('maxKm', km), limitText(km, format)))}
      </ChipGroup>
      <View className="-my-2">
        <Divided>
          {switchRow(choice('openNow', true))}
          {switchRow(choice('takeaway', true))}
          {switchRow(choice('favourite', true))}
        </Divided>
      </View>
      <ChipGroup title="Your history">
        {chip(choice('previouslyOrdered', true))}
        {chip(choice('minOrders', OFTEN_ORDER_COUNT))}
        {FILTER_CHOICES.orderedWithinDays.map((days) => chip(choice('orderedWithinDays', days)))}
        {chip(choice('minMyRating', 4))}
        {chip(choice('pickedUpBefore', true))}
        {chip(choice('newToMe', true))}
      </ChipGroup>
      <ChipGroup title="Diet">{DIETS.map((diet) => chip(choice('diet', diet)))}</ChipGroup>
      <ChipGroup title="Sort by" role="radiogroup">
        {SORTS.map((value) => (
          <Chip
            key={value}
            role="radio"
            className="min-w-[5.5rem] grow"
            label={SORT_LABELS[value]}
            selected={value === sort}
            onPress={() => setSort(value)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
