import { CATEGORIES, type Category } from '@home-delivery/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { haptics } from '@/lib/haptics';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { mix } from '@/theme/palette';
import { useColors } from '@/theme/use-colors';

interface CategoryTabsProps {
  value: Category | undefined;
  onChange: (category: Category) => void;
}

export function CategoryTabs({ value, onChange }: CategoryTabsProps) {
  const colors = useColors();
  return (
    <View role="tablist" aria-label="Categories" className="flex-row flex-wrap gap-y-2">
      {CATEGORIES.map((category) => {
        const { label, icon } = CATEGORY_LOOKS[category];
        const isChosen = category === value;
        const tint = (amount: number) => mix(colors[category], colors.card, amount);
        return (
          <Pressable
            key={category}
            role="tab"
            aria-selected={isChosen}
            className="grow basis-[4rem] items-center gap-1 rounded-tile"
            onPress={() => {
              haptics.light();
              onChange(category);
            }}
          >
            <View
              className="h-[52px] w-[52px] items-center justify-center rounded-full"
              style={{
                backgroundColor: tint(0.12),
                borderColor: tint(isChosen ? 1 : 0.22),
                borderWidth: isChosen ? 2 : 1,
              }}
            >
              <Icon icon={icon} size={23} color={category} strokeWidth={1.8} />
            </View>
            <Text
              variant="secondary"
              weight={isChosen ? 'bold' : 'medium'}
              color={isChosen ? 'brandInk' : 'ink'}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
