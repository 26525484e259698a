import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useCramped } from '@/theme/use-cramped';

/** The title in a top bar, a size smaller where it shares the room or would break a word. */
export function BarTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const isCramped = useCramped();
  return (
    <View className="max-w-full shrink grow basis-[7rem]">
      <Text variant={subtitle || isCramped ? 'row' : 'title'} heading={1} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
