import { DIETS } from '../api/catalog';
import type { QueryFilter, Sort, StoreFilters } from '../api/search';
import { DIET_WORDS } from './diets';
import { fold } from './text';

/* Separates what a query asks for from how: filter words, filler and quantities. */

type Meaning = Pick<QueryFilter, 'filter' | 'value'>;

const meaning = (filter: Meaning['filter'], value: Meaning['value'], phrases: string) =>
  phrases.split(', ').map((phrase) => [phrase.replaceAll(' ', ''), { filter, value }] as const);

/** By the phrase without its spaces. Null is filler. */
const PHRASES = new Map<string, Meaning | null>([
  ...meaning(
    'sort',
    'price',
    'cheap, cheaper, cheapest, budget, affordable, inexpensive, low price',
  ),
  ...meaning('sort', 'distance', 'nearest, closest'),
  ...meaning('sort', 'rating', 'best, top rated, best rated, highly rated, highest rated'),
  ...meaning('sort', 'eta', 'fastest, quickest, fast delivery, quick delivery, asap'),
  ...meaning('openNow', true, 'open now, open, still open, open right now, now open'),
  ...meaning('takeaway', true, 'takeaway, takeout, pickup, for pickup, for collection, to go'),
  ...meaning('delivers', true, 'delivery, delivers, delivered, for delivery, that delivers'),
  ...meaning(
    'previouslyOrdered',
    true,
    'ordered before, previously ordered, order again, my usual',
  ),
  ...meaning('pickedUpBefore', true, 'picked up before'),
  ...meaning('newToMe', true, 'new to me, never tried'),
  ...DIETS.flatMap((diet) => meaning('diet', diet, DIET_WORDS[diet].join(', '))),
  ...['nearme', 'nearby', 'closeby', 'aroundhere', 'closetome', 'please', 'pls'].map(
    (filler) => [filler, null] as const,
  ),
]);
const LONGEST_PHRASE = 3;

const OPENING =
  /^(?:[-*•·]\s*)?(?:(?:i (?:want|need|have|would like)|i['’](?:d like|ve got|m)|looking for|where can i|can i|show me|buy|get|find|order|need|want|me|to|something for|anything for|some|any)\s+)*/i;

const NUMBER = '\\d+(?:[.,/]\\d+)?';
const MEASURES =
  'kg|kilos?|g|gr|grams?|lbs?|pounds?|oz|ounces?|l|litres?|liters?|ml|cl|dl|pints?|gallons?|ct|pk|pcs|kpl|st';
const CONTAINERS =
  'dozen|packs?|packets?|cans?|tins?|jars?|bottles?|cartons?|box(?:es)?|bags?|bunch(?:es)?|loaf|loaves|tubs?|punnets?|rolls?|heads?|slices?|pieces?|cups?|bars?|blocks?|tubes?|cases?';
const COUNTS = 'an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|half|couple|few|dozen';

/** "2 ", "1.", "500g ", "a dozen ", "a loaf of ". A strength, as in "2% milk" or "200 mg", is none. */
const LEADING_QUANTITY = new RegExp(
  `^(?:${NUMBER}\\s*(?:${MEASURES}|${CONTAINERS}|[x×])\\s+|${NUMBER}\\s+(?!%|mg|mcg|iu)|\\d+[.)]\\s*(?=\\p{L})` +
    `|(?:${COUNTS}|of)\\s+|(?:${MEASURES}|${CONTAINERS})\\s+of\\s+)+(?=.*\\p{L})`,
  'iu',
);
const TIMES = /\s(?:[x×]\s?\d+|\d+\s?[x×])$/i;
const SIZE = new RegExp(
  `(?:\\d+\\s?[x×]\\s?)?${NUMBER}[\\s-]*(?:fl\\.? )?(?:${MEASURES}|${CONTAINERS})\\b`,
  'gi',
);
const PRAISE =
  /\b(?:fresh|cold|chilled|hot|nice|good|tasty|ripe|large|big|small|plain|regular|normal)\b/gi;

/** The text without pack sizes and words like "fresh", which a product needn't have in its name. */
export const withoutDetails = (text: string) =>
  text.replace(SIZE, ' ').replace(PRAISE, ' ').trim().replace(/\s+/g, ' ');

/** The longest phrase that starts at this word. */
function phraseAt(keys: string[], start: number) {
  for (let end = Math.min(keys.length, start + LONGEST_PHRASE); end > start; end -= 1) {
    const words = keys.slice(start, end);
    const found = words.includes('') ? undefined : PHRASES.get(words.join(''));
    if (found !== undefined) return { found, end };
  }
  return undefined;
}

/** `text` is what is left to search for, which may be nothing. */
export function readQuery(q: string): { text: string; filters: QueryFilter[] } {
  const words = q.split(/\s+/).filter(Boolean);
  const keys = words.map((word) => fold(word).replace(/[^\p{L}\d]/gu, ''));
  const kept: string[] = [];
  const filters: QueryFilter[] = [];
  for (let at = 0; at < words.length;) {
    const isNegated = keys[at - 1] === 'non' || keys[at - 1] === 'not';
    const { found, end = at + 1 } = (isNegated ? undefined : phraseAt(keys, at)) ?? {};
    const typed = words.slice(at, end).join(' ');
    if (found === undefined) kept.push(typed);
    if (found) {
      const queryWithout = [...words.slice(0, at), ...words.slice(end)].join(' ');
      filters.push({ ...found, words: typed, queryWithout });
    }
    at = end;
  }
  const text = kept.join(' ').replace(OPENING, '').replace(LEADING_QUANTITY, '').replace(TIMES, '');
  return { text, filters };
}

/** Adds what the query's words ask for to a search. A sort that the customer chose stays. */
export function applyQueryFilters<Search extends StoreFilters & { sort?: Sort }>(
  search: Search,
  found: QueryFilter[],
) {
  const sort = (search.sort ?? 'best') === 'best' && found.find(({ filter }) => filter === 'sort');
  const queryFilters = found.filter((each) => each.filter !== 'sort' || each === sort);
  const asked = Object.fromEntries(queryFilters.map(({ filter, value }) => [filter, value]));
  const applied: Search = { ...search, ...asked, ...(search.diet && { diet: search.diet }) };
  return { search: applied, queryFilters };
}
