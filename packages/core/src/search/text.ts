/** Letters that Unicode doesn't take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** Accents, Hebrew and Arabic vowel signs, and characters that don't show. */
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class -- the marks are meant one by one
  /[\u00AD\u0300-\u036F\u05B0-\u05BD\u0640\u064B-\u065F\u200B-\u200F\uFE00-\uFE0F]/g;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_OFFSET = 0x60;

/** Text without case, accents or width, so that `PÉPITO` and `pepito` are the same. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/™/g, ' ')
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .normalize('NFC')
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Thai, Lao, Burmese, Khmer, kana, Han and Hangul: words there run together. */
const UNSPACED =
  '\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3041-\u30FA\u30FC\u3400-\u9FFF\uAC00-\uD7A3';
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`);
const TOKEN = new RegExp(
  `\\d+(?:\\.\\d+)?|[${UNSPACED}]+|(?:(?![\\d${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`,
  'gu',
);
const COMPOUND = /[a-z]+(?:['&.-][a-z]+)+/g;
const CLAUSE_END = /[,;([]| - | (?:with|in|for) /;
const LONGEST_TAIL = 24;

const tidy = (text: string) =>
  fold(text)
    .replace(/&#?\w+;/g, ' & ')
    .replace(/'s\b/g, 's')
    .replace(/([1-9]\d*),(\d{3})(?!\d)/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2');

/** Text that has only symbols is matched by those. */
const split = (tidied: string): string[] => tidied.match(TOKEN) ?? tidied.match(/\S+/g) ?? [];

export const isNumber = (word: string) => /^\d/.test(word);

/** One form for singular and plural. It needn't be a word: `cookie` and `cookies` give `cooky`. */
function stemOf(word: string) {
  const singular = word.length > 3 ? word.replace(/([^s])s$/, '$1') : word;
  if (singular.length <= 3) return singular;
  return singular
    .replace(/ie?$/, 'y')
    .replace(/(o|s|x|z|ch|sh)e$/, '$1')
    .replace(/(ea|oa|al|el)ve$/, '$1f')
    .replace(/knive$/, 'knife')
    .replace(/eaux$/, 'eau');
}

export interface Word {
  text: string;
  stem: string;
}

export const toWord = (text: string): Word => ({ text, stem: stemOf(text) });

/** A word of a query. */
export interface Term extends Word {
  /** It also matches words that begin with it. A number never does: 100 mg is not 1000 mg. */
  isPrefix: boolean;
}

/** Words that join others. A search doesn't need them to match, so "and" finds "&". */
const STOP_WORDS = new Set('a an and n of the with for in on or my some any'.split(' '));
export const isStopWord = (word: string) => STOP_WORDS.has(word);

/** A text's words, grouped by the punctuation between them. */
export const clausesOf = (text: string): string[][] =>
  tidy(text)
    .split(/[,;:()[\]|/]| - /)
    .map(split)
    .filter((words) => words.length > 0);

export const termsOf = (query: string): Term[] =>
  split(tidy(query)).map((text) => ({ text, stem: stemOf(text), isPrefix: !isNumber(text) }));

/** A name, ready to be matched. */
export interface Phrase<Each extends Word = Word> {
  /** Its own words in order, and then other ways to type parts of it. */
  words: Each[];
  /** How many of the words are its own. */
  length: number;
  /** How many of them say what it is: two in "Whole milk, 1 L" and in "Green tea with mint". */
  subjectLength: number;
}

function subjectLengthOf(tidied: string) {
  const clause = split(tidied.split(CLAUSE_END, 1)[0] ?? '');
  const firstWord = clause.findIndex((word) => !isNumber(word));
  const quantity = clause.findIndex((word, index) => index > firstWord && isNumber(word));
  return quantity < 0 ? clause.length : quantity;
}

/** Where words run together, any character may start one. */
const tailsOf = (run: string) =>
  Array.from({ length: run.length - 1 }, (_, skip) => run.slice(skip + 1, skip + 1 + LONGEST_TAIL));

/** `wordFor` lets an index share one object between all uses of a word. */
export function phraseFrom<Each extends Word>(
  name: string,
  wordFor: (text: string) => Each,
): Phrase<Each> {
  const tidied = tidy(name);
  const own = split(tidied);
  const joined = (tidied.match(COMPOUND) ?? []).map((parts) => parts.replace(/[^a-z]/g, ''));
  const tails = own.filter((word) => STARTS_UNSPACED.test(word)).flatMap(tailsOf);
  return {
    words: own.concat(joined, tails).map((word) => wordFor(word)),
    length: own.length,
    subjectLength: Math.min(own.length, subjectLengthOf(tidied)),
  };
}

export const phraseOf = (name: string) => phraseFrom(name, toWord);
