import type { ListPlan, ShoppingMode } from '@home-delivery/core';
import { useState } from 'react';
import { changeListDraft, keepList, type RowEdit, useListDraft } from '@/stores/shopping-lists';
import { joinList } from '@/lib/search/search-text';
import { recordSearch } from '@/services/recent-searches';
import { LeftOut } from './left-out';
import { NotFound } from './not-found';
import { OtherPlanCard, PlanCard } from './plan-card';
import { type PlanRow, withEdits } from './plans';
import { SwapSheet } from './swap-sheet';
import { useAddPlan } from './use-add-plan';

interface PlanListProps {
  items: string[];
  plans: ListPlan[];
  mode: ShoppingMode;
  isStale: boolean;
  onSearchFor: (text: string) => void;
}

const storesOf = (plan: ListPlan) => plan.stops.map((stop) => stop.storeId).join();

/** The chosen plan with the customer's changes, what it lacks, and the other plan. */
export function PlanList({ items, plans, mode, isStale, onSearchFor }: PlanListProps) {
  const { edits } = useListDraft(items);
  const addPlan = useAddPlan(items);
  const [chosenStores, setChosenStores] = useState<string>();
  const [swap, setSwap] = useState<{ row: PlanRow; isOpen: boolean }>();
  const shown = plans.map((plan, at) => ({
    id: storesOf(plan),
    plan: withEdits(plan, edits, mode),
    isBest: at === 0,
  }));
  const chosen = shown.find(({ id }) => id === chosenStores) ?? shown[0];
  if (!chosen) return null;
  const { plan, isBest } = chosen;
  const isPickup = mode === 'takeaway';

  function onEdit({ key }: PlanRow, edit: RowEdit) {
    keepList(items);
    changeListDraft(items, (draft) => {
      // Another product has its own number of packs.
      const before = edit.productId ? {} : draft.edits[key];
      return { edits: { ...draft.edits, [key]: { ...before, ...edit } } };
    });
  }
  const actions = { onEdit, onSwap: (row: PlanRow) => setSwap({ row, isOpen: true }) };

  function add() {
    if (!addPlan(plan, mode)) return;
    keepList(items);
    recordSearch(joinList(items));
  }

  return (
    <>
      {plan.notFound.length > 0 && (
        <NotFound
          tone="warning"
          title={`Not found in an open store: ${joinList(plan.notFound)}`}
          message="Tap a name to search closed stores and prescription medicine too."
          items={plan.notFound}
          onSearchFor={onSearchFor}
        />
      )}
      <LeftOut
        title="Is this what you meant?"
        rows={plan.leftOut.filter((row) => row.isGuess)}
        {...actions}
      />
      {plan.stops.length > 0 && (
        <PlanCard
          plan={plan}
          isBest={isBest}
          isPickup={isPickup}
          isStale={isStale}
          onAdd={add}
          {...actions}
        />
      )}
      <LeftOut title="Removed" rows={plan.leftOut.filter((row) => !row.isGuess)} {...actions} />
      {shown
        .filter((other) => other !== chosen && other.plan.stops.length > 0)
        .map((other) => (
          <OtherPlanCard
            key={other.id}
            plan={other.plan}
            isBest={other.isBest}
            chosen={plan}
            onChoose={() => setChosenStores(other.id)}
          />
        ))}
      {swap && (
        <SwapSheet
          visible={swap.isOpen}
          row={swap.row}
          plan={plan}
          isPickup={isPickup}
          onChoose={(productId) => onEdit(swap.row, { productId })}
          onClose={() => setSwap({ ...swap, isOpen: false })}
        />
      )}
    </>
  );
}
