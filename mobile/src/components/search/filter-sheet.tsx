import {
  CATEGORIES,
  choiceKey,
  DISTANCE_CHOICES,
  FILTER_CHOICES,
  type FilterName,
  OFTEN_ORDER_COUNT,
  type Point,
  SORTS,
  type StoreFilters,
} from '@home-delivery/core';
import Star from 'lucide-react-native/icons/star';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Divided } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Switch } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { plural } from '@/lib/plural';
import type { Criteria } from '@/lib/search/criteria';
import { useFilterCounts } from '@/services/search';
import { filterLabel, limitText, SORT_LABELS } from './filter-labels';

function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title} className="gap-1">
      <Text variant="caption" heading={3}>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">{children}</View>
    </View>
  );
}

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
    const toggle = () => setFilters({ ...filters, [name]: isOn ? undefined : value });
    return { key, isOn, label, toggle, count: counts?.choices[key] };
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
          onApply({ filters, sort });
          onClose();
        }}
      />
    </View>
  );
  const star = <Icon icon={Star} size={13} color="star" filled />;

  return (
    <Sheet visible={visible} title="Filters" onClose={onClose} footer={footer}>
      <Group title="Category">
        {CATEGORIES.map((category) => (
          // Two by two, so that none is left alone on a row.
          <View key={category} className="min-w-[5.5rem] grow basis-2/5">
            {chip(choice('category', category))}
          </View>
        ))}
      </Group>
      <Group title="Rating">
        {FILTER_CHOICES.minRating.map((stars) =>
          chip(choice('minRating', stars), `${stars}+`, star),
        )}
      </Group>
      <Group title="Distance">
        {distances.map((km) => chip(choice('maxKm', km), limitText(km, format)))}
      </Group>
      <View className="-my-2">
        <Divided>
          {switchRow(choice('openNow', true))}
          {switchRow(choice('takeaway', true))}
        </Divided>
      </View>
      <Group title="Your history">
        {chip(choice('previouslyOrdered', true))}
        {chip(choice('minOrders', OFTEN_ORDER_COUNT))}
        {FILTER_CHOICES.orderedWithinDays.map((days) => chip(choice('orderedWithinDays', days)))}
        {chip(choice('minMyRating', 4))}
        {chip(choice('pickedUpBefore', true))}
        {chip(choice('newToMe', true))}
      </Group>
      <Group title="Sort">
        <SegmentedControl
          label="Sort by"
          className="mt-1 flex-1"
          options={SORTS.map((value) => ({ value, label: SORT_LABELS[value] }))}
          value={sort}
          onChange={setSort}
        />
      </Group>
    </Sheet>
  );
}
