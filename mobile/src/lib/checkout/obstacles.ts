import { type CheckoutProblem, type Fulfilment, idsOf } from '@home-delivery/core';
import { setFulfilment } from '../cart/edits';
import {
  type Cart,
  type CartGroup,
  type CartLine,
  type CartStore,
  isAboutLine,
  linesOf,
} from '../cart/model';
import { canOrderAhead } from '../store-texts';

export type Remedy =
  | { to: 'edit_profile' | 'add_birth_date' | 'choose_address' | 'choose_method' }
  | { to: 'confirm_age' | 'hand_to_customer' | 'drop_tip' | 'retry' }
  | { to: 'remove'; lineIds: string[] }
  | { to: 'edit_line'; line: CartLine; store: CartStore }
  | { to: 'switch'; storeId: string; fulfilment: Fulfilment }
  | { to: 'choose_time'; storeId: string }
  | { to: 'add_photo'; productId: string };

export type OnRemedy = (remedy: Remedy) => void;

/** One reason why Pay is disabled, and the way past it. */
export interface Obstacle {
  reason: string;
  remedy?: Remedy & { label: string };
}

interface Facts {
  groups: readonly CartGroup[];
  placeLabel: string;
  hasBirthDate: boolean;
  minimumAge: number;
  /** The largest tip, as the customer reads it. */
  maxTip: string;
}

const removal = (lines: readonly CartLine[]): Obstacle['remedy'] => ({
  to: 'remove',
  lineIds: idsOf(lines),
  label: lines.length === 1 ? 'Remove it' : 'Remove items',
});

/** A closed store needs no more than a later pickup time for this order. */
export const needsLaterTime = ({ store, fulfilment }: Pick<CartGroup, 'store' | 'fulfilment'>) =>
  fulfilment === 'takeaway' && canOrderAhead(store);

/** A problem with one store of the cart. Null when what it names has left the cart since. */
export function storeObstacle(
  problem: CheckoutProblem,
  { store, lines, fulfilment, pickupAt }: CartGroup,
  placeLabel: string,
): Obstacle | null {
  const storeId = store.id;
  const { code, productId, choices } = problem;
  const named = lines.filter((line) =>
    choices ? isAboutLine(problem, line) : line.product.id === productId,
  );
  const [line] = named;
  if (line && choices) {
    const { name } = line.product;
    return {
      reason:
        code === 'out_of_stock'
          ? `A choice for ${name} is sold out.`
          : `${name} needs your choices.`,
      remedy: { to: 'edit_line', line, store, label: 'Choose' },
    };
  }
  switch (code) {
    case 'store_closed':
      return needsLaterTime({ store, fulfilment })
        ? {
            reason: `${store.name} is closed now, but takes orders for later.`,
            remedy: { to: 'choose_time', storeId, label: 'Choose a time' },
          }
        : { reason: `${store.name} is closed.`, remedy: removal(lines) };
    case 'out_of_stock':
      return line
        ? { reason: `${line.product.name} is out of stock.`, remedy: removal(named) }
        : null;
    case 'out_of_range':
      return {
        reason: `${store.name} doesn't deliver to ${placeLabel}.`,
        remedy: store.offersTakeaway
          ? { to: 'switch', storeId, fulfilment: 'takeaway', label: 'Switch to takeaway' }
          : removal(lines),
      };
    case 'takeaway_not_offered':
      return {
        reason: `${store.name} doesn't offer takeaway.`,
        remedy: { to: 'switch', storeId, fulfilment: 'standard', label: 'Switch to delivery' },
      };
    case 'slot_unavailable':
      return {
        reason: pickupAt
          ? `Your pickup time at ${store.name} is no longer available.`
          : `${store.name} can't have your order ready right away.`,
        remedy: { to: 'choose_time', storeId, label: 'Choose a time' },
      };
    case 'prescription_required':
      return line
        ? {
            reason: `${line.product.name} needs a prescription photo.`,
            remedy: { to: 'add_photo', productId: line.product.id, label: 'Add photo' },
          }
        : null;
    default:
      return null;
  }
}

function ageObstacle({ groups, hasBirthDate, minimumAge }: Facts): Obstacle {
  const restricted = linesOf({ groups }).filter((line) => line.product.ageRestricted);
  const [only, another] = restricted;
  const subject = only && !another ? `${only.product.name} is` : 'Some items are';
  const reason = `${subject} for ages ${minimumAge} and over.`;
  return hasBirthDate
    ? { reason, remedy: removal(restricted) }
    : { reason, remedy: { to: 'add_birth_date', label: 'Add birth date' } };
}

export function obstacleOf(problem: CheckoutProblem, facts: Facts): Obstacle | null {
  switch (problem.code) {
    case 'profile_incomplete':
      return {
        reason: 'Stores need your name and phone number.',
        remedy: { to: 'edit_profile', label: 'Add details' },
      };
    case 'address_required':
      return {
        reason: 'Delivery needs a saved address.',
        remedy: { to: 'choose_address', label: 'Choose address' },
      };
    case 'under_age':
      return ageObstacle(facts);
    case 'age_not_confirmed':
      return {
        reason: `Confirm that you are ${facts.minimumAge} or older.`,
        remedy: { to: 'confirm_age', label: 'Confirm' },
      };
    case 'recipient_not_allowed':
      return {
        reason: 'Age-restricted and prescription items go only to you.',
        remedy: { to: 'hand_to_customer', label: 'Hand them to me' },
      };
    case 'tip_too_high':
      return {
        reason: `The tip can be at most ${facts.maxTip}.`,
        remedy: { to: 'drop_tip', label: 'Remove tip' },
      };
    case 'method_unavailable':
      return {
        reason: "That way of paying isn't available for this order.",
        remedy: { to: 'choose_method', label: 'Choose another' },
      };
    default: {
      const group = facts.groups.find(({ store }) => store.id === problem.storeId);
      return group ? storeObstacle(problem, group, facts.placeLabel) : null;
    }
  }
}

/** The remedies that are no more than a change to the cart. The others lead to a page or a sheet. */
export function applyRemedy(cart: Cart, remedy: Remedy): Cart {
  switch (remedy.to) {
    case 'switch':
      return setFulfilment(cart, remedy.storeId, remedy.fulfilment);
    case 'confirm_age':
      return { ...cart, ageConfirmed: true };
    case 'hand_to_customer':
      return { ...cart, handToCustomer: true };
    case 'drop_tip':
      return { ...cart, tip: { percent: 0 } };
    default:
      return cart;
  }
}
