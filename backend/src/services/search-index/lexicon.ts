import { isNumber, type Phrase, phraseOf, type Term, toWord, type Word } from '@home-delivery/core';
import SearchableMap from 'minisearch/SearchableMap';

export interface KnownWord extends Word {
  /** The names that have it. */
  nameIds: number[];
}

export interface Name extends Phrase {
  id: number;
  text: string;
  /** The stores that use it, each with how: see `postings.ts`. */
  postings: number[];
}

/** One bit per letter. Words whose bits differ much can't be a typo apart. */
export function letterBits(text: string) {
  let bits = 0;
  for (let at = 0; at < text.length; at += 1) bits |= 1 << text.charCodeAt(at);
  return bits;
}

/** Every distinct name of a store, tag or product, held once, and the words that they are made of. */
export class Lexicon {
  private readonly names: Name[] = [];
  private readonly nameByText = new Map<string, Name>();
  private readonly wordByText = new Map<string, KnownWord>();
  private readonly wordsByStem = new Map<string, KnownWord[]>();
  private readonly wordsByPrefix = new SearchableMap<KnownWord>();
  /** The words that a typo can be corrected to, by length, beside their `letterBits`. */
  readonly spellings: ({ words: KnownWord[]; bits: number[] } | undefined)[] = [];

  get size() {
    return this.names.length;
  }

  name(id: number): Name {
    const name = this.names[id];
    if (!name) throw new RangeError(`No name has the id ${id}`);
    return name;
  }

  intern(text: string): Name {
    return this.nameByText.get(text) ?? this.addName(text);
  }

  /** The singular and plural forms of a word. */
  formsOf({ stem }: Word): KnownWord[] {
    return this.wordsByStem.get(stem) ?? [];
  }

  wordsMatching(term: Term): KnownWord[] {
    const begun = term.isPrefix ? this.wordsByPrefix.atPrefix(term.text).values() : [];
    return [...this.formsOf(term), ...begun];
  }

  private addName(text: string) {
    const id = this.names.length;
    const { words, length, subjectLength } = phraseOf(text, (spelling) => {
      const word = this.wordByText.get(spelling) ?? this.addWord(spelling);
      word.nameIds.push(id);
      return word;
    });
    const name = { id, text, words, length, subjectLength, postings: [] };
    this.names.push(name);
    this.nameByText.set(text, name);
    return name;
  }

  private addWord(text: string) {
    const word: KnownWord = { text, stem: toWord(text).stem, nameIds: [] };
    this.wordByText.set(text, word);
    this.wordsByStem.set(word.stem, this.formsOf(word).concat(word));
    if (!isNumber(text)) {
      this.wordsByPrefix.set(text, word);
      const sameLength = (this.spellings[text.length] ??= { words: [], bits: [] });
      sameLength.words.push(word);
      sameLength.bits.push(letterBits(text));
    }
    return word;
  }
}
