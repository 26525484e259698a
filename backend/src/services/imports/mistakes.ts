import { OperatorError } from '../../lib/errors';

/** What is wrong with one cell. Whoever knows the row turns it into a mistake. */
export class CellError extends Error {
  constructor(
    readonly column: string,
    cause: string,
  ) {
    super(cause);
  }
}

const MOST_SHOWN = 20;

/** Collects a file's mistakes, so that one run names many of them. */
export class ImportErrors {
  readonly #found: string[] = [];
  /** Lines to show under the mistakes. */
  advice: string[] = [];

  constructor(readonly file: string) {}

  /** `place` is where in the file, such as "row 3, column price". */
  add(place: string, cause: string) {
    this.#found.push(`${this.file}, ${place}: ${cause}`);
    if (this.#found.length === MOST_SHOWN) this.stop(`Stopped at ${MOST_SHOWN} mistakes.`);
  }

  /** For a mistake after which the rest of the file can't be read. */
  stop(cause: string): never {
    throw new OperatorError([...this.#found, `${this.file}: ${cause}`, ...this.advice].join('\n'));
  }

  get isEmpty() {
    return this.#found.length === 0;
  }

  throwIfAny() {
    if (!this.isEmpty) throw new OperatorError([...this.#found, ...this.advice].join('\n'));
  }
}

/** A user's text inside a message: short, and with no control characters for the terminal. */
export const quoted = (text: string, longest = 60) =>
  JSON.stringify(text.length > longest ? `${text.slice(0, longest)}…` : text);

/** Bytes that are not UTF-8 are decoded to this character. */
export const isGarbled = (text: string) => text.includes('\uFFFD');
export const NOT_UTF8 = 'this is not UTF-8 text. Save the file as UTF-8 ("CSV UTF-8" in Excel)';
