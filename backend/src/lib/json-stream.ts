import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';

const PIECE_LENGTH = 256 * 1024;

function* textsOf(object: object) {
  const fields = Object.entries(object).filter(([, value]) => value !== undefined);
  yield '{';
  for (const [place, [name, value]] of fields.entries()) {
    yield `${place > 0 ? ',' : ''}${JSON.stringify(name)}:`;
    if (!Array.isArray(value)) {
      yield JSON.stringify(value);
      continue;
    }
    yield '[';
    for (const [at, item] of value.entries()) yield (at > 0 ? ',' : '') + JSON.stringify(item);
    yield ']';
  }
  yield '}';
}

async function* piecesOf(object: object) {
  let piece = '';
  for (const text of textsOf(object)) {
    piece += text;
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
    await yieldToRequests();
  }
  yield piece;
}

/** The JSON of an object that holds long lists, written a piece at a time between other requests. */
export const jsonStream = (object: object) =>
  Readable.from(piecesOf(object), { objectMode: false });
