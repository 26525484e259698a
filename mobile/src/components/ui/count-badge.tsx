import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './text';

export function CountBadge({ count, inverse }: { count: number; inverse?: boolean }) {
  return (
    <View
      className={clsx(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-1',
        inverse ? 'bg-ink' : 'bg-brand',
      )}
    >
      <Text variant="tiny" weight="bold" color={inverse ? 'card' : 'onBrand'} numeric>
        {count > 99 ? '99+' : String(count)}
      </Text>
    </View>
  );
}
