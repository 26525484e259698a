import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface ChipGroupProps extends PropsWithChildren {
  title: string;
  role?: 'group' | 'radiogroup';
}

/** Chips that wrap, under a caption. */
export function ChipGroup({ title, role = 'group', children }: ChipGroupProps) {
  return (
    <View className="gap-1">
      <Text variant="caption" heading={3}>
        {title}
      </Text>
      <View role={role} aria-label={title} className="flex-row flex-wrap gap-x-1.5">
        {children}
      </View>
    </View>
  );
}
