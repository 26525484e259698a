import { readListLine } from '@home-delivery/core';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';

interface NotFoundProps extends ComponentProps<typeof Notice> {
  items: string[];
  onSearchFor: (text: string) => void;
}

/** A notice with items of a list, each of which can be searched for by itself. */
export function NotFound({ items, onSearchFor, ...notice }: NotFoundProps) {
  return (
    <Notice {...notice}>
      <View className="flex-row flex-wrap gap-x-2">
        {items.map((item) => (
          <Chip
            key={item}
            label={item}
            aria-label={`Search for ${item}`}
            onPress={() => onSearchFor(readListLine(item).thing)}
          />
        ))}
      </View>
    </Notice>
  );
}
