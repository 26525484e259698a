import type { z } from 'zod';
import { CellError, quoted } from './mistakes';
import type { DecimalMark, PriceReader } from './prices';

const YES = new Set(['true', 'yes', 'y', '1', 't', 'x']);
const NO = new Set(['false', 'no', 'n', '0', 'f']);

/** One row's cells, read as people type them. A blank cell is a field that is left out. */
export class Cells<Name extends string> {
  constructor(
    private readonly texts: Partial<Record<Name, string>>,
    private readonly decimalMark: DecimalMark,
  ) {}

  text(name: Name): string | undefined {
    return this.texts[name];
  }

  list(name: Name) {
    return this.texts[name]?.split(/\s*[,;|]\s*/).filter(Boolean);
  }

  flag(name: Name) {
    const text = this.texts[name]?.toLowerCase();
    if (text === undefined) return undefined;
    if (YES.has(text) || NO.has(text)) return YES.has(text);
    return this.refuse(name, 'is not yes or no');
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

  price(name: Name, read: PriceReader) {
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
