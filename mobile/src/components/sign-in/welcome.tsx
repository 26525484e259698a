import type { Category } from '@home-delivery/core';
import { useWindowDimensions, View } from 'react-native';
import { FadeUp } from '@/components/ui/fade-up';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { shadows } from '@/theme/shadows';

const TILES: { category: Category; size: number; left: number; top: number; rotate: string }[] = [
  { category: 'food', size: 98, left: 16, top: 16, rotate: '-8deg' },
  { category: 'medicine', size: 78, left: 134, top: 28, rotate: '9deg' },
  { category: 'grocery', size: 78, left: 28, top: 136, rotate: '6deg' },
  { category: 'alcohol', size: 92, left: 128, top: 126, rotate: '-6deg' },
];

const ART_SIZE = 244;
/** What the wordmark and the three buttons need. On a short phone the art shrinks to leave it. */
const BELOW_ART = 400;

export function Welcome() {
  const spare = useWindowDimensions().height - BELOW_ART;
  const scale = Math.min(Math.max(spare / ART_SIZE, 0.5), 1);
  return (
    <View className="grow items-center justify-center gap-5 py-2">
      <FadeUp>
        <View
          aria-hidden
          style={{
            width: ART_SIZE,
            height: ART_SIZE,
            marginVertical: (ART_SIZE * (scale - 1)) / 2,
            transform: [{ scale }],
          }}
        >
          <View className="absolute inset-0 rounded-full bg-card opacity-40" />
          {TILES.map(({ category, size, left, top, rotate }) => (
            <View
              key={category}
              className="absolute bg-card p-[3px]"
              style={[shadows.floating, { left, top, borderRadius: 27, transform: [{ rotate }] }]}
            >
              <Picture category={category} size={size} radius={24} />
            </View>
          ))}
        </View>
      </FadeUp>
      <FadeUp index={1}>
        <Text
          variant="figure"
          heading={1}
          aria-label="Home Delivery"
          maxFontSizeMultiplier={1}
          className="text-center"
          style={{ fontSize: 38, lineHeight: 48, letterSpacing: -1.5 }}
        >
          home<Text color="brandInk">delivery</Text>
        </Text>
        <Text variant="item" weight="regular" color="trackInk" className="mt-1 text-center">
          {'Food, medicine, groceries and drinks.\nSeveral stores, one cart.'}
        </Text>
      </FadeUp>
    </View>
  );
}
