import { GRADE } from '@home-delivery/core';
import { slotHintOf, storeNumberOf } from '../search-index/postings';
import type { StoreIndex } from '../search-index/store-index';
import type { ProductGrader } from './product-grader';
import type { Query } from './query';
import { KIND, TERM_BITS, type TermMasks, wholeIn } from './term-masks';

/** What the postings alone tell of each store, by its number. Only grading says what is so. */
export interface StoreBounds {
  /** The terms that it may match, somewhere among all that it has. */
  terms: Uint16Array;
  /** A grade that it can't exceed. */
  ceilings: Uint8Array;
  /** The slot of a product that is likely to match. */
  hints: Uint16Array;
}

export function boundsOf(
  index: StoreIndex,
  query: Query,
  masks: TermMasks,
  grader: ProductGrader,
  withPrescriptions: boolean,
): StoreBounds {
  const terms = new Uint16Array(index.stores.length);
  const ceilings = new Uint8Array(index.stores.length);
  const hints = new Uint16Array(index.stores.length);

  function spread(postings: readonly number[], mask: number, ceiling: number) {
    const bits = mask & TERM_BITS;
    for (let at = 0; at < postings.length; at += 1) {
      const posting = postings[at] ?? 0;
      const number = storeNumberOf(posting);
      terms[number] = (terms[number] ?? 0) | bits;
      if (ceiling <= (ceilings[number] ?? 0)) continue;
      ceilings[number] = ceiling;
      hints[number] = slotHintOf(posting);
    }
  }

  const sources = withPrescriptions
    ? [index.byProducts, index.byPrescriptions]
    : [index.byProducts];
  for (const id of masks.textIds) {
    const mask = masks.texts[id] ?? 0;
    for (const { text } of sources) {
      const postings = text.of(id);
      if (postings.length > 0) spread(postings, mask, grader.ceilingOf(id));
    }
    const isOnlyBegun = query.terms.length === 1 && wholeIn(mask) === 0;
    spread(index.byLabels.text.of(id), mask, isOnlyBegun ? GRADE.kindBegun : GRADE.storeName);
  }
  for (const id of masks.kindIds) {
    const mask = masks.kinds[id] ?? 0;
    if (!(mask & (TERM_BITS | KIND.asked))) continue;
    const ceiling = mask & KIND.asked ? GRADE.thing : GRADE.mentioned;
    for (const { kind } of sources) spread(kind.of(id), mask, ceiling);
    spread(index.byLabels.kind.of(id), mask, GRADE.storeName);
  }
  return { terms, ceilings, hints };
}
