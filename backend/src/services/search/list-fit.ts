import { clausesOf, GRADE, isNumber, type ListLine, termsOf } from '@home-delivery/core';
import type { Text } from '../search-index/lexicon';
import { isA, type Kind, STRENGTH } from '../vocabulary/kinds';
import { isEnglishWord } from '../vocabulary/language';
import { presentIn } from '../vocabulary/recognise';
import type { Mention, Vocabulary } from '../vocabulary/vocabulary';
import type { Query } from './query';

/** How well a product that matches an item of a list would do for it. The examples are for "chicken". */
export const FIT = {
  /** Chicken stock. It is only offered as a swap. */
  other: 0,
  /** Breaded chicken. */
  doubtful: 1,
  /** Smoked chicken, or Lemon chicken breasts. */
  variant: 2,
  /** Chicken thighs. */
  plain: 3,
  /** The item is the product's whole name. */
  named: 4,
} as const;

const setOf = (...lists: string[]) => new Set(lists.join(' ').split(' '));

/** These make something else of a fresh ingredient. */
const PROCESSED = setOf(
  'dried dehydrated fried pickled candied breaded battered crispy crunchy powder powdered granulated',
  'puree paste flakes bites stuffed mashed hard boiled liquid marinated glazed crystallised syrup',
  'plant vegan vegetarian meatless imitation tots thins teriyaki',
  'kuivattu paistettu keitetty friteerattu leivitetty sailyke sose jauhe torkad torkade stekt kokt',
  'friterad inlagd panerad pulver gedroogd gedroogde gebakken gekookt getrocknet getrocknete',
);
/** These make a variety that few mean unless they say so. */
const UNUSUAL = setOf(
  'frozen canned tinned smoked cooked roasted grilled seasoned spicy diced chopped crushed instant',
  'flavored flavoured mini baby kids light lite diet zero free reduced low nonfat keto vegan plant',
  'mix blend snack pakaste savustettu laktoositon fryst rokt laktosfri diepvries gerookt',
);
/** Nobody who asks for one of these wants it with a flavour. */
const STAPLES = 'milk butter cream water rice flour sugar salt coffee bread wine beer'.split(' ');
/** Naming these is no flavour: "Wheat bread", "Butter, sea salt". */
const BASICS = ['grains', 'salt', 'water', 'health'];
/** An item of this many words that is a product's whole name asks for that product. */
const FULL_NAME_WORDS = 3;

export const spellingOf = (text: string) =>
  termsOf(text)
    .map(({ stem }) => stem)
    .join(' ');

/** Whether the kind is, or is a kind of, any of those with these English names. */
export const isAmong = (kind: Kind | undefined, names: string[]) =>
  [...(kind?.ancestors ?? [])].some(({ name }) => names.includes(name));

/** Whether it is reached through a kind that must be asked for, as cream cheese is from cheese. */
const isSpecialUnder = (kind: Kind, head: Kind) =>
  [...kind.ancestors].some((each) => each.isSpecial && !isA(head, each));

const subjects = new WeakMap<Text, Mention[]>();

/** The things that a name has before any comma or "in": "tuna in water" is only tuna. */
function subjectOf(vocabulary: Vocabulary, name: Text) {
  let mentions = subjects.get(name);
  if (!mentions) {
    const [words = []] = clausesOf(name.text.replace(/ in .*/i, ''));
    mentions = presentIn(vocabulary, words).filter(({ kind }) => kind.type === 'thing');
    subjects.set(name, mentions);
  }
  return mentions;
}

const oppositeOf = (stem: string) => (stem.startsWith('un') ? stem.slice(2) : `un${stem}`);

/** Returns the judge of products for one line, read as this query. */
export function fitJudge(vocabulary: Vocabulary, line: ListLine, query: Query) {
  const { head, words } = query;
  const asked = new Set(words.map(({ stem }) => stem));
  const opposites = termsOf(`${line.thing} ${line.detail}`).map(({ stem }) => oppositeOf(stem));
  const refused = line.refused.map(spellingOf);
  const spellings = [line.text, line.text.replace(/^\d+ × /, ''), line.thing].map(spellingOf);
  const isIngredient = head !== undefined && head.strength < STRENGTH.product;
  const isWantedPlain = isIngredient || isAmong(head, STAPLES);
  const isBrand = words.some(({ text }) => !isEnglishWord(text) && !isNumber(text));

  function isRefused({ words: own }: Text) {
    const isAbsent = (at: number) => own[at - 1]?.text === 'no' || own[at + 1]?.text === 'free';
    return own.some(
      ({ stem }, at) =>
        !asked.has(stem) && (opposites.includes(stem) || (refused.includes(stem) && !isAbsent(at))),
    );
  }

  function fitOfThing(name: Text, kind: Kind | undefined, thing: Kind) {
    const has = (list: Set<string>) =>
      name.words.some(({ text, stem }) => list.has(text) && !asked.has(stem));
    const isFlavour = (each: Kind) =>
      !each.isBroad &&
      !isAmong(each, BASICS) &&
      !(kind && isA(kind, each)) &&
      !query.named.some((named) => isA(each, named.kind) || isA(named.kind, each));
    const subject = subjectOf(vocabulary, name);
    const isDoubtful =
      thing.isGroup ||
      (kind && isSpecialUnder(kind, thing)) ||
      (isIngredient && has(PROCESSED)) ||
      (isWantedPlain && subject.some((each) => isFlavour(each.kind)));
    if (isDoubtful) return FIT.doubtful;
    // A compound that the vocabulary lacks is some unusual sort of the thing.
    const isNamedPlainly = subject.some((each) => !each.modifier && isA(each.kind, thing));
    return isNamedPlainly && !has(UNUSUAL) && !name.things.some(isFlavour)
      ? FIT.plain
      : FIT.variant;
  }

  function judge(name: Text, kind: Kind | undefined, grade: number) {
    if (isRefused(name)) return undefined;
    const stems = name.words.slice(0, name.length).map(({ stem }) => stem);
    const isOtherThing = head && kind && grade < GRADE.likelyThing;
    if (!isOtherThing && spellings.includes(stems.join(' ')))
      return stems.length >= FULL_NAME_WORDS ? FIT.named : FIT.plain;
    if (!head) {
      if (grade >= GRADE.kind || (isBrand && grade >= GRADE.mentioned)) return FIT.plain;
      return grade >= GRADE.begun ? FIT.doubtful : FIT.other;
    }
    if (grade >= GRADE.thing) return fitOfThing(name, kind, head);
    if (grade === GRADE.likelyThing)
      return Math.min(fitOfThing(name, kind, head), isIngredient ? FIT.doubtful : FIT.variant);
    return grade >= (kind ? GRADE.kind : GRADE.mentioned) ? FIT.doubtful : FIT.other;
  }

  // Many stores sell the same names.
  const known = new Map<number, number | undefined>();
  /** Undefined for a product that must not even be offered. */
  return (name: Text, kind: Kind | undefined, grade: number) => {
    const key =
      (name.id * (vocabulary.kinds.length + 1) + (kind?.id ?? 0)) * GRADE.storeName + grade;
    if (!known.has(key)) known.set(key, judge(name, kind, grade));
    return known.get(key);
  };
}
