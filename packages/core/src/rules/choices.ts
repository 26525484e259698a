import type { Chosen, ProductOption } from '../api/options';
import { sum } from './money';

export type ChoicesProblem = 'invalid_choices' | 'out_of_stock';

interface Offer {
  priceMinor: number;
  options: readonly ProductOption[];
}

export const pickedIn = ({ choices }: ProductOption, choiceIds: readonly string[]) =>
  choices.filter(({ id }) => choiceIds.includes(id));

export function isWithinLimits(option: ProductOption, choiceIds: readonly string[]) {
  const count = pickedIn(option, choiceIds).length;
  return count >= option.min && count <= option.max;
}

/**
 * One unit of a product with these choices: its price, its choices in the menu's order, and what
 * is wrong with them. The product sheet and the cart show this, and the server charges by it.
 */
export function priceChoices({ priceMinor, options }: Offer, choiceIds: readonly string[]) {
  const picked = options.flatMap((option) =>
    pickedIn(option, choiceIds).map((choice) => ({ ...choice, optionName: option.name })),
  );
  // An id that is unknown, or given twice, picks nothing.
  const isValid =
    picked.length === choiceIds.length &&
    options.every((option) => isWithinLimits(option, choiceIds));
  const isInStock = picked.every((choice) => choice.inStock);
  const problem: ChoicesProblem | null =
    isValid && isInStock ? null : isValid ? 'out_of_stock' : 'invalid_choices';
  return {
    priceMinor: priceMinor + sum(picked.map((choice) => choice.priceMinor)),
    choices: picked.map(({ inStock, ...chosen }): Chosen => chosen),
    problem,
  };
}

export const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

/** The same for lines that differ only in quantity, which a checkout must list as one. */
export const lineKey = (productId: string, choiceIds: readonly string[] = [], note = '') =>
  JSON.stringify([productId, [...choiceIds].sort(), note]);

/** A phrase for each option, such as "Extras: Olives, Basil". */
export function describeChoices(choices: readonly Pick<Chosen, 'optionName' | 'name'>[]) {
  const optionNames = [...new Set(choices.map(({ optionName }) => optionName))];
  return optionNames.map((optionName) => {
    const names = choices.filter((each) => each.optionName === optionName).map(({ name }) => name);
    return `${optionName}: ${names.join(', ')}`;
  });
}
