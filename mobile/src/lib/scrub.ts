const HIDDEN = '[hidden]';

const PRIVATE_KEYS =
  /^(lat|lng|latitude|longitude|token|authorization|cookies?|verifier|query_string|http\.(query|fragment)|q|query|postalCode|phone)$/i;

const PRIVATE_TEXT: [RegExp, string][] = [
  // A query string carries positions, postal codes, search text and sign-in codes.
  [/([\w/])[?#][^\s"']*=[^\s"']*/g, '$1'],
  [/Bearer\s+\S+/gi, HIDDEN],
  // A session token or a verifier. Event ids and file hashes are shorter.
  [/[\w-]{43,}/g, HIDDEN],
  [/-?\b\d{1,3}\.\d{4,}\b(?![.Z])/g, HIDDEN],
];

const scrubText = (text: string) =>
  PRIVATE_TEXT.reduce((rest, [pattern, replacement]) => rest.replace(pattern, replacement), text);

/** A copy of a crash report without coordinates, queries or tokens, however deep they lie. */
export function scrub<Value>(value: Value): Value {
  if (typeof value === 'string') return scrubText(value) as Value;
  if (Array.isArray(value)) return value.map(scrub) as Value;
  if (value?.constructor !== Object) return value;
  const entries = Object.entries(value as object).map(([key, inner]: [string, unknown]) => [
    key,
    PRIVATE_KEYS.test(key) ? HIDDEN : scrub(inner),
  ]);
  return Object.fromEntries(entries) as Value;
}
