import { View } from 'react-native';
import { Text } from '@/components/ui/text';

// The large code is already as wide as a small phone allows, so it ignores the text size.
const LARGE = { fontSize: 38, lineHeight: 46, letterSpacing: 5 };
const SMALL = { letterSpacing: 1 };

/** Letter by letter, or a screen reader would try to pronounce it. */
export const spellCode = (code: string) => `Pickup code ${code.split('').join(', ')}`;

export function PickupCode({ code, large = false }: { code: string; large?: boolean }) {
  return (
    <View accessible role="img" aria-label={spellCode(code)}>
      <Text weight="bold" allowFontScaling={!large} style={large ? LARGE : SMALL}>
        {code}
      </Text>
    </View>
  );
}
