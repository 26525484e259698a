import {
  applyQueryFilters,
  GRADE,
  type ListLine,
  type Pack,
  packOf,
  packsFor,
  type StoreFilters,
} from '@home-delivery/core';
import { dietFlags, FLAG } from '../search-index/flags';
import { COLUMN } from '../search-index/listings';
import type { Kind } from '../vocabulary/kinds';
import { interpret } from './interpret';
import { FIT, fitJudge, isAmong, spellingOf } from './list-fit';
import { type Reading, readingsOf } from './list-readings';
import { Matcher } from './matcher';
import { parseQuery } from './query';
import type { Candidate, SearchScope } from './search-scope';

const NEVER_PICKED = FLAG.outOfStock | FLAG.prescription | FLAG.needsChoice;
/** What a café or a restaurant may supply, if no shop does. The rest are ingredients. */
const READY_MADE = ['dish', 'bakery', 'dessert', 'drink', 'snack', 'confectionery'];
/** Each item is looked for in this many stores, and in farther ones until enough shops have it. */
const NEAREST_STORES = 200;
const ENOUGH_SHOPS = 20;

export interface Shopper {
  scope: SearchScope;
  /** Those that can be bought from now, nearest first. */
  stores: Candidate[];
  /** Also those that can't. */
  nearby: Candidate[];
  /** The flags of the allergens to avoid, and of the diets to prefer. */
  avoided: number;
  diets: number;
  /** By store id: the slots of the products bought before, the most often bought first. */
  bought: Map<string, number[]>;
}

export interface Choice {
  store: Candidate;
  slot: number;
  fit: number;
  grade: number;
  /** Higher for what was bought more often, and 0 for what never was. */
  habit: number;
  suitsDiets: boolean;
  qty: number;
  costMinor: number;
}

/** One thing on a shopping list, and what the stores would sell for it. */
export interface ListItem {
  wanted: string;
  thing: string;
  /** Each store's matching products, best first. */
  choices: Map<Candidate, Choice[]>;
  /** The best product of each store that surely has the thing. */
  picks: Map<Candidate, Choice>;
  /** The number of packs, for a product with this name and description. */
  qtyOf(name: string, description: string | null): number;
}

const isSure = ({ fit }: Choice) => fit >= FIT.variant;
const isPharmacy = ({ store }: Candidate) => store.category === 'medicine';
const isRestaurant = ({ store }: Candidate) => store.category === 'food';

const bestFirst = (a: Choice, b: Choice) =>
  Number(isSure(b)) - Number(isSure(a)) ||
  Number(b.fit === FIT.named) - Number(a.fit === FIT.named) ||
  (isSure(a) ? b.habit - a.habit || Number(b.suitsDiets) - Number(a.suitsDiets) : 0) ||
  b.fit - a.fit ||
  b.grade - a.grade ||
  a.costMinor - b.costMinor;

/** A word is taken for a medicine's name if no other store has a better match than a pharmacy. */
function namesMedicine(matcher: Matcher, nearby: Candidate[]) {
  const grades = matcher.productGrades();
  const bestAmong = (stores: Candidate[]) =>
    stores.reduce((best, { number, table }) => {
      const grade = grades[number] ? (matcher.products({ table })[0]?.grade ?? 0) : 0;
      return Math.max(best, Math.min(grade, GRADE.thing));
    }, 0);
  const inPharmacies = bestAmong(nearby.filter(isPharmacy));
  return inPharmacies > 0 && inPharmacies >= bestAmong(nearby.filter((each) => !isPharmacy(each)));
}

function packCounter(line: ListLine, head: Kind | undefined): ListItem['qtyOf'] {
  if (Object.keys(line.amount).length === 0) return () => 1;
  const counted = { pieceGrams: head?.pieceGrams ?? 0, isPlural: /[^s]s$/i.test(line.thing) };
  const phrase = ` ${spellingOf(line.text)} `;
  const count = (name: string, description: string | null) => {
    // The number in "4 cheese pizza" is part of the name.
    if (line.amount.count && ` ${spellingOf(name)} `.includes(phrase)) return 1;
    const [named, described] = [packOf(name), packOf(description ?? '')];
    const pack: Pack = {
      pieces: named.pieces ?? described.pieces,
      size: named.size ?? described.size,
    };
    return packsFor(line.amount, pack, counted);
  };
  const byName = new Map<string, number>();
  return (name, description) => {
    if (description) return count(name, description);
    if (!byName.has(name)) byName.set(name, count(name, null));
    return byName.get(name) ?? 1;
  };
}

/** What one reading of a line finds. Undefined if it is not safe to look for. */
function search(shopper: Shopper, line: ListLine, reading: Reading) {
  const { index } = shopper.scope;
  const { vocabulary } = index;
  // The name of a kind is no typo, so it needs no interpreting.
  const read = vocabulary.named(reading.text)
    ? undefined
    : interpret({ ...shopper.scope.area({}, 0), isFinished: true }, reading.text);
  const query = read?.matcher.query ?? parseQuery(vocabulary, reading.text, true);
  const { head } = query;
  const isCorrected = read !== undefined && read.correctedQuery !== null;
  if (head && head.type !== 'thing') return undefined;
  if (isCorrected && (read.suggestedQuery !== null || namesMedicine(read.matcher, shopper.nearby)))
    return undefined;

  const isMedicine = isAmong(head, ['health']);
  if (isMedicine && query.named.some(({ kind }) => kind.type === 'need')) return undefined;
  // Which painkiller is for the customer to say.
  const isVague = isAmong(head, ['medicine']) && head?.hasChildren;
  const bestFit = reading.isLoose || isVague || (isCorrected && !head) ? FIT.doubtful : FIT.named;
  const restaurantFit = !head || isAmong(head, READY_MADE) ? bestFit : FIT.doubtful;

  const { diet } = applyQueryFilters<StoreFilters>({}, read?.filters ?? []).search;
  const options = { required: diet ? dietFlags([diet]) : 0 };
  const matcher = new Matcher(index, query, NEVER_PICKED | shopper.avoided);
  const qtyOf = packCounter(line, head);
  const fitOf = fitJudge(vocabulary, line, query);

  function choicesAt(store: Candidate): Choice[] {
    const { table } = store;
    const bought = shopper.bought.get(store.store.id) ?? [];
    const limit = isRestaurant(store) ? restaurantFit : bestFit;
    return matcher.products({ table }, options).flatMap(({ slot, grade, priceMinor }) => {
      const name = index.lexicon.text(table.cell(slot, COLUMN.name));
      const fit = fitOf(name, index.kindOf(table, slot), grade);
      if (fit === undefined) return [];
      const qty = qtyOf(name.text, null);
      const habit = bought.includes(slot) ? bought.length - bought.indexOf(slot) : 0;
      const suitsDiets = (table.cell(slot, COLUMN.flags) & shopper.diets) === shopper.diets;
      return {
        store,
        slot,
        fit: Math.min(fit, limit),
        grade,
        habit,
        suitsDiets,
        qty,
        costMinor: qty * priceMinor,
      };
    });
  }

  const choices = new Map<Candidate, Choice[]>();
  let shopCount = 0;
  for (const [at, store] of (matcher.hasText ? shopper.stores : []).entries()) {
    const hasEnough = shopCount >= ENOUGH_SHOPS || choices.size >= NEAREST_STORES;
    const isFar = at >= NEAREST_STORES && !shopper.bought.has(store.store.id);
    if (isFar && (hasEnough || !matcher.productGrades(options.required)[store.number])) continue;
    if (isCorrected && isPharmacy(store)) continue;
    const found = choicesAt(store).sort(bestFirst);
    if (!found[0]) continue;
    choices.set(store, found);
    if (isSure(found[0]) && !isRestaurant(store)) shopCount += 1;
  }
  const sure = [...choices.values()].flatMap(([best]) => (best && isSure(best) ? best : []));
  const inShops = isAmong(head, ['dish']) ? [] : sure.filter(({ store }) => !isRestaurant(store));
  const picks = new Map((inShops.length > 0 ? inShops : sure).map((pick) => [pick.store, pick]));
  return { choices, picks, qtyOf };
}

const hasGuess = ({ choices }: Pick<ListItem, 'choices'>) =>
  [...choices.values()].some(([best]) => best && best.fit >= FIT.doubtful);

/** Takes the first reading of the line that a store surely has, or else the first with a guess. */
export function toListItem(shopper: Shopper, wanted: string, line: ListLine): ListItem {
  const item = { wanted, thing: line.thing };
  let guessed: ListItem | undefined;
  for (const reading of readingsOf(shopper.scope.index.vocabulary, line)) {
    if (guessed && reading.isLoose) break;
    const found = search(shopper, line, reading);
    if (!found) break;
    if (found.picks.size > 0) return { ...item, ...found };
    if (hasGuess(found)) guessed ??= { ...item, ...found };
  }
  return guessed ?? { ...item, choices: new Map(), picks: new Map(), qtyOf: () => 1 };
}
