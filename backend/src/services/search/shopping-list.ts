import {
  deliveryFeeMinor,
  type ListPlan,
  MAX_CART_STORES,
  type Point,
  type ShoppingMode,
  sum,
} from '@home-delivery/core';
import { coverList, type Offer } from './cover';
import type { SearchContext } from './history';
import { type ListItem, toListItem } from './list-items';
import { ReplyBuilder } from './reply-builder';
import { type Candidate, searchScopeOf } from './search-scope';

const MAX_ALTERNATIVES = 5;

interface StoreOffer extends Offer {
  candidate: Candidate;
}

const nearestFirst = (a: StoreOffer, b: StoreOffer) =>
  a.candidate.distanceKm - b.candidate.distanceKm;

/** Each item goes to the chosen store that sells it cheapest. */
function toStops(reply: ReplyBuilder, chosen: StoreOffer[], items: ListItem[], forPickup: boolean) {
  const sellers = items.map((_, at) =>
    chosen.reduce((a, b) => ((b.prices[at] ?? 0) < (a.prices[at] ?? 0) ? b : a)),
  );
  return chosen.map((offer) => {
    const { candidate } = offer;
    const toLine = (item: ListItem) => {
      const pick = item.pickAt(candidate);
      const product = reply.product(candidate, pick);
      const others = item.choicesAt(candidate).filter((slot) => slot !== pick);
      const alternatives = others
        .slice(0, MAX_ALTERNATIVES)
        .map((slot) => reply.product(candidate, slot));
      return { wanted: item.wanted, productId: product.id, product, alternatives };
    };
    return {
      storeId: candidate.store.id,
      store: reply.store(candidate, forPickup),
      lines: items.filter((_, at) => sellers[at] === offer).map(toLine),
    };
  });
}

/** The fewest open stores that cover the list, and then a cheaper plan if there is one. */
export async function planList(
  context: SearchContext,
  userId: string,
  list: Point & { wanted: string[]; mode: ShoppingMode },
) {
  const scope = await searchScopeOf(context, userId, list);
  const forPickup = list.mode === 'takeaway';
  const nearby = scope.listed({});
  const stores = nearby.filter(
    scope.testFor({ openNow: true, takeaway: forPickup, delivers: !forPickup }),
  );

  const items = list.wanted.map((wanted) => toListItem(scope, wanted, stores, nearby));
  const onOffer = items.filter((item) => stores.some((store) => item.pickAt(store) >= 0));
  const missing = items.filter((item) => !onOffer.includes(item)).map((item) => item.wanted);

  const fulfilment = forPickup ? 'takeaway' : 'standard';
  const offers = stores
    .map((candidate): StoreOffer => ({
      candidate,
      feeMinor: deliveryFeeMinor(fulfilment, candidate.distanceKm, context.settings.region),
      prices: onOffer.map((item) => {
        const slot = item.pickAt(candidate);
        return slot < 0 ? Infinity : candidate.table.priceMinor(slot);
      }),
    }))
    .filter(({ prices }) => prices.some(Number.isFinite))
    .sort(nearestFirst);

  const reply = new ReplyBuilder(context);
  const toPlan = (chosen: StoreOffer[]): ListPlan => {
    const stops = toStops(reply, chosen.toSorted(nearestFirst), onOffer, forPickup);
    const prices = stops.flatMap(({ lines }) => lines.map(({ product }) => product.priceMinor));
    return { stops, missing, totalMinor: sum(prices) + sum(chosen.map((each) => each.feeMinor)) };
  };
  const cover = coverList(offers, onOffer.length);
  const [fewest, cheapest] = [toPlan(cover.fewest), toPlan(cover.cheapest)];
  const isWorthShowing =
    cheapest.totalMinor < fewest.totalMinor && cheapest.stops.length <= MAX_CART_STORES;
  return reply.finish({ plans: isWorthShowing ? [fewest, cheapest] : [fewest] });
}
