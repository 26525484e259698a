import type { Point } from '@home-delivery/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { ModeSwitch } from '@/components/stores/mode-switch';
import { Button } from '@/components/ui/button';
import { DISMISS_KEYBOARD_ON_DRAG } from '@/components/ui/dismiss-keyboard';
import { QueryState } from '@/components/ui/query-state';
import { useOnline } from '@/services/connectivity';
import { useListPlans } from '@/services/search';
import { hasSameItems, useKeptLists } from '@/stores/shopping-lists';
import { useShoppingMode } from '@/stores/shopping-mode';
import { ListSheet } from './list-sheet';
import { NotFound } from './not-found';
import { PlanList } from './plan-list';

interface ShoppingListProps {
  place: Point;
  items: string[];
  onChangeText: (text: string) => void;
  /** Leaves the list for another search. */
  onSearchFor: (text: string) => void;
}

export function ShoppingList({ place, items, onChangeText, onSearchFor }: ShoppingListProps) {
  const [mode] = useShoppingMode();
  const isOnline = useOnline();
  const answer = useListPlans(place, items, mode);
  const name = useKeptLists().find((list) => hasSameItems(list.items, items))?.name;
  const [isEditing, setEditing] = useState(false);

  return (
    <ScrollView
      {...DISMISS_KEYBOARD_ON_DRAG}
      contentContainerStyle={{ ...PAGE_PADDING, paddingTop: 4, gap: 12 }}
    >
      <ModeSwitch />
      {!isOnline && !answer.data ? (
        <NotFound
          title="Planning a list needs a connection"
          message="You can look for each thing in the saved stores."
          items={items}
          onSearchFor={onSearchFor}
        />
      ) : (
        <QueryState query={answer}>
          {(planned) => (
            <PlanList
              {...planned}
              items={items}
              isStale={answer.isPlaceholderData}
              onSearchFor={onSearchFor}
            />
          )}
        </QueryState>
      )}
      <Button
        variant="outlined"
        icon={Pencil}
        label={name ? `Edit “${name}”` : 'Name or edit this list'}
        onPress={() => setEditing(true)}
      />
      <Button
        variant="text"
        size="small"
        label="Not a list? Search as one phrase"
        onPress={() => onSearchFor(items.join(' ').replaceAll(',', ''))}
      />
      <ListSheet
        key={items.join()}
        visible={isEditing}
        items={items}
        onSearch={onChangeText}
        onClose={() => setEditing(false)}
      />
    </ScrollView>
  );
}
