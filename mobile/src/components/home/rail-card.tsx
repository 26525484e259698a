import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

interface RailCardProps extends PropsWithChildren {
  picture: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A low card for Home's rails. Its children are the controls at its right. */
export function RailCard({ picture, title, subtitle, onPress, children }: RailCardProps) {
  return (
    <Card padding="none" className="mb-1 flex-row items-center pr-1">
      <Pressable
        className="flex-row items-center gap-2.5 rounded-card p-2 pr-1.5"
        onPress={onPress}
      >
        {picture}
        <View className="max-w-[9rem]">
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </Pressable>
      {children}
    </Card>
  );
}
