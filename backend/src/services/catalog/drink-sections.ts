import { fold } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import { isA } from '../vocabulary/kinds';
import { kindOfProduct } from '../vocabulary/recognise';
import { Vocabulary } from '../vocabulary/vocabulary';

/* Words are written as `fold` leaves them: in lower case, without accents. */

const anyOf = (...lists: string[]) => `(?:${lists.join(' ').split(' ').join('|')})`;

const DRINK_WORD = anyOf(
  // English
  'alcohol alcoholic alcopops? booze liquors? liqueurs? spirits beers? ales? lagers? stouts? ipas?',
  'pilsners? ciders? perry mead wines? winery champagnes? prosecco cava sherry sherries vermouths?',
  'whiske?ys? whiskies bourbons? scotch vodkas? gins? rums? tequilas? mezcal brandy brandies',
  'cognacs? schnapp?s sake soju aperitifs? digestifs? cocktails sangria bws armagnacs? calvados',
  // German and Dutch
  'alkohol alkoholische?s? spirituosen biere?n? weine? sekt likore? alcoholische wijn(?:en)?',
  'likeur(?:en)? gedistilleerd gedestilleerde jenever slijterij champagner wodkas?',
  // French, Spanish, Portuguese and Italian
  'alcools? alcoolise(?:e?s)? vins? cidres? spiritueux rhums? alcoholes alcoholicas? cervezas?',
  'vinos? licor(?:es)? sidras? ron(?:es)? ginebras? destilad[oa]s champan alcoolicas? cervejas? vinhos?',
  '(?:super)?alcolic(?:i|he) birr[ae] vini liquori spumanti distillati grapp[ae]',
  // Nordic languages and Polish
  'alkoholi(?:t|juomat)? olut oluet viinit? viinat? siiderit? lonkerot? likoorit? vakevat viskit?',
  'samppanjat? rommit? votkat? alkoholdrycker viner sprit alkohole piw[ao] win[ao] wodk[ai]',
  // Greek and Russian
  'κρασια? μπυρ(?:α|εσ) αλκοολουχα алкоголь алкогольные пиво вин[оа] водка',
);

/** Languages that join words name the drink last, as in Rotwein and punaviinit. */
const JOINED_DRINK =
  '\\p{L}+(?:(?<!sch)weine?|bier(?:e|en)?|wijn(?:en)?|viinit?|oluet|olut|siiderit?)' +
  '|(?:rod|vit|hvit|hvid|rose|stark|dessert)vin(?:er|e)?|(?:stark|folk|mellan)ol';

/** In scripts without spaces. */
const UNSPACED_DRINK =
  /酒(?![精杯器粕])|びーる|わいん|ういすきー|あるこーる|焼酎|주류|맥주|소주|와인/u;

const DRINK = new RegExp(
  `(?:^| )(?:${DRINK_WORD}|${JOINED_DRINK}|hard seltzers?|sterke drank|eaux? de vie|off licen[cs]e)(?= |$)`,
  'u',
);

const WITHOUT_ALCOHOL = new RegExp(
  '(?:alcohol|alkohol) ?(?:free|frei|vrij|fri)|alkoholit|analcolic|bezalkohol|безалкогол|' +
    '(?:non?|zero|ohne|zonder|sans|sin|sem|senza|utan|uden|uten) al[ck]o|(?:^| )0 0(?: |$)|' +
    'のんあるこーる|无酒精|無酒精|무알코올',
  'u',
);

/** Soft drinks, foods and other goods that are named after a drink. */
const NAMESAKE = new RegExp(
  `(?:^| )(?:${anyOf('ginger root birch')} ${anyOf('beers? ales?')}|ingwerbier|malzbier|gemberbier(?:en)?|cooking wines?|` +
    `inkivaari(?:olut|oluet)|${anyOf('rubbing isopropyl surgical white methylated')} \\p{L}+(?<=alcohol|spirits)|` +
    `${anyOf('fruit juice tomato prawn shrimp seafood virgin')} cocktails?|vinagres? de \\p{L}+|vinaigres? de \\p{L}+|` +
    `\\p{L}+ ${anyOf(
      'gums? vinegars? glass(?:es)? glassware accessories openers? racks? mixers? mix(?:es)? snacks?',
      'sauces? sausages? bratwursts? spreads? jams? butter beef batter(?:ed)? cakes? chocolates? eggs? bonnets? tape wipes? swabs? pads? gels? tests?',
    )})(?= |$)`,
  'gu',
);

/** The kinds of goods that a section lists, as in "Beer, wine & mixers". */
const BETWEEN_KINDS = /[,;/&+|>、・]| (?:and|und|en|et|y|e|ja|och|og|i) /;

/** "Alcohol-free beer & wine" says it of the wine too. */
const ALL_WITHOUT_ALCOHOL = /^(?:alcohol.free|non.alcoholic|alkoholfrei\w*|alkoholittomat) \p{L}/u;

/** "Öl" is beer in Swedish and oil in German, so it is beer unless the words beside it say oil. */
const NORDIC_BEER = /(?<!\p{L})[öø]l(?!\p{L})/giu;
const BESIDE_OIL = /essig|fett|gewürz|sauce|soße|butter|oliven| und /i;

const wordsOf = (folded: string) => folded.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();

function namesDrinks(kind: string) {
  const words = wordsOf(kind);
  if (WITHOUT_ALCOHOL.test(words)) return false;
  return DRINK.test(words.replace(NAMESAKE, ' ')) || UNSPACED_DRINK.test(words);
}

const verdicts = new LRUCache<string, boolean>({
  max: 10_000,
  memoMethod(section) {
    const folded = fold(BESIDE_OIL.test(section) ? section : section.replace(NORDIC_BEER, 'beer'));
    return !ALL_WITHOUT_ALCOHOL.test(folded) && folded.split(BETWEEN_KINDS).some(namesDrinks);
  },
});

/** Whether a section's name says that it holds alcoholic drinks, if only among other things. */
export const isDrinkSection = (section: string) => verdicts.memo(section);

const vocabularies = new LRUCache<string, Vocabulary>({
  max: 10,
  memoMethod: (country) => new Vocabulary(country),
});

/** Sections that say nothing of whether a product is alcohol, such as "Other" and "Drinks". */
const VAGUE_SECTION = new RegExp(
  `^${anyOf(
    'others? misc(?:ellaneous)? general uncategori[sz]ed muut ovrigt overig sonstiges',
    'drinks? beverages? juomat dryck(?:er)? dranken getranke boissons bebidas bevande',
  )}$`,
);

function isDrinkName(name: string, country: string) {
  const vocabulary = vocabularies.memo(country);
  const kind = kindOfProduct(vocabulary, { name, section: '' });
  if (!kind || !vocabulary.ofCategory('alcohol').some((each) => isA(kind, each))) return false;
  const words = wordsOf(fold(name));
  return !WITHOUT_ALCOHOL.test(words) && words.search(NAMESAKE) < 0;
}

const vagueness = new LRUCache<string, boolean>({
  max: 10_000,
  memoMethod: (section) => VAGUE_SECTION.test(fold(section)),
});

/** What says that a product is alcohol: its section or, where that says nothing, its name. */
export function signOfAlcohol(
  { name, section }: { name?: string; section?: string },
  country: string,
) {
  if (section === undefined) return undefined;
  if (isDrinkSection(section)) return 'section';
  return name && vagueness.memo(section) && isDrinkName(name, country) ? 'name' : undefined;
}
