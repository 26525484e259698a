import { cleanText, fold } from '@home-delivery/core';
import SearchableMap from 'minisearch/SearchableMap';
import { quoted } from './mistakes';

/** One of our columns, and how to know it in someone else's file. */
export interface Column {
  /** A text says what to do if the column is missing. */
  required?: true | string;
  /** How a workbook's numbers are read in it. */
  holds?: 'money' | 'code' | 'day';
  /** Its cells may hold several lines. */
  multiline?: true;
  /** Other headings that mean the same, separated by commas. */
  synonyms?: string;
  /** Headings that mean the same only if the file has none of the others. */
  fallbacks?: string;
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
  /** The operator said how to read it, or we know the program that wrote it. */
  isChosen: boolean;
}

/** Where several headings name one column, the highest wins. */
const RANK = { fallback: 0, synonym: 1, ownName: 2, chosen: 3 };

const choicesByKey = (choices: readonly ColumnChoice[]) =>
  new Map(choices.map((choice) => [headingKey(choice.theirs), choice]));

const MOST_LISTED = 60;

export function listHeadings(header: string[]) {
  const texts = header.filter(cleanText).map((text) => quoted(text, 40));
  const rest = texts.length > MOST_LISTED ? ` and ${texts.length - MOST_LISTED} more` : '';
  return `${texts.slice(0, MOST_LISTED).join(', ')}${rest}`;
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
  /** The file is in its writer's own form, so the report says how every column was read. */
  readonly isFreeForm: boolean = false;
  /** The columns of which a heading can be a slip, where that is not all of them. */
  protected readonly guessed?: readonly Name[];
  readonly #known = new Map<string, { name: Name; isOpposite: boolean; rank: number }>();
  readonly #choices: Map<string, ColumnChoice>;

  constructor(
    readonly columns: Columns<Name>,
    choices: readonly ColumnChoice[] = [],
  ) {
    this.names = Object.keys(columns) as Name[];
    this.#choices = choicesByKey(choices);
    for (const name of this.names) {
      const { synonyms, fallbacks, opposites } = columns[name];
      const know = (headings: string | undefined, rank: number, isOpposite = false) => {
        for (const heading of headings?.split(',') ?? [])
          this.#known.set(headingKey(heading), { name, isOpposite, rank });
      };
      know(fallbacks, RANK.fallback);
      know(synonyms, RANK.synonym);
      know(opposites, RANK.synonym, true);
      know(name, RANK.ownName);
    }
  }

  get required() {
    return this.names.filter((name) => this.columns[name].required);
  }

  /** Whether an unread column holds amounts, so that its 0 and 1 are not no and yes. */
  isAmount?(heading: Heading<Name>): boolean;
  /** A heading without what says nothing about its meaning. */
  protected plain?(heading: string): string;
  /** Choices that follow from the header itself. The operator's come first. */
  protected presets?(header: string[]): ColumnChoice[];
  /** What is wrong with a header, besides what `columns` can say. */
  protected ownMistakes?(headings: Heading<Name>[]): string[];

  #read(text: string, presets?: Map<string, ColumnChoice>): Heading<Name> & { rank: number } {
    const chosen = this.#choices.get(headingKey(text));
    const choice = chosen ?? presets?.get(headingKey(text));
    const known = this.#known.get(headingKey(choice?.ours ?? this.plain?.(text) ?? text));
    const rank = chosen ? RANK.chosen : (known?.rank ?? RANK.fallback);
    return { text, name: null, isOpposite: false, ...known, rank, isChosen: Boolean(choice) };
  }

  /** The cause for a file whose first rows have no heading that we know. */
  noHeader(rows: string[][]) {
    if (this.required.length > 0)
      return `this is not CSV with the columns ${this.required.join(', ')}.`;
    const widths = rows.map((row) => row.filter(cleanText).length);
    const widest = rows[widths.indexOf(Math.max(...widths))];
    if (!widest?.some(cleanText)) return 'it is empty.';
    return `no heading is known. It starts with ${listHeadings(widest)}. Put headings above the rows, or say what each is, as in ${howToChoose('THEIRS', 'name')} ${howToChoose('THEIRS', 'price')}.`;
  }

  /** How many of a row's cells are headings that we can read. */
  score(cells: string[]) {
    return cells.filter((cell) => this.#read(cell).name).length;
  }

  /** The column that an unknown heading looks like a slip, a short form or a rewording of. */
  #probablyMeant(heading: string, absent: Name[]) {
    const hinted = absent.find((name) => this.columns[name].hint?.test(fold(heading)));
    const key = headingKey(heading);
    if (hinted || key.length < 4 || this.#known.has(key)) return hinted;
    const byKey = SearchableMap.from(
      absent
        .filter((name) => this.guessed?.includes(name) ?? true)
        .map((name) => [headingKey(name), name]),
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
    const presets = choicesByKey(this.presets?.(header) ?? []);
    const read = header.map((text, index) =>
      this.#read(cleanText(text) || `column ${index + 1}`, presets),
    );
    const headings: Heading<Name>[] = read.map((heading) =>
      heading.name && read.some(({ name, rank }) => name === heading.name && rank > heading.rank)
        ? { ...heading, name: null }
        : heading,
    );

    const mistakes = this.#choiceMistakes(headings);
    const absent = this.names.filter((name) => !headings.some((each) => each.name === name));
    for (const heading of headings) {
      const { text, name, isChosen } = heading;
      const first = name && headings.find((each) => each.name === name);
      if (first && first !== heading) {
        mistakes.push(
          `the column ${name} appears twice, as ${quoted(first.text)} and ${quoted(text)}. Drop one, with ${howToChoose(first.text, IGNORE)} or ${howToChoose(text, IGNORE)}`,
        );
      }
      const meant = !name && !isChosen && this.#probablyMeant(text, absent);
      if (meant)
        mistakes.push(`the column ${quoted(text)} is unknown. ${mapOrIgnore(text, meant)}`);
    }
    for (const name of this.required.filter((each) => absent.includes(each))) {
      const { required } = this.columns[name];
      mistakes.push(`the column ${name} is missing${required === true ? '' : `. ${required}`}`);
    }
    return { headings, mistakes: [...mistakes, ...(this.ownMistakes?.(headings) ?? [])] };
  }
}
