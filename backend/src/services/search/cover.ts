/** What one store asks for the items of a list. */
export interface Offer {
  feeMinor: number;
  /** By item. Infinity where it has none. */
  prices: number[];
}

/** Beyond both of these, trying everything takes too long. */
const EXACT_ITEMS = 12;
const EXACT_OFFERS = 14;

/** A cost per stop above any total gives the fewest stops, and one below a cent the cheapest. */
const STOP_COSTS = { fewest: 2 ** 37, cheapest: 2 ** -6 };
const MISSING_COST = 2 ** 43;

const lowestBit = (set: number) => 31 - Math.clz32(set & -set);

/** For every set of items, as bits: the one store that sells it cheapest, fee included. */
function singleStops<Each extends Offer>(offers: Each[], itemCount: number) {
  const costs = new Float64Array(1 << itemCount).fill(Infinity);
  const sellers = new Array<Each | undefined>(costs.length);
  const sums = new Float64Array(costs.length);
  for (const offer of offers) {
    const { prices } = offer;
    const sold = prices.reduce(
      (set, price, item) => (price < Infinity ? set | (1 << item) : set),
      0,
    );
    sums[0] = offer.feeMinor;
    // Visits the subsets of `sold` in rising order, so each builds on a smaller one.
    for (let set = -sold & sold; set !== 0; set = (set - sold) & sold) {
      const sum = (sums[set] = (sums[set & (set - 1)] ?? 0) + (prices[lowestBit(set)] ?? 0));
      if (sum < (costs[set] ?? 0)) [costs[set], sellers[set]] = [sum, offer];
    }
  }
  return { costs, sellers };
}

/** Exact for a short list: the best way to split it into single stops. */
function bySplitting<Each extends Offer>(
  { costs, sellers }: ReturnType<typeof singleStops<Each>>,
  stopCost: number,
) {
  const best = new Float64Array(costs.length).fill(Infinity, 1);
  const firstStops = new Int32Array(costs.length);
  for (let set = 1; set < costs.length; set += 1) {
    for (let stop = set; stop > set >> 1; stop = (stop - 1) & set) {
      const cost = stopCost + (costs[stop] ?? 0) + (best[set ^ stop] ?? 0);
      if (cost < (best[set] ?? 0)) [best[set], firstStops[set]] = [cost, stop];
    }
  }
  const chosen: Each[] = [];
  for (let set = costs.length - 1; set > 0; set ^= firstStops[set] || set) {
    const seller = sellers[firstStops[set] ?? 0];
    if (seller) chosen.push(seller);
  }
  return chosen;
}

/** A choice of stores, with the lowest price of each item among them. */
interface Basket<Each> {
  chosen: Each[];
  prices: number[];
  stopsCost: number;
}

const emptyBasket = <Each>(itemCount: number): Basket<Each> => ({
  chosen: [],
  prices: new Array<number>(itemCount).fill(MISSING_COST),
  stopsCost: 0,
});

const withStop = <Each extends Offer>(basket: Basket<Each>, offer: Each, stopCost: number) => ({
  chosen: [...basket.chosen, offer],
  prices: basket.prices.map((price, item) => Math.min(price, offer.prices[item] ?? Infinity)),
  stopsCost: basket.stopsCost + stopCost + offer.feeMinor,
});

const costOf = ({ prices, stopsCost }: Basket<Offer>) => prices.reduce((a, b) => a + b, stopsCost);

/** Exact for few stores: every choice of them. */
function byTryingAll<Each extends Offer>(offers: Each[], itemCount: number, stopCost: number) {
  const bestFrom = (basket: Basket<Each>, at: number): Basket<Each> => {
    const offer = offers[at];
    if (!offer) return basket;
    const taken = bestFrom(withStop(basket, offer, stopCost), at + 1);
    const left = bestFrom(basket, at + 1);
    return costOf(left) < costOf(taken) ? left : taken;
  };
  return bestFrom(emptyBasket(itemCount), 0).chosen;
}

/** Returns what adds to a basket the store that saves it most, if any is worth a stop. */
function bestAdder<Each extends Offer>(offers: Each[], itemCount: number, stopCost: number) {
  const cheapestFirst = Array.from({ length: itemCount }, (_, item) => {
    const sellers: { at: number; price: number }[] = [];
    offers.forEach(({ prices }, at) => {
      const price = prices[item] ?? Infinity;
      if (price < Infinity) sellers.push({ at, price });
    });
    return sellers.sort((a, b) => a.price - b.price);
  });
  const beforeSavings = Float64Array.from(offers, ({ feeMinor }) => -feeMinor);

  return (basket: Basket<Each>) => {
    const savings = beforeSavings.slice();
    basket.prices.forEach((paid, item) => {
      for (const { at, price } of cheapestFirst[item] ?? []) {
        if (price >= paid) break;
        savings[at] = (savings[at] ?? 0) + paid - price;
      }
    });
    let [best, bestSaving] = [-1, stopCost];
    for (let at = 0; at < savings.length; at += 1) {
      if ((savings[at] ?? 0) > bestSaving) [best, bestSaving] = [at, savings[at] ?? 0];
    }
    const offer = offers[best];
    return offer ? withStop(basket, offer, stopCost) : basket;
  };
}

/** For a long list among many stores: adds, drops or swaps one store for as long as that helps. */
function byImproving<Each extends Offer>(offers: Each[], itemCount: number, stopCost: number) {
  const withBestAddition = bestAdder(offers, itemCount, stopCost);
  const basketOf = (chosen: Each[]) =>
    chosen.reduce(
      (basket, offer) => withStop(basket, offer, stopCost),
      emptyBasket<Each>(itemCount),
    );

  function* neighboursOf(basket: Basket<Each>) {
    yield withBestAddition(basket);
    for (const dropped of basket.chosen) {
      const others = basketOf(basket.chosen.filter((offer) => offer !== dropped));
      yield withBestAddition(others);
    }
  }

  const improve = (basket: Basket<Each>): Each[] => {
    for (const next of neighboursOf(basket))
      if (costOf(next) < costOf(basket)) return improve(next);
    return basket.chosen;
  };
  return improve(emptyBasket(itemCount));
}

/**
 * The stores to buy a list from: the fewest, at the lowest total for so few; and the cheapest, with
 * the fewest stops for that total. Every item must be on offer. Of equal offers, the earlier wins.
 */
export function coverList<Each extends Offer>(offers: Each[], itemCount: number) {
  const stops = itemCount <= EXACT_ITEMS ? singleStops(offers, itemCount) : undefined;
  const search = offers.length <= EXACT_OFFERS ? byTryingAll : byImproving;
  const solve = (stopCost: number) =>
    stops ? bySplitting(stops, stopCost) : search(offers, itemCount, stopCost);
  return { fewest: solve(STOP_COSTS.fewest), cheapest: solve(STOP_COSTS.cheapest) };
}
