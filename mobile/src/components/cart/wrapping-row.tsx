import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

interface WrappingRowProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  role?: 'button' | 'link';
  onPress: () => void;
}

/** A row that ends in text. When enlarged, that text wraps so that the title stays whole. */
export function WrappingRow({ leading, title, subtitle, children, ...control }: WrappingRowProps) {
  return (
    <Pressable className="flex-row flex-wrap items-center justify-end gap-x-3 py-3" {...control}>
      {leading}
      <View className="grow basis-[6rem]">
        <Text variant="item">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <View className="items-end">{children}</View>
    </Pressable>
  );
}
