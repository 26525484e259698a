import { View } from 'react-native';
import { Button } from './button';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; spokenLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text variant="row" heading={2} className="shrink">
        {title}
      </Text>
      {action && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          aria-label={action.spokenLabel}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}
