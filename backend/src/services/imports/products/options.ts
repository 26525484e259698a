import { fold, type MoneyReader, type ProductOption } from '@home-delivery/core';
import { sha256 } from '../../../lib/ids';
import type { Cells } from '../cells';
import { quoted } from '../mistakes';

interface GivenChoice {
  name: string;
  priceMinor?: number;
  inStock?: boolean;
}

const idOf = (...names: string[]) => sha256(fold(names.join('\n'))).slice(0, 12);

/** Its ids come from the names, so that carts still hold after the next import. */
export const namedOption = (
  name: string,
  choices: GivenChoice[],
  { min, max } = { min: 1, max: 1 },
): ProductOption => ({
  id: idOf(name),
  name,
  min,
  max,
  choices: choices.map((choice) => ({
    id: idOf(name, choice.name),
    name: choice.name,
    priceMinor: choice.priceMinor ?? 0,
    inStock: choice.inStock ?? true,
  })),
});

const BETWEEN_OPTIONS = /[\r\n|]|;(?=[^;,:]*:)/;
const OPTION = /^([^:()]+?) *(?:\((?:(\d+) *[-–] *)?(\d+|any|optional)\))? *: *([^:]+)$/i;
/** A comma between digits is a decimal mark. */
const BETWEEN_CHOICES = /;|(?<!\d),|,(?!\d)/;
const CHOICE = /^(.+?)(?: *\(?\+ *(\S{0,3} ?\d[^+()]*)\)?)?( *\(sold out\))?$/i;
const ENDS_AS_PRICE = /\d[.,]\d\d?\)?$|\p{Sc}|=| [-−] ?\d+$/u;

const EXAMPLE = '"Size: Small, Large +2.00 | Extras (0-2): Cheese +1.00, Olives"';

const partsOf = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

export function readOptions(cells: Cells<'options'>, readPrice: MoneyReader) {
  const text = cells.text('options');
  if (text === undefined) return undefined;
  if (text.toLowerCase() === 'none') return [];
  const refuse = (part: string, cause: string) =>
    cells.refuse('options', `can't be read: ${quoted(part)} ${cause}. Write it like ${EXAMPLE}`);

  function readChoice(part: string) {
    const [, name = part, price, soldOut] = CHOICE.exec(part) ?? [];
    if (!price && ENDS_AS_PRICE.test(name)) refuse(part, 'needs a + before what it adds');
    const reading = price ? readPrice(price.trim(), cells.decimalMark) : 0;
    if (typeof reading === 'string') return refuse(price ?? '', reading);
    return { name, priceMinor: reading, inStock: !soldOut };
  }

  return partsOf(text, BETWEEN_OPTIONS).map((part) => {
    const [, name, least, most = '1', list] = OPTION.exec(part) ?? [];
    if (!name || !list) return refuse(part, 'is not a name, a colon and choices');
    const choices = partsOf(list, BETWEEN_CHOICES).map(readChoice);
    const max = /^any$/i.test(most) ? choices.length : /^optional$/i.test(most) ? 1 : Number(most);
    return namedOption(name, choices, { min: Number(least ?? most) || 0, max });
  });
}
