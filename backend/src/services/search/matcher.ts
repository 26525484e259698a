import { costOf, GRADE, gradeStoreName, type Match } from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import { COLUMN, type ProductTable, ROW_LENGTH } from '../search-index/product-table';
import type { IndexedStore, StoreIndex } from '../search-index/store-index';
import { isA, type Kind } from '../vocabulary/kinds';
import { ProductGrader } from './product-grader';
import type { Query } from './query';
import { boundsOf, type StoreBounds } from './store-bounds';
import { TERM_BITS, TermMasks, wholeIn } from './term-masks';

export interface ProductMatch extends Match {
  slot: number;
  priceMinor: number;
}

export interface ProductOptions {
  /** Flags that a product must all have, such as those of a diet. */
  required?: number;
  byPrice?: boolean;
}

/** A store's products, and with its labels, the words that they may share with it. */
type Searched = Pick<IndexedStore, 'table'> & Partial<Pick<IndexedStore, 'labels' | 'kinds'>>;

const isMatch = () => true;

const categoryOf = (kind: Kind | undefined): Kind['category'] =>
  kind && (kind.category ?? categoryOf(kind.parent));

/**
 * Grades stores and products for one query, each when it is first needed. Make it, use it and drop
 * it without awaiting anything, since the index can change during an await.
 */
export class Matcher {
  private readonly masks: TermMasks;
  private readonly grader: ProductGrader;
  private readonly skipped: number;
  private readonly asksForDish: boolean;
  private knownBounds: StoreBounds | undefined;
  /** By required flags, and then by store number: its grade plus one, once it is known. */
  private readonly storeGrades = new Map<number, Uint8Array>();

  /** Products with any of the `skipped` flags don't count. */
  constructor(
    private readonly index: StoreIndex,
    readonly query: Query,
    skipped: number,
  ) {
    this.masks = new TermMasks(index, query);
    this.grader = new ProductGrader(index, query, this.masks);
    this.skipped = skipped | FLAG.removed;
    const dish = query.head && index.vocabulary.named('dish');
    this.asksForDish = Boolean(query.head && dish && isA(query.head, dish));
  }

  get hasText() {
    return this.query.allBits !== 0;
  }

  /** Whether a product of this grade is surely what was asked for, and not a guess. */
  isSure(grade: number) {
    return grade >= (this.query.head ? GRADE.likelyThing : GRADE.kind);
  }

  /** Whether any store that passes the test has a grade that is enough. Stops at the first. */
  findsAny(passes: (number: number) => boolean, isEnough: (grade: number) => boolean) {
    const { allBits } = this.query;
    return this.bounds.terms.some(
      (bits, number) => bits === allBits && passes(number) && isEnough(this.grade(number)),
    );
  }

  hasAny(searched: Searched, isEnough: (grade: number) => boolean) {
    return this.scan(searched, 0, isEnough);
  }

  /** False rules the store out, far quicker than grading it. */
  mayMatch(number: number) {
    return !this.hasText || this.bounds.terms[number] === this.query.allBits;
  }

  /** Whether the store has any grade. Its first matching product settles that. */
  matches(number: number, required = 0) {
    if (!this.hasText && required === 0) return true;
    const indexed = this.mayMatch(number) && this.index.stores[number];
    if (!indexed) return false;
    const { table } = indexed;
    const hasSuitable = required === 0 || (table.summary.flags & required) === required;
    const saysDiet = (indexed.diets & required) === required;
    if (!hasSuitable && !saysDiet) return false;
    if (this.query.head?.type === 'store' || !this.hasText)
      return this.grade(number, required) > GRADE.none;

    const hint = this.bounds.hints[number] ?? 0;
    const isAtHint =
      required === 0 &&
      hint * ROW_LENGTH < table.rows.length &&
      !table.has(hint, this.skipped) &&
      this.grader.grade(table.rows, hint, 0) > GRADE.none;
    if (isAtHint || (saysDiet && this.gradeLabels(indexed) > GRADE.none)) return true;
    return this.scan(indexed, required, isMatch);
  }

  /** A grade that the store can't exceed, known without reading its products. */
  ceiling(number: number): number {
    if (!this.hasText) return GRADE.thing;
    const ceiling = this.bounds.ceilings[number] ?? 0;
    return this.asksForDish && ceiling >= GRADE.sharedThing
      ? Math.max(ceiling, GRADE.specialist)
      : ceiling;
  }

  /** The store's grade, by its own name, tags and category or by its best product. */
  grade(number: number, required = 0): number {
    if (!this.hasText && required === 0) return GRADE.thing;
    if (!this.mayMatch(number)) return GRADE.none;
    let grades = this.storeGrades.get(required);
    if (!grades)
      this.storeGrades.set(required, (grades = new Uint8Array(this.index.stores.length)));
    const indexed = this.index.stores[number];
    return (grades[number] ||= 1 + (indexed ? this.gradeStore(indexed, required) : GRADE.none)) - 1;
  }

  /** The store's matching products, best first: by grade and then the shorter name, or by price. */
  products(searched: Searched, { required = 0, byPrice }: ProductOptions = {}): ProductMatch[] {
    const { table } = searched;
    const found: ProductMatch[] = [];
    this.scan(searched, required, (grade, slot) => {
      found.push({ slot, grade, priceMinor: table.priceMinor(slot) });
    });
    const lengthOf = ({ slot }: ProductMatch) =>
      this.hasText ? this.index.lexicon.text(table.cell(slot, COLUMN.name)).length : 0;
    return found.sort(
      (a, b) =>
        (byPrice ? costOf(a) - costOf(b) : b.grade - a.grade) ||
        lengthOf(a) - lengthOf(b) ||
        table.comparePositions(a.slot, b.slot),
    );
  }

  /** The best product and of equal ones the cheapest, without sorting the others. */
  best(searched: Searched, { required = 0, byPrice }: ProductOptions = {}) {
    let best: ProductMatch | undefined;
    this.scan(searched, required, (grade, slot) => {
      const match = { slot, grade, priceMinor: searched.table.priceMinor(slot) };
      const gain = !best ? 1 : byPrice ? costOf(best) - costOf(match) : grade - best.grade;
      if ((gain || (best?.priceMinor ?? 0) - match.priceMinor) > 0) best = match;
    });
    return best;
  }

  reason(table: ProductTable, slot: number) {
    return this.hasText ? this.grader.reason(table, slot) : undefined;
  }

  private get bounds() {
    const { index, query, masks, grader, skipped } = this;
    const withPrescriptions = !(skipped & FLAG.prescription);
    return (this.knownBounds ??= boundsOf(index, query, masks, grader, withPrescriptions));
  }

  /** Visits each matching product until `visit` returns true, and says whether it did. */
  private scan(
    searched: Searched,
    required: number,
    visit: (grade: number, slot: number) => unknown,
  ) {
    const { grader, skipped } = this;
    const { table } = searched;
    // With one term, there is nothing to share between a store and a product.
    const storeBits = this.query.terms.length > 1 ? this.labelMask(searched) & TERM_BITS : 0;
    let slot = -1;
    while ((slot = grader.next(table, slot + 1, required, skipped)) >= 0) {
      const grade = grader.grade(table.rows, slot, storeBits);
      if (grade !== GRADE.none && visit(grade, slot) === true) return true;
    }
    return false;
  }

  private gradeStore(indexed: IndexedStore, required: number): number {
    const { store, table } = indexed;
    const hasSuitable = required === 0 || (table.summary.flags & required) === required;
    let byProducts: number = GRADE.none;
    if (hasSuitable)
      this.scan(indexed, required, (grade) => (byProducts = Math.max(byProducts, grade)));

    const saysDiet = (indexed.diets & required) === required;
    if (!this.hasText) return byProducts || (saysDiet ? GRADE.kind : GRADE.none);
    const byLabels = saysDiet || byProducts > 0 ? this.gradeLabels(indexed) : GRADE.none;
    const isLabelled = byLabels >= GRADE.kind;

    if (this.query.head?.type === 'store') {
      if (isLabelled) return Math.max(byLabels, GRADE.specialist);
      // Any restaurant with pizzas will do as a pizzeria, but a grocer with meat is no butcher.
      if (store.category === 'food') return Math.max(byLabels, Math.min(byProducts, GRADE.kind));
      const isByKindAlone = byProducts >= GRADE.sharedThing && byProducts <= GRADE.thing;
      return Math.max(byLabels, isByKindAlone ? GRADE.none : Math.min(byProducts, GRADE.mentioned));
    }
    const isKnownForIt = isLabelled || (this.asksForDish && store.category === 'food');
    const hasThing = this.query.head !== undefined && byProducts >= GRADE.sharedThing;
    return Math.max(byLabels, isKnownForIt && hasThing ? GRADE.specialist : byProducts);
  }

  private gradeLabels(indexed: IndexedStore): number {
    const { allBits, head, words } = this.query;
    const { labels, kinds, store } = indexed;
    const mask = this.labelMask(indexed);
    if ((mask & TERM_BITS) !== allBits) return GRADE.none;
    const byName = labels[0] ? gradeStoreName(labels[0], words) : GRADE.none;
    if (byName) return byName;

    const counts = (kind: Kind) =>
      kind.type === 'store' ||
      (!kind.category &&
        (head?.type !== 'store' || (categoryOf(head) ?? store.category) === store.category));
    const whole = wholeIn(mask) | (this.labelMask({ kinds: kinds.filter(counts) }) & TERM_BITS);
    if (whole === allBits) return GRADE.kind;
    if ((this.labelMask({ labels }) & TERM_BITS) === allBits) return GRADE.kindBegun;
    return head?.type === 'store' ? GRADE.none : GRADE.category;
  }

  private labelMask({ labels = [], kinds = [] }: Partial<Searched>) {
    if (!this.hasText) return 0;
    let mask = 0;
    for (const { id } of labels) mask |= this.masks.texts[id] ?? 0;
    for (const { id } of kinds) mask |= (this.masks.kinds[id] ?? 0) & TERM_BITS;
    return mask;
  }
}
