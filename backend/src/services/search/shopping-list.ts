import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  deliveryFeeMinor,
  type ListPlan,
  MAX_CART_STORES,
  type Point,
  type ShoppingMode,
} from '@home-delivery/core';
import { groupBy } from '../../lib/group-by';
import { getProfile } from '../accounts/profile';
import { allergenFlags, dietFlags } from '../search-index/flags';
import { coverList } from './cover';
import { purchasesOf, type SearchContext } from './history';
import { type Choice, type ListItem, type Shopper, toListItem } from './list-items';
import { PlanWriter } from './list-plans';
import { linesIn } from './list-readings';
import { ReplyBuilder } from './reply-builder';
import { searchScopeOf } from './search-scope';

type List = Point & { wanted: string[]; mode: ShoppingMode };

const byPrice = ({ costMinor }: Choice) => costMinor;
/** What was bought before counts as free, so that it isn't lost to a cheaper store. */
const byHabit = ({ habit, costMinor }: Choice) => (habit > 0 ? 0 : costMinor);

async function shopperOf(context: SearchContext, userId: string, list: List): Promise<Shopper> {
  const { diets = [], avoidAllergens = [] } = await getProfile(context, userId);
  const purchases = groupBy(await purchasesOf(context, userId), ({ storeId }) => storeId);
  const scope = await searchScopeOf(context, userId, list);
  const forPickup = list.mode === 'takeaway';
  const nearby = scope.listed({});
  const stores = nearby
    .filter(scope.testFor({ openNow: true, takeaway: forPickup, delivers: !forPickup }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const bought = new Map(
    [...purchases].map(([storeId, products]) => {
      const table = scope.index.get(storeId)?.table;
      return [storeId, products.flatMap(({ id }) => table?.slotOf(id) ?? [])];
    }),
  );
  return {
    scope,
    stores,
    nearby,
    bought,
    diets: dietFlags(diets),
    avoided: allergenFlags(avoidAllergens),
  };
}

/** The fewest open stores that cover the list, and then a cheaper plan if there is one. */
export async function planList(
  context: SearchContext,
  userId: string,
  list: List,
): Promise<{ plans: ListPlan[] }> {
  const shopper = await shopperOf(context, userId, list);
  const { index } = shopper.scope;
  const items: ListItem[] = [];
  for (const wanted of list.wanted) {
    items.push(
      ...linesIn(index.vocabulary, wanted).map((line) => toListItem(shopper, wanted, line)),
    );
    await yieldToRequests();
  }
  // A slot means nothing in an index that was rebuilt meanwhile.
  if (index !== context.searchIndex.index) return planList(context, userId, list);

  const { region } = context.settings;
  const forPickup = list.mode === 'takeaway';
  const onOffer = items.filter(({ picks }) => picks.size > 0);
  const sellers = shopper.stores.filter((store) => onOffer.some(({ picks }) => picks.has(store)));
  const cover = (costOf: (pick: Choice) => number) => {
    const offers = sellers.map((store) => ({
      store,
      feeMinor: deliveryFeeMinor(forPickup ? 'takeaway' : 'standard', store.distanceKm, region),
      prices: onOffer.map(({ picks }) => {
        const pick = picks.get(store);
        return pick ? costOf(pick) : Infinity;
      }),
    }));
    const { fewest, cheapest } = coverList(offers, onOffer.length);
    const storesOf = (chosen: typeof offers) =>
      offers.filter((offer) => chosen.includes(offer)).map(({ store }) => store);
    return { fewest: storesOf(fewest), cheapest: storesOf(cheapest) };
  };
  const priced = cover(byPrice);
  const hasHabit = onOffer.some(({ picks }) => [...picks.values()].some(({ habit }) => habit > 0));
  const { fewest } = hasHabit ? cover(byHabit) : priced;

  const writer = new PlanWriter(new ReplyBuilder(context), items, forPickup);
  const drafts = [writer.plan(fewest, byHabit), writer.plan(priced.cheapest, byPrice)];
  const [best, cheaper] = await writer.finish(drafts, region);
  const isWorthShowing =
    best &&
    cheaper &&
    cheaper.totalMinor < best.totalMinor &&
    cheaper.stops.length <= MAX_CART_STORES;
  return { plans: isWorthShowing ? [best, cheaper] : best ? [best] : [] };
}
