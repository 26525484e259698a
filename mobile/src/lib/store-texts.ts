import {
  DAY,
  type ListedStore,
  type ShoppingMode,
  type Store,
  takesPreorders,
} from '@home-delivery/core';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { now } from './clock';
import { dayNumber, type Format } from './format';
import { joinFacts } from './join-facts';

const WORDS: Partial<Record<string, string>> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'holidays',
  SH: 'school holidays',
  off: 'closed',
};

/** OpenStreetMap's "Mo-Fr 08:00-20:00; Su off" as "Mon–Fri 08:00–20:00 · Sun closed". */
export function hoursText(hours: string) {
  if (hours.trim() === '24/7') return 'Open all day, every day';
  const rules = hours
    .replace(/[A-Za-z]+/g, (word) => WORDS[word] ?? word)
    .replace(/-/g, '–')
    .replace(/,\s*/g, ', ')
    .split(';');
  return joinFacts(...rules.map((rule) => rule.trim())) || 'Hours not known';
}

/** "Ramen · Dumplings", or the category of a store without tags. */
export function kindText({ tags, category }: Store) {
  const named = tags.slice(0, 2).map((tag) => tag.charAt(0).toUpperCase() + tag.slice(1));
  return joinFacts(...named) || CATEGORY_LOOKS[category].label;
}

/** The store's closing time, when that is within a day. */
export function closingText(
  { closesAt, timeZone }: Pick<Store, 'closesAt' | 'timeZone'>,
  format: Format,
) {
  return closesAt && Date.parse(closesAt) - now() < DAY ? format.time(closesAt, timeZone) : null;
}

/** "Open until 20:00", "Opens 8:00", "Opens Tomorrow, 8:00" */
export function openingText(
  store: Pick<Store, 'isOpen' | 'opensAt' | 'closesAt' | 'timeZone'>,
  format: Format,
) {
  const { isOpen, opensAt, timeZone } = store;
  if (isOpen) {
    const until = closingText(store, format);
    return until ? `Open until ${until}` : 'Open';
  }
  if (!opensAt) return 'Closed';
  const daysAhead = dayNumber(opensAt, timeZone) - dayNumber(now(), timeZone);
  if (daysAhead > 1) return `Opens ${format.dayAndTime(opensAt, timeZone)}`;
  return `Opens ${daysAhead === 1 ? 'tomorrow ' : ''}${format.time(opensAt, timeZone)}`;
}

/** Whether a closed store takes a pickup for later. Slots reach to the end of tomorrow. */
export const canOrderAhead = (
  store: Parameters<typeof takesPreorders>[0] & Pick<Store, 'timeZone'>,
) =>
  takesPreorders(store) &&
  dayNumber(store.opensAt ?? 0, store.timeZone) - dayNumber(now(), store.timeZone) <= 1;

export const feeText = (feeMinor: number, format: Format) =>
  feeMinor === 0 ? 'No fee' : `${format.money(feeMinor)} fee`;

/** "25 min · $2.50 fee", or "Ready in 10 min" for a store that the customer would go to. */
export function arrivalText(store: ListedStore, isPickup: boolean, format: Format) {
  if (store.etaMinutes === null) return 'Closed';
  if (isPickup || store.deliveryFeeMinor === null) return `Ready in ${store.prepMinutes} min`;
  return joinFacts(`${store.etaMinutes} min`, feeText(store.deliveryFeeMinor, format));
}

/** Warns of a store that can't deliver here, or that would deliver to someone shopping for takeaway. */
export function otherModeText({ delivers, offersTakeaway }: ListedStore, mode: ShoppingMode) {
  if (!delivers) return 'Takeaway only';
  return mode === 'takeaway' && !offersTakeaway ? 'Delivery only' : null;
}

export const orderedText = (count: number) =>
  count === 1 ? 'Ordered once' : `Ordered ${count} times`;

/** "Ordered 3 times · last on Sat, Jan 2" */
export function historyText(
  history: NonNullable<ListedStore['history']>,
  zone: string,
  format: Format,
) {
  const day = format.day(history.lastOrderedAt, zone);
  const isRecent = dayNumber(now(), zone) - dayNumber(history.lastOrderedAt, zone) <= 1;
  const when = isRecent ? day.toLowerCase() : `on ${day}`;
  return joinFacts(orderedText(history.orderCount), history.orderCount > 1 ? `last ${when}` : when);
}
