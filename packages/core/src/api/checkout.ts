import { z } from 'zod';
import {
  amountMinor,
  id,
  idParams,
  instant,
  pageOf,
  priceMinor,
  requiredText,
  sentInstant,
  text,
  MAX_PHOTO_BYTES,
} from './fields';
import { MAX_CHOICES } from './options';
import { fulfilmentSchema, ifMissingSchema, orderSchema } from './orders';
import { destinationSchema } from './places';
import { route } from './route';

export const MAX_QTY = 20;
export const MAX_CART_STORES = 20;
export const MAX_STORE_LINES = 100;
export const MAX_ORDER_NOTE_LENGTH = 200;
export const MAX_PHOTOS_PER_LINE = 10;

export const MAX_OPEN_HANDOVERS = 3;

// A key is tied to a hash of the parsed body, so a new field of it must have no default.
const note = text(MAX_ORDER_NOTE_LENGTH).optional();

const checkoutLineSchema = z.object({
  productId: id,
  qty: z.int().min(1).max(MAX_QTY),
  /** The price that the customer saw, of one unit with its choices. */
  priceMinor,
  prescriptionIds: z.array(id).max(MAX_PHOTOS_PER_LINE).default([]),
  choices: z.array(id).max(MAX_CHOICES).optional(),
  note,
  /** `refund` unless it is said. */
  ifMissing: ifMissingSchema.optional(),
});

export const checkoutBodySchema = z.object({
  addressId: id.nullish(),
  /** The address as the customer saw it. If it has been edited since, nothing is ordered. */
  expectedAddress: destinationSchema.optional(),
  /** Orders with age-restricted or prescription lines go to the customer, not to the recipient. */
  handToCustomer: z.boolean().optional(),
  paymentMethodId: requiredText(200),
  ageConfirmed: z.boolean().default(false),
  tip: z
    .union([z.strictObject({ percent: z.int().min(0).max(100) }), z.strictObject({ amountMinor })])
    .nullish(),
  expectedTotalMinor: amountMinor.optional(),
  /** Where the gateway's own page returns to: the phone app, or the web build. */
  returnTo: z.enum(['app', 'web']).default('web'),
  /** Keeps the outcome in `GET /checkout/open` until it is acknowledged, in case the reply is lost. */
  willAcknowledge: z.boolean().optional(),
  stores: z
    .array(
      z.object({
        storeId: id,
        fulfilment: fulfilmentSchema,
        pickupAt: sentInstant.nullish(),
        lines: z.array(checkoutLineSchema).min(1).max(MAX_STORE_LINES),
        note,
      }),
    )
    .min(1)
    .max(MAX_CART_STORES),
});
export type CheckoutRequest = z.input<typeof checkoutBodySchema>;
export type CheckoutBody = z.output<typeof checkoutBodySchema>;

/** In the order in which checkout reports them. */
export const CHECKOUT_PROBLEM_CODES = [
  'profile_incomplete',
  'address_required',
  'store_closed',
  'out_of_stock',
  'invalid_choices',
  'out_of_range',
  'takeaway_not_offered',
  'slot_unavailable',
  'under_age',
  'age_not_confirmed',
  'prescription_required',
  'recipient_not_allowed',
  'tip_too_high',
  'method_unavailable',
] as const;

export const checkoutProblemSchema = z.object({
  code: z.enum(CHECKOUT_PROBLEM_CODES),
  storeId: z.string().optional(),
  productId: z.string().optional(),
  /** The line's choices, when the problem lies with them and not with the product. */
  choices: z.array(z.string()).optional(),
  /** With `under_age`: the product has its age limit for another reason, as tobacco does. */
  notAlcohol: z.boolean().optional(),
});
export type CheckoutProblem = z.output<typeof checkoutProblemSchema>;

/** For each line: one unit with its choices, which are named if it has any. */
const pricesSchema = z.array(
  z.object({ productId: z.string(), choices: z.array(z.string()).optional(), priceMinor: z.int() }),
);

export const quoteSchema = z.object({
  orders: z.array(
    orderSchema.pick({
      storeId: true,
      subtotalMinor: true,
      deliveryFeeMinor: true,
      tipMinor: true,
      totalMinor: true,
    }),
  ),
  totalMinor: z.int(),
  prices: pricesSchema,
  problems: z.array(checkoutProblemSchema),
});
export type Quote = z.output<typeof quoteSchema>;

export const paymentFailureSchema = z.enum([
  'declined',
  'cancelled',
  'timed_out',
  'store_unavailable',
  'out_of_stock',
]);
export type PaymentFailure = z.output<typeof paymentFailureSchema>;

export const reversalSchema = z.enum(['pending', 'done']).nullable();

export const checkoutGroupSchema = z.object({
  id: z.string(),
  userId: z.string(),
  orderIds: z.array(z.string()),
  paymentRef: z.string(),
  totalMinor: z.int(),
  paymentState: z.enum(['pending', 'paid', 'failed', 'refunded']),
  paymentMethodId: z.string(),
  actionUrl: z.string().nullable(),
  /** Why a payment placed no orders. */
  failure: paymentFailureSchema.nullable(),
  /** For a failed payment: whether what it may have taken has gone back. Null if it took nothing. */
  reversal: reversalSchema,
  /** Whether the customer has yet to be told its outcome. */
  untold: z.boolean(),
  orders: z.array(orderSchema),
});
export type CheckoutGroup = z.output<typeof checkoutGroupSchema>;

export const paymentMethodSchema = z.object({ id: z.string(), label: z.string() });
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

export const pickupSlotSchema = z.object({
  at: instant,
  available: z.boolean(),
  /** By the store's calendar. */
  day: z.enum(['today', 'tomorrow']),
});
export type PickupSlot = z.output<typeof pickupSlotSchema>;

/** The header's standard puts the key in quotes, and most clients don't. */
const idempotencyKey = requiredText(255).overwrite((key) => key.replace(/^"(.+)"$/, '$1'));

export const checkoutRoutes = {
  listPaymentMethods: route({
    method: 'GET',
    path: '/payment-methods',
    access: 'customer',
    summary: "The gateway's methods for this customer, and `handover`",
    reply: pageOf(paymentMethodSchema).extend({
      /** The gateway did not answer, so its methods are missing from `items`. */
      cardsUnavailable: z.boolean(),
    }),
  }),
  listPickupSlots: route({
    method: 'GET',
    path: '/stores/:id/pickup-slots',
    access: 'customer',
    summary: "Today's and tomorrow's pickup slots, in time order",
    params: idParams,
    reply: pageOf(pickupSlotSchema).extend({
      /** When an as-soon-as-possible order would be ready. Null if the store can't take one. */
      soonestAt: instant.nullable(),
    }),
  }),
  uploadPrescription: route({
    method: 'POST',
    path: '/prescriptions',
    access: 'customer',
    summary: "Store a prescription photo, sent as the image's bytes",
    upload: true,
    bodyLimit: MAX_PHOTO_BYTES,
    reply: z.object({ id: z.string(), url: z.string() }),
  }),
  getPrescription: route({
    method: 'GET',
    path: '/prescriptions/:id',
    access: 'customer',
    summary: "One of the customer's own photos",
    params: idParams,
    reply: 'file',
  }),
  deletePrescription: route({
    method: 'DELETE',
    path: '/prescriptions/:id',
    access: 'customer',
    summary: 'Erase a photo; 409 `photo_in_use` while an open order or payment needs it',
    params: idParams,
  }),
  quoteCheckout: route({
    method: 'POST',
    path: '/checkout/quote',
    access: 'customer',
    summary: "A cart at today's prices, with everything that stands in the way of paying",
    body: checkoutBodySchema,
    reply: quoteSchema,
  }),
  checkout: route({
    method: 'POST',
    path: '/checkout',
    access: 'customer',
    summary: 'Pay, and create one order per store. Repeating a key never pays twice',
    headers: z.object({ 'idempotency-key': idempotencyKey }),
    body: checkoutBodySchema,
    reply: checkoutGroupSchema,
  }),
  listOpenCheckouts: route({
    method: 'GET',
    path: '/checkout/open',
    access: 'customer',
    summary: 'Checkouts whose charge is unresolved or being reversed, or whose outcome is untold',
    reply: pageOf(checkoutGroupSchema),
  }),
  acknowledgeCheckout: route({
    method: 'POST',
    path: '/checkout/:id/acknowledge',
    access: 'customer',
    summary: 'Record that the customer was told the outcome, with the `reversal` that they saw',
    params: idParams,
    body: z.object({ reversal: reversalSchema.default(null) }),
    reply: checkoutGroupSchema,
  }),
  getCheckout: route({
    method: 'GET',
    path: '/checkout/:id',
    access: 'customer',
    summary: 'A checkout as it stands now',
    params: idParams,
    reply: checkoutGroupSchema,
  }),
  findCheckout: route({
    method: 'GET',
    path: '/checkout/by-key/:key',
    access: 'customer',
    summary: 'The checkout made under an `Idempotency-Key`, for a client that lost the reply',
    params: z.object({ key: idempotencyKey }),
    reply: checkoutGroupSchema,
  }),
  withdrawCheckout: route({
    method: 'POST',
    path: '/checkout/by-key/:key/cancel',
    access: 'customer',
    summary: 'Give up on a key, even before its request arrives, and see what became of it',
    params: z.object({ key: idempotencyKey }),
    reply: checkoutGroupSchema,
  }),
  cancelCheckout: route({
    method: 'POST',
    path: '/checkout/:id/cancel',
    access: 'customer',
    summary: 'Give up on a charge that is still unresolved',
    params: idParams,
    reply: checkoutGroupSchema,
  }),
};
