import { cleanText, fold } from '@home-delivery/core';
import SearchableMap from 'minisearch/SearchableMap';
import { quoted } from './mistakes';

/** One of our columns, and how to know it in someone else's file. */
export interface Column {
  required?: true;
  /** Its cells may hold several lines. */
  multiline?: true;
  /** Other headings that mean the same, separated by commas. */
  synonyms?: string;
  /** Headings under which yes means no, separated by commas. */
  opposites?: string;
  /** An unknown heading that matches may be this column, so only the operator may ignore it. */
  hint?: RegExp;
}
export type Columns<Name extends string> = Record<Name, Column>;

/** What the operator said with `--column`. `ours` is a heading that we know, or "ignore". */
export interface ColumnChoice {
  theirs: string;
  ours: string;
}
const IGNORE = 'ignore';

/** How one column of a file is read. Without a name, it is not. */
export interface Heading<Name extends string> {
  text: string;
  name: Name | null;
  isOpposite: boolean;
  /** The operator said how to read it. */
  isChosen: boolean;
}

/** "Store ID", "store_id" and "storeId" are one heading. "18+" and "<18" are not. */
export const headingKey = (heading: string) => fold(heading).replace(/[^\p{L}\p{N}+]/gu, '');

export const howToChoose = (heading: string, ours: string) =>
  `--column ${quoted(`${heading}=${ours}`, Infinity)}`;

export const mapOrIgnore = (heading: string, ours: string) =>
  `Read it with ${howToChoose(heading, ours)}, or drop it with ${howToChoose(heading, IGNORE)}`;

/** Matches the headings of a file, in any format, to our columns. */
export class ColumnMap<Name extends string> {
  readonly names: Name[];
  readonly #known = new Map<string, { name: Name; isOpposite: boolean }>();
  readonly #choices: Map<string, ColumnChoice>;

  constructor(
    readonly columns: Columns<Name>,
    choices: readonly ColumnChoice[] = [],
  ) {
    this.names = Object.keys(columns) as Name[];
    this.#choices = new Map(choices.map((choice) => [headingKey(choice.theirs), choice]));
    for (const name of this.names) {
      const { synonyms, opposites } = columns[name];
      for (const heading of [name, ...(synonyms?.split(',') ?? [])])
        this.#known.set(headingKey(heading), { name, isOpposite: false });
      for (const heading of opposites?.split(',') ?? [])
        this.#known.set(headingKey(heading), { name, isOpposite: true });
    }
  }

  get required() {
    return this.names.filter((name) => this.columns[name].required);
  }

  #read(text: string): Heading<Name> {
    const choice = this.#choices.get(headingKey(text));
    const known = this.#known.get(headingKey(choice?.ours ?? text));
    return { text, name: null, isOpposite: false, ...known, isChosen: Boolean(choice) };
  }

  /** How many of a row's cells are headings that we can read. */
  score(cells: string[]) {
    return cells.filter((cell) => this.#read(cell).name).length;
  }

  /** The column that an unknown heading looks like a slip, a short form or a rewording of. */
  #probablyMeant(heading: string, absent: Name[]) {
    const hinted = absent.find((name) => this.columns[name].hint?.test(fold(heading)));
    const key = headingKey(heading);
    if (hinted || key.length < 4) return hinted;
    const byKey = SearchableMap.from(
      absent.map((name) => [headingKey(name), name]),
    ) as SearchableMap<Name>;
    const [slip] = byKey.fuzzyGet(key, key.length > 5 ? 2 : 1).values();
    const [short] = byKey.atPrefix(key).values();
    return slip?.[0] ?? short;
  }

  #choiceMistakes(headings: Heading<Name>[]) {
    return [...this.#choices].flatMap(([key, { theirs, ours }]) => {
      const choice = howToChoose(theirs, ours);
      if (!headings.some(({ text }) => headingKey(text) === key))
        return `${choice} names a heading that the file doesn't have`;
      if (headingKey(ours) === IGNORE || this.#known.has(headingKey(ours))) return [];
      return `${choice} must end in ${IGNORE} or one of ${this.names.join(', ')}`;
    });
  }

  /** How to read each cell of a header, and what is wrong with it. */
  match(header: string[]) {
    const read = header.map((text, index) => this.#read(cleanText(text) || `column ${index + 1}`));
    // A column with our own name, or one that the operator chose, wins over a synonym.
    const isCertain = ({ text, name, isChosen }: Heading<Name>) =>
      isChosen || headingKey(text) === headingKey(name ?? '');
    const taken = new Set(read.filter(isCertain).map(({ name }) => name));
    const headings = read.map((heading) =>
      taken.has(heading.name) && !isCertain(heading) ? { ...heading, name: null } : heading,
    );

    const mistakes = this.#choiceMistakes(headings);
    const absent = this.names.filter((name) => !headings.some((each) => each.name === name));
    for (const heading of headings) {
      const { text, name, isChosen } = heading;
      const first = name && headings.find((each) => each.name === name);
      if (first && first !== heading) {
        mistakes.push(
          `the column ${name} appears twice, as ${quoted(first.text)} and ${quoted(text)}. Remove one, or drop it with ${howToChoose(text, IGNORE)}`,
        );
      }
      const meant = !name && !isChosen && this.#probablyMeant(text, absent);
      if (meant)
        mistakes.push(`the column ${quoted(text)} is unknown. ${mapOrIgnore(text, meant)}`);
    }
    for (const name of this.required)
      if (absent.includes(name)) mistakes.push(`the column ${name} is missing`);
    return { headings, mistakes };
  }
}
