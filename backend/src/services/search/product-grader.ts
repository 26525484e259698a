import { type FoundProduct, GRADE, gradeName, isStopWord, type Word } from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import { COLUMN, type ProductTable, ROW_LENGTH } from '../search-index/product-table';
import type { StoreIndex } from '../search-index/store-index';
import { isA } from '../vocabulary/kinds';
import type { Query } from './query';
import { KIND, TERM_BITS, type TermMasks, wholeIn } from './term-masks';

/** Grades one product at a time for a query. It runs for up to a million, so it allocates nothing. */
export class ProductGrader {
  /** By text id: the grade of a name that has every term, once it has been needed. */
  private readonly nameGrades: Uint8Array;
  private readonly all: number;
  /** The bits of the terms that name a kind. */
  private readonly namingBits: number;
  private readonly namesNeed: boolean;
  private readonly isAsked = (word: Word) => this.masks.words.has(word);

  constructor(
    private readonly index: StoreIndex,
    private readonly query: Query,
    private readonly masks: TermMasks,
  ) {
    this.nameGrades = new Uint8Array(masks.texts.length);
    this.all = query.allBits;
    this.namingBits = query.named.reduce((all, { bits }) => all | bits, 0);
    this.namesNeed =
      query.head?.type === 'need' || query.named.some(({ kind }) => kind.type === 'need');
  }

  /**
   * The first slot from `start` that has any of the terms, the `required` flags and none of the
   * `skipped`, or -1. Most of a search's time is spent in this loop.
   */
  next({ rows, slotCount }: ProductTable, start: number, required: number, skipped: number) {
    const { texts, kinds } = this.masks;
    const isAny = this.all === 0;
    const end = slotCount * ROW_LENGTH;
    const { name, section, keywords, description, kind, flags } = COLUMN;
    for (let row = start * ROW_LENGTH; row < end; row += ROW_LENGTH) {
      const mask = isAny
        ? 1
        : (texts[rows[row + name] ?? 0] ?? 0) |
          (texts[rows[row + section] ?? 0] ?? 0) |
          (texts[rows[row + keywords] ?? 0] ?? 0) |
          (texts[rows[row + description] ?? 0] ?? 0) |
          (kinds[rows[row + kind] ?? 0] ?? 0);
      if (mask !== 0 && ((rows[row + flags] ?? 0) & (required | skipped)) === required)
        return row / ROW_LENGTH;
    }
    return -1;
  }

  /** The best grade that a text can give a product, whichever of its fields it is. */
  ceilingOf(textId: number): number {
    const mask = this.masks.texts[textId] ?? 0;
    if ((mask & TERM_BITS) !== this.all) return GRADE.mentioned;
    if (wholeIn(mask) === 0) return GRADE.kindBegun;
    if (this.index.lexicon.isDescription(textId)) return GRADE.description;
    const grade = this.nameGrade(textId, mask);
    if (!this.query.head || grade < GRADE.mentioned) return grade;
    if (this.query.head.isBroad) return GRADE.thing;
    return grade === GRADE.mentioned ? GRADE.thing : Math.max(grade, GRADE.thingNamed);
  }

  /** `storeBits` are the terms that the store's own name, tags and category match. */
  grade(rows: Int32Array, slot: number, storeBits: number): number {
    const { all } = this;
    if (all === 0) return GRADE.thing;
    const { texts, kinds } = this.masks;
    const row = slot * ROW_LENGTH;
    const nameId = rows[row + COLUMN.name] ?? 0;
    const kindId = rows[row + COLUMN.kind] ?? 0;
    let name = texts[nameId] ?? 0;
    let kind = kinds[kindId] ?? 0;
    let section = texts[rows[row + COLUMN.section] ?? 0] ?? 0;
    let keywords = texts[rows[row + COLUMN.keywords] ?? 0] ?? 0;
    let description = texts[rows[row + COLUMN.description] ?? 0] ?? 0;
    if (kind & KIND.falseFriend) return GRADE.none;

    const flags = rows[row + COLUMN.flags] ?? 0;
    // A prescription medicine is found only by its own name, and never for a need.
    if (flags & FLAG.prescription) {
      if (this.namesNeed) return GRADE.none;
      if (kindId !== this.query.head?.id || this.query.head.hasChildren) kind &= ~TERM_BITS;
      name &= ~(this.namingBits & ~wholeIn(name));
      section = keywords = description = 0;
    }
    const isThing = (kind & KIND.asked) !== 0;
    if (section && !isThing && this.isShelvedBeside(rows[row + COLUMN.section] ?? 0, kindId))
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
      const isByKeyword = keywords !== 0 && !this.isNamedOrShelved(rows, row);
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
    return (this.nameGrades[id] ||= gradeName(this.index.lexicon.text(id), isWhole, this.isAsked));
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
  private isNamedOrShelved(rows: Int32Array, row: number) {
    const { lexicon } = this.index;
    const { things } = lexicon.text(rows[row + COLUMN.name] ?? 0);
    const { kind } = lexicon.asSection(lexicon.text(rows[row + COLUMN.section] ?? 0));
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
