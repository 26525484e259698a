import { View } from 'react-native';
import { Decoration } from './decoration';
import { Text } from './text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const [initial = '?'] = name.trim().toUpperCase();
  return (
    <Decoration>
      <View
        aria-hidden
        className="items-center justify-center rounded-full bg-brand-wash"
        style={{ width: size, height: size }}
      >
        <Text variant={size > 44 ? 'title' : 'row'} color="brandInk" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
    </Decoration>
  );
}
