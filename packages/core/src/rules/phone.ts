// Imported as `@home-delivery/core/phone`, so that the app loads the numbering plans on demand.
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { cleanCode } from './pasted-text';

/** E.164 for a number as people type or paste it, national or international. Null if it is none. */
export function toE164(typed: string, country: string): string | null {
  // "00" is how most of the world writes "+", also where the region dials out another way.
  const parsed = parsePhoneNumberFromString(
    cleanCode(typed).replace(/^00(?!11)/, '+'),
    country as CountryCode,
  );
  return parsed?.isValid() ? parsed.number : null;
}

export const INVALID_PHONE = 'Enter a valid phone number';
