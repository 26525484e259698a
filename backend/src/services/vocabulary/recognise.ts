import { type Category, clausesOf, isNumber } from '@home-delivery/core';
import { isA, type Kind, STRENGTH } from './kinds';
import type { Mention, Vocabulary } from './vocabulary';

/* Decides what kind of thing a product is, from its name, section and keywords. */

const setOf = (...lists: string[]) => new Set(lists.join(' ').split(' '));

/** What follows these is what comes with the thing: "tuna in olive oil". */
const PREPOSITIONS = setOf('with w in for on over plus au avec con mit met med innehaller');
/** What follows these, or comes before "free", is absent. */
const NEGATIONS = setOf('no non without zero ei ilman utan zonder ohne');
/** What comes before these only describes the thing: "yogurt covered raisins". */
const DESCRIBERS = setOf(
  'flavour flavoured flavor flavored style scent scented covered coated dipped filled stuffed',
  'battered glazed infused shaped smaak smak geschmack',
);
/** Words that can follow an ingredient without making it something else: "salmon fillets". */
const FORMS = setOf(
  'fillet fillets filet filets slices slice sliced chunks pieces halves wedge wedges portions cubes',
  'florets spears strips tenderloins cutlets chops loin joint legs leg breast breasts thighs hearts',
  'leaves leaf kernels flakes powder crumbles shreds block log wheel blend medley mix bunch head',
  'fresh frozen organic raw whole dried ground chopped diced grated shredded peeled smoked cooked',
  'roasted salted unsalted mild mature sharp plain natural original classic light lean loose large',
  'medium small mini jumbo extra baby red green white yellow sweet ripe boneless skinless each ea',
  'pack pk bag box tub jar tin can bottle carton punnet tray family value size half gallon gal pint',
  'quart dozen count ct kg g lb lbs oz fl l ml x per free range and luomu eko ekologisk bio biologisch',
  'tuore pakaste kuivattu kuorittu farsk fryst torkad skalad vers verse naturel ongezouten gezouten',
);

export interface NameReading {
  /** What the name alone says that the product is. */
  head: Kind | undefined;
  /** Every thing that it could be, the likeliest first. */
  things: Kind[];
  /** The kind that a word such as "kitten" points to. */
  sign: Kind | undefined;
}

export interface SectionReading {
  things: Kind[];
  /** What all of its products are, if that can be told. */
  kind: Kind | undefined;
  /** It names several things, like "Beer & wine". */
  isList: boolean;
}

const covers = (mentions: Mention[], at: number) =>
  mentions.some(({ start, end }) => start <= at && at < end);

/** The mentions among these words, without those that are said to be absent: "sugar free". */
export const presentIn = (vocabulary: Vocabulary, words: string[]) =>
  vocabulary
    .mentionsIn(words)
    .filter(
      ({ start, end }) =>
        !NEGATIONS.has(words[start - 1] ?? '') &&
        (words[end] !== 'free' || words[end + 1] === 'range'),
    );

/** "Apples Fuji" and "Apple slices" are apples, but "Apple Jacks" are not. */
function isSure({ kind, end }: Mention, subject: string[], mentions: Mention[]) {
  if (kind.strength === STRENGTH.product && !kind.isBroad) return true;
  if (/[^s]s$/.test(subject[end - 1] ?? '')) return true;
  const quantity = subject.findIndex((word, at) => at >= end && isNumber(word));
  return subject
    .slice(end, quantity < 0 ? undefined : quantity)
    .every((word, at) => FORMS.has(word) || (!kind.isBroad && covers(mentions, end + at)));
}

const weightOf = ({ strength, isBroad }: Kind) => (isBroad ? STRENGTH.product - 0.5 : strength);
const isProduct = (kind: Kind | undefined) => kind && weightOf(kind) === STRENGTH.product;

/** The things in a clause before any "with": the strongest first, and of equals the last. */
function readClause(words: string[], mentions: Mention[]) {
  const cut = words.findIndex(
    (word, at) => at > 0 && PREPOSITIONS.has(word) && !covers(mentions, at),
  );
  const subject = cut < 0 ? words : words.slice(0, cut);
  const things = mentions
    .filter(({ kind, end }) => kind.type === 'thing' && end <= subject.length)
    .filter(({ end }) => !DESCRIBERS.has(words[end] ?? ''))
    .sort((a, b) => weightOf(b.kind) - weightOf(a.kind) || b.start - a.start);
  // "Oatmeal cup strawberry" may not be oatmeal, but it is certainly no strawberry.
  const strongest = things.find(({ kind }) => !kind.isBroad)?.kind.strength ?? 0;
  const head = things.find(
    (each) => weightOf(each.kind) >= strongest && isSure(each, subject, mentions),
  );
  return { things, head };
}

/** "Cheddar cheese" is cheddar. */
export const narrowest = (kind: Kind, others: Kind[]) =>
  others.reduce((best, other) => (isA(other, best) ? other : best), kind);

/** `mentioned` is every kind that the text names, also as a flavour or an extra. */
export function readName(vocabulary: Vocabulary, clauses: string[][]) {
  let head: Kind | undefined;
  let sign: Kind | undefined;
  const things: Kind[] = [];
  const mentioned: Kind[] = [];
  for (const words of clauses) {
    const mentions = presentIn(vocabulary, words);
    const clause = readClause(words, mentions);
    // "Ham, leek and cheese pie" is a pie, but "Salmon, fried, oil" is salmon.
    const endsList = clause.head && clause.head.start > 0 && isProduct(clause.head.kind);
    if (!head || (endsList && !isProduct(head))) head = clause.head?.kind;
    things.push(...clause.things.map(({ kind }) => kind));
    mentioned.push(...mentions.map(({ kind }) => kind));
    for (const [at, word] of words.entries()) {
      if (!covers(mentions, at)) sign ??= vocabulary.shownBy(word);
    }
  }
  head = mentioned.find((kind) => kind.hasAudience) ?? head;
  const reading: NameReading = { head: head && narrowest(head, things), things, sign };
  return { reading, mentioned };
}

const JOINED = /[,/&+]|\b(and|ja|och|en|und)\b/i;

export function readSection(vocabulary: Vocabulary, text: string): SectionReading {
  const clauses = clausesOf(text);
  const { reading, mentioned } = readName(vocabulary, clauses);
  const things = mentioned.filter((kind) => kind.type === 'thing');
  const [first] = things;
  const whole = vocabulary.named(text);
  if (whole?.type === 'thing') return { things, kind: whole, isList: JOINED.test(text) };

  const narrow = first && narrowest(first, things);
  const isOneThing = narrow && things.every((kind) => isA(narrow, kind));
  // A path such as "Drinks / Juice" has separators too, but each part narrows the last.
  const isList = JOINED.test(text) && !(isOneThing && narrow !== first && !/&|\band\b/i.test(text));
  if (!isList) return { things, kind: reading.sign ?? reading.head, isList };
  const shared = [...(first?.ancestors ?? [])]
    .filter((kind) => kind.type === 'thing' && things.every((each) => isA(each, kind)))
    .sort((a, b) => b.ancestors.size - a.ancestors.size);
  return { things, kind: things.length > 1 ? shared[0] : undefined, isList };
}

const rootOf = (kind: Kind): Kind => (kind.parent ? rootOf(kind.parent) : kind);

/** Food for a pet or a baby is that, whatever it is made of. */
function audienceKind({ head, sign }: NameReading, section: SectionReading) {
  if (head?.hasAudience) return sign ? narrowest(head, [sign]) : head;
  const shelved = section.kind;
  if (shelved?.hasAudience) {
    if (head && isProduct(head) && rootOf(head) === rootOf(shelved)) return head;
    return sign ? narrowest(shelved, [sign]) : shelved;
  }
  if (!sign || (head && isProduct(head) && rootOf(head) === rootOf(sign))) return undefined;
  return (shelved ? isA(sign, shelved) : !isProduct(head)) ? sign : undefined;
}

/** What a product is. Its name counts most, and its section decides where the name leaves doubt. */
export function recognise(name: NameReading, section: SectionReading, keywords?: NameReading) {
  if (name.head && !name.sign && !section.kind && section.things.length === 0) return name.head;
  const forAudience = audienceKind(name, section);
  if (forAudience) return forAudience;

  const { head, things } = name;
  const fits = (kind: Kind) => section.things.some((shelved) => isA(kind, shelved));
  const fitting = head && fits(head) ? head : things.find((kind) => !kind.isBroad && fits(kind));
  if (fitting && (isProduct(fitting) || !isProduct(head))) return narrowest(fitting, things);
  if (isProduct(head)) return head;

  // "Pepperoni" under Pizzas is a pizza, and "Orange" under Drinks a drink.
  const shelved = section.kind;
  if (shelved && isProduct(shelved)) return shelved;
  if (isProduct(keywords?.head) && !head) return keywords?.head;
  if (shelved?.isBroad && !shelved.isAisle && !head?.isBroad) return shelved;
  return head ?? keywords?.head ?? shelved;
}

/** Whether a section names only other things, as Ready meals does for a product called Spaghetti. */
export const isOutOfPlace = (kind: Kind, { things }: SectionReading) =>
  things.length > 0 && !things.some((shelved) => isA(kind, shelved) || isA(shelved, kind));

/** For one product outside the index, which keeps each text's reading instead. */
export function kindOfProduct(
  vocabulary: Vocabulary,
  { name, section, keywords = [] }: { name: string; section: string; keywords?: string[] },
) {
  const read = (text: string) => readName(vocabulary, clausesOf(text)).reading;
  return recognise(read(name), readSection(vocabulary, section), read(keywords.join(', ')));
}

/** What a store is and is known for, by its name, its tags and last its category. */
export function kindsOfStore(
  vocabulary: Vocabulary,
  { name, tags, category }: { name: string; tags: string[]; category: Category },
) {
  const kindsIn = (text: string) => readName(vocabulary, clausesOf(text)).mentioned;
  const labelled = [
    // The Orange Pharmacy sells no oranges.
    ...kindsIn(name).filter((kind) => kind.type === 'store' || kind.strength !== STRENGTH.flavour),
    ...tags.flatMap(kindsIn),
  ].filter((kind) => kind.type !== 'need');
  const specialities = labelled.flatMap(({ sells }) => (sells.length === 1 ? sells : []));
  return [...new Set([...labelled, ...specialities, ...vocabulary.ofCategory(category)])];
}
