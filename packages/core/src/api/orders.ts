import { z } from 'zod';
import { FULFILMENTS } from '../rules/fulfilment';
import { ORDER_STATUSES } from '../rules/order-status';
import { IF_MISSING, REFUND_STATES } from '../rules/refunds';
import { artworkUrlSchema, MAX_QUERY_LENGTH, storeSchema } from './catalog';
import { idParams, instant, pageOf, pageQuery, text } from './fields';
import { chosenSchema } from './options';
import { orderProblemSchema, PROBLEM_REPORT_DAYS, problemReportSchema } from './order-problems';
import { addressCopySchema } from './places';
import { reviewSchema } from './reviews';
import { route } from './route';

export const MAX_ARRIVAL_NOTE_LENGTH = 200;

export const fulfilmentSchema = z.enum(FULFILMENTS);
export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const ifMissingSchema = z.enum(IF_MISSING);

/** `priceMinor` is the product's own. `suppliedMinor` says what the customer pays. */
const replacementSchema = z.object({
  productId: z.string(),
  name: z.string(),
  qty: z.int(),
  priceMinor: z.int(),
});
export type Replacement = z.output<typeof replacementSchema>;

export const orderLineSchema = z.object({
  id: z.string(),
  productId: z.string(),
  name: z.string(),
  qty: z.int(),
  /** One unit with its choices. */
  priceMinor: z.int(),
  /** Included in the price. Null if the store has named none. */
  taxRatePercent: z.number().nullable(),
  choices: z.array(chosenSchema),
  note: z.string(),
  imageUrl: z.string().nullable(),
  artworkUrl: artworkUrlSchema,
  prescriptionRequired: z.boolean(),
  ageRestricted: z.boolean(),
  ifMissing: ifMissingSchema,
  /** Equal to `qty`, unless the store has reported a shortage. */
  suppliedQty: z.int(),
  replacement: replacementSchema.nullable(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

/** With fallbacks for an order that a phone saved before lines had these. */
const savedLineSchema = orderLineSchema.extend({
  id: z.string().default(''),
  choices: z.array(chosenSchema).default([]),
  note: z.string().default(''),
  ifMissing: ifMissingSchema.default('refund'),
  taxRatePercent: z.number().nullable().default(null),
  suppliedQty: z.int().optional(),
  replacement: replacementSchema.nullable().default(null),
});

export const refundSchema = z.object({
  amountMinor: z.int(),
  reason: z.string(),
  state: z.enum(REFUND_STATES),
  createdAt: instant,
});
export type Refund = z.output<typeof refundSchema>;

export const agentPositionSchema = z.object({
  orderId: z.string(),
  lat: z.number(),
  lng: z.number(),
  at: instant,
});
export type AgentPosition = z.output<typeof agentPositionSchema>;

const arrivalState = z.enum(['on_my_way', 'here']);
export const arrivalSchema = z.object({ state: arrivalState, note: z.string() });
export type Arrival = z.output<typeof arrivalSchema>;

const arrivalReportSchema = z.object({
  state: arrivalState.nullable(),
  note: text(MAX_ARRIVAL_NOTE_LENGTH).default(''),
});
export type ArrivalReport = z.output<typeof arrivalReportSchema>;

/** The store as it was when the order was placed. */
export const storeCopySchema = storeSchema.pick({
  id: true,
  name: true,
  category: true,
  lat: true,
  lng: true,
  address: true,
  phone: true,
  imageUrl: true,
  artworkUrl: true,
  timeZone: true,
});
export type StoreCopy = z.output<typeof storeCopySchema>;

export const orderSchema = z.object({
  id: z.string(),
  number: z.string(),
  groupId: z.string(),
  /** How many orders its checkout placed, and what they came to together. */
  groupSize: z.int(),
  groupTotalMinor: z.int(),
  userId: z.string(),
  storeId: z.string(),
  store: storeCopySchema,
  lines: z.array(savedLineSchema),
  /** The customer's note to the store. */
  note: z.string().default(''),
  fulfilment: fulfilmentSchema,
  addressId: z.string().nullable(),
  address: addressCopySchema.nullable(),
  subtotalMinor: z.int(),
  deliveryFeeMinor: z.int(),
  tipMinor: z.int(),
  totalMinor: z.int(),
  /** Oldest first. Together they never pass the total. */
  refunds: z.array(refundSchema).default([]),
  /** The sum of those that are confirmed as given back. */
  refundedMinor: z.int(),
  /** The sum of those that are still owed. */
  refundOwedMinor: z.int(),
  /** The gateway refused one of them, so the operator has to repay it another way. */
  refundDelayed: z.boolean().default(false),
  paymentMethodId: z.string(),
  status: orderStatusSchema,
  timeline: z.array(z.object({ status: orderStatusSchema, at: instant })),
  cancelReason: z.string().nullable(),
  /** Cancelled because it could not be handed over, which refunds nothing by itself. */
  handoverFailed: z.boolean().default(false),
  pickupCode: z.string().nullable(),
  /** The booked slot, which never changes. Null for as soon as possible. */
  pickupAt: instant.nullable(),
  /** Never before `pickupAt`, until the order is ready. */
  readyAt: instant.nullable(),
  /** The ready time that was promised for a takeaway, once the store has put it off. */
  promisedAt: instant.nullable().default(null),
  /** For a waiting takeaway: the end of the opening in which it can next be collected. */
  storeClosesAt: instant.nullable(),
  /** The start of that opening. Null once it has begun. */
  storeOpensAt: instant.nullable(),
  /** The store of a waiting takeaway is paused, gone, or does not open in the coming week. */
  storeUnavailable: z.boolean().default(false),
  arrival: arrivalSchema.nullable(),
  /** Still `ready` a day after it was due. */
  notCollected: z.boolean(),
  etaAt: instant.nullable(),
  agentId: z.string().nullable(),
  agentName: z.string().nullable(),
  /** The name of the agent who took it from the store. Another may have it by now. */
  pickedUpBy: z.string().nullable().default(null),
  agentPosition: agentPositionSchema.nullable(),
  /** How many of the agent's messages the customer has yet to open. */
  unreadMessages: z.int().default(0),
  prescriptionPhotoUrls: z.array(z.string()),
  review: reviewSchema.nullable(),
  /** What the customer has reported, oldest first. */
  problems: z.array(orderProblemSchema).default([]),
  createdAt: instant,
});
export type Order = z.output<typeof orderSchema>;

export const orderRoutes = {
  listOrders: route({
    method: 'GET',
    path: '/orders',
    access: 'customer',
    summary: "The customer's orders, newest first. `q` finds them by store, item or number",
    query: pageQuery.extend({
      tab: z.enum(['active', 'past']).optional(),
      q: text(MAX_QUERY_LENGTH).optional(),
    }),
    reply: pageOf(orderSchema),
  }),
  getOrder: route({
    method: 'GET',
    path: '/orders/:id',
    access: 'customer',
    summary: 'One order',
    params: idParams,
    reply: orderSchema,
  }),
  cancelOrder: route({
    method: 'POST',
    path: '/orders/:id/cancel',
    access: 'customer',
    summary: 'Cancel and refund an order that is still placed; else 409 `not_cancellable`',
    params: idParams,
    reply: orderSchema,
  }),
  reportProblem: route({
    method: 'POST',
    path: '/orders/:id/problems',
    access: 'customer',
    summary: `Report a problem, until ${PROBLEM_REPORT_DAYS} days after the order ends. A repeat changes nothing`,
    params: idParams,
    body: problemReportSchema,
    reply: orderSchema,
  }),
  announceArrival: route({
    method: 'POST',
    path: '/orders/:id/arrival',
    access: 'customer',
    summary: 'Tell the store that the customer is on the way, or there; `null` takes it back',
    params: idParams,
    body: arrivalReportSchema,
    reply: orderSchema,
  }),
};
