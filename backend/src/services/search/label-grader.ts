import { GRADE, gradeStoreName } from '@home-delivery/core';
import type { StoreIndex } from '../search-index/store-index';
import type { Kind } from '../vocabulary/kinds';
import type { Query } from './query';
import { TERM_BITS, type TermMasks, wholeIn } from './term-masks';

const categoryOf = (kind: Kind | undefined): Kind['category'] =>
  kind && (kind.category ?? categoryOf(kind.parent));

/** Grades stores by their own names, tags and categories. Its arrays are by store number. */
export class LabelGrader {
  /** Whether any store's labels match any term. */
  matchesAny = false;
  /** The masks of its name and tags, together. */
  private readonly texts: Int32Array;
  /** The terms that its kinds answer, and those for which it is itself known. */
  private readonly kinds: Uint16Array;
  private readonly knownFor: Uint16Array;

  constructor(
    private readonly index: StoreIndex,
    private readonly query: Query,
    masks: TermMasks,
  ) {
    const { length } = index.stores;
    this.texts = new Int32Array(length);
    this.kinds = new Uint16Array(length);
    this.knownFor = new Uint16Array(length);
    for (const id of masks.textIds) this.markText(id, masks.texts[id] ?? 0);
    for (const id of masks.kindIds) this.markKind(id, (masks.kinds[id] ?? 0) & TERM_BITS);
  }

  /** The terms that the store's labels match. */
  bits(number: number) {
    return ((this.texts[number] ?? 0) | (this.kinds[number] ?? 0)) & TERM_BITS;
  }

  grade(number: number): number {
    const { allBits, head, named, words } = this.query;
    if (this.bits(number) !== allBits) return GRADE.none;
    const texts = this.texts[number] ?? 0;
    const isInTexts = (texts & TERM_BITS) === allBits;
    const mayBeName = isInTexts && (wholeIn(texts) !== 0 || named.length > 0);
    const name = mayBeName ? this.index.stores[number]?.labels[0] : undefined;
    const byName = name ? gradeStoreName(name, words) : GRADE.none;
    if (byName) return byName;

    if ((wholeIn(texts) | (this.knownFor[number] ?? 0)) === allBits) return GRADE.kind;
    if (isInTexts) return GRADE.kindBegun;
    return head?.type === 'store' ? GRADE.none : GRADE.category;
  }

  private markText(id: number, mask: number) {
    this.index.byLabels.text.forEach(id, (number) => {
      this.matchesAny = true;
      this.texts[number] = (this.texts[number] ?? 0) | mask;
    });
  }

  private markKind(id: number, bits: number) {
    const { stores, byLabels, vocabulary } = this.index;
    const { head } = this.query;
    const kind = vocabulary.kind(id);
    if (!kind || bits === 0) return;
    const category = head?.type === 'store' ? categoryOf(head) : undefined;
    const isKnownFor = (number: number) =>
      kind.type === 'store' ||
      (!kind.category && (!category || category === stores[number]?.store.category));
    byLabels.kind.forEach(id, (number) => {
      this.matchesAny = true;
      this.kinds[number] = (this.kinds[number] ?? 0) | bits;
      if (isKnownFor(number)) this.knownFor[number] = (this.knownFor[number] ?? 0) | bits;
    });
  }
}
