import { type Amount, isAmount, takeAmount } from './amounts';
import { fold } from './text';

/* Shopping lists as people write them: with bullets, headings, amounts and remarks. */

/** Commas of several scripts and semicolons, but not the comma of "1,5 l" or one in brackets. */
const SEPARATOR = /(?:[;，、،]|,(?!\d)|(?<=\D),)(?![^()]{0,80}\))/;
const BULLET =
  /^(?:[\s*•·▪◦‣○●□☐☑☒✓✔✅⬜>+–—-]|\uFE0F|\[[ x]?\]|\( ?\)|\d{1,2}[.)](?!\d)|[a-z]\) )+/iu;
const HEADING =
  /^#|:$|^(?:(?:my |weekly )?(?:shopping|grocery)(?: list)?|to buy|ostoslista|kauppalista|inköpslista|boodschappen(?:lijst)?|einkaufsliste)$/i;
/** "Dairy: milk", but not "milk: 2 litres". */
const LABEL = /^[^:\d,]+: *(?=.)/;

const setOf = (...lists: string[]) => new Set(lists.join(' ').split(' '));

/** Words that say how a thing is prepared or chosen. A product needn't have them in its name. */
const INCIDENTAL = setOf(
  'chopped diced minced sliced grated shredded crushed peeled seeded cored pitted trimmed halved',
  'quartered cubed beaten melted softened sifted drained rinsed washed toasted squeezed mashed',
  'thawed divided packed finely coarsely roughly thinly lightly freshly very extra fresh ripe firm',
  'cold chilled warm large medium small big little nice good best quality cheap cheapest plain',
  'normal regular usual ordinary loose leaves leaf clove cloves sprigs stalks bottle bottles can',
  'cans jar carton bag pack bunch head optional urgent maybe please pls thanks more some any the',
  'one ones kind brand a an of and about tuore tuoretta iso isoja pieni kypsia farsk farska stor',
  'scant thin tiny fine sized loosely each',
  'stora verse grote kleine frisch frische grosse',
);
/** Words that narrow the thing before them: "butter, unsalted". */
const VARIETIES = setOf(
  'whole skimmed skim semi salted unsalted sweetened unsweetened smoked unsmoked organic frozen dried',
  'ground tinned canned free range low full fat gluten lactose vegan wholemeal decaf still boneless',
  'skinless seedless mature mild smooth crunchy luomu laktoositon gluteeniton eko bio',
);
export const isIncidental = (word: string) => INCIDENTAL.has(word);
export const isVariety = (word: string) => VARIETIES.has(word);

/** What follows says why, when or how, and not what. "Food for cats" says what. */
const ASIDE =
  /(?:^|\s)(?:for(?! (?:the |my |a )?(?:cat|kitten|dog|pupp|bab))|if|from|unless|only if|to taste|to serve|as needed|at room|cut in(?:to)?|plus|preferably|such as|like|jos|om det|voor|für|för)\b.*/i;
const REFUSED =
  /(?:^|\s)(?:but )?(?:not|no|without|ei|inte|utan|geen|zonder|ohne|nicht) (?:the |any )?(.+)/i;
const OPENING =
  /^(?:(?:please|also|and|i|we|need|want|get|buy|grab|pick up|don['’]?t forget|remember|out of|more|some|about|approx\.?|osta|köp|koop)\s+)+/i;
const ARTICLE = /^(?:an?|the|of) /i;
const REMARK_START = /\s*(?:[,(]|\s[-–—]\s|:\s)\s*/;

/** How it is to be prepared: "peeled and deveined", "soaked in water", but not "baked beans". */
const PREPARATION =
  /^(?:\w+ly )?(?:cut|broken|torn|\w{2,}[^e\W]ed)(?: (?:and|but|in|into|on|of|across|\w+wise)\b.*)?$/i;

const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? [];

/** Whether a part between commas only says more about the part before it. */
function continues(part: string) {
  const said = part.replace(ASIDE, '');
  if (isAmount(said) || PREPARATION.test(said) || /^(?:or|but|not|no|ei|inte|geen) /i.test(said))
    return true;
  const isOnlyWords = !/\p{Extended_Pictographic}/u.test(said);
  return isOnlyWords && wordsOf(said).every((word) => INCIDENTAL.has(word) || VARIETIES.has(word));
}

/** A line without its bullet or label. Nothing is left of a heading. */
function unmarked(line: string) {
  const text = line
    .trim()
    .replace(BULLET, '')
    .replace(/[*_~]+$/, '')
    .trim();
  if (HEADING.test(text)) return '';
  const afterLabel = text.replace(LABEL, '');
  return continues(afterLabel) ? text : afterLabel;
}

function itemsOf(line: string) {
  const items: string[] = [];
  for (const part of unmarked(line).split(SEPARATOR).map(unmarked).filter(Boolean)) {
    items.push(items.length > 0 && continues(part) ? `${items.pop()}, ${part}` : part);
  }
  return items;
}

/** The items of a list in any layout, each once. */
export function splitList(text: string): string[] {
  const items = text.split(/[\n\r]/).flatMap(itemsOf);
  return [...new Map(items.map((item) => [item.toLowerCase(), item])).values()];
}

export interface ListLine {
  /** Without its bullet. Empty for a heading. */
  text: string;
  thing: string;
  /** A remark that may narrow the thing: "oat" in "milk (oat)". */
  detail: string;
  /** The words after "not" or "no". */
  refused: string[];
  amount: Amount;
}

/** "milk no lactose" refuses something, but "no bake cheesecake" is a name. */
const cutRefusal = (part: string, isThing: boolean) => {
  const refusal = REFUSED.exec(part);
  if (!refusal || (isThing && refusal.index === 0)) return { kept: part, refused: [] };
  return { kept: part.slice(0, refusal.index), refused: wordsOf(refusal[1] ?? '') };
};

export function readListLine(written: string): ListLine {
  const text = unmarked(written).replace(/[!?.\s]+$/, '');
  const { amount, rest } = takeAmount(text.replace(OPENING, ''));
  const parts = rest.replace(ARTICLE, '').replaceAll(')', ',').split(REMARK_START);
  // "2 large, ripe tomatoes" names its thing after the comma.
  const start = parts.findIndex((part) => !wordsOf(part).every(isIncidental));
  const said = parts
    .slice(Math.max(0, start))
    .map((part, at) => cutRefusal(part.replace(ASIDE, ''), at === 0));
  const [thing = '', ...details] = said.map(({ kept }) => kept.trim());
  return {
    text,
    thing: thing || text,
    detail: details.join(' ').trim(),
    refused: said.flatMap(({ refused }) => refused).filter((word) => !isIncidental(word)),
    amount,
  };
}
