import { MAX_QTY } from '../api/checkout';
import type { Amount, Pack } from './amounts';

/** A pound will do for 450 g, and half a gallon for 2 litres. */
const NEAR_ENOUGH = 0.94;
/** Two tins of 400 g are two tins, also where a tin has 350 g. */
const SAME_PACK = 0.85;
/** Up to this many, a bare number is taken for packs. */
const FEW = 3;
/** Pieces lighter than this, such as eggs, are not sold singly. */
const SOLD_SINGLY_GRAMS = 100;
const USUAL_PIECES = 12;

export interface Counted {
  /** The weight of one, for things that are counted but sold by weight, such as bananas. */
  pieceGrams: number;
  isPlural: boolean;
}

function packsForCount(count: number, { pieces, size }: Pack, { pieceGrams, isPlural }: Counted) {
  if (pieces) {
    // "2 yogurts" are in one pack of four, but "2 toilet paper" and "2 wipes" are two packs.
    const countsPieces = pieceGrams > 0 || count > FEW || (isPlural && pieces <= USUAL_PIECES);
    return countsPieces ? count / pieces : count;
  }
  if (pieceGrams > 0 && size) return Math.min(count, (NEAR_ENOUGH * count * pieceGrams) / size);
  if (pieceGrams > 0 && pieceGrams < SOLD_SINGLY_GRAMS) return count / USUAL_PIECES;
  // "500 flour" has lost its unit.
  return count > MAX_QTY ? 1 : count;
}

function exactPacksFor({ count, packs = 1, pieces, size }: Amount, pack: Pack, thing: Counted) {
  if (pieces && pack.pieces) return (packs * pieces) / pack.pieces;
  if (size && pack.size) {
    const units = packs * (pieces ?? count ?? 1);
    const each = size / pack.size;
    return units > 1 && each > 1 && each * SAME_PACK <= 1 ? units : NEAR_ENOUGH * units * each;
  }
  const counted = pieces ?? count;
  return packs * (counted ? packsForCount(counted, pack, thing) : 1);
}

/** How many packs give the amount, within what one line of a cart holds. */
export const packsFor = (amount: Amount, pack: Pack, thing: Counted) =>
  Math.min(MAX_QTY, Math.max(1, Math.ceil(exactPacksFor(amount, pack, thing))));
