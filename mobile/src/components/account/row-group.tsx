import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';

export function RowGroup({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View className="gap-2 pt-1">
      <Text variant="caption" heading={2} className="px-1">
        {caption}
      </Text>
      <Card padding="rows">
        <Divided>{children}</Divided>
      </Card>
    </View>
  );
}
