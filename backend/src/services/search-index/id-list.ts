const EMPTY = 0;

function hashOf(id: string) {
  let hash = 0;
  for (let at = 0; at < id.length; at += 1) hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
  return hash ^ (hash >>> 15);
}

/**
 * Ids, numbered in the order in which they were added. A `Map` of a million strings would take more
 * memory than the rest of the index, so they are kept as one text, with a hash table of their own.
 */
export class IdList {
  private text = '';
  /** Where each id ends in `text`. */
  private ends = new Int32Array(0);
  /** Those added since the last `pack`. */
  private added: string[] = [];
  /** Each holds a number plus one. Built when it is first needed. */
  private buckets: Int32Array | undefined;

  get size() {
    return this.ends.length + this.added.length;
  }

  at(number: number) {
    const { ends } = this;
    if (number >= ends.length) return this.added[number - ends.length] ?? '';
    return this.text.slice(number === 0 ? 0 : ends[number - 1], ends[number]);
  }

  numberOf(id: string): number | undefined {
    const buckets = this.table();
    const entry = buckets[this.bucketOf(id, buckets)] ?? EMPTY;
    return entry === EMPTY ? undefined : entry - 1;
  }

  /** The id's number, which is new if the id is. */
  add(id: string) {
    const buckets = this.table();
    const bucket = this.bucketOf(id, buckets);
    if (buckets[bucket] === EMPTY) {
      this.added.push(id);
      buckets[bucket] = this.size;
    }
    return (buckets[bucket] ?? EMPTY) - 1;
  }

  /** Frees the memory that adding took. A hash table that is quick to rebuild goes too. */
  pack(keepsTable: boolean) {
    if (!keepsTable) this.buckets = undefined;
    if (this.added.length === 0) return;
    const ends = new Int32Array(this.size);
    ends.set(this.ends);
    let end = this.text.length;
    this.added.forEach((id, at) => (ends[this.ends.length + at] = end += id.length));
    this.text = [this.text, ...this.added].join('');
    this.ends = ends;
    this.added = [];
  }

  private table() {
    if (this.buckets && this.buckets.length > 1.5 * this.size) return this.buckets;
    const buckets = new Int32Array(Math.max(256, 2 ** Math.ceil(Math.log2(2 * this.size + 1))));
    for (let number = 0; number < this.size; number += 1)
      buckets[this.bucketOf(this.at(number), buckets)] = number + 1;
    return (this.buckets = buckets);
  }

  /** The bucket that has the id, or the empty one where it would go. */
  private bucketOf(id: string, buckets: Int32Array) {
    const mask = buckets.length - 1;
    for (let bucket = hashOf(id) & mask; ; bucket = (bucket + 1) & mask) {
      const entry = buckets[bucket] ?? EMPTY;
      if (entry === EMPTY || this.at(entry - 1) === id) return bucket;
    }
  }
}
