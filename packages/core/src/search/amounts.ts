/* Amounts as lists and product names write them: in English, Finnish, Swedish, Dutch and German. */

/** Each part multiplies the next: "2 × 6 cans of 330 ml". */
export interface Amount {
  /** A number with no unit, which may count packs or what is in them: "2 milk", "12 eggs". */
  count?: number;
  packs?: number;
  /** Cans, rolls and the like, of which one pack may hold several. */
  pieces?: number;
  /** In grams or millilitres, which are near enough the same for groceries. */
  size?: number;
}

const byWord = <Value>(groups: [Value, string][]) =>
  new Map(
    groups.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)),
  );

const NUMBER_WORDS = byWord([
  [1, 'one yksi ett een één ein eine einen'],
  [2, 'two couple pair kaksi pari två twee zwei'],
  [3, 'three few several kolme tre drie drei'],
  [4, 'four neljä fyra vier'],
  [5, 'five viisi fem vijf fünf'],
  [6, 'six kuusi sex zes sechs'],
  [7, 'seven seitsemän sju zeven sieben'],
  [8, 'eight kahdeksan åtta acht'],
  [9, 'nine yhdeksän nio negen neun'],
  [10, 'ten kymmenen tio tien zehn'],
  [12, 'twelve tolv twaalf zwölf'],
  [0.5, 'half puoli halv halvt halve halbe halbes halber'],
  [0.25, 'quarter'],
]);

const SIZES = byWord([
  [1, 'g gr gm gms gram grams gramme grammes gramma grammaa gramm ml millilitres milliliters'],
  [
    1000,
    'kg kgs kilo kilos kiloa kilogram kilograms l lt ltr litre litres liter liters litra litraa',
  ],
  [10, 'cl'],
  [100, 'dl desi desiä hg hekto'],
  [453.6, 'lb lbs pound pounds'],
  [500, 'pond pfund'],
  [28.35, 'oz ounce ounces'],
  [29.57, 'floz fz'],
  [473, 'pint pints pt'],
  [946, 'quart quarts qt'],
  [3785, 'gallon gallons gal'],
]);

/** A `portion` is a recipe's measure, for which one pack is enough. */
const UNITS = byWord<'packs' | 'pieces' | 'count' | 'dozen' | 'portion'>([
  ['packs', 'pack packs packet packets package packages pkg pkgs pkt pkts pk bag bags box boxes'],
  ['packs', 'bunch bunches loaf loaves punnet punnets tray trays case cases crate crates net nets'],
  ['packs', 'jar jars tub tubs block blocks tube tubes container containers head heads bulb bulbs'],
  ['packs', 'paketti pakettia pussi pussia pss ps rasia rasiaa nippu nippua purkki purkkia prk'],
  [
    'packs',
    'paket förp förpackning påse påsar knippe pak pakje pakjes pakken zak zakje zakken bos',
  ],
  ['packs', 'doos packung packungen päckchen pck beutel tüte tüten bund glas gläser becher kasten'],
  [
    'pieces',
    'can cans tin tins bottle bottles btl btls carton cartons jug jugs pot pots roll rolls',
  ],
  ['pieces', 'bar bars ct count pullo pulloa plo tölkki tölkkiä tlk rulla rullaa rll burk burkar'],
  ['pieces', 'flaska flaskor rullar blik blikje blikjes blikken fles flessen rollen dose dosen'],
  ['pieces', 'flasche flaschen'],
  ['count', 'pc pcs piece pieces kpl kappaletta st styck stycken stuk stuks stk stück'],
  ['dozen', 'dozen dozens doz tusina tusinaa dussin dozijn dutzend'],
  ['portion', 'cup cups tablespoon tablespoons tbsp tbs teaspoon teaspoons tsp pinch pinches dash'],
  [
    'portion',
    'dashes splash handful handfuls clove cloves sprig sprigs slice slices rasher rashers',
  ],
  [
    'portion',
    'stalk stalks rib ribs stick sticks drop drops knob sheet sheets strip strips ear ears',
  ],
  ['portion', 'rkl tl ripaus kynttä msk tsk krm nypa klyftor el snufje teentjes prise zehen'],
]);

const isUnit = (word: string) => SIZES.has(word) || UNITS.has(word);
const anyOf = (words: Iterable<string>) => [...words].sort((a, b) => b.length - a.length).join('|');

const FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅓': '1/3',
  '⅔': '2/3',
};
const WORD_END = "(?![\\p{L}'’%])";
const DIGITS = '\\d+ \\d/\\d+|\\d/\\d(?!\\d)|\\d+(?:[.,]\\d+)*|\\.\\d+';
const UNIT = `(?:fl(?:uid)?\\.? ?(?:oz|ounces?)|${anyOf([...SIZES.keys(), ...UNITS.keys()])})${WORD_END}`;
/** "2 large heads" */
const UNIT_SIZE = '(?:(?:large|small|medium|big|little|heaped|heaping|level|generous) )?';
/** Of a range such as "2-3", the larger number counts. */
const NUMBER = `(?:\\d+(?: ?[-–] ?| to | or )(?=\\d))?(${DIGITS}|(?:${anyOf(NUMBER_WORDS.keys())})${WORD_END})`;
const START = '(?<![\\p{L}\\d.])';

const NUMBER_AND_UNIT = new RegExp(
  `${START}(?:an? )?${NUMBER}(?: of)?(?: an?(?= ))?[ -]?${UNIT_SIZE}(${UNIT})\\.?(?: of\\b)?`,
  'giu',
);
const UNIT_OF_NUMBER = new RegExp(`${START}(${UNIT}) of (\\d+)(?![.,]?\\d| ?(?:%|${UNIT}))`, 'giu');
const TIMES = new RegExp(
  `${START}(\\d+) ?([x×*])(?!\\p{L})|(?<!\\p{L})([x×*]) ?(\\d+)(?![\\d.,]\\d| ?${UNIT})`,
  'giu',
);
const LEADING_NUMBER = new RegExp(
  `^(?:an? )?(?!0\\d)${NUMBER} (?:of |an? )?(?=[(\\p{L}])(?!mg|mcg|iu\\b|percent|in 1)`,
  'iu',
);
/** "bottle of wine" and "a dozen eggs", but not "can opener". */
const LEADING_UNIT = new RegExp(`^(an? |en )?${UNIT_SIZE}(${UNIT})( of)? (?=\\p{L})`, 'iu');
const TRAILING_NUMBER =
  /(?<!\b(?:size|no|nr|spf|stage|omega|type|factor|koko|maat))[ ,:(]+([1-9]\d?)\)?$/i;
/** Units that start no product's name, so they need no number or "of". */
const LONE_UNIT =
  /^(dozen|pinch|dash|bunch|handful|kilo|litra|liter|tusina|pussi|purkki|pullo|paketti|paket|pak)$/;

function valueOf(text: string): number {
  const named = NUMBER_WORDS.get(text.toLowerCase());
  if (named) return named;
  const [, whole = 0, above, below] = /^(?:(\d+) )?(\d)\/(\d+)$/.exec(text) ?? [];
  if (above) return Number(whole) + Number(above) / (Number(below) || 1);
  return parseFloat(text.replace(/^([1-9]\d*),(\d00)$/, '$1$2').replace(',', '.'));
}

/** "2 pack" is two packs, and "6 pack" or "2pk" one pack of so many. */
const MULTIPACK =
  /\b(\d+|four|six|twelve)(?:[ -]?pk|-packs?)\b|\b([4-9]|\d\d+|four|six|twelve) ?pack\b/gi;

function add(amount: Amount, value: number, written: string) {
  const unit = written.toLowerCase().replace(/^fl(uid)?\.? ?o.*/, 'floz');
  const size = SIZES.get(unit);
  const type = UNITS.get(unit);
  if (size) amount.size ??= value * size;
  else if (type === 'dozen') amount.count = 12 * value;
  else if (type === 'portion') amount.packs ??= 1;
  else if (type) amount[type] ??= value;
}

const tidy = (text: string) =>
  text
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Takes out each number that has a unit or a multiplication sign, wherever it stands. */
function takeMarked(text: string, amount: Amount) {
  const take = (value: string, unit: string) => {
    add(amount, valueOf(value), unit);
    return ' ';
  };
  return text
    .replace(/[½¼¾⅓⅔]/g, (sign) => ` ${FRACTIONS[sign]}`)
    .replace(/\s+/g, ' ')
    .replace(TIMES, (_, before?: string, sign?: string, otherSign?: string, after?: string) => {
      // "milk x2" is two packs, and "eggs x12" twelve eggs. The app itself writes "×" for packs.
      const value = Number(before ?? after);
      const isPacks = (sign ?? otherSign) === '×' || value <= 3;
      amount[isPacks && !amount.packs ? 'packs' : 'count'] = value;
      return ' ';
    })
    .replace(MULTIPACK, (_, joined?: string, apart?: string) => `${joined ?? apart} ct`)
    .replace(UNIT_OF_NUMBER, (_, __, value: string) => take(value, 'ct'))
    .replace(NUMBER_AND_UNIT, (whole, value: string, unit: string, at: number, all: string) =>
      // In "6 rolls" and "4 cloves", the unit is the thing.
      at === 0 && whole.length === all.length && !SIZES.has(unit) ? whole : take(value, unit),
    );
}

/** The amount that a line of a list asks for, and the line without it. */
export function takeAmount(line: string): { amount: Amount; rest: string } {
  const amount: Amount = {};
  const marked = tidy(takeMarked(line, amount));
  let rest = marked;
  const number = LEADING_NUMBER.exec(rest) ?? TRAILING_NUMBER.exec(rest);
  if (number?.[1]) {
    rest = rest.replace(number[0], '');
    // "2 15-ounce cans"
    amount[(amount.size ?? amount.pieces) ? 'packs' : 'count'] ??= valueOf(number[1]);
  }
  const [lead = '', article, written = '', of] = LEADING_UNIT.exec(rest) ?? [];
  const unit = written.toLowerCase();
  if (isUnit(unit) && (of ?? article ?? (amount.size !== undefined || LONE_UNIT.test(unit)))) {
    add(amount, 1, unit);
    rest = rest.slice(lead.length);
  }
  return { amount, rest };
}

/** Whether the text is nothing but an amount, like the end of "Lager, 6 cans". */
export const isAmount = (text: string) =>
  /\d/.test(text) &&
  !/\p{L}/u.test(takeMarked(`- ${text}`, {}).replace(/\d ?(mg|mcg|iu|tablets)\b|each/gi, ''));

export interface Pack {
  pieces: number | undefined;
  /** Of the whole pack. */
  size: number | undefined;
}

const CONTENTS =
  /\b(\d+) (?:(?:large|medium|small|free.range) )?(?:eggs|tablets|capsules|nappies|diapers|wipes|(?:tea ?)?bags|pods|rashers|slices|sausages|munaa|ägg|eieren|eier)\b/i;
const LEADING_WORD = /^(two|three|four|six)(?=,|$)/i;

/** What one pack holds, by a product's name or description. */
export function packOf(text: string): Pack {
  const amount: Amount = {};
  takeMarked(`- ${text}`, amount);
  const counted = (CONTENTS.exec(text) ?? LEADING_WORD.exec(text))?.[1];
  const pieces = amount.pieces ?? amount.count ?? amount.packs ?? (counted ? valueOf(counted) : 0);
  // "6 x 330 ml" and "6 cans" give the size of each, and "24 oz/6 ct" that of all.
  const isOfEach = /\d ?[x×] ?\d|\d[ -]?(pk|pack|cans|bottles)\b|\beach\b/i.test(text);
  const isSingle = /\beach$|\bsingle\b|\bloose\b/i.test(text);
  return {
    pieces: pieces > 1 ? pieces : isSingle ? 1 : undefined,
    size: amount.size ? amount.size * ((isOfEach && pieces) || 1) : undefined,
  };
}
