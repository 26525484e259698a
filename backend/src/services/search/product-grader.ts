import {
  type FoundProduct,
  GRADE,
  gradeByEnding,
  gradeName,
  isStopWord,
} from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import type { KnownWord } from '../search-index/lexicon';
import { COLUMN, NO_LISTING } from '../search-index/listings';
import type { ProductTable } from '../search-index/product-table';
import type { StoreIndex } from '../search-index/store-index';
import { isA } from '../vocabulary/kinds';
import type { Query } from './query';
import { KIND, TERM_BITS, type TermMasks, wholeIn } from './term-masks';

/** Grades one listing at a time for a query. It can run for most of them, so it allocates nothing. */
export class ProductGrader {
  /** By listing: 1 if it has any of the terms. */
  private readonly marks: Uint8Array;
  /** By text id: the grade of a name that has every term, once it has been needed. */
  private readonly nameGrades: Uint8Array;
  private readonly all: number;
  /** The bits of the terms that name a kind. */
  private readonly namingBits: number;
  private readonly namesNeed: boolean;
  private readonly isAsked = (word: KnownWord) => this.masks.words[word.id] === 1;

  constructor(
    private readonly index: StoreIndex,
    private readonly query: Query,
    private readonly masks: TermMasks,
  ) {
    const { byText, byKind, size } = index.listings;
    this.marks = new Uint8Array(masks.isEmpty ? 0 : size);
    for (const id of masks.textIds) byText.markIn(this.marks, id);
    for (const id of masks.kindIds)
      if ((masks.kinds[id] ?? 0) & TERM_BITS) byKind.markIn(this.marks, id);
    this.nameGrades = new Uint8Array(masks.isEmpty ? 0 : masks.texts.length);
    this.all = query.allBits;
    this.namingBits = query.named.reduce((all, { bits }) => all | bits, 0);
    this.namesNeed =
      query.head?.type === 'need' || query.named.some(({ kind }) => kind.type === 'need');
  }

  /** False rules the listing out, far quicker than grading it. */
  mayMatch(listing: number) {
    return this.all === 0 || this.marks[listing] === 1;
  }

  /** The first listing after this one that has any of the terms, or 0. */
  nextAfter(listing: number) {
    const { marks } = this;
    for (let next = listing + 1; next < marks.length; next += 1) if (marks[next] === 1) return next;
    return NO_LISTING;
  }

  /** `storeBits` are the terms that the store's own name, tags and category match. */
  grade(listing: number, storeBits: number): number {
    const { all } = this;
    if (all === 0) return GRADE.thing;
    const { texts, kinds } = this.masks;
    const { listings } = this.index;
    const nameId = listings.cell(listing, COLUMN.name);
    const kindId = listings.cell(listing, COLUMN.kind);
    let name = texts[nameId] ?? 0;
    let kind = kinds[kindId] ?? 0;
    let section = texts[listings.cell(listing, COLUMN.section)] ?? 0;
    let keywords = texts[listings.cell(listing, COLUMN.keywords)] ?? 0;
    let description = texts[listings.cell(listing, COLUMN.description)] ?? 0;
    if (kind & KIND.falseFriend) return GRADE.none;

    const flags = listings.cell(listing, COLUMN.flags);
    // A prescription medicine is found only by its own name, and never for a need.
    if (flags & FLAG.prescription) {
      if (this.namesNeed) return GRADE.none;
      if (kindId !== this.query.head?.id || this.query.head.hasChildren) kind &= ~TERM_BITS;
      name &= ~(this.namingBits & ~wholeIn(name));
      section = keywords = description = 0;
    }
    const isThing = (kind & KIND.asked) !== 0;
    if (section && !isThing && this.isShelvedBeside(listings.cell(listing, COLUMN.section), kindId))
      section = 0;

    const own = (name | kind | section | keywords | description) & TERM_BITS;
    if (own !== all) {
      if (own === 0 || (own | storeBits) !== all) return GRADE.none;
      return isThing ? GRADE.sharedThing : storeBits === all ? GRADE.none : GRADE.shared;
    }
    if (isThing && flags & FLAG.outOfPlace) return GRADE.likelyThing;
    // For "bakery", any loaf is a better answer than a name that has the word.
    if (isThing && this.query.head?.isBroad)
      return kindId === this.query.head.id ? GRADE.likelyThing : GRADE.thing;
    if ((name & TERM_BITS) === all) {
      const grade = this.gradeByName(nameId, name, kind, kindId);
      if (grade >= GRADE.mentioned || !isThing) return grade;
    }
    if (isThing) {
      const isByKeyword = keywords !== 0 && !this.isNamedOrShelved(listing);
      return isByKeyword ? GRADE.likelyThing : GRADE.thing;
    }
    return this.gradeByFields(name | (kind & TERM_BITS), section, keywords);
  }

  /** Why the product was found, if its name doesn't say. */
  reason(table: ProductTable, slot: number): FoundProduct['reason'] {
    const { lexicon } = this.index;
    const { head, terms } = this.query;
    const maskOf = (column: number) => this.masks.texts[table.cell(slot, column)] ?? 0;
    const name = lexicon.text(table.cell(slot, COLUMN.name));
    const begun = terms.reduce(
      (bits, { text }, at) =>
        name.words.some((word) => word.text.startsWith(text)) ? bits | (1 << at) : bits,
      0,
    );
    const missing = this.all & ~begun & ~wholeIn(maskOf(COLUMN.name));
    const text = terms.flatMap((term, at) => (missing & (1 << at) ? term.text : [])).join(' ');
    const kind = this.masks.kinds[table.cell(slot, COLUMN.kind)] ?? 0;
    const section = {
      by: 'section',
      text: lexicon.text(table.cell(slot, COLUMN.section)).text,
    } as const;

    if (wholeIn(maskOf(COLUMN.section)) & missing) return section;
    if (wholeIn(maskOf(COLUMN.keywords)) & missing) return { by: 'keyword', text };
    if (kind & missing) {
      const need = this.query.named.find(
        (each) => each.kind.type === 'need' && each.bits & missing,
      );
      if (need) return { by: 'need', text: need.kind.name };
      const shown = head?.type === 'thing' ? head : this.index.kindOf(table, slot);
      return shown && { by: 'kind', text: shown.name };
    }
    if (maskOf(COLUMN.section) & missing) return section;
    if (maskOf(COLUMN.keywords) & missing) return { by: 'keyword', text };
    return maskOf(COLUMN.description) & missing ? { by: 'description', text } : undefined;
  }

  private nameGrade(id: number, mask: number) {
    const isWhole = wholeIn(mask) === this.all;
    const { lexicon } = this.index;
    const grade = gradeByEnding(isWhole, this.masks.words[lexicon.endingOf(id)] === 1);
    if (grade !== GRADE.kind) return grade;
    return (this.nameGrades[id] ||= gradeName(lexicon.text(id), isWhole, this.isAsked));
  }

  private gradeByName(nameId: number, name: number, kind: number, kindId: number) {
    const grade = this.nameGrade(nameId, name);
    if (!this.query.head || grade < GRADE.mentioned) return grade;
    if (kind & (KIND.asked | KIND.broader))
      return grade === GRADE.mentioned ? GRADE.thing : Math.max(grade, GRADE.thingNamed);
    const isForOthers = this.index.vocabulary.kind(kindId)?.hasAudience;
    return Math.min(grade, isForOthers ? GRADE.mentioned : GRADE.kind);
  }

  /** The weakest field that is needed to match every term decides. */
  private gradeByFields(name: number, section: number, keywords: number) {
    const { all } = this;
    const inName = name & TERM_BITS;
    if (inName === all) return GRADE.mentioned;
    if ((inName | wholeIn(section)) === all) return GRADE.section;
    if ((inName | wholeIn(section | keywords)) === all) return GRADE.keyword;
    return ((name | section | keywords) & TERM_BITS) === all ? GRADE.fieldBegun : GRADE.description;
  }

  /** Whether its name or section says what the product is. */
  private isNamedOrShelved(listing: number) {
    const { lexicon, listings } = this.index;
    const { things } = lexicon.text(listings.cell(listing, COLUMN.name));
    const { kind } = lexicon.asSection(lexicon.text(listings.cell(listing, COLUMN.section)));
    const isAsked = ({ id }: { id: number }) => (this.masks.kinds[id] ?? 0) & KIND.asked;
    return things.some(isAsked) || Boolean(kind && isAsked(kind));
  }

  /** A wine under "Beer & wine" is no answer to "beer". */
  private isShelvedBeside(sectionId: number, kindId: number) {
    const { head } = this.query;
    const kind = head && this.index.vocabulary.kind(kindId);
    if (!kind || isA(head, kind)) return false;
    const section = this.index.lexicon.text(sectionId);
    const isWhollyAsked = section.words.every(
      (word) => this.isAsked(word) || isStopWord(word.text),
    );
    return this.index.lexicon.asSection(section).isList && !isWhollyAsked;
  }
}
