import {
  type Choice,
  type Chosen,
  describeChoices,
  idsOf,
  pickedIn,
  type ProductOption,
  sum,
} from '@home-delivery/core';

type Options = readonly ProductOption[];

/** A list that an earlier version saved on the device has products without `options`. */
interface Offer {
  priceMinor: number;
  options?: Options;
}

export const hasOptions = ({ options = [] }: Offer) => options.length > 0;

const inStockOf = (option: ProductOption) => option.choices.filter((choice) => choice.inStock);

/** The least that one can cost. Null when no required choice has a price. */
export function startingPrice({ priceMinor, options = [] }: Offer) {
  const required = options.filter((option) => option.min > 0);
  if (!required.some(({ choices }) => choices.some((choice) => choice.priceMinor > 0))) return null;
  const cheapest = required.flatMap((option) =>
    inStockOf(option)
      .map((choice) => choice.priceMinor)
      .sort((a, b) => a - b)
      .slice(0, option.min),
  );
  return priceMinor + sum(cheapest);
}

/** Those of the ids that can be had today, and the choices that leave no alternative. */
export const availableChoices = (options: Options, choiceIds: readonly string[]) =>
  options.flatMap((option) =>
    idsOf(inStockOf(option)).filter(
      (id) => choiceIds.includes(id) || option.min === option.choices.length,
    ),
  );

/** An option that takes one choice swaps it. */
export function toggleChoice(
  choiceIds: readonly string[],
  option: ProductOption,
  { id }: Choice,
  isWanted: boolean,
) {
  const dropped = option.max === 1 ? idsOf(option.choices) : [id];
  const others = choiceIds.filter((each) => !dropped.includes(each));
  return isWanted ? [...others, id] : others;
}

export function limitsText({ min, max, choices }: ProductOption) {
  if (min === max) return `Choose ${min}`;
  if (max >= choices.length) return min > 0 ? `Choose at least ${min}` : 'Choose any';
  return min > 0 ? `Choose ${min} to ${max}` : `Choose up to ${max}`;
}

/** What is left to do in the first option that is outside its limits. Null when none is. */
export function unmetText(options: Options, choiceIds: readonly string[]) {
  for (const option of options) {
    const count = pickedIn(option, choiceIds).length;
    if (inStockOf(option).length < option.min) return `${option.name}: sold out`;
    if (count < option.min)
      return `${option.name}: choose ${option.min - count}${count > 0 ? ' more' : ''}`;
    if (count > option.max) return `${option.name}: choose up to ${option.max}`;
  }
  return null;
}

/** A line's choices and its note, a row each. */
export const wishesText = ({ choices, note }: { choices: readonly Chosen[]; note: string }) =>
  [...describeChoices(choices), ...(note ? [`“${note}”`] : [])].join('\n');
