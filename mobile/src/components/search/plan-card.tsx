import type { ListPlan, ShoppingMode } from '@home-delivery/core';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { Picture } from '@/components/ui/picture';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useColors } from '@/theme/use-colors';
import { PlanStopRows } from './plan-stop';
import { planCoverageText, type PlanLine, priceOf, type Swaps } from './plans';

interface PlanProps {
  plan: ListPlan;
  isBest: boolean;
  swaps: Swaps;
  mode: ShoppingMode;
}

interface PlanCardProps extends PlanProps {
  /** True while the plan on screen is for an earlier list. */
  isStale: boolean;
  onSwap: (line: PlanLine) => void;
  onAdd: () => void;
}

export function PlanCard({ plan, isBest, swaps, mode, isStale, onSwap, onAdd }: PlanCardProps) {
  const { money } = useFormat();
  const { itemsMinor, feesMinor, totalMinor } = priceOf(plan, swaps, mode);
  const { brand } = useColors();
  const isPickup = mode === 'takeaway';

  return (
    <Card style={{ borderColor: brand }}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" heading={2} className="max-w-full">
          {planCoverageText(plan)}
        </Text>
        <Tag tone={isBest ? 'brand' : 'success'} label={isBest ? 'Best match' : 'Cheaper plan'} />
      </View>
      <Divided>
        {plan.stops.map((stop) => (
          <PlanStopRows
            key={stop.storeId}
            stop={stop}
            swaps={swaps}
            isPickup={isPickup}
            onSwap={onSwap}
          />
        ))}
        <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2 py-3">
          <View className="max-w-full">
            <Text weight="semibold">{isPickup ? 'Total' : 'Total with fees'}</Text>
            <Text variant="secondary" numeric>
              {`${money(itemsMinor)} items${isPickup ? ', no fees' : ` + ${money(feesMinor)} delivery`}`}
            </Text>
          </View>
          <Text variant="greeting" numeric aria-live="polite">
            {money(totalMinor)}
          </Text>
        </View>
      </Divided>
      <Button icon={ShoppingBag} label="Add all to cart" busy={isStale} onPress={onAdd} />
    </Card>
  );
}

interface OtherPlanProps extends PlanProps {
  chosenTotalMinor: number;
  onChoose: () => void;
}

export function OtherPlanCard({
  plan,
  isBest,
  swaps,
  mode,
  chosenTotalMinor,
  onChoose,
}: OtherPlanProps) {
  const { money } = useFormat();
  const { totalMinor } = priceOf(plan, swaps, mode);
  const savingMinor = chosenTotalMinor - totalMinor;

  return (
    <Card className="gap-2" onPress={onChoose}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="row">
          {isBest ? 'Fewest stores' : savingMinor > 0 ? 'Cheaper plan' : 'Another plan'}
        </Text>
        {savingMinor > 0 && <Tag tone="success" label={`Save ${money(savingMinor)}`} />}
        <Text variant="row" weight="bold" numeric className="ml-auto">
          {money(totalMinor)}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        {plan.stops.slice(0, 3).map(({ store }) => (
          <Picture key={store.id} category={store.category} imageUrl={store.imageUrl} size={32} />
        ))}
        <View className="flex-1 pl-1">
          <Text variant="secondary" numberOfLines={2}>
            {plan.stops.map(({ store }) => store.name).join(' + ')}
          </Text>
          <Text variant="secondary">{planCoverageText(plan)}</Text>
        </View>
      </View>
    </Card>
  );
}
