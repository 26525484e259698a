import { type Allergen, ALLERGENS, type Diet, DIETS, withImpliedDiets } from '@home-delivery/core';

/* A product's yes-or-no facts, as the bits of one integer: these, then diets, then allergens. */

export const FLAG = {
  outOfStock: 1,
  prescription: 2,
  saidRestricted: 4,
  saidUnrestricted: 8,
  /** Its reply has fields that only the database holds, such as a description. */
  hasDetails: 16,
  removed: 32,
  /** Its section names other things than what it was recognised as. */
  outOfPlace: 64,
  /** It can't be ordered without a choice among its options. */
  needsChoice: 128,
} as const;

const FIRST_DIET_BIT = 8;
const FIRST_ALLERGEN_BIT = FIRST_DIET_BIT + DIETS.length;

const bitsOf = <Item>(items: Item[], all: readonly Item[], first: number) =>
  items.reduce((bits, item) => bits | (1 << (first + all.indexOf(item))), 0);

/** The flags of a product that suits these diets. */
export const dietFlags = (diets: Diet[]) => bitsOf(withImpliedDiets(diets), DIETS, FIRST_DIET_BIT);

/** The flags of a product that declares these allergens. */
export const allergenFlags = (allergens: Allergen[]) =>
  bitsOf(allergens, ALLERGENS, FIRST_ALLERGEN_BIT);
