import { isNumber, isStopWord, type Phrase, type Term, type Word } from './text';

/** How well a product or a store answers a query. Higher is better; the examples are for "milk". */
export const GRADE = {
  none: 0,
  /** A word of its section or keywords begins with it. */
  fieldBegun: 1,
  description: 2,
  /** Some words are in the store's name or tags, and the others in the product. */
  shared: 3,
  /** Milkshake powder. */
  begun: 4,
  /** Banana milkshake, or a store called Milky Way. */
  kindBegun: 5,
  keyword: 6,
  /** The store's category is known for it. */
  category: 7,
  section: 8,
  /** Milk chocolate. */
  mentioned: 9,
  /** The name ends in it, as Coconut milk does, or the store has it in its name or tags. */
  kind: 10,
  /** It is the thing, and the other words are in the store's name or tags. */
  sharedThing: 11,
  /** It seems to be the thing, but only a keyword says so, or its section says otherwise. */
  likelyThing: 12,
  /** It is the thing, though its name doesn't end in the word: Semi-skimmed. */
  thing: 13,
  /** Whole milk. */
  thingNamed: 14,
  /** Milk, 1 L. */
  same: 15,
  /** A store that has the thing and is known for it. */
  specialist: 16,
  /** A store whose name has just these words, in any order or number. */
  storeWords: 17,
  storeName: 18,
} as const;

/** Whether the match is only with the start of a longer word. */
export const isBegun = (grade: number) =>
  grade === GRADE.fieldBegun || grade === GRADE.begun || grade === GRADE.kindBegun;

/** 2 for the thing itself, 1 for a name that has the words, and 0 for any looser match. */
export const tierOf = (grade: number) =>
  Number(grade >= GRADE.sharedThing) + Number(grade >= GRADE.mentioned);

/** The last word of a name's subject usually says what it is: milk chocolate is chocolate. */
export function gradeByEnding(isWhole: boolean, endsInAsked: boolean): number {
  if (isWhole) return endsInAsked ? GRADE.kind : GRADE.mentioned;
  return endsInAsked ? GRADE.kindBegun : GRADE.begun;
}

/** Grades a name that has all of a query's words, by where they stand. */
export function gradeName<Each extends Word>(
  name: Phrase<Each>,
  isWhole: boolean,
  isAsked: (word: Each) => boolean,
) {
  const last = name.words[name.subjectLength - 1];
  const grade = gradeByEnding(isWhole, last !== undefined && isAsked(last));
  if (grade !== GRADE.kind) return grade;
  const isAllAsked = name.words.every(
    (word, at) =>
      at >= name.subjectLength || isAsked(word) || isNumber(word.text) || isStopWord(word.text),
  );
  return isAllAsked ? GRADE.same : GRADE.kind;
}

const joined = (words: Word[]) => words.map(({ text }) => text).join('');
const meaningful = (words: Word[]) => words.filter(({ text }) => !isStopWord(text));
const hasAll = (words: Word[], others: Word[]) =>
  others.every((other) => words.some((word) => word.stem === other.stem));

/** `storeName` or `storeWords` if the query is the store's whole name, and otherwise `none`. */
export function gradeStoreName(name: Phrase, query: Word[]): number {
  const own = name.words.slice(0, name.length);
  if (own.length === query.length && own.every(({ text }, at) => text === query[at]?.text))
    return GRADE.storeName;
  const [mine, asked] = [meaningful(own), meaningful(query)];
  const isSame = (hasAll(mine, asked) && hasAll(asked, mine)) || joined(mine) === joined(asked);
  return isSame && asked.length > 0 ? GRADE.storeWords : GRADE.none;
}

/* What follows matches by spelling alone, for the app when it is offline. */

const matches = (word: Word, term: Term) =>
  word.stem === term.stem || (term.isPrefix && word.text.startsWith(term.text));

export const hasTerm = ({ words }: Phrase, term: Term) => words.some((word) => matches(word, term));

/** The terms that must match: all but joining words, unless there are no others. */
export function requiredTerms<Each extends Word>(terms: Each[]) {
  // A last letter may be a word's start, or part of a name such as "vitamin A".
  const required = terms.filter(
    ({ text }, at) => !isStopWord(text) || (text.length === 1 && at === terms.length - 1),
  );
  return required.length > 0 ? required : terms;
}

export function gradeProduct(name: Phrase, query: Term[]): number {
  const terms = requiredTerms(query);
  if (!terms.every((term) => hasTerm(name, term))) return GRADE.none;
  const isAsked = (word: Word) => terms.some((term) => matches(word, term));
  return gradeName(name, hasAll(name.words, terms), isAsked);
}

/** `labels` are the store's name and then its tags. */
export function gradeStore(labels: Phrase[], query: Term[]): number {
  const [name] = labels;
  const [terms, words] = [requiredTerms(query), labels.flatMap((label) => label.words)];
  if (!name || !terms.every((term) => words.some((word) => matches(word, term)))) return GRADE.none;
  return gradeStoreName(name, query) || (hasAll(words, terms) ? GRADE.kind : GRADE.kindBegun);
}
