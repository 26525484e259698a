import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

interface SpellingNoteProps {
  answer: { correctedQuery: string | null; suggestedQuery: string | null };
  onAccept: (query: string) => void;
}

/** A correction is reported. A suggestion, as for a prescription medicine, waits to be accepted. */
export function SpellingNote({ answer, onAccept }: SpellingNoteProps) {
  const { correctedQuery, suggestedQuery } = answer;
  if (!correctedQuery && !suggestedQuery) return null;

  return (
    <View className="shrink" aria-live="polite">
      {correctedQuery ? (
        <Text>
          Showing results for <Text weight="bold">{correctedQuery}</Text>
        </Text>
      ) : null}
      {suggestedQuery ? (
        <Pressable className="min-h-11 justify-center" onPress={() => onAccept(suggestedQuery)}>
          <Text>
            Did you mean{' '}
            <Text weight="bold" color="brandInk">
              {suggestedQuery}
            </Text>
            ?
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}
