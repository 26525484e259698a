import {
  type CountryCode,
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** "+1 202 555 0123" for a stored number. */
export const showPhone = (e164: string) =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

/** Lays digits out as the country writes them. Anything with words in it is left as it is. */
const tidyPhone = (typed: string, country: string) =>
  (/^[\d\s()+.-]+$/.test(typed) && formatIncompletePhoneNumber(typed, country as CountryCode)) ||
  typed;

/**
 * Tidies only what is typed or pasted at the end. Tidying after a deletion would put a deleted
 * bracket straight back, and after an edit in the middle it would move the caret.
 */
export const phoneAsTyped = (before: string, typed: string, country: string) =>
  typed.startsWith(before) ? tidyPhone(typed, country) : typed;
