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
import { PlanStopRows, type RowActions } from './plan-stop';
import { type EditedPlan, planCoverageText } from './plans';

interface PlanProps {
  plan: EditedPlan;
  isBest: boolean;
}

interface PlanCardProps extends PlanProps, RowActions {
  isPickup: boolean;
  /** True while the plan on screen is for an earlier list. */
  isStale: boolean;
  onAdd: () => void;
}

export function PlanCard({ plan, isBest, isPickup, isStale, onAdd, ...actions }: PlanCardProps) {
  const { money } = useFormat();
  const { itemsMinor, feesMinor, totalMinor } = plan;
  const { brand } = useColors();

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
          <PlanStopRows key={stop.store.id} stop={stop} isPickup={isPickup} {...actions} />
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
  chosen: EditedPlan;
  onChoose: () => void;
}

export function OtherPlanCard({ plan, isBest, chosen, onChoose }: OtherPlanProps) {
  const { money } = useFormat();
  const { totalMinor } = plan;
  const savingMinor = chosen.totalMinor - totalMinor;
  const bestTitle = plan.stops.length < chosen.stops.length ? 'Fewest stores' : 'Best match';

  return (
    <Card className="gap-2" onPress={onChoose}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="row">
          {isBest ? bestTitle : savingMinor > 0 ? 'Cheaper plan' : 'Another plan'}
        </Text>
        {savingMinor > 0 && <Tag tone="success" label={`Save ${money(savingMinor)}`} />}
        <Text variant="row" weight="bold" numeric className="ml-auto">
          {money(totalMinor)}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        {plan.stops.slice(0, 3).map(({ store }) => (
          <Picture key={store.id} category={store.category} of={store} size={32} />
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
