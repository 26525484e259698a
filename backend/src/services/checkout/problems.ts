import {
  availabilityProblems,
  CHECKOUT_PROBLEM_CODES,
  type CheckoutBody,
  type CheckoutProblem,
  isDelivery,
  isOfAge,
  isOnlyForCustomer,
  takesOrderNow,
  underAgeText,
} from '@home-delivery/core';
import type { Dependencies } from '../../lib/dependencies';
import { unprocessable } from '../../lib/errors';
import { openingOf } from '../hours/timetable';
import { localDate } from '../hours/zones';
import { hasRoom, slotTimes, soonestPickup } from '../pickup/slots';
import type { Basket, Cart } from './cart';

type Code = CheckoutProblem['code'];

const DETAILS: Record<Exclude<Code, 'under_age'>, string> = {
  profile_incomplete: 'Add your name and phone number to your profile first.',
  address_required: 'Choose an address for the delivery.',
  store_closed: 'A store in your cart is closed.',
  out_of_stock: 'An item in your cart is out of stock.',
  invalid_choices: 'The choices for an item in your cart do not fit its options.',
  out_of_range: 'A store in your cart does not deliver to this address.',
  takeaway_not_offered: 'A store in your cart does not offer takeaway.',
  slot_unavailable: 'That pickup time is not available. Choose another.',
  age_not_confirmed: 'Confirm that you are of legal age.',
  prescription_required: 'Add a photo of your prescription.',
  recipient_not_allowed: 'Age-restricted and prescription items can only be handed to you.',
  tip_too_high: 'A tip can be at most half of the subtotal.',
  method_unavailable: "That payment method can't be used for this order.",
};

export function assertNoProblems(problems: CheckoutProblem[]) {
  const [first] = problems;
  if (!first) return;
  const detail =
    first.code === 'under_age'
      ? underAgeText(problems.filter(({ code }) => code === 'under_age'))
      : DETAILS[first.code];
  throw unprocessable(first.code, detail, { problems });
}

/** The problems whose condition holds. */
export const problemsWhere = (
  conditions: Partial<Record<Code, boolean>>,
  about?: Omit<CheckoutProblem, 'code'>,
): CheckoutProblem[] =>
  CHECKOUT_PROBLEM_CODES.filter((code) => conditions[code]).map((code) => ({ code, ...about }));

export const inReportingOrder = (problems: CheckoutProblem[]) =>
  CHECKOUT_PROBLEM_CODES.flatMap((code) => problems.filter((problem) => problem.code === code));

async function canPickUp({ db, clock, settings }: Dependencies, { store, pickupAt }: Basket) {
  const { region } = settings;
  if (!pickupAt) return soonestPickup(store, region, clock()) !== null;
  const isOffered = slotTimes(store, region, clock()).includes(pickupAt.getTime());
  return isOffered && hasRoom(db.read, store, pickupAt);
}

export async function basketProblems(
  deps: Dependencies,
  { customer, address }: Cart,
  basket: Basket,
  { ageConfirmed, handToCustomer }: CheckoutBody,
) {
  const { store, storeId, lines } = basket;
  const { region } = deps.settings;
  const now = deps.clock();
  const storeNow = { ...store, ...openingOf(store, region, now) };
  const isTakeaway = !isDelivery(basket.fulfilment);
  const underAge =
    lines.some((line) => line.ageRestricted) &&
    !isOfAge(localDate(store.timeZone, now), customer.dateOfBirth, region.minimumAge);

  const goesToRecipient = !isTakeaway && Boolean(address?.recipient) && !handToCustomer;

  const ofStore = {
    slot_unavailable:
      isTakeaway &&
      takesOrderNow(storeNow, basket) &&
      store.offersTakeaway &&
      !(await canPickUp(deps, basket)),
  };
  const ofLines = lines.flatMap((line) => {
    const about = { storeId, productId: line.productId };
    return [
      ...problemsWhere(
        { under_age: line.ageRestricted && underAge },
        line.isAlcohol ? about : { ...about, notAlcohol: true },
      ),
      ...problemsWhere(
        {
          age_not_confirmed: line.ageRestricted && !ageConfirmed,
          prescription_required: line.prescriptionRequired && line.photoIds.length === 0,
          recipient_not_allowed: goesToRecipient && isOnlyForCustomer(line),
        },
        about,
      ),
    ];
  });
  return [
    ...availabilityProblems(storeNow, basket),
    ...problemsWhere(ofStore, { storeId }),
    ...ofLines,
  ];
}
