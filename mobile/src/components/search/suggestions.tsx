import { fold, type Point } from '@home-delivery/core';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { Keyboard, ScrollView } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useSuggestions } from '@/services/search';

const ICONS = { history: History, store: Store, goods: Search };

interface SuggestionsProps {
  place: Point;
  typed: string;
  onSearch: (text: string) => void;
}

/** Completions in one line, since the results under them are already following the typing. */
export function Suggestions({ place, typed, onSearch }: SuggestionsProps) {
  const start = fold(typed);
  // The last answer stays until the next comes, so only what still completes the text is shown.
  const completions = (useSuggestions(place, typed).data?.items ?? []).filter(
    ({ text }) => start !== '' && fold(text) !== start && fold(text).startsWith(start),
  );
  if (completions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggestions"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="gap-4"
    >
      {completions.map(({ text, source }) => (
        <Pressable
          key={text}
          aria-label={`Search for ${text}`}
          className="min-h-11 min-w-11 flex-row items-center gap-1.5 rounded-tile"
          onPress={() => {
            Keyboard.dismiss();
            onSearch(text);
          }}
        >
          <Icon icon={ICONS[source]} size={14} color="brandInk" />
          <Text variant="label" color="brandInk" numberOfLines={1}>
            {text}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
