/** Each list's place in `values`. */
const SPAN = { start: 0, length: 1, capacity: 2 } as const;
const SPAN_LENGTH = 3;
const GROWTH = 1.5;

/** The array itself if it has this length, or else a longer copy. */
export function withRoomFor(length: number, array: Int32Array) {
  if (length <= array.length) return array;
  const longer = new Int32Array(Math.ceil(length * 1.25) + 256);
  longer.set(array);
  return longer;
}

/**
 * Lists of integers, by number, in one typed array. As plain arrays, hundreds of thousands of them
 * would take three times the memory, and be slow to read and to collect.
 */
export class IntLists {
  /** List `n` is from `start(n)` up to `end(n)`. */
  values = new Int32Array(0);
  private spans: Int32Array = new Int32Array(0);
  private used = 0;

  start(list: number) {
    return this.span(list, SPAN.start);
  }

  end(list: number) {
    return this.start(list) + this.span(list, SPAN.length);
  }

  forEach(list: number, visit: (value: number) => void) {
    for (let at = this.start(list), end = this.end(list); at < end; at += 1)
      visit(this.values[at] ?? 0);
  }

  /** Sets `marks[value]` to 1 for each value of the list. */
  markIn(marks: Uint8Array, list: number) {
    const { values } = this;
    for (let at = this.start(list), end = this.end(list); at < end; at += 1)
      marks[values[at] ?? 0] = 1;
  }

  add(list: number, value: number) {
    const length = this.span(list, SPAN.length);
    if (length === this.span(list, SPAN.capacity)) this.move(list, Math.ceil(length * GROWTH) || 2);
    this.values[this.start(list) + length] = value;
    this.spans[list * SPAN_LENGTH + SPAN.length] = length + 1;
  }

  /** Removes the first run of these values, if the list is made of such runs. The last takes its place. */
  remove(list: number, ...run: number[]) {
    const { values } = this;
    const last = this.end(list) - run.length;
    for (let at = this.start(list); at <= last; at += run.length) {
      if (values[at] !== run[0] || run.some((value, offset) => values[at + offset] !== value))
        continue;
      values.copyWithin(at, last, last + run.length);
      this.spans[list * SPAN_LENGTH + SPAN.length] = last - this.start(list);
      return;
    }
  }

  /** Frees most spare room, and lays the lists out in order, which is quicker to read. */
  trim() {
    for (let at = 0; at + SPAN_LENGTH <= this.spans.length; at += SPAN_LENGTH)
      this.spans[at + SPAN.capacity] = this.spans[at + SPAN.length] ?? 0;
    this.closeGaps(0, 1.05);
  }

  private span(list: number, field: number) {
    const at = list * SPAN_LENGTH + field;
    return at < this.spans.length ? (this.spans[at] ?? 0) : 0;
  }

  /** A list that is full moves to the end, and leaves a gap. */
  private move(list: number, capacity: number) {
    this.spans = withRoomFor((list + 1) * SPAN_LENGTH, this.spans);
    if (this.used + capacity > this.values.length) this.closeGaps(capacity, GROWTH);
    this.values.copyWithin(this.used, this.start(list), this.end(list));
    this.spans[list * SPAN_LENGTH + SPAN.start] = this.used;
    this.spans[list * SPAN_LENGTH + SPAN.capacity] = capacity;
    this.used += capacity;
  }

  private closeGaps(needed: number, growth: number) {
    const count = Math.floor(this.spans.length / SPAN_LENGTH);
    let total = needed;
    for (let list = 0; list < count; list += 1) total += this.span(list, SPAN.capacity);
    const values = new Int32Array(Math.ceil(total * growth));
    let used = 0;
    for (let list = 0; list < count; list += 1) {
      const [start, end] = [this.start(list), this.end(list)];
      for (let at = start; at < end; at += 1) values[used + at - start] = this.values[at] ?? 0;
      this.spans[list * SPAN_LENGTH + SPAN.start] = used;
      used += this.span(list, SPAN.capacity);
    }
    this.values = values;
    this.used = used;
  }
}
