import { typosBetween } from '../../vocabulary/edit-distance';
import {
  fullFormsOf,
  isDistinctive,
  isJoiningWord,
  isStreetWord,
  joined,
  type Word,
} from './words';

/** What each liberty costs. The scale is shared with `suggest.ts`, where a typo is 1. */
const COST = {
  unfinished: 0.1,
  shortened: 0.3,
  cutOff: 0.8,
  typo: 1,
  outOfOrder: 0.2,
  notYetTyped: 0.05,
  joiningWordLeftOut: 0.1,
  streetWordLeftOut: 0.4,
  wordLeftOut: 1,
};

/** The typed words from `from` up to `to` are a street's name. */
export interface NameMatch {
  from: number;
  to: number;
  cost: number;
}

type Spelling = Pick<Word, 'folded' | 'key'>;

/** As `Blvd` is of `Boulevard`. */
function isContraction(short: string, full: string) {
  let at = 0;
  return short[0] === full[0] && Array.from(short).every((one) => (at = full.indexOf(one, at) + 1));
}

function costOfSpelling(typed: Spelling, word: Spelling, isLast: boolean) {
  if (typed.key === word.key) return 0;
  if (fullFormsOf(typed).some((form) => fullFormsOf(word).includes(form))) return 0;
  if (/^\d/.test(word.key))
    return isLast && word.key.startsWith(typed.key) ? COST.cutOff : Infinity;
  if (word.key.startsWith(typed.key) || word.folded.startsWith(typed.folded)) {
    if (isLast) return COST.unfinished;
    const isShortened = typed.key.length >= 5 && word.key.length - typed.key.length <= 5;
    return isShortened || (isStreetWord(word) && !isStreetWord(typed))
      ? COST.shortened
      : COST.cutOff;
  }
  // `East` is no typo of `West`, nor `Lane` of `Laan`.
  if (isStreetWord(typed) && isStreetWord(word)) return Infinity;
  if (isStreetWord(word) && isContraction(typed.folded, word.folded)) return COST.shortened;
  if (Math.max(typed.folded.length, word.folded.length) < 3 || /\d/.test(typed.key))
    return Infinity;

  const limit = word.folded.length >= 10 ? 2 : 1;
  const typos = Math.min(
    typosBetween(typed.folded, word.folded, limit),
    typosBetween(typed.key, word.key, limit),
  );
  if (typos <= limit) return typos * COST.typo;
  const { length } = typed.folded;
  const beginnings = isLast && length >= 5 ? [length - 1, length, length + 1] : [];
  return beginnings.some((end) => typosBetween(typed.folded, word.folded.slice(0, end), 1) <= 1)
    ? COST.typo + COST.unfinished
    : Infinity;
}

const areLetters = (words: Word[]) =>
  words.every(({ kind, followsComma }, at) => kind === 'letters' && !(at > 0 && followsComma));

/** The best partner in the name for the typed word at `at`. Either side may be two words in one. */
function bestStep(typed: Word[], at: number, name: Word[], used: boolean[]) {
  let best = { cost: Infinity, typedCount: 1, index: 0, nameCount: 1 };
  const [word, typedPair] = [typed[at], typed.slice(at, at + 2)];
  if (!word) return best;
  const consider = (cost: number, typedCount: number, index: number, nameCount: number) => {
    if (cost < best.cost) best = { cost, typedCount, index, nameCount };
  };
  name.forEach((partner, index) => {
    if (used[index]) return;
    const isLast = at === typed.length - 1;
    consider(costOfSpelling(word, partner, isLast), 1, index, 1);
    if (word.folded[0] !== partner.folded[0]) return;

    if (typedPair.length === 2 && partner.folded.startsWith(word.folded) && areLetters(typedPair)) {
      const cost = costOfSpelling(joined(typedPair), partner, at === typed.length - 2);
      consider(cost, 2, index, 1);
    }
    for (const count of [2, 3]) {
      const parts = name.slice(index, index + count);
      const isLonger = word.folded.length > joined(parts.slice(0, -1)).folded.length;
      if (parts.length === count && isLonger && areLetters(parts))
        consider(costOfSpelling(word, joined(parts), isLast), 1, index, count);
    }
  });
  return best;
}

const costOfLeavingOut = (word: Word) =>
  isJoiningWord(word)
    ? COST.joiningWordLeftOut
    : isStreetWord(word)
      ? COST.streetWordLeftOut
      : COST.wordLeftOut;

function matchFrom(typed: Word[], from: number, name: Word[]): NameMatch | null {
  const used = name.map(() => false);
  let [to, cost, next, isNamed] = [from, 0, 0, false];
  for (let word = typed[to]; word && (to === from || !word.followsComma); word = typed[to]) {
    const step = bestStep(typed, to, name, used);
    if (step.cost === Infinity) {
      const isOrdinalEnding = typed[to - 1]?.end === word.start && word.folded.length <= 3;
      if (to === from || !(isOrdinalEnding || isJoiningWord(word))) break;
      cost += isOrdinalEnding ? COST.shortened : COST.joiningWordLeftOut;
    } else {
      const partners = name.slice(step.index, step.index + step.nameCount);
      const isInitial = word.folded.length === 1 && step.cost > 0 && word.kind === 'letters';
      isNamed ||= partners.some(isDistinctive) && !isInitial;
      used.fill(true, step.index, step.index + step.nameCount);
      cost += step.cost + (step.index < next ? COST.outOfOrder : 0);
      next = step.index + step.nameCount;
    }
    to += step.typedCount;
  }
  if (to === from) return null;

  const isStillTyping = to === typed.length;
  const isBeginning = isStillTyping && used[0] && typed.slice(0, from).every(isNotAName);
  if (!isNamed && !isBeginning && !used.every(Boolean)) return null;
  name.forEach((word, index) => {
    if (used[index]) return;
    cost += isStillTyping && index >= next ? COST.notYetTyped : costOfLeavingOut(word);
  });
  return { from, to, cost };
}

const isNotAName = ({ kind, folded }: Word) => kind === 'number' || folded.length === 1;

/** Each run of the typed words that can be read as this name. */
export const matchName = (typed: Word[], name: Word[]) =>
  typed.flatMap((_, from) => matchFrom(typed, from, name) ?? []);
