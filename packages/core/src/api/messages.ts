import { z } from 'zod';
import { id, idParams, instant, pageOf, pageQuery, requiredText } from './fields';
import type { AgentPosition, Order } from './orders';
import { route } from './route';

export const MAX_MESSAGE_LENGTH = 500;
export const messageText = requiredText(MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  senderRole: z.enum(['customer', 'agent']),
  /** The agent's name when the agent wrote it. Null for the customer, and before an agent is named. */
  senderName: z.string().nullable(),
  text: z.string(),
  sentAt: instant,
  clientId: z.string().nullable(),
});
export type Message = z.output<typeof messageSchema>;

export const chatSendSchema = z.object({
  orderId: id,
  text: messageText,
  clientId: requiredText(100),
});
export type ChatSend = z.output<typeof chatSendSchema>;
export type ChatError = 'not_found' | 'invalid' | 'chat_closed' | 'too_fast' | 'unavailable';
export type ChatAck = { message: Message } | { error: ChatError };

export const notificationSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  kind: z.enum(['status', 'message']),
  title: z.string(),
  body: z.string(),
  at: instant,
  /** The store's, in which an order's times are shown. One saved by an older app has none. */
  timeZone: z.string().optional(),
  /** For a takeaway that was put off: when it was to be collected, and when it now can be. */
  delay: z.object({ from: instant, to: instant }).optional(),
  read: z.boolean(),
});
export type OrderNotification = z.output<typeof notificationSchema>;

const notificationFilterSchema = z.object({
  orderId: id.optional(),
  kind: notificationSchema.shape.kind.optional(),
});
export type NotificationFilter = z.output<typeof notificationFilterSchema>;

/** Socket events, sent only to the customer whom they concern. */
export interface ServerEvents {
  /** The profile or an address changed, on this device or another. */
  'account:changed': () => void;
  'order:status': (change: Pick<Order, 'id' | 'status' | 'pickupCode'>) => void;
  /** Something other than the status changed, such as the ready time, the agent or a refund. */
  'order:changed': (order: Pick<Order, 'id'>) => void;
  'agent:position': (position: AgentPosition) => void;
  'chat:message': (message: Message) => void;
  notification: (notification: OrderNotification) => void;
}

export interface ClientEvents {
  'chat:send': (message: ChatSend, acknowledge: (answer: ChatAck) => void) => void;
}

export const messageRoutes = {
  listMessages: route({
    method: 'GET',
    path: '/orders/:id/messages',
    access: 'customer',
    summary: 'The chat with the agent, oldest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(messageSchema),
  }),
  listNotifications: route({
    method: 'GET',
    path: '/notifications',
    access: 'customer',
    summary: 'Status changes, delays and agent messages, newest first',
    query: pageQuery,
    reply: pageOf(notificationSchema).extend({ unread: z.int() }),
  }),
  markNotificationsRead: route({
    method: 'POST',
    path: '/notifications/read',
    access: 'customer',
    summary: 'Mark notifications as read: all, or only those of one order or one kind',
    body: notificationFilterSchema,
  }),
};
