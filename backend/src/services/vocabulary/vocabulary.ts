import { type Category, clausesOf, toWord } from '@home-delivery/core';
import { typosBetween } from './edit-distance';
import { builtInKinds, createKind, type Kind, type Language, LANGUAGES } from './kinds';
import { isCommonEnglish, isEnglishWord, RegionLanguage } from './language';

/** An operator's own word for a thing. */
export interface LocalWord {
  word: string;
  means: string;
}

/** Words of a text that name a kind, from `start` up to `end`. */
export interface Mention {
  kind: Kind;
  start: number;
  end: number;
  /** For a compound whose last part names the kind, what comes before: "kaura" in "kaurakeksi". */
  modifier?: string;
}

/** In words. */
export const LONGEST_NAME = 5;
const SHORTEST_MODIFIER = 3;
/** Dutch and German for "un…ed": "ongezouten" is no salt. */
const NEGATED = /^[ou]nge/;
const BRITISH_ONLY = ' [uk]';
const EMOJI = /\p{Extended_Pictographic}/gu;
/** Ends of compounds that say only how the thing is cut or packed: "lohifilee" is salmon. */
const FORM_ENDING =
  /(file(e|et|er|t|ts)?|viipale(et)?|suikale(et)?|kuutiot?|palat|skivor|strimlor|bitar|plakjes|blokjes|reepjes|stukjes|scheiben|wurfel|streifen)$/;

const isAnd = (word: string) => word === 'and' || word === 'n';
const wordsOf = (text: string) => clausesOf(text).flat();
/** Spaces and "and" are left out, so that "sun screen" is sunscreen, and "mac & cheese" one dish. */
const keyOf = (words: string[]) => words.filter((word) => !isAnd(word)).join('');

function setIfNew<Value>(map: Map<string, Value>, key: string | undefined, value: Value) {
  if (key && !map.has(key)) map.set(key, value);
}

/** For each kind, those that link to it. */
function inverted(kinds: Kind[], linksOf: (kind: Kind) => Iterable<Kind>) {
  const sources = new Map(kinds.map((kind) => [kind, [] as Kind[]]));
  for (const kind of kinds) for (const target of linksOf(kind)) sources.get(target)?.push(kind);
  return sources;
}

/** The kinds of goods, needs and stores, by the names that they have in one region. */
export class Vocabulary {
  /** In the order of their ids, which start at 1. */
  readonly kinds = [...builtInKinds()];
  readonly language: RegionLanguage;
  /** The names in English and the region's languages, as written, for suggestions. */
  readonly names: { name: string; folded: string; kind: Kind }[] = [];
  /** The words of those names. */
  readonly words = new Set<string>();
  private readonly categoryKinds = this.kinds.filter((kind) => kind.category);
  private readonly members: Map<Kind, Kind[]>;
  private readonly falseFriends: Map<Kind, Kind[]>;
  private readonly byName = new Map<string, Kind>();
  private readonly byEnglishStem = new Map<string, Kind>();
  private readonly byRegionStem = new Map<string, Kind>();
  /** The names that can end a compound. */
  private readonly byEnding = new Map<string, Kind>();
  private readonly bySign = new Map<string, Kind>();
  private readonly byEmoji = new Map<string, Kind>();

  /** Where a name has two meanings, the operator's wins, then the region's, then the English one. */
  constructor(country: string, localWords: LocalWord[] = []) {
    this.language = new RegionLanguage(country);
    const isRegional = (code: Language) => this.language.codes.includes(code);
    const others = LANGUAGES.filter((code) => code !== 'en' && !isRegional(code));

    this.forEachName(LANGUAGES.filter(isRegional), (name, kind) => this.addName(name, kind, true));
    this.forEachName(['en'], (name, kind) => {
      if (name.endsWith(BRITISH_ONLY) && this.language.isBritish)
        this.addName(name.replace(BRITISH_ONLY, ''), kind);
    });
    this.forEachName(['en'], (name, kind) => {
      if (name.match(EMOJI)) this.byEmoji.set(name, kind);
      else if (!name.endsWith(BRITISH_ONLY)) this.addName(name, kind);
    });
    this.forEachName(others, (name, kind) => this.addForeignName(name, kind));
    for (const kind of this.kinds) {
      for (const sign of kind.shownBy) this.bySign.set(toWord(keyOf(wordsOf(sign))).stem, kind);
    }
    for (const localWord of localWords) this.addLocalWord(localWord);
    this.members = inverted(this.kinds, ({ ancestors }) => ancestors);
    this.falseFriends = inverted(this.kinds, ({ not }) => not);
  }

  kind(id: number): Kind | undefined {
    return id > 0 ? this.kinds[id - 1] : undefined;
  }

  /** The kind that has exactly this name. */
  named(text: string) {
    const words = wordsOf(text);
    const [mention] = this.mentionsIn(words);
    const isWhole = mention?.start === 0 && mention.end === words.length && !mention.modifier;
    return isWhole ? mention.kind : undefined;
  }

  /** The kind itself, its kinds, and for a need whatever answers it. */
  membersOf(kind: Kind) {
    return this.members.get(kind) ?? [];
  }

  /** The kinds that have this one's word but are something else: ginger beer, for beer. */
  falseFriendsOf(kind: Kind) {
    return this.falseFriends.get(kind) ?? [];
  }

  /** What every store of a category is and sells. */
  ofCategory(category: Category) {
    return this.categoryKinds.filter((kind) => kind.category === category);
  }

  /** The kind that a word such as "kitten" is a sign of. */
  shownBy(word: string) {
    return this.bySign.get(toWord(word).stem);
  }

  /** Whether the word is in the dictionary or names something, so that it can't be a typo. */
  knows(word: string) {
    return isEnglishWord(word) || this.words.has(word) || this.wholeWord(word) !== undefined;
  }

  withEmojiSpelt(text: string) {
    return text.replace(EMOJI, (emoji) => {
      const kind = this.byEmoji.get(emoji);
      return kind ? ` ${kind.name} ` : emoji;
    });
  }

  /** The names among these words, in order. The longest wins, read from the end. */
  mentionsIn(words: string[]): Mention[] {
    const mentions: Mention[] = [];
    for (let end = words.length; end > 0;) {
      const mention = this.mentionBefore(words, end);
      if (mention) mentions.unshift(mention);
      end = mention?.start ?? end - 1;
    }
    return mentions;
  }

  private mentionBefore(words: string[], end: number): Mention | undefined {
    const last = words[end - 1] ?? '';
    const { stem } = toWord(last);
    let mention: Mention | undefined;
    let before = '';
    for (let start = end - 2; start >= Math.max(0, end - LONGEST_NAME); start -= 1) {
      const word = words[start] ?? '';
      if (isAnd(word)) continue;
      before = word + before;
      const kind = this.byName.get(before + last) ?? this.byEnglishStem.get(before + stem);
      if (kind) mention = { kind, start, end };
    }
    if (mention) return mention;
    const kind = this.wholeWord(last, stem);
    const found = kind ? { kind } : this.compound(last);
    return found && { ...found, start: end - 1, end };
  }

  private wholeWord(word: string, stem = toWord(word).stem) {
    const kind = this.byName.get(word) ?? this.byEnglishStem.get(stem);
    if (kind || this.language.codes.length === 0 || isEnglishWord(word)) return kind;
    const base = this.language.basesOf(word).find((each) => this.byName.has(each));
    return base ? this.byName.get(base) : this.byRegionStem.get(this.language.stemOf(word) ?? '');
  }

  /** An English word is never taken apart: liquorice is no rice. */
  private compound(word: string): Pick<Mention, 'kind' | 'modifier'> | undefined {
    if (word.length < 2 * SHORTEST_MODIFIER || isEnglishWord(word)) return undefined;
    const bases = this.language.basesOf(word);
    for (let cut = SHORTEST_MODIFIER; cut < word.length - 2; cut += 1) {
      for (const base of bases) {
        const kind = this.byEnding.get(base.slice(cut));
        if (kind && !NEGATED.test(word)) return { kind, modifier: word.slice(0, cut) };
      }
    }
    const thing = this.language.joinsWords ? word.replace(FORM_ENDING, '') : word;
    const kind = thing === word ? undefined : this.wholeWord(thing);
    return kind && { kind };
  }

  private forEachName(codes: Language[], visit: (name: string, kind: Kind) => void) {
    for (const code of codes) {
      for (const kind of this.kinds) for (const name of kind.names[code] ?? []) visit(name, kind);
    }
  }

  private addName(name: string, kind: Kind, isRegional = false) {
    const words = wordsOf(name);
    const [key, last = ''] = [keyOf(words), words.at(-1)];
    const isPluralOnly = words.length === 1 && /[^s]s$/.test(last);
    setIfNew(this.byName, key, kind);
    if (isRegional) setIfNew(this.byRegionStem, this.language.stemOf(key), kind);
    else if (!isPluralOnly)
      setIfNew(this.byEnglishStem, keyOf([...words.slice(0, -1), toWord(last).stem]), kind);
    if (this.language.joinsWords && kind.type === 'thing' && key.length >= (isRegional ? 3 : 4))
      setIfNew(this.byEnding, key, kind);
    this.names.push({ name, folded: words.join(' '), kind });
    for (const word of words) this.words.add(word);
  }

  /** Outside its own region, a name counts unless it could be a common English word or a typo of one. */
  private addForeignName(name: string, kind: Kind) {
    const key = keyOf(wordsOf(name));
    const looksEnglish = kind.names.en?.some((en) => typosBetween(key, en, 1) <= 1);
    if (key.length < 4 || looksEnglish || isCommonEnglish(key)) return;
    setIfNew(this.byName, key, kind);
    if (kind.type === 'thing') setIfNew(this.byEnding, key, kind);
  }

  /** What it means becomes a kind of its own if it isn't one, such as a maker's product. */
  private addLocalWord({ word, means }: LocalWord) {
    let kind = this.named(means);
    if (!kind) {
      const things = this.mentionsIn(wordsOf(means)).filter((each) => each.kind.type === 'thing');
      kind = createKind(this.kinds.length + 1, { en: [means] }, things.at(-1)?.kind);
      this.kinds.push(kind);
      this.addName(means, kind);
    }
    const key = keyOf(wordsOf(word));
    this.byName.delete(key);
    this.byEnglishStem.delete(toWord(key).stem);
    this.addName(word, kind);
  }
}
