import { hash } from 'node:crypto';
import {
  clausesOf,
  dietsNamedIn,
  isNumber,
  type Phrase,
  phraseFrom,
  toWord,
  type Word,
} from '@home-delivery/core';
import SearchableMap from 'minisearch/SearchableMap';
import type { Kind } from '../vocabulary/kinds';
import {
  type NameReading,
  readName,
  readSection,
  type SectionReading,
} from '../vocabulary/recognise';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { dietFlags } from './flags';
import { IntLists } from './int-lists';

export interface KnownWord extends Word {
  id: number;
  /** The texts that have it, descriptions aside, in rising order. */
  textIds: number[];
}

/** A name, section, tag or list of keywords. */
export interface Text extends Phrase<KnownWord>, NameReading {
  id: number;
  text: string;
  /** The flags of the diets that it names. */
  diets: number;
}

/** One bit per letter. Words whose bits differ much can't be a typo apart. */
export function letterBits(text: string) {
  let bits = 0;
  for (let at = 0; at < text.length; at += 1) bits |= 1 << text.charCodeAt(at);
  return bits;
}

const NONE: never[] = [];
const NO_WORD = 0;

/** Returns the list with the number at its end, unless it is there already. */
function appended(list: number[], number: number) {
  // Most lists have one entry, and a first push would make room for seventeen.
  if (list.length === 0) return [number];
  if (list[list.length - 1] !== number) list.push(number);
  return list;
}

/** Every distinct text of the catalogue, held and read once, and the words that they are made of. */
export class Lexicon {
  /** The words that a typo can be corrected to, by length, beside their `letterBits`. */
  readonly spellings: ({ words: KnownWord[]; bits: number[] } | undefined)[] = [];
  /** The ids of the descriptions that have each word. */
  readonly descriptionsByWord = new IntLists();
  /** By id, which is 0 for the empty text. A description has none, since only its words are kept. */
  private readonly texts: (Text | undefined)[] = [];
  /** By text id. Apart from the texts, since a single letter has a search read thousands. */
  private readonly endingWordIds: number[] = [];
  private readonly textsByValue = new Map<string, Text>();
  private readonly descriptionIds = new Map<string, number>();
  private readonly sections = new Map<Text, SectionReading>();
  private readonly textIdsByKind = new Map<Kind, number[]>();
  private readonly wordByText = new Map<string, KnownWord>();
  private readonly wordsByForm = new Map<string, KnownWord[]>();
  private readonly wordsByPrefix = new SearchableMap<KnownWord>();

  constructor(private readonly vocabulary: Vocabulary) {
    this.intern('');
    // A typo of "diapers" must lead to nappies, though no product has that word.
    for (const word of vocabulary.words) this.word(word);
  }

  get size() {
    return this.texts.length;
  }

  text(id: number): Text {
    const text = this.texts[id];
    if (!text) throw new RangeError(`No text has the id ${id}`);
    return text;
  }

  /** Words' ids are below this. */
  get wordCount() {
    return this.wordByText.size + 1;
  }

  /** The id of the last word of a text's subject. */
  endingOf(textId: number) {
    return this.endingWordIds[textId] ?? NO_WORD;
  }

  intern(value: string): Text {
    return this.textsByValue.get(value) ?? this.addText(value);
  }

  internDescription(value: string) {
    const digest = hash('md5', value, 'binary');
    const known = this.descriptionIds.get(digest);
    if (known !== undefined) return known;
    const id = this.texts.push(undefined) - 1;
    this.endingWordIds.push(NO_WORD);
    this.descriptionIds.set(digest, id);
    for (const word of new Set(phraseFrom(value, (spelling) => this.word(spelling)).words))
      this.descriptionsByWord.add(word.id, id);
    return id;
  }

  asSection(text: Text) {
    let reading = this.sections.get(text);
    if (!reading) this.sections.set(text, (reading = readSection(this.vocabulary, text.text)));
    return reading;
  }

  /** The ids of the texts that name this kind, by any of its names. */
  textsNaming(kind: Kind): readonly number[] {
    return this.textIdsByKind.get(kind) ?? NONE;
  }

  /** The word in the singular and plural, and as the region's language inflects it. */
  formsOf(word: Word): KnownWord[] {
    return [...new Set(this.keysOf(word).flatMap((key) => this.wordsByForm.get(key) ?? NONE))];
  }

  exactly(text: string) {
    return this.wordByText.get(text);
  }

  wordsBegunBy(start: string): Iterable<KnownWord> {
    return this.wordsByPrefix.atPrefix(start).values();
  }

  wordsEndedBy(end: string): KnownWord[] {
    return this.spellings.flatMap(
      (group) => group?.words.filter(({ text }) => text.endsWith(end)) ?? [],
    );
  }

  private keysOf({ text, stem }: Word) {
    const { language } = this.vocabulary;
    if (language.codes.length === 0 || isNumber(text)) return [stem];
    const bases = language.basesOf(text).filter((base) => base.length > 3);
    return [...new Set([stem, ...bases, language.stemOf(text) ?? stem])];
  }

  private addText(value: string) {
    const id = this.texts.length;
    const { words, length, subjectLength } = phraseFrom(value, (spelling) => {
      const word = this.word(spelling);
      word.textIds = appended(word.textIds, id);
      return word;
    });
    const { reading, mentioned } = readName(this.vocabulary, clausesOf(value));
    for (const kind of mentioned)
      this.textIdsByKind.set(kind, appended(this.textIdsByKind.get(kind) ?? NONE, id));
    const { head, sign } = reading;
    const things = reading.things.length > 0 ? reading.things.slice() : NONE;
    const diets = dietFlags(dietsNamedIn(value));
    const text = { id, text: value, words, length, subjectLength, head, things, sign, diets };
    this.texts.push(text);
    this.endingWordIds.push(words[subjectLength - 1]?.id ?? NO_WORD);
    this.textsByValue.set(value, text);
    return text;
  }

  private word(text: string) {
    const known = this.wordByText.get(text);
    if (known) return known;
    const word: KnownWord = { id: this.wordCount, text, stem: toWord(text).stem, textIds: NONE };
    this.wordByText.set(text, word);
    for (const key of this.keysOf(word))
      this.wordsByForm.set(key, (this.wordsByForm.get(key) ?? []).concat(word));
    if (!isNumber(text)) {
      this.wordsByPrefix.set(text, word);
      const sameLength = (this.spellings[text.length] ??= { words: [], bits: [] });
      sameLength.words.push(word);
      sameLength.bits.push(letterBits(text));
    }
    return word;
  }
}
