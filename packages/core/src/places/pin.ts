import type { AddressCopy, AddressSuggestion, PinSource } from '../api/places';
import { distanceKm, type Point } from '../rules/geo';
import { fold } from '../search';
import { isCoarse, isSamePostalCode, strayDistanceKm } from './addresses';

export type AddressText = Pick<AddressCopy, 'line' | 'postalCode' | 'city'>;

/** A pin in a form, with what it takes to tell whether it still belongs to the text. */
export interface Pin extends Point {
  /** Null for an earlier address that did not say. */
  source: PinSource | null;
  /** Of a GPS fix. */
  accuracyM?: number;
  /** The text at the time. A part that was blank agrees with whatever is typed later. */
  placedFor: AddressText;
  /** Where it was before any nudges. */
  placedAt: Point;
}

/** Two pins this close may mean the same building. */
const SAME_BLOCK_KM = 0.15;

const wordsIn = (text: string) =>
  fold(text)
    .split(/[\s.,#'’/-]+/)
    .filter(Boolean);

export const isSameWording = (a: string, b: string) => wordsIn(a).join('') === wordsIn(b).join('');

/** Which parts of the text are no longer those that the pin was placed for. */
export function changesSince({ placedFor }: Pin, text: AddressText, country: string) {
  const { line, postalCode, city } = placedFor;
  return {
    line: line !== '' && !isSameWording(line, text.line),
    postalCode: postalCode !== '' && !isSamePostalCode(postalCode, text.postalCode, country),
    city: city !== '' && !isSameWording(city, text.city),
  };
}

/**
 * The pin after the customer has moved the map. A nudge may be a slip while scrolling, so it
 * neither confirms a code's middle nor ties the pin to a new text.
 */
export function movedByHand(pin: Pin | null, to: Point, text: AddressText): Pin {
  if (!pin || distanceKm(pin.placedAt, to) > SAME_BLOCK_KM)
    return { ...to, source: 'hand', placedFor: text, placedAt: to };
  const { source, placedFor, placedAt } = pin;
  return { ...to, source: source === 'postal_code' ? source : 'hand', placedFor, placedAt };
}

export type PinDoubt =
  | { reason: 'postal_code' | 'street' | 'rough_fix' | 'text_changed' }
  | { reason: 'far_from_code' | 'far_from_door'; km: number };

interface Known {
  country: string;
  placesOfCode?: Point[];
  /** The imported door that the text names. */
  door?: Point;
}

/** Why the customer must look at the pin before it is saved, or null when it can be trusted. */
export function pinDoubt(pin: Pin, text: AddressText, known: Known): PinDoubt | null {
  const { country, placesOfCode = [], door } = known;
  const { source, accuracyM = 0 } = pin;
  const hasChanged = Object.values(changesSince(pin, text, country)).includes(true);
  // A door's own code is right however far it is from that code's middle.
  const strayKm = source === 'door' && !hasChanged ? null : strayDistanceKm(pin, placesOfCode);
  if (strayKm !== null) return { reason: 'far_from_code', km: strayKm };
  if (hasChanged) return { reason: 'text_changed' };
  if (source === 'postal_code' || source === 'street') return { reason: source };
  if (isCoarse({ ...pin, accuracyM })) return { reason: 'rough_fix' };
  const km = door ? distanceKm(pin, door) : 0;
  return km > SAME_BLOCK_KM ? { reason: 'far_from_door', km } : null;
}

/** Writes out the word that ends a street's name, as "St" for "Street". */
function spelledAs(street: string, text: string) {
  const [, ...laterWords] = wordsIn(street).filter((word) => !/\d/.test(word));
  const last = laterWords.at(-1) ?? '';
  const isShortForm = (word: string) =>
    /^[a-z]{2,4}$/.test(word) && new RegExp(`^${word.split('').join('.*')}`).test(last);
  return wordsIn(text)
    .map((word) => (isShortForm(word) ? last : word))
    .join(' ');
}

/**
 * The suggestion that a text means when the customer has chosen none. It is certain only if the
 * text spells it out, says nothing against it, and fits no other place as well.
 */
export function intendedAddress(
  typed: AddressText,
  [best, ...others]: AddressSuggestion[],
  pin: Point | null,
  country: string,
) {
  if (!best || !/\d/.test(best.line)) return null;
  const covers = (whole: string, part: string) =>
    part !== '' && wordsIn(part).every((word) => wordsIn(whole).includes(word));
  const everything = `${typed.line} ${typed.postalCode} ${typed.city}`;
  const isTownNamed = ({ postalCode, city }: AddressSuggestion) =>
    covers(everything, postalCode) || covers(everything, city);
  const isFar = pin ? strayDistanceKm(pin, [best]) !== null : typed.city !== '';
  if (isFar && !isTownNamed(best)) return null;

  const [street = ''] = typed.line.split(',');
  const isSpelledOut =
    covers(spelledAs(best.line, typed.line), best.line) &&
    covers(
      `${best.line} ${best.unit} ${best.postalCode} ${best.city}`,
      spelledAs(best.line, street),
    );
  const hasOtherCode =
    typed.postalCode !== '' &&
    best.postalCode !== '' &&
    !isSamePostalCode(typed.postalCode, best.postalCode, country);
  const hasNamesake = others.some(
    (other) =>
      other.line === best.line &&
      other.precision === best.precision &&
      distanceKm(other, best) > SAME_BLOCK_KM &&
      (isTownNamed(other) || !isTownNamed(best)),
  );
  return { suggestion: best, isCertain: isSpelledOut && !hasOtherCode && !hasNamesake };
}
