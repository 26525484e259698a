import type { DecimalMark, MoneyReader } from '@home-delivery/core';
import type { z } from 'zod';
import { CellError, quoted } from './mistakes';

const words = (list: string) => new Set(list.split(' '));
const YES = words(
  'true yes y 1 t x ✓ ✔ ja kyllä oui sí si sì sim wahr tosi sant waar vrai verdadero',
);
const NO = words('false no n 0 f nein nee nej ei non não falsch epätosi falskt onwaar faux falso');

export function yesOrNo(text: string) {
  const word = text.toLowerCase().replace(/(?<=^[01])[.,]0+$/, '');
  return YES.has(word) || NO.has(word) ? YES.has(word) : undefined;
}

/** 6.41E12 or 6E+12, but not 6E12, which could be anyone's id. */
const SHORTENED_NUMBER = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;

/** One row's cells, read as people type them. A blank cell is a field that is left out. */
export class Cells<Name extends string> {
  constructor(
    private readonly texts: Partial<Record<Name, string>>,
    readonly decimalMark: DecimalMark,
    /** The file's columns, and whether yes means no in each. */
    private readonly isOpposite: ReadonlyMap<string, boolean>,
  ) {}

  hasColumn(name: Name) {
    return this.isOpposite.has(name);
  }

  text(name: Name): string | undefined {
    const text = this.texts[name];
    if (!text || !SHORTENED_NUMBER.test(text)) return text;
    return this.refuse(
      name,
      'is a long number that a spreadsheet has shortened. Format the column as text, and enter the number again',
    );
  }

  list(name: Name) {
    return this.texts[name]?.split(/\s*[,;|]\s*/).filter(Boolean);
  }

  /** `readOther` knows the column's own ways to say yes and no, such as "sold out". */
  flag(name: Name, readOther?: (text: string) => boolean | undefined) {
    const text = this.texts[name];
    if (text === undefined) return undefined;
    const isOpposite = this.isOpposite.get(name) === true;
    const answer = yesOrNo(text) ?? (isOpposite ? undefined : readOther?.(text));
    return answer === undefined ? this.refuse(name, 'is not yes or no') : answer !== isOpposite;
  }

  /** For positions and radii, which never reach a thousand: a comma is a decimal mark. */
  number(name: Name) {
    const text = this.texts[name]?.normalize('NFKC').replace(',', '.').replace('−', '-');
    if (text === undefined) return undefined;
    return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text)
      ? Number(text)
      : this.refuse(name, 'is not a number');
  }

  count(name: Name) {
    const text = this.texts[name];
    if (text === undefined) return undefined;
    return /^\d+([.,]00?)?$/.test(text)
      ? parseInt(text)
      : this.refuse(name, 'is not a whole number in plain digits');
  }

  percent(name: Name) {
    const text = this.text(name);
    if (text === undefined) return undefined;
    const [, figures, sign] = /^(\d+(?:[.,]\d+)?) ?(%?)$/.exec(text) ?? [];
    if (!figures) return this.refuse(name, 'is not a percentage, such as 14 or 25.5%');
    const rate = Number(figures.replace(',', '.'));
    if (rate > 0 && rate < 1 && !sign)
      this.refuse(name, 'could be a fraction or an amount. Write it as 14%');
    return rate;
  }

  price(name: Name, read: MoneyReader) {
    const reading = read(this.texts[name] ?? this.refuse(name, ''), this.decimalMark);
    return typeof reading === 'number' ? reading : this.refuse(name, reading);
  }

  /** Holds the row to the same rules as the partner API. `columns` maps fields that are renamed. */
  checked<Item>(schema: z.ZodType<Item>, fields: object, columns: Record<string, Name> = {}) {
    const { data, error } = schema.safeParse(fields);
    if (!error) return data;
    const [{ path, message }] = error.issues as [z.core.$ZodIssue];
    const field = String(path[0]);
    return this.refuse(columns[field] ?? (field as Name), `is not allowed. ${message}`);
  }

  refuse(name: Name, cause: string): never {
    const text = this.texts[name];
    throw new CellError(name, text === undefined ? 'it is empty' : `${quoted(text)} ${cause}`);
  }
}
