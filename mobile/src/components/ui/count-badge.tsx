import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './text';

/** The inverse one lies on an icon, which enlarged digits would cover. */
const FIXED_SIZE = { allowFontScaling: false, style: { fontSize: 11, lineHeight: 15 } };

export function CountBadge({ count, inverse }: { count: number; inverse?: boolean }) {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full px-1',
        inverse ? 'min-h-[18px] min-w-[18px] bg-ink' : 'min-h-[1.125rem] min-w-[1.125rem] bg-brand',
      )}
    >
      <Text
        {...(inverse && FIXED_SIZE)}
        variant="tiny"
        weight="bold"
        color={inverse ? 'card' : 'onBrand'}
        numeric
      >
        {count > 99 ? '99+' : String(count)}
      </Text>
    </View>
  );
}
