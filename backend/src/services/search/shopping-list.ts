import {
  deliveryFeeMinor,
  type ListPlan,
  MAX_CART_STORES,
  type Point,
  type ShoppingMode,
  sum,
} from '@home-delivery/core';
import type { Context } from '../../context';
import { Cards } from './cards';
import { coverList, type Offer } from './cover';
import { type Candidate, viewpointOf } from './viewpoint';
import { toWish, type Wish } from './wishes';

const MAX_ALTERNATIVES = 5;

interface StoreOffer extends Offer {
  candidate: Candidate;
}

const nearestFirst = (a: StoreOffer, b: StoreOffer) =>
  a.candidate.distanceKm - b.candidate.distanceKm;

/** Each item goes to the chosen store that sells it cheapest. */
function toStops(cards: Cards, chosen: StoreOffer[], wishes: Wish[], forPickup: boolean) {
  const sellers = wishes.map((_, item) =>
    chosen.reduce((a, b) => ((b.prices[item] ?? 0) < (a.prices[item] ?? 0) ? b : a)),
  );
  return chosen.map((offer) => {
    const { candidate } = offer;
    const toLine = (wish: Wish) => {
      const pick = wish.pickAt(candidate);
      const product = cards.product(candidate, pick);
      const others = wish.choicesAt(candidate).filter((slot) => slot !== pick);
      const alternatives = others
        .slice(0, MAX_ALTERNATIVES)
        .map((slot) => cards.product(candidate, slot));
      return { wanted: wish.wanted, productId: product.id, product, alternatives };
    };
    return {
      storeId: candidate.store.id,
      store: cards.store(candidate, forPickup),
      lines: wishes.filter((_, item) => sellers[item] === offer).map(toLine),
    };
  });
}

/** The fewest open stores that cover the list, and then a cheaper plan if there is one. */
export async function planList(
  context: Context,
  userId: string,
  list: Point & { wanted: string[]; mode: ShoppingMode },
) {
  const view = await viewpointOf(context, userId, list);
  const forPickup = list.mode === 'takeaway';
  const nearby = view.listed({});
  const stores = nearby.filter(
    view.testFor({ openNow: true, takeaway: forPickup, delivers: !forPickup }),
  );

  const wishes = list.wanted.map((wanted) => toWish(view, wanted, stores, nearby));
  const onOffer = wishes.filter((wish) => stores.some((store) => wish.pickAt(store) >= 0));
  const missing = wishes.filter((wish) => !onOffer.includes(wish)).map((wish) => wish.wanted);

  const fulfilment = forPickup ? 'takeaway' : 'standard';
  const offers = stores
    .map((candidate): StoreOffer => ({
      candidate,
      feeMinor: deliveryFeeMinor(fulfilment, candidate.distanceKm, context.settings.region),
      prices: onOffer.map((wish) => {
        const slot = wish.pickAt(candidate);
        return slot < 0 ? Infinity : candidate.shelf.priceMinor(slot);
      }),
    }))
    .filter(({ prices }) => prices.some(Number.isFinite))
    .sort(nearestFirst);

  const cards = new Cards(context);
  const toPlan = (chosen: StoreOffer[]): ListPlan => {
    const stops = toStops(cards, chosen.toSorted(nearestFirst), onOffer, forPickup);
    const prices = stops.flatMap(({ lines }) => lines.map(({ product }) => product.priceMinor));
    return { stops, missing, totalMinor: sum(prices) + sum(chosen.map((each) => each.feeMinor)) };
  };
  const cover = coverList(offers, onOffer.length);
  const [fewest, cheapest] = [toPlan(cover.fewest), toPlan(cover.cheapest)];
  const isWorthShowing =
    cheapest.totalMinor < fewest.totalMinor && cheapest.stops.length <= MAX_CART_STORES;
  return cards.finish({ plans: isWorthShowing ? [fewest, cheapest] : [fewest] });
}
