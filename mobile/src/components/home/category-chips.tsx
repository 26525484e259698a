import { CATEGORIES, type Category } from '@home-delivery/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { useColors } from '@/theme/use-colors';

interface CategoryChipsProps extends PropsWithChildren {
  /** With none chosen, the map shows them all. */
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

/** The map's key, which also narrows it to one category. */
export function CategoryChips({ value, onChange, children }: CategoryChipsProps) {
  const colors = useColors();
  return (
    <Rail>
      {children}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LOOKS[category].label}
          leading={
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[category] }} />
          }
          selected={category === value}
          onPress={() => onChange(category === value ? undefined : category)}
        />
      ))}
    </Rail>
  );
}
