import { z } from 'zod';
import { MAX_STORE_LINES } from './checkout';
import {
  amountMinor,
  codeText,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  point,
  queryNumber,
  requiredText,
  sentInstant,
  text,
} from './fields';
import { messageSchema, messageText } from './messages';
import { orderProblemSchema } from './order-problems';
import {
  agentPositionSchema,
  arrivalSchema,
  orderLineSchema,
  orderSchema,
  orderStatusSchema,
  refundSchema,
} from './orders';
import { addressCopySchema } from './places';
import { route } from './route';

const MAX_FEED_WAIT_SECONDS = 60;
const MAX_REPLACEMENT_QTY = 100;

export const partnerOrderSchema = orderSchema
  .pick({
    id: true,
    number: true,
    storeId: true,
    store: true,
    status: true,
    fulfilment: true,
    totalMinor: true,
    pickupAt: true,
    readyAt: true,
    timeline: true,
    agentId: true,
    agentName: true,
    createdAt: true,
  })
  .extend({
    /** The delivery system gets `qty` alone, which is then what was packed. */
    lines: z.array(
      orderLineSchema
        .extend({ prescriptionPhotoUrls: z.array(z.string()) })
        .partial()
        .required({ qty: true }),
    ),
    collectMinor: z.int(),
    checkId: z.boolean(),
    /** The order is age-restricted, and the customer changed their date of birth shortly before. */
    birthDateChanged: z.boolean(),
    customerName: z.string().nullable(),
    // For the store system only.
    note: z.string().optional(),
    prescriptionPhotoUrls: z.array(z.string()).optional(),
    arrival: arrivalSchema.nullish(),
    problems: z.array(orderProblemSchema).optional(),
    refunds: z.array(refundSchema).optional(),
    refundedMinor: z.int().optional(),
    // For the delivery system only.
    address: addressCopySchema.nullish(),
    customerPhone: z.string().nullish(),
    tipMinor: z.int().optional(),
    agentPosition: agentPositionSchema.nullish(),
  });
export type PartnerOrder = z.output<typeof partnerOrderSchema>;

export const partnerEventSchema = z.object({
  type: z.enum(['order:status', 'order:arrival', 'order:problem', 'order:changed', 'chat:message']),
  orderId: z.string(),
  at: instant,
});
export type PartnerEvent = z.output<typeof partnerEventSchema>;

export const statusReportSchema = z.object({
  status: orderStatusSchema.exclude(['placed']),
  readyInMinutes: z.int().min(0).max(2880).optional(),
  reason: text(200).optional(),
  pickupCode: text(100).optional(),
});
export type StatusReport = z.output<typeof statusReportSchema>;

const shortLineSchema = z.object({
  lineId: id,
  suppliedQty: z.int().min(0),
  replacement: z.object({ productId: id, qty: z.int().min(1).max(MAX_REPLACEMENT_QTY) }).nullish(),
});
const shortageReportSchema = z.object({
  lines: z.array(shortLineSchema).min(1).max(MAX_STORE_LINES),
});
export type ShortageReport = z.output<typeof shortageReportSchema>;

/** The customer reads it. */
export const reasonText = requiredText(200);

const refundRequestSchema = z.object({ amountMinor: amountMinor.min(1), reason: reasonText });
export type RefundRequest = z.output<typeof refundRequestSchema>;

export const partnerOrderRoutes = {
  listPartnerOrders: route({
    method: 'GET',
    path: '/partner/orders',
    access: 'partner',
    summary: 'Orders, newest first. The delivery system sees delivery orders only',
    query: pageQuery.extend({
      status: orderStatusSchema.optional(),
      storeId: id.optional(),
      number: codeText(15).regex(/^\d+$/, 'Use the digits of the number').optional(),
    }),
    reply: pageOf(partnerOrderSchema),
  }),
  getPartnerOrder: route({
    method: 'GET',
    path: '/partner/orders/:id',
    access: 'partner',
    summary: 'One order, with what this partner needs of it',
    params: idParams,
    reply: partnerOrderSchema,
  }),
  reportStatus: route({
    method: 'POST',
    path: '/partner/orders/:id/status',
    access: 'partner',
    summary: 'Move an order one step on, or reject it',
    params: idParams,
    body: statusReportSchema,
    reply: partnerOrderSchema,
  }),
  reportShortages: route({
    method: 'POST',
    path: '/partner/orders/:id/shortages',
    access: 'store',
    summary: 'Say how much of some lines is supplied, and what replaces the rest',
    params: idParams,
    body: shortageReportSchema,
    reply: partnerOrderSchema,
  }),
  putRefund: route({
    method: 'PUT',
    path: '/partner/orders/:id/refunds/:ref',
    access: 'store',
    summary: 'Refund part of an order, once for each `ref`; past its total, 422 `refund_too_high`',
    params: z.object({ id, ref: id }),
    body: refundRequestSchema,
    reply: partnerOrderSchema,
  }),
  reportFailedHandover: route({
    method: 'POST',
    path: '/partner/orders/:id/failed-handover',
    access: 'partner',
    summary: 'Close an order that could not be handed over. The operator decides on a refund',
    params: idParams,
    body: z.object({ reason: reasonText }),
    reply: partnerOrderSchema,
  }),
  getOrderPrescription: route({
    method: 'GET',
    path: '/partner/orders/:id/prescriptions/:photoId',
    access: 'store',
    summary: 'A prescription photo of this order',
    params: z.object({ id, photoId: id }),
    reply: 'file',
  }),
  assignAgent: route({
    method: 'POST',
    path: '/partner/orders/:id/agent',
    access: 'delivery',
    summary: 'Name the agent, before the order is picked up',
    params: idParams,
    body: z.object({ agentId: requiredText(64), name: requiredText(100) }),
    reply: partnerOrderSchema,
  }),
  reportPosition: route({
    method: 'POST',
    path: '/partner/orders/:id/position',
    access: 'delivery',
    summary: 'Where the agent is',
    params: idParams,
    body: point.extend({ at: sentInstant.optional() }),
  }),
  listAgentMessages: route({
    method: 'GET',
    path: '/partner/orders/:id/messages',
    access: 'delivery',
    summary: 'The chat with the customer, oldest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(messageSchema),
  }),
  sendAgentMessage: route({
    method: 'POST',
    path: '/partner/orders/:id/messages',
    access: 'delivery',
    summary: 'Write to the customer',
    params: idParams,
    body: z.object({ text: messageText }),
    reply: messageSchema,
  }),
  listEvents: route({
    method: 'GET',
    path: '/partner/events',
    access: 'partner',
    summary: 'A durable feed in commit order. With `wait`, an empty answer is held that long',
    query: pageQuery.pick({ limit: true }).extend({
      after: text(200).optional(),
      wait: queryNumber(z.number().min(0).max(MAX_FEED_WAIT_SECONDS)).default(0),
    }),
    reply: z.object({ items: z.array(partnerEventSchema), nextCursor: z.string() }),
  }),
};
