import { GRADE, gradeProduct, gradeStore, hasTerm, type Term } from '@home-delivery/core';
import type { Lexicon, Name } from '../catalog/lexicon';
import type { Shelf } from '../catalog/shelf';

/** One way to read a query: as it was typed, or with its typos corrected. */
export type Reading = Term[];

export interface Searchable {
  labels: Name[];
  shelf: Shelf;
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

/**
 * Scores stores and products for a query. It marks the names that have any of its words, so going
 * through a shelf costs one look-up per product, and grades a name when it first meets it.
 */
export class Matcher {
  private readonly marks: Uint8Array;
  /** No name has any of the query's words. */
  private readonly isHopeless: boolean;

  /** Products with any of the `skipped` flags don't count. */
  constructor(
    private readonly lexicon: Lexicon,
    private readonly readings: Reading[],
    private readonly skipped: number,
  ) {
    this.marks = new Uint8Array(lexicon.size);
    const words = new Set(readings.flat().flatMap((term) => lexicon.wordsMatching(term)));
    for (const { nameIds } of words) for (const id of nameIds) this.marks[id] = NOT_GRADED;
    this.isHopeless = words.size === 0;
  }

  /** The store's best score, by its own name and tags or by a product. */
  score({ labels, shelf }: Searchable): number {
    if (this.isHopeless) return 0;
    let best = 0;
    for (let slot = this.next(shelf, 0); slot >= 0; slot = this.next(shelf, slot + 1)) {
      best = Math.max(best, this.scoreProduct(shelf, slot));
    }
    if (!this.marksAny(labels)) return best;

    this.readings.forEach((terms, reading) => {
      best = Math.max(best, scoreOf(reading, gradeStore(labels, terms)));
    });
    return best || (this.shared(labels, shelf)[0]?.score ?? 0);
  }

  /** The store's matching products, best first: by score, then the shorter name. */
  products({ labels, shelf }: Searchable) {
    const found: { slot: number; score: number }[] = [];
    for (let slot = this.next(shelf, 0); slot >= 0; slot = this.next(shelf, slot + 1)) {
      const score = this.scoreProduct(shelf, slot);
      if (score > 0) found.push({ slot, score });
    }
    const lengthAt = (slot: number) => this.lexicon.name(shelf.nameId(slot)).length;
    const matches =
      found.length === 0 && this.marksAny(labels) ? this.shared(labels, shelf) : found;
    return matches.sort((a, b) => b.score - a.score || lengthAt(a.slot) - lengthAt(b.slot));
  }

  /** The first slot from `start` whose product has any of the words, or -1. */
  next(shelf: Shelf, start: number) {
    const { marks } = this;
    const { cells, size } = shelf;
    for (let slot = start; slot < size; slot += 1) {
      if (marks[cells[slot] ?? 0] !== HAS_NO_TERM && !shelf.has(slot, this.skipped)) return slot;
    }
    return -1;
  }

  /** For a slot that `next` gave. */
  scoreProduct(shelf: Shelf, slot: number) {
    const id = shelf.nameId(slot);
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

  private marksAny(labels: Name[]) {
    for (const { id } of labels) if (this.marks[id] !== HAS_NO_TERM) return true;
    return false;
  }

  /** Products that have the words which the store's own name and tags lack. */
  private shared(labels: Name[], shelf: Shelf) {
    return this.readings.flatMap((terms, reading) => {
      const rest = terms.filter((term) => !labels.some((label) => hasTerm(label, term)));
      const found: { slot: number; score: number }[] = [];
      if (rest.length === 0 || rest.length === terms.length) return found;
      for (let slot = this.next(shelf, 0); slot >= 0; slot = this.next(shelf, slot + 1)) {
        const name = this.lexicon.name(shelf.nameId(slot));
        if (rest.every((term) => hasTerm(name, term))) {
          found.push({ slot, score: scoreOf(reading, GRADE.shared) });
        }
      }
      return found;
    });
  }
}
