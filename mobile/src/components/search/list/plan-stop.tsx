import Swap from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { openProduct } from '@/components/products/open-product';
import { ProductTags } from '@/components/products/product-tags';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { arrivalText } from '@/lib/store-texts';
import type { RowEdit } from '@/stores/shopping-lists';
import type { EditedPlan, PlanRow } from './plans';

export interface RowActions {
  onEdit: (row: PlanRow, edit: RowEdit) => void;
  onSwap: (row: PlanRow) => void;
}

export function SwapButton({ row, onSwap }: { row: PlanRow } & Pick<RowActions, 'onSwap'>) {
  if (row.choices.length < 2) return null;
  return (
    <IconButton
      variant="plain"
      color="brandInk"
      icon={Swap}
      label={`Swap ${row.label}: ${row.product.name}`}
      onPress={() => onSwap(row)}
    />
  );
}

function Row({ row, onEdit, onSwap }: { row: PlanRow } & RowActions) {
  const { money } = useFormat();
  const { product, store, label, qty } = row;
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center justify-end">
      <Pressable
        className="min-h-11 shrink grow basis-[6.5rem] justify-center rounded-tile py-1.5"
        onPress={() => openProduct(product, store)}
      >
        <View className="flex-row items-center gap-1">
          <Icon icon={Check} size={14} color="success" strokeWidth={2.6} />
          <Text variant="secondary" numberOfLines={1} className="shrink">
            {label}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text numberOfLines={3} className="max-w-full">
            {product.name}
          </Text>
          <ProductTags product={product} />
          <Text weight="bold" numeric>
            {money(qty * product.priceMinor)}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row items-center">
        <SwapButton row={row} onSwap={onSwap} />
        <Stepper
          name={product.name}
          value={qty}
          max={row.maxQty}
          onChange={(value) => onEdit(row, { qty: value })}
        />
      </View>
    </View>
  );
}

interface PlanStopProps extends RowActions {
  stop: EditedPlan['stops'][number];
  isPickup: boolean;
}

export function PlanStopRows({ stop: { store, rows }, isPickup, ...actions }: PlanStopProps) {
  const format = useFormat();
  return (
    <View role="group" aria-label={store.name} className="pb-1 pt-3">
      <View className="flex-row items-center gap-2.5">
        <Picture category={store.category} of={store} size={32} />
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
      {rows.map((row) => (
        <Row key={row.key} row={row} {...actions} />
      ))}
    </View>
  );
}
