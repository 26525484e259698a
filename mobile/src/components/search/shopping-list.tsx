import type { ListPlan, Point, ShoppingMode } from '@home-delivery/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useAddLines } from '@/components/products/cart-actions';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { ModeSwitch } from '@/components/stores/mode-switch';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { DISMISS_KEYBOARD_ON_DRAG } from '@/components/ui/dismiss-keyboard';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { haptics } from '@/lib/haptics';
import { plural } from '@/lib/plural';
import { joinList } from '@/lib/search/search-text';
import { useOnline } from '@/services/connectivity';
import { recordSearch } from '@/services/recent-searches';
import { useListPlans } from '@/services/search';
import { useShoppingMode } from '@/stores/shopping-mode';
import { showToast } from '@/stores/toasts';
import { OtherPlanCard, PlanCard } from './plan-card';
import { pickOf, picksOf, type PlanLine, priceOf, swapKey, type Swaps } from './plans';
import { SwapSheet } from './swap-sheet';

interface PlansProps {
  plans: ListPlan[];
  mode: ShoppingMode;
  isStale: boolean;
  onAdded: () => void;
}

const storesOf = (plan: ListPlan) => plan.stops.map((stop) => stop.storeId).join();

function Plans({ plans, mode, isStale, onAdded }: PlansProps) {
  const addLines = useAddLines();
  const [chosenStores, setChosenStores] = useState<string>();
  const [swaps, setSwaps] = useState<Swaps>({});
  const [swap, setSwap] = useState<{ line: PlanLine; isOpen: boolean }>();
  const chosen = plans.find((plan) => storesOf(plan) === chosenStores) ?? plans[0];
  if (!chosen?.stops.length) return null;
  const shown = (plan: ListPlan) => ({ plan, swaps, mode, isBest: plan === plans[0] });

  const swapFor = (key: string, id: string) => setSwaps({ ...swaps, [key]: id });

  const addAll = () => {
    const picks = picksOf(chosen, swaps);
    if (!addLines(picks, mode)) return;
    haptics.success();
    onAdded();
    showToast(`${plural(picks.length, 'item')} added`, {
      action: { label: 'View cart', onPress: () => router.push('/cart') },
    });
  };

  return (
    <>
      <PlanCard
        {...shown(chosen)}
        isStale={isStale}
        onSwap={(line) => setSwap({ line, isOpen: true })}
        onAdd={addAll}
      />
      {plans
        .filter((plan) => plan !== chosen)
        .map((plan) => (
          <OtherPlanCard
            key={storesOf(plan)}
            {...shown(plan)}
            chosenTotalMinor={priceOf(chosen, swaps, mode).totalMinor}
            onChoose={() => setChosenStores(storesOf(plan))}
          />
        ))}
      {swap && (
        <SwapSheet
          visible={swap.isOpen}
          line={swap.line}
          chosen={pickOf(swap.line, swaps)}
          onChoose={({ id }) => swapFor(swapKey(swap.line), id)}
          onClose={() => setSwap({ ...swap, isOpen: false })}
        />
      )}
    </>
  );
}

interface ShoppingListProps {
  place: Point;
  items: string[];
  onChangeText: (text: string) => void;
}

export function ShoppingList({ place, items, onChangeText }: ShoppingListProps) {
  const [mode] = useShoppingMode();
  const isOnline = useOnline();
  const answer = useListPlans(place, items, mode);
  const searchOneByOne = (some: string[]) => (
    <View className="flex-row flex-wrap gap-x-2">
      {some.map((item) => (
        <Chip
          key={item}
          label={item}
          aria-label={`Search for ${item}`}
          onPress={() => onChangeText(item)}
        />
      ))}
    </View>
  );

  return (
    <ScrollView
      {...DISMISS_KEYBOARD_ON_DRAG}
      contentContainerStyle={{ ...PAGE_PADDING, paddingTop: 4, gap: 12 }}
    >
      <ModeSwitch />
      {!isOnline && !answer.data ? (
        <Notice
          title="Planning a list needs a connection"
          message="You can look for each thing in the saved stores."
        >
          {searchOneByOne(items)}
        </Notice>
      ) : (
        <QueryState query={answer}>
          {({ plans, mode: plannedMode }) => {
            const missing = plans[0]?.missing ?? items;
            return (
              <>
                {missing.length > 0 && (
                  <Notice
                    tone="warning"
                    title={`Not found in an open store: ${joinList(missing)}`}
                    message="Tap a name to search closed stores and prescription medicine too."
                  >
                    {searchOneByOne(missing)}
                  </Notice>
                )}
                <Plans
                  plans={plans}
                  mode={plannedMode}
                  isStale={answer.isPlaceholderData}
                  onAdded={() => recordSearch(joinList(items))}
                />
              </>
            );
          }}
        </QueryState>
      )}
      <Button
        variant="text"
        size="small"
        label="Not a list? Search as one phrase"
        onPress={() => onChangeText(items.join(' '))}
      />
    </ScrollView>
  );
}
