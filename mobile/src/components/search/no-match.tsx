import {
  activeFilters,
  FILTER_NAMES,
  type FilterName,
  type QueryFilter,
} from '@home-delivery/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormat } from '@/hooks/use-format';
import { plural } from '@/lib/plural';
import { type Criteria, withoutFilterWords } from '@/lib/search/criteria';
import { filterLabel, typedFilterLabel } from './filter-labels';

interface NoMatchProps {
  criteria: Required<Criteria>;
  /** The filters that were read from the words. */
  typed: QueryFilter[];
  answer: {
    q: string;
    suggestedQuery: string | null;
    loosen: { filter: FilterName; total: number } | null;
  };
  onRefine: (criteria: Criteria) => void;
  onChangeText: (text: string) => void;
}

/** With filters on it offers to remove them. Without, the words are what found nothing. */
export function NoMatch({ criteria, typed, answer, onRefine, onChangeText }: NoMatchProps) {
  const format = useFormat();
  const { filters, sort } = criteria;
  const { loosen, suggestedQuery } = answer;
  const chosen = activeFilters(filters);
  const typedFilters = typed.filter(({ filter }) => filter !== 'sort');
  const suggestion = suggestedQuery ? (
    <Button
      label={`Did you mean ${suggestedQuery}?`}
      onPress={() => onChangeText(suggestedQuery)}
    />
  ) : null;

  if (chosen.length + typedFilters.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={answer.q ? `Nothing for “${answer.q}” near you` : 'No stores near you'}
        hint={answer.q ? 'Try another word, or a broader one.' : 'Try another address.'}
      >
        <View className="max-w-full gap-2">
          {suggestion}
          {answer.q ? (
            <Button variant="outlined" label="Start over" onPress={() => onChangeText('')} />
          ) : null}
        </View>
      </EmptyState>
    );
  }

  /** A filter may have been chosen, typed, or both. */
  function remove(names: FilterName[]) {
    const kept = Object.entries(filters).filter(([name]) => !names.includes(name as FilterName));
    onRefine({ filters: Object.fromEntries(kept), sort, showsAll: criteria.q === '' });
    onChangeText(withoutFilterWords(criteria.q, names));
  }
  function labelOf(name: FilterName) {
    const words = typedFilters.find(({ filter }) => filter === name);
    return words ? typedFilterLabel(words, format) : filterLabel(name, filters, format);
  }

  return (
    <EmptyState icon={SearchX} title="No stores match. Clear filters.">
      <View className="max-w-full gap-2">
        {loosen && (
          <Button
            label={`Remove “${labelOf(loosen.filter)}” to see ${plural(loosen.total, 'store')}`}
            onPress={() => remove([loosen.filter])}
          />
        )}
        {suggestion}
        <Button variant="outlined" label="Clear filters" onPress={() => remove(FILTER_NAMES)} />
      </View>
    </EmptyState>
  );
}
