import { costOf, GRADE, type Match } from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import { COLUMN } from '../search-index/listings';
import type { ProductTable } from '../search-index/product-table';
import type { IndexedStore, StoreIndex } from '../search-index/store-index';
import { isA } from '../vocabulary/kinds';
import { LabelGrader } from './label-grader';
import { ProductGrader } from './product-grader';
import type { Query } from './query';
import { TermMasks } from './term-masks';

export interface ProductMatch extends Match {
  slot: number;
  priceMinor: number;
}

export interface ProductOptions {
  /** Flags that a product must all have, such as those of a diet. */
  required?: number;
  byPrice?: boolean;
}

/** A store's products. With its number, they may share the query's words with its labels. */
type Searched = Pick<IndexedStore, 'table'> & Partial<Pick<IndexedStore, 'number'>>;

type Visit = (storeNumber: number, grade: number, priceMinor: number) => void;

/**
 * Grades stores and products for one query. Make it, use it and drop it without awaiting anything,
 * since the index can change during an await.
 */
export class Matcher {
  private readonly masks: TermMasks;
  private readonly grader: ProductGrader;
  private readonly skipped: number;
  private readonly asksForDish: boolean;
  private labelGrader: LabelGrader | undefined;
  /** By required flags, and then by store number: the grade of its best product. */
  private readonly bestGrades = new Map<number, Uint8Array>();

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

  /** Whether any store that passes the test has a grade that is enough. Stops at the first. */
  findsAny(passes: (number: number) => boolean, isEnough: (grade: number) => boolean) {
    if (this.masks.isEmpty) return false;
    const likely = this.firstSeller(passes);
    if (likely && isEnough(this.gradeByScan(likely))) return true;
    const gradeOf = this.storeGrader();
    for (let number = 0; number < this.index.stores.length; number += 1) {
      const grade = gradeOf(number);
      if (grade !== GRADE.none && isEnough(grade) && passes(number)) return true;
    }
    return false;
  }

  hasAny(searched: Searched, isEnough: (grade: number) => boolean) {
    return this.scan(searched, 0, isEnough);
  }

  /** Returns what gives a store's grade, by its own name, tags and category or by its best product. */
  storeGrader(required = 0): (number: number) => number {
    if (!this.hasText && required === 0) return () => GRADE.thing;
    const bestGrades = this.productGrades(required);
    const { labels, hasText, index } = this;
    return (number) => {
      const byProducts = bestGrades[number] ?? GRADE.none;
      if (byProducts !== GRADE.none)
        return hasText ? this.combine(number, byProducts, labels.grade(number)) : byProducts;
      const byLabels = hasText ? labels.grade(number) : GRADE.kind;
      if (byLabels === GRADE.none) return GRADE.none;
      const saysDiet = ((index.stores[number]?.diets ?? 0) & required) === required;
      return saysDiet ? this.combine(number, GRADE.none, byLabels) : GRADE.none;
    };
  }

  /** By store number: the grade of its best product. */
  productGrades(required = 0) {
    const known = this.bestGrades.get(required);
    if (known) return known;
    const grades = new Uint8Array(this.index.stores.length);
    const { listings } = this.index;
    const raise = (number: number, grade: number) => {
      if (grade > (grades[number] ?? 0)) grades[number] = grade;
    };
    this.forEachListing(required, (listing, grade) => {
      if (grade === GRADE.none) this.forEachSharing(listing, raise);
      else listings.raiseScores(listing, grades, grade);
    });
    this.bestGrades.set(required, grades);
    return grades;
  }

  /** By store number: its matching product with the lowest `costOf`. */
  cheapest(required: number) {
    const cheapest = new Array<Match | undefined>(this.index.stores.length);
    const offer: Visit = (number, grade, priceMinor) => {
      const [match, best] = [{ grade, priceMinor }, cheapest[number]];
      if (!best || costOf(match) < costOf(best)) cheapest[number] = match;
    };
    this.forEachListing(required, (listing, grade) => {
      if (grade === GRADE.none) this.forEachSharing(listing, offer);
      else
        this.index.listings.forEachOffer(listing, (number, price) => offer(number, grade, price));
    });
    return cheapest;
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

  reason(table: ProductTable, slot: number) {
    return this.hasText ? this.grader.reason(table, slot) : undefined;
  }

  private get labels() {
    return (this.labelGrader ??= new LabelGrader(this.index, this.query, this.masks));
  }

  /** With one term, there is nothing to share between a store and a product. */
  private get sharesTerms() {
    return this.query.terms.length > 1 && this.labels.matchesAny;
  }

  private counts(listing: number, required: number) {
    const flags = this.index.listings.cell(listing, COLUMN.flags);
    return (flags & (required | this.skipped)) === required;
  }

  /** Visits each listing that matches, or may with a store's labels. It needs a text or a diet. */
  private forEachListing(required: number, visit: (listing: number, grade: number) => void) {
    const { grader, sharesTerms } = this;
    const consider = (listing: number) => {
      if (!this.counts(listing, required)) return;
      const grade = grader.grade(listing, 0);
      if (grade !== GRADE.none || sharesTerms) visit(listing, grade);
    };
    if (required !== 0) {
      for (const listing of this.index.listings.withDiets)
        if (grader.mayMatch(listing)) consider(listing);
      return;
    }
    for (let listing = grader.nextAfter(0); listing; listing = grader.nextAfter(listing))
      consider(listing);
  }

  /** Visits the offers of the stores whose labels have the terms that the listing lacks. */
  private forEachSharing(listing: number, visit: Visit) {
    const { grader, labels } = this;
    this.index.listings.forEachOffer(listing, (number, priceMinor) => {
      const grade = labels.bits(number) && grader.grade(listing, labels.bits(number));
      if (grade !== GRADE.none) visit(number, grade, priceMinor);
    });
  }

  /** Visits one store's matching products until `visit` returns true, and says whether it did. */
  private scan(
    { table, number }: Searched,
    required: number,
    visit: (grade: number, slot: number) => unknown,
  ) {
    const { grader } = this;
    const storeBits = number !== undefined && this.sharesTerms ? this.labels.bits(number) : 0;
    for (let slot = 0, end = table.slotCount; slot < end; slot += 1) {
      const listing = table.listing(slot);
      if (!grader.mayMatch(listing) || !this.counts(listing, required)) continue;
      const grade = grader.grade(listing, storeBits);
      if (grade !== GRADE.none && visit(grade, slot) === true) return true;
    }
    return false;
  }

  /** The store of an early match, which mostly settles `findsAny` without grading the others. */
  private firstSeller(passes: (number: number) => boolean) {
    const { grader, index } = this;
    let seller: IndexedStore | undefined;
    for (
      let listing = grader.nextAfter(0);
      listing && !seller;
      listing = grader.nextAfter(listing)
    ) {
      if (!this.counts(listing, 0) || grader.grade(listing, 0) === GRADE.none) continue;
      index.listings.forEachOffer(listing, (number) => {
        if (!seller && passes(number)) seller = index.stores[number];
      });
    }
    return seller;
  }

  private gradeByScan(indexed: IndexedStore) {
    const byProducts = this.products(indexed)[0]?.grade ?? GRADE.none;
    return this.combine(indexed.number, byProducts, this.labels.grade(indexed.number));
  }

  private combine(number: number, byProducts: number, byLabels: number): number {
    const { head } = this.query;
    const isLabelled = byLabels >= GRADE.kind;
    if (head?.type === 'store') {
      if (isLabelled) return Math.max(byLabels, GRADE.specialist);
      // Any restaurant with pizzas will do as a pizzeria, but a grocer with meat is no butcher.
      if (this.isRestaurant(number)) return Math.max(byLabels, Math.min(byProducts, GRADE.kind));
      const isByKindAlone = byProducts >= GRADE.sharedThing && byProducts <= GRADE.thing;
      return Math.max(byLabels, isByKindAlone ? GRADE.none : Math.min(byProducts, GRADE.mentioned));
    }
    const hasThing = head !== undefined && byProducts >= GRADE.sharedThing;
    const isSpecialist =
      hasThing && (isLabelled || (this.asksForDish && this.isRestaurant(number)));
    return Math.max(byLabels, isSpecialist ? GRADE.specialist : byProducts);
  }

  private isRestaurant(number: number) {
    return this.index.stores[number]?.store.category === 'food';
  }
}
