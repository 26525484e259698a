import { isNumber, type Term, toWord, type Word } from '@home-delivery/core';
import type { KnownWord, Lexicon } from '../search-index/lexicon';
import type { StoreIndex } from '../search-index/store-index';
import type { Kind } from '../vocabulary/kinds';
import { isEnglishWord } from '../vocabulary/language';
import { MAX_TERMS, type Query } from './query';

/*
 * A text's mask has a term's bit if it matches the term in any way, and the same bit `MAX_TERMS`
 * higher if it has the whole word. A kind's mask has the bits of the terms that it answers.
 */

export const TERM_BITS = (1 << MAX_TERMS) - 1;
export const wholeIn = (mask: number) => mask >> MAX_TERMS;
const asWhole = (bits: number) => bits | (bits << MAX_TERMS);

/** What else a kind's mask says about it. */
export const KIND = {
  /** It is what the query asks for. */
  asked: 1 << MAX_TERMS,
  /** It is one step broader: milk, for "whole milk". */
  broader: 2 << MAX_TERMS,
  /** It has the word but is something else: ginger beer, for "beer". */
  falseFriend: 4 << MAX_TERMS,
} as const;

const SHORTEST_ENDING = 4;
const SHORTEST_JOINED = 5;
const LONGEST_JOINED = 40;
/** Starts of a word that are too short to be a compound's first part, or that negate the rest. */
const NO_MODIFIER = /^(.{0,2}|non|niet|nicht|epa)$/;

/** Whether some words in a row spell the term: "greenbasket" in "The Green Basket". */
function spellsOut(words: Word[], term: Term) {
  return words.some((first, start) => {
    let before = first.text;
    for (let at = start + 1; at < words.length && term.text.startsWith(before); at += 1) {
      const { text = '', stem = '' } = words[at] ?? {};
      if (before + stem === term.stem || before + text === term.text) return true;
      before += text;
    }
    return false;
  });
}

function isAmongSorted(id: number, ids: number[]) {
  let [low, high] = [0, ids.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ids[middle] ?? 0) < id) low = middle + 1;
    else high = middle;
  }
  return low < ids.length && ids[low] === id;
}

/** Which of a query's terms each text and each kind matches. */
export class TermMasks {
  /** By text id. */
  readonly texts: Int32Array;
  /** By kind id. */
  readonly kinds: Int32Array;
  /** By word id: 1 if it matches a term. */
  readonly words: Uint8Array;
  /** The ids whose masks are not 0. */
  readonly textIds: number[] = [];
  readonly kindIds: number[] = [];
  private readonly lexicon: Lexicon;

  constructor(
    private readonly index: StoreIndex,
    private readonly query: Query,
  ) {
    this.lexicon = index.lexicon;
    const hasText = query.terms.length > 0;
    this.texts = new Int32Array(hasText ? index.lexicon.size : 0);
    this.words = new Uint8Array(hasText ? index.lexicon.wordCount : 0);
    this.kinds = new Int32Array(hasText ? index.vocabulary.kinds.length + 1 : 0);
    query.terms.forEach((term, at) => this.markTerm(term, at));
    for (const { kind, bits } of query.named) this.markNamedKind(kind, bits);
    if (query.head) this.markHead(query.head);
  }

  /** Whether nothing matches any term. */
  get isEmpty() {
    return this.textIds.length === 0 && this.kindIds.length === 0;
  }

  private markTerm(term: Term, at: number) {
    const { lexicon, query } = this;
    const bit = 1 << at;
    for (const word of lexicon.formsOf(term)) this.markWord(word, asWhole(bit));
    if (term.isPrefix) for (const word of lexicon.wordsBegunBy(term.text)) this.markWord(word, bit);
    if (isNumber(term.text)) return;

    const next = query.terms[at + 1];
    const joined = next ? lexicon.formsOf(toWord(term.text + next.text)) : [];
    for (const word of joined) this.markWord(word, asWhole(3 << at));
    if (query.named.some(({ bits }) => bits & bit)) return;
    if (term.text.length >= SHORTEST_JOINED && term.text.length <= LONGEST_JOINED)
      this.markSpeltOut(term, bit);
    if (this.index.vocabulary.language.joinsWords) this.markCompounds(term, bit);
  }

  /** Marks the texts that have the term as several words, by the words that it could end in. */
  private markSpeltOut(term: Term, bit: number) {
    const { lexicon } = this;
    const { text } = term;
    const cuts = Array.from({ length: text.length - 3 }, (_, at) => at + 2);
    if (!cuts.some((cut) => lexicon.exactly(text.slice(0, cut)))) return;
    const firsts = [1, ...cuts].flatMap((cut) => lexicon.exactly(text.slice(0, cut)) ?? []);
    const hasFirst = (id: number) => firsts.some(({ textIds }) => isAmongSorted(id, textIds));
    for (const last of cuts.flatMap((cut) => lexicon.formsOf(toWord(text.slice(cut))))) {
      const ids = last.textIds.filter(
        (id) => hasFirst(id) && spellsOut(lexicon.text(id).words, term),
      );
      this.markTexts(ids, asWhole(bit));
    }
  }

  private markCompounds({ text }: Term, bit: number) {
    if (text.length < SHORTEST_ENDING) return;
    for (const word of this.lexicon.wordsEndedBy(text)) {
      const modifier = word.text.slice(0, -text.length);
      if (!NO_MODIFIER.test(modifier) && !isEnglishWord(word.text))
        this.markWord(word, asWhole(bit));
    }
  }

  private markNamedKind(kind: Kind, bits: number) {
    const members = this.index.vocabulary.membersOf(kind);
    this.markKinds(members, bits);
    // "fruit yogurt" finds strawberry yogurt, but "fruit" alone doesn't.
    const isFlavour = kind !== this.query.head && kind.type === 'thing';
    for (const each of isFlavour ? members : [kind])
      this.markTexts(this.lexicon.textsNaming(each), bits);
  }

  private markHead(head: Kind) {
    const { vocabulary } = this.index;
    const members = vocabulary.membersOf(head);
    this.markKinds(members, KIND.asked);
    if (head.parent && !head.parent.isBroad && !head.isBroad)
      this.markKinds([head.parent], KIND.broader);

    const headBits = this.query.named.find(({ kind }) => kind === head)?.bits ?? 0;
    if (headBits === this.query.allBits)
      this.markKinds(vocabulary.falseFriendsOf(head), KIND.falseFriend);
    // A pizzeria is known by its pizzas. A whole category, such as restaurants, needs no such help.
    const sold =
      head.type === 'store' && !head.category ? members.flatMap(({ sells }) => sells) : [];
    for (const kind of sold) this.markKinds(vocabulary.membersOf(kind), headBits | KIND.asked);
  }

  /** Descriptions are long, so only a whole word counts there. */
  private markWord(word: KnownWord, mask: number) {
    this.words[word.id] = 1;
    this.markTexts(word.textIds, mask);
    if (wholeIn(mask))
      this.lexicon.descriptionsByWord.forEach(word.id, (id) => this.markText(id, mask));
  }

  private markTexts(ids: readonly number[], mask: number) {
    if (mask !== 0) for (const id of ids) this.markText(id, mask);
  }

  private markText(id: number, mask: number) {
    const before = this.texts[id] ?? 0;
    if (before === 0) this.textIds.push(id);
    this.texts[id] = before | mask;
  }

  private markKinds(kinds: Kind[], mask: number) {
    for (const { id } of kinds) {
      if (this.kinds[id] === 0) this.kindIds.push(id);
      this.kinds[id] = (this.kinds[id] ?? 0) | mask;
    }
  }
}
