import { cleanText, type DecimalMark } from '@home-delivery/core';
import { Cells, yesOrNo } from './cells';
import { type ColumnMap, type Heading, headingKey, listHeadings, mapOrIgnore } from './columns';
import type { Entry } from './importer';
import { CellError, isGarbled, NOT_UTF8, quoted } from './mistakes';
import type { Source } from './source';

const IS_PLAIN = /^[ -~]*$/;

/** What a failed formula, a narrow column or a database's export leaves, in any language. */
const NO_VALUE =
  /^(#(N\/[ABD]|NV|I\/T|Н\/Д|[¡¿]?\p{Lu}[\p{Lu}/0_ .]+[!?])|#{3,}|Err:\d{3}|NULL|NaN|\\N)$/u;
const DITTO = /^(["“”„〃″]+|''|-+ ?("|\/\/|''|”) ?-+|ditto)$/;

/** Cells that say no more than yes or no, though only a known column could tell which. */
const RULE_WORD = /^(rx|otc|pom|(18|21)\+|(in|out.?of).?stock|sold.?out|(un)?available)$/i;
const NO_ANSWER = /^([-–?]|#?n\/?a|null)$/i;

function checkedText(text: string, column: string, isMultiline?: boolean) {
  if (NO_VALUE.test(text)) {
    const cause =
      "is a spreadsheet's or a database's mark for a missing value. Put the value there";
    throw new CellError(column, `${quoted(text)} ${cause}`);
  }
  if (DITTO.test(text))
    throw new CellError(column, `${quoted(text)} is a ditto mark. Write the value out`);
  if (IS_PLAIN.test(text)) return text;
  if (isGarbled(text)) throw new CellError(column, NOT_UTF8);
  const tidy = text.normalize();
  return isMultiline ? tidy : tidy.replace(/\s+/g, ' ');
}

export const MOST_TITLE_ROWS = 30;

/** The first of the rows that have the most known headings. */
export function likeliestHeader(rows: string[][], map: ColumnMap<string>) {
  let best = { row: 0, header: [] as string[], score: 0 };
  rows.forEach((header, index) => {
    const score = map.score(header);
    if (score > best.score) best = { row: index + 1, header, score };
  });
  return best;
}

/** Under a refusal, since a wrong cell is often a column that means something else. */
function describeHeadings(headings: Heading<string>[]) {
  const read = headings.flatMap(({ text, name }) => (name ? `${quoted(text)} as ${name}` : []));
  const unread = headings.flatMap(({ text, name }) => (name ? [] : text));
  return [
    `Columns read: ${read.join(', ')}`,
    unread.length > 0 ? `Columns not read: ${listHeadings(unread)}` : [],
    'To read a column in another way, add --column "THEIRS=ours" or --column "THEIRS=ignore".',
  ].flat();
}

/** The rows under a header, whatever kind of file they came from. */
export class Table<Name extends string> {
  readonly headings: Heading<Name>[];
  readonly #place: string;
  readonly #keys: string[];
  readonly #isOpposite: Map<string, boolean>;
  /** For each unread column that has had a value, whether all of them were yes or no. */
  readonly #isYesNo = new Map<Heading<Name>, boolean>();

  constructor(
    private readonly source: Source,
    private readonly map: ColumnMap<Name>,
    { header, row }: { header: string[]; row: number },
    private readonly decimalMark: DecimalMark,
  ) {
    const { headings, mistakes } = map.match(header);
    this.#place = `row ${row}`;
    if (map.isFreeForm) source.mistakes.advice = describeHeadings(headings);
    for (const cause of mistakes) source.mistakes.add(this.#place, cause);
    // Where no cell is required, the rows can still be checked, and one run tells all.
    if (!map.isFreeForm) source.mistakes.throwIfAny();
    this.headings = headings;
    this.#keys = header.map(headingKey);
    this.#isOpposite = new Map(headings.map(({ name, isOpposite }) => [name ?? '', isOpposite]));
  }

  /** Not blank, nor the header again, as in files that were joined end to end. */
  isData(record: string[]) {
    const isOwnHeading = ({ name }: Heading<Name>, index: number) =>
      !name || headingKey(record[index] ?? '') === this.#keys[index];
    return record.some(cleanText) && !this.headings.every(isOwnHeading);
  }

  /** A column as the file's reader would look for it. */
  label(column: string) {
    const text = this.headings.find(({ name }) => name === column)?.text ?? column;
    return headingKey(text) === headingKey(column) ? column : quoted(text);
  }

  cellsOf(record: string[]) {
    const texts: Partial<Record<Name, string>> = {};
    record.forEach((cell, index) => {
      const heading = this.headings[index];
      const text = IS_PLAIN.test(cell) ? cell.trim() : cleanText(cell);
      if (!text) return;
      if (!heading) {
        throw new CellError(
          String(index + 1),
          'there are more cells than headings. Put quotes around a value that holds the separator',
        );
      }
      const { name } = heading;
      if (name) texts[name] = checkedText(text, name, this.map.columns[name].multiline);
      else if (this.#isYesNo.get(heading) !== false && !NO_ANSWER.test(text))
        this.#isYesNo.set(heading, yesOrNo(text) !== undefined || RULE_WORD.test(text));
    });
    return new Cells(texts, this.decimalMark, this.#isOpposite);
  }

  /** The row's item, unless one of its cells is refused. */
  entry<Item>(row: number, read: () => Item): Entry<Item> | undefined {
    try {
      return { place: `row ${row}`, item: read() };
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.source.mistakes.add(`row ${row}, column ${this.label(error.column)}`, error.message);
      return undefined;
    }
  }

  /** Call it after the last row. An unread column of yes and no could be a restriction on sale. */
  reportColumns() {
    for (const heading of this.headings) {
      const { text, name, isOpposite, isChosen } = heading;
      const isYesNo = this.#isYesNo.get(heading);
      if (name) {
        const reading = isOpposite ? `the opposite of ${name}` : name;
        if (this.map.isFreeForm || this.label(name) !== name)
          this.source.remark(`column read as ${reading}: ${quoted(text)}`);
      } else if (isYesNo && !isChosen && !this.map.isAmount?.(heading)) {
        this.source.mistakes.add(
          this.#place,
          `the column ${quoted(text)} is unknown, and holds only yes and no. ${mapOrIgnore(text, 'OUR_COLUMN')}`,
        );
      } else if (isYesNo !== undefined) this.source.remark(`column ignored: ${quoted(text)}`);
    }
  }
}
