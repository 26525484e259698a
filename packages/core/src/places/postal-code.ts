/** A code without what people vary: case, spaces, hyphens and full-width digits. */
export const postalCodeKey = (code: string) =>
  code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

/** Where GeoNames lists only a part of each code: a whole code, and the part that it has. */
const LISTED_PART: Partial<Record<string, readonly [whole: RegExp, part: string]>> = {
  AR: [/^[A-Z](\d{4})(?:[A-Z]{3})?$/, '$1'],
  BR: [/^(\d{5})(?:\d{3})?$/, '$1000'],
  CA: [/^([A-Z]\d[A-Z])\d[A-Z]\d$/, '$1'],
  CL: [/^(\d{3})\d{4}$/, '$10000'],
  GB: [/^([A-Z]{1,2}\d[A-Z\d]?)\d[A-Z]{2}$/, '$1'],
  IE: [/^([A-Z]\d[\dW])[A-Z\d]{4}$/, '$1'],
  MT: [/^([A-Z]{3})\d{4}$/, '$1'],
  NL: [/^(\d{4})[A-Z]{2}$/, '$1'],
  US: [/^(\d{5})\d{4}$/, '$1'],
};

/** The letters that some countries' post puts before a code, where they are not the ISO ones. */
const POSTAL_PREFIX: Partial<Record<string, string>> = {
  AT: 'A',
  BE: 'B',
  DE: 'D',
  FI: 'FIN',
  FR: 'F',
  IT: 'I',
  LU: 'L',
  NO: 'N',
  SE: 'S',
};

/** The keys under which a typed code may be listed, the most exact first. */
export function postalCodeKeys(code: string, country: string): string[] {
  const key = postalCodeKey(code);
  if (!key) return [];
  const prefixes = [country, POSTAL_PREFIX[country] ?? country];
  const letters = /^[A-Z]+(?=\d{3})/.exec(key)?.[0] ?? '';
  const bare = prefixes.includes(letters) ? key.slice(letters.length) : key;
  const listedPart = LISTED_PART[country];
  return [
    ...new Set([
      key,
      bare,
      ...prefixes.map((prefix) => prefix + bare),
      listedPart ? bare.replace(...listedPart) : bare,
    ]),
  ];
}
