import {
  type ListPlan,
  MAX_QTY,
  type Product,
  priceCart,
  type FeeRules,
} from '@home-delivery/core';
import { FIT } from './list-fit';
import type { Choice, ListItem } from './list-items';
import type { ReplyBuilder } from './reply-builder';
import type { Candidate } from './search-scope';

const MAX_ALTERNATIVES = 5;
const MAX_ELSEWHERE = 3;

type Line = ListPlan['stops'][number]['lines'][number];

/** Writes out the plans for one list. */
export class PlanWriter {
  /** What each quantity was counted from, to count it again once products have their descriptions. */
  private readonly counted: { item: ListItem; product: Product; holder: { qty: number } }[] = [];

  constructor(
    private readonly reply: ReplyBuilder,
    private readonly items: ListItem[],
    private readonly forPickup: boolean,
  ) {}

  /** Each item goes to the chosen store where its `costOf` is lowest. `finish` sets the total. */
  plan(chosen: Candidate[], costOf: (pick: Choice) => number): ListPlan {
    const sellers = this.items.map(({ picks }) =>
      chosen
        .flatMap((store) => picks.get(store) ?? [])
        .sort((a, b) => costOf(a) - costOf(b))
        .at(0),
    );
    const stops = chosen.map((store) => ({
      storeId: store.store.id,
      store: this.store(store),
      lines: this.items.flatMap((item, at) => {
        const pick = sellers[at];
        return pick?.store === store ? this.line(item, pick, chosen) : [];
      }),
    }));
    const missing = this.items.filter((_, at) => !sellers[at]);
    const guesses = missing.flatMap((item) => {
      const [guess] = rivalsFor(item, chosen).sort((a, b) => b.fit - a.fit);
      if (!guess) return [];
      return Object.assign(this.line(item, guess, chosen), { store: this.store(guess.store) });
    });
    return {
      stops,
      missing: [...new Set(missing.map(({ wanted }) => wanted))],
      guesses,
      totalMinor: 0,
    };
  }

  /** A pack's size is often only in the description, which the index doesn't hold. */
  async finish(plans: ListPlan[], rules: FeeRules) {
    await this.reply.finish(plans);
    for (const { item, product, holder } of this.counted)
      holder.qty = item.qtyOf(product.name, product.description);
    return plans.map(withinCartLimit).map((plan) => {
      const baskets = plan.stops.map(({ storeId, store, lines }) => ({
        storeId,
        fulfilment: this.forPickup ? ('takeaway' as const) : ('standard' as const),
        distanceKm: store.distanceKm,
        lines: lines.map(({ product, qty }) => ({ priceMinor: product.priceMinor, qty })),
      }));
      return { ...plan, totalMinor: priceCart(baskets, null, rules).totalMinor };
    });
  }

  private store(store: Candidate) {
    return this.reply.store(store, this.forPickup);
  }

  private line(item: ListItem, pick: Choice, chosen: Candidate[]): Line {
    const withQty = <Holder extends object>(choice: Choice, hold: (product: Product) => Holder) => {
      const product = this.reply.product(choice.store, choice.slot);
      const holder = Object.assign(hold(product), { qty: choice.qty });
      this.counted.push({ item, product, holder });
      return holder;
    };
    const alternatives = (item.choices.get(pick.store) ?? [])
      .filter((choice) => choice !== pick)
      .slice(0, MAX_ALTERNATIVES)
      .map((choice) => withQty(choice, (product) => product));
    const elsewhere = rivalsFor(item, chosen)
      .filter(({ store }) => store !== pick.store)
      .slice(0, MAX_ELSEWHERE)
      .map((choice) =>
        withQty(choice, (product) => ({ product, store: this.store(choice.store) })),
      );
    const { wanted, thing } = item;
    return withQty(pick, (product) => ({
      wanted,
      thing,
      productId: product.id,
      product,
      alternatives,
      elsewhere,
    }));
  }
}

/** Each store's best for the item: the plan's own stores first, and then the nearest. */
function rivalsFor({ picks, choices }: ListItem, chosen: Candidate[]) {
  const rivals =
    picks.size > 0
      ? [...picks.values()]
      : [...choices.values()].flatMap(([best]) => (best && best.fit >= FIT.doubtful ? best : []));
  const isChosen = ({ store }: Choice) => chosen.includes(store);
  return [...rivals.filter(isChosen), ...rivals.filter((rival) => !isChosen(rival))];
}

/** Lines for one product join in the cart, which holds only so many of it. */
function withinCartLimit(plan: ListPlan): ListPlan {
  const taken = new Map<string, number>();
  const left: string[] = [];
  const stops = plan.stops.map((stop) => ({
    ...stop,
    lines: stop.lines.flatMap((line) => {
      const before = taken.get(line.productId) ?? 0;
      const qty = Math.min(line.qty, MAX_QTY - before);
      taken.set(line.productId, before + qty);
      if (qty === 0) left.push(line.wanted);
      return qty > 0 ? { ...line, qty } : [];
    }),
  }));
  return { ...plan, stops, missing: [...plan.missing, ...left] };
}
