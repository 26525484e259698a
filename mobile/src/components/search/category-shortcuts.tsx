import { CATEGORIES, type Category } from '@home-delivery/core';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CATEGORY_LOOKS } from '@/theme/categories';

export function CategoryShortcuts({ onChoose }: { onChoose: (category: Category) => void }) {
  return (
    <View>
      <SectionHeader title="Browse" />
      <View className="flex-row flex-wrap gap-2.5">
        {CATEGORIES.map((category) => (
          <Card
            key={category}
            padding="tight"
            className="min-w-[45%] grow flex-row items-center gap-2.5"
            onPress={() => onChoose(category)}
          >
            <Picture category={category} size={40} />
            <Text weight="semibold">{CATEGORY_LOOKS[category].label}</Text>
          </Card>
        ))}
      </View>
    </View>
  );
}
