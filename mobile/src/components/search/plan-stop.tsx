import Swap from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ProductTags } from '@/components/products/product-tags';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { arrivalText } from '@/lib/store-texts';
import { pickOf, type PlanLine, type PlanStop, type Swaps } from './plans';

interface PlanStopProps {
  stop: PlanStop;
  swaps: Swaps;
  isPickup: boolean;
  onSwap: (line: PlanLine) => void;
}

function Pick({
  line,
  swaps,
  onSwap,
}: { line: PlanLine } & Omit<PlanStopProps, 'stop' | 'isPickup'>) {
  const format = useFormat();
  const product = pickOf(line, swaps);
  const price = format.money(product.priceMinor);
  const canSwap = line.alternatives.length > 0;
  const layout = 'min-h-11 flex-row items-center gap-2 rounded-tile';
  const content = (
    <>
      <Icon icon={Check} size={14} color="success" strokeWidth={2.6} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 py-1">
        <Text
          variant="secondary"
          numberOfLines={2}
          className="mr-auto min-w-[3.75rem] max-w-[6.5rem]"
        >
          {line.wanted}
        </Text>
        <View className="shrink grow basis-[5rem] flex-row flex-wrap items-center gap-x-1.5">
          <Text numberOfLines={2} className="max-w-full">
            {product.name}
          </Text>
          <ProductTags product={product} />
        </View>
        <View className="flex-row items-center gap-2">
          {canSwap && <Icon icon={Swap} size={14} color="brandInk" />}
          <Text weight="bold" numeric>
            {price}
          </Text>
        </View>
      </View>
    </>
  );

  if (!canSwap) return <View className={layout}>{content}</View>;
  return (
    <Pressable
      aria-label={`Swap ${line.wanted}: ${product.name}, ${price}`}
      className={layout}
      onPress={() => onSwap(line)}
    >
      {content}
    </Pressable>
  );
}

export function PlanStopRows({ stop: { store, lines }, isPickup, ...picks }: PlanStopProps) {
  const format = useFormat();
  return (
    <View role="group" aria-label={store.name} className="pb-1 pt-3">
      <View className="flex-row items-center gap-2.5">
        <Picture category={store.category} imageUrl={store.imageUrl} size={32} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="item" className="max-w-full">
            {store.name}
          </Text>
          <Text variant="secondary">
            {joinFacts(
              isPickup && format.distance(store.distanceKm),
              arrivalText(store, isPickup, format),
            )}
          </Text>
        </View>
      </View>
      {lines.map((line) => (
        <Pick key={line.wanted} line={line} {...picks} />
      ))}
    </View>
  );
}
