import { isNumber, type Phrase, type Term, type Word } from './text';

/** How well a name answers a query. Higher is better, and the examples are for "milk". */
export const GRADE = {
  none: 0,
  /** Some words are in the store's name or tags, and the others in a product's. */
  shared: 1,
  /** Milkshake powder. */
  begun: 2,
  /** Banana milkshake, or a store called Milky Way. */
  kindBegun: 3,
  /** Milk chocolate. */
  mentioned: 4,
  /** Whole milk, or a store that has the word in its name or tags. */
  kind: 5,
  /** Milk, 1 L. */
  same: 6,
  /** A store whose name has just these words, in any order or number. */
  storeWords: 7,
  storeName: 8,
} as const;

const begins = (word: Word, term: Term) => term.isPrefix && word.text.startsWith(term.text);

const hasWhole = ({ words }: Phrase, term: Term) => words.some((word) => word.stem === term.stem);

export const hasTerm = ({ words }: Phrase, term: Term) =>
  words.some((word) => word.stem === term.stem || begins(word, term));

const isAsked = (word: Word, terms: Term[]) => terms.some((term) => term.stem === word.stem);

/** The last word of a name's subject says what kind of thing it is: milk chocolate is chocolate. */
export function gradeProduct(name: Phrase, terms: Term[]): number {
  if (!terms.every((term) => hasTerm(name, term))) return GRADE.none;
  const kind = name.words[name.subjectLength - 1];
  const namesKind = kind !== undefined && isAsked(kind, terms);
  if (!terms.every((term) => hasWhole(name, term))) {
    const beginsKind = kind !== undefined && terms.some((term) => begins(kind, term));
    return namesKind || beginsKind ? GRADE.kindBegun : GRADE.begun;
  }
  if (!namesKind) return GRADE.mentioned;
  const isAllAsked = name.words.every(
    (word, index) => index >= name.subjectLength || isAsked(word, terms) || isNumber(word.text),
  );
  return isAllAsked ? GRADE.same : GRADE.kind;
}

/** `labels` are the store's name and then its tags. */
export function gradeStore(labels: Phrase[], terms: Term[]): number {
  const [name] = labels;
  if (!name || !terms.every((term) => labels.some((label) => hasTerm(label, term)))) {
    return GRADE.none;
  }
  if (!terms.every((term) => labels.some((label) => hasWhole(label, term)))) return GRADE.kindBegun;
  if (!name.words.every((word, index) => index >= name.length || isAsked(word, terms))) {
    return GRADE.kind;
  }
  const isVerbatim =
    terms.length === name.length &&
    terms.every((term, index) => term.text === name.words[index]?.text);
  return isVerbatim ? GRADE.storeName : GRADE.storeWords;
}
