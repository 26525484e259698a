import { GRADE, gradeProduct, gradeStore, hasTerm, type Term } from '@home-delivery/core';
import { AS_LABEL, storeNumberOf } from '../search-index/postings';
import type { Lexicon, Name } from '../search-index/lexicon';
import type { ProductTable } from '../search-index/product-table';
import type { StoreIndex } from '../search-index/store-index';

/** One way to read a query: as it was typed, or with its typos corrected. */
export type Reading = Term[];

interface Searchable {
  labels: Name[];
  table: ProductTable;
}

export const MAX_READINGS = 4;
const GRADES = 16;

/** A score orders matches by their reading, and then by their grade. 0 is no match. */
const scoreOf = (reading: number, grade: number) =>
  grade === GRADE.none ? 0 : (MAX_READINGS - reading) * GRADES + grade;

export const gradeOf = (score: number) => score % GRADES;
export const readingOf = (score: number) => MAX_READINGS - Math.floor(score / GRADES);

/** What is known of a name that has no score. */
const HAS_NO_TERM = 0;
const NOT_GRADED = 1;
const HAS_SOME_TERMS = 2;

/** Added to a store's score while its own name and tags are still to be graded. */
const LABELS_DUE = 128;

/** Scores stores and products for a query, grading each name once, when it is first needed. */
export class Matcher {
  private readonly lexicon: Lexicon;
  /** The ids of the names that have any of the query's words. */
  private readonly nameIds: number[] = [];
  /** By name id. */
  private readonly marks: Uint8Array;
  /** By store number. */
  private storeScores: Uint8Array | undefined;

  /** Products with any of the `skipped` flags don't count. */
  constructor(
    private readonly index: StoreIndex,
    private readonly readings: Reading[],
    private readonly skipped: number,
  ) {
    const { lexicon } = index;
    this.lexicon = lexicon;
    this.marks = new Uint8Array(lexicon.size);
    for (const word of new Set(readings.flat().flatMap((term) => lexicon.wordsMatching(term)))) {
      for (const id of word.nameIds) {
        if (this.marks[id] === HAS_NO_TERM) this.nameIds.push(id);
        this.marks[id] = NOT_GRADED;
      }
    }
  }

  /** Whether any of the stores with these numbers matches. Stops at the first. */
  findsAny(isInScope: (number: number) => boolean) {
    return this.nameIds.some((id) =>
      this.lexicon.name(id).postings.some((posting) => {
        const number = storeNumberOf(posting);
        return posting & AS_LABEL
          ? isInScope(number) && this.scoreByLabels(number, 0) > 0
          : !(posting & this.skipped) && this.scoreName(id) > 0 && isInScope(number);
      }),
    );
  }

  /** The store's best score, by its own name and tags or by a product. */
  score(number: number): number {
    const scores = (this.storeScores ??= this.scoreStores());
    const score = scores[number] ?? 0;
    if (score < LABELS_DUE) return score;
    return (scores[number] = this.scoreByLabels(number, score - LABELS_DUE));
  }

  /** The store's matching products, best first: by score, then the shorter name. */
  products({ labels, table }: Searchable) {
    const found: { slot: number; score: number }[] = [];
    for (let slot = this.next(table, 0); slot >= 0; slot = this.next(table, slot + 1)) {
      const score = this.scoreName(table.nameId(slot));
      if (score > 0) found.push({ slot, score });
    }
    const lengthAt = (slot: number) => this.lexicon.name(table.nameId(slot)).length;
    const matches = found.length === 0 ? this.shared(labels, table) : found;
    return matches.sort((a, b) => b.score - a.score || lengthAt(a.slot) - lengthAt(b.slot));
  }

  /** By store number: the score of its best product. `labelled` gets those whose labels may match. */
  scoreProducts(labelled: number[] = []) {
    const scores = new Uint8Array(this.index.stores.length);
    for (const id of this.nameIds) {
      const score = this.scoreName(id);
      for (const posting of this.lexicon.name(id).postings) {
        const number = storeNumberOf(posting);
        if (posting & AS_LABEL) labelled.push(number);
        else if (!(posting & this.skipped) && score > (scores[number] ?? 0)) scores[number] = score;
      }
    }
    return scores;
  }

  /** The slot of the cheapest product with this score, or -1. */
  cheapest(table: ProductTable, score: number) {
    let pick = -1;
    for (let slot = this.next(table, 0); slot >= 0; slot = this.next(table, slot + 1)) {
      if (this.scoreName(table.nameId(slot)) !== score) continue;
      if (pick < 0 || table.priceMinor(slot) < table.priceMinor(pick)) pick = slot;
    }
    return pick;
  }

  private scoreStores() {
    const labelled: number[] = [];
    const scores = this.scoreProducts(labelled);
    for (const number of labelled) scores[number] = (scores[number] ?? 0) | LABELS_DUE;
    return scores;
  }

  private scoreByLabels(number: number, byProducts: number) {
    const indexed = this.index.stores[number];
    if (!indexed) return 0;
    const best = this.readings.reduce(
      (most, terms, reading) => Math.max(most, scoreOf(reading, gradeStore(indexed.labels, terms))),
      byProducts,
    );
    return best || (this.shared(indexed.labels, indexed.table)[0]?.score ?? 0);
  }

  private scoreName(id: number) {
    if (this.marks[id] === NOT_GRADED) this.marks[id] = this.grade(this.lexicon.name(id));
    const mark = this.marks[id] ?? HAS_NO_TERM;
    return mark > HAS_SOME_TERMS ? mark : 0;
  }

  private grade(name: Name) {
    for (const [reading, terms] of this.readings.entries()) {
      const grade = gradeProduct(name, terms);
      if (grade !== GRADE.none) return scoreOf(reading, grade);
    }
    return HAS_SOME_TERMS;
  }

  /** The first slot from `start` whose product has any of the words, or -1. */
  private next(table: ProductTable, start: number) {
    const { marks } = this;
    const { cells, size } = table;
    for (let slot = start; slot < size; slot += 1) {
      if (marks[cells[slot] ?? 0] !== HAS_NO_TERM && !table.has(slot, this.skipped)) return slot;
    }
    return -1;
  }

  /** Products that have the words which the store's own name and tags lack. */
  private shared(labels: Name[], table: ProductTable) {
    return this.readings.flatMap((terms, reading) => {
      const rest = terms.filter((term) => !labels.some((label) => hasTerm(label, term)));
      const found: { slot: number; score: number }[] = [];
      if (rest.length === 0 || rest.length === terms.length) return found;
      for (let slot = this.next(table, 0); slot >= 0; slot = this.next(table, slot + 1)) {
        const name = this.lexicon.name(table.nameId(slot));
        if (rest.every((term) => hasTerm(name, term))) {
          found.push({ slot, score: scoreOf(reading, GRADE.shared) });
        }
      }
      return found;
    });
  }
}
