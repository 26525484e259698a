import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { OperatorError } from '../../lib/errors';
import { ImportErrors } from './mistakes';

const MOST_EXAMPLES = 20;

/** One reading of an import file. */
export class Source {
  readonly mistakes: ImportErrors;
  /** Counts of what was left out or assumed, by reason. */
  readonly notes = new Map<string, number>();
  /** The first few items of each reason, where the operator should look them over. */
  readonly examples = new Map<string, string[]>();

  private constructor(
    readonly file: string,
    readonly size: number,
    private readonly onProgress: (fraction: number) => void,
  ) {
    this.mistakes = new ImportErrors(file);
  }

  static async open(file: string, onProgress: (fraction: number) => void) {
    const stats = await stat(file).catch(() => null);
    if (!stats?.isFile()) throw new OperatorError(`${file}: there is no such file.`);
    return new Source(file, stats.size, onProgress);
  }

  async *bytes(): AsyncGenerator<Buffer> {
    const stream = createReadStream(this.file);
    for await (const chunk of stream) {
      yield chunk as Buffer;
      this.onProgress(stream.bytesRead / this.size);
    }
  }

  /** Without any byte-order mark. */
  async *text() {
    const decoder = new TextDecoder();
    for await (const chunk of this.bytes()) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  }

  /** Enough of the start to tell what kind of file it is. */
  async start() {
    for await (const chunk of createReadStream(this.file)) return chunk as Buffer;
    return Buffer.alloc(0);
  }

  /** A note about the whole file, which has no count. */
  remark(text: string) {
    this.notes.set(text, 0);
  }

  note(reason: string, example?: string | (() => string)) {
    const times = (this.notes.get(reason) ?? 0) + 1;
    this.notes.set(reason, times);
    if (example && times <= MOST_EXAMPLES) {
      const text = typeof example === 'string' ? example : example();
      this.examples.set(reason, [...(this.examples.get(reason) ?? []), text]);
    }
  }
}
