import { type Point } from '@home-delivery/core';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ComponentProps, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Rail } from '@/components/ui/rail';
import { SearchField } from '@/components/ui/search-field';
import { type Criteria, isNarrowed } from '@/lib/search/criteria';
import { joinList, readSearchText } from '@/lib/search/search-text';
import { recordSearch, useRecentSearches } from '@/services/recent-searches';
import { useNearbyStores } from '@/services/stores';
import { keepList } from '@/stores/shopping-lists';
import { FilterBar } from './filter-bar';
import { ListSheet } from './list/list-sheet';
import { ShoppingList } from './list/shopping-list';
import { useListPaste } from './list/use-list-paste';
import { SearchResults } from './search-results';
import { SearchStart } from './search-start';
import { useSearchCriteria } from './use-search-criteria';

function ListItems({ items, onChange }: { items: string[]; onChange: (text: string) => void }) {
  const without = (item: string) => joinList(items.filter((other) => other !== item));
  return (
    <Rail>
      {items.map((item) => (
        <Chip key={item} selected label={item} onRemove={() => onChange(without(item))} />
      ))}
    </Rail>
  );
}

interface FindingsProps extends ComponentProps<typeof SearchStart> {
  asked: ReturnType<typeof readSearchText>;
  criteria: Required<Criteria>;
  onChangeText: (text: string) => void;
  onLeaveList: (text: string) => void;
}

/** Separate from the field, so that a keystroke doesn't render it again. */
function Findings({ asked, criteria, onChangeText, onLeaveList, ...start }: FindingsProps) {
  const { place, onRefine, onSearch } = start;
  if (asked.kind === 'refused') return null;
  if (asked.kind === 'list') {
    return (
      <ShoppingList
        place={place}
        items={asked.items}
        onChangeText={onChangeText}
        onSearchFor={onLeaveList}
      />
    );
  }
  if (!isNarrowed(criteria) && !criteria.showsAll) return <SearchStart {...start} />;
  return (
    <SearchResults
      place={place}
      criteria={criteria}
      onRefine={onRefine}
      onSearch={onSearch}
      onChangeText={onChangeText}
    />
  );
}

/** One field for a store, a product or a whole list. What shows under it follows what it holds. */
export function SearchPanel({ place }: { place: Point }) {
  const { text, setText, asked, criteria, refine } = useSearchCriteria();
  const recent = useRecentSearches();
  const field = useRef<TextInput>(null);
  const [isWritingList, setWritingList] = useState(false);
  const [leftList, setLeftList] = useState<string>();
  const typing = useListPaste(field, setText);
  useNearbyStores(place);

  const writeList = () => setWritingList(true);
  function submit(query: string) {
    setText(query);
    recordSearch(query);
    const submitted = readSearchText(query);
    if (submitted.kind === 'list') keepList(submitted.items);
  }
  function leaveList(query: string) {
    if (asked.kind === 'list') keepList(asked.items);
    setLeftList(text);
    setText(query);
  }
  function returnToList(list: string) {
    setLeftList(undefined);
    setText(list);
  }

  return (
    <>
      <View className="gap-2 px-5 pb-1 pt-3">
        <SearchField
          ref={field}
          label="Search stores, products or a list"
          placeholder="Stores, products or a list"
          {...(asked.kind === 'list' && { icon: ListChecks })}
          value={text}
          error={asked.kind === 'refused' ? asked.reason : null}
          accessory={
            <IconButton
              variant="plain"
              color="brandInk"
              icon={ListChecks}
              label="Write a shopping list"
              onPress={writeList}
            />
          }
          {...typing}
          onSubmitEditing={() => submit(text)}
        />
        {asked.kind === 'words' && leftList !== undefined && (
          <Chip
            icon={ArrowLeft}
            label="Back to your list"
            className="self-start"
            onPress={() => returnToList(leftList)}
          />
        )}
        {asked.kind === 'words' && (
          <FilterBar place={place} criteria={criteria} onRefine={refine} onChangeText={setText} />
        )}
        {asked.kind === 'list' && <ListItems items={asked.items} onChange={setText} />}
      </View>
      <Findings
        place={place}
        asked={asked}
        criteria={criteria}
        recent={recent}
        onSearch={submit}
        onRefine={refine}
        onChangeText={setText}
        onLeaveList={leaveList}
        onWriteList={writeList}
      />
      <ListSheet visible={isWritingList} onSearch={submit} onClose={() => setWritingList(false)} />
    </>
  );
}
