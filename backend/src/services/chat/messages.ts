import { type ChatSend, isDelivery, type Message, type PageQuery } from '@home-delivery/core';
import type { Message as MessageRow } from '../../generated/sqlite/client';
import { byCreation } from '../../lib/cursor';
import type { Dependencies } from '../../lib/dependencies';
import { conflict } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { appendEvents, type EventWriter } from '../events/append';
import { findOrder, isPrivateNow, lockOrder, type OrderKey, seenBy } from '../orders/order-row';

export const toMessage = ({ createdAt, ...message }: MessageRow): Message => ({
  ...message,
  sentAt: createdAt.toISOString(),
});

type Said = Pick<MessageRow, 'senderRole' | 'text' | 'clientId'>;

function addMessage(writer: EventWriter, key: OrderKey, said: Said) {
  return writer.db.write(async (tx) => {
    const order = await lockOrder(tx, key);
    const { clientId, senderRole } = said;
    // A retry gets its answer even if the order has closed since the first try.
    const sent =
      clientId && (await tx.message.findFirst({ where: { orderId: order.id, clientId } }));
    if (sent) return toMessage(sent);
    if (order.closedAt || !isDelivery(order.fulfilment)) {
      throw conflict('chat_closed', 'Chat is open only while a delivery is under way.');
    }

    const senderName = senderRole === 'agent' ? order.agentName : null;
    const message = await tx.message.create({
      data: { id: newId(), orderId: order.id, senderName, createdAt: writer.clock(), ...said },
    });
    await appendEvents(writer, tx, [order], {
      kind: 'message',
      messageId: message.id,
      notice: senderRole === 'agent' ? 'unread' : null,
    });
    return toMessage(message);
  });
}

export const sendToAgent = (writer: EventWriter, userId: string, { orderId, ...said }: ChatSend) =>
  addMessage(writer, { id: orderId, userId }, { ...said, senderRole: 'customer' });

export const sendToCustomer = (writer: EventWriter, id: string, text: string) =>
  addMessage(writer, { id, ...seenBy('delivery') }, { text, senderRole: 'agent', clientId: null });

async function pageOfMessages({ db }: Dependencies, orderId: string, query: PageQuery) {
  const paging = byCreation(query, 'asc');
  const rows = await db.read.message.findMany({
    where: { orderId, ...paging.where },
    ...paging.window,
  });
  return paging.toPage(rows, toMessage);
}

export async function listMessages(
  deps: Dependencies,
  userId: string,
  id: string,
  query: PageQuery,
) {
  await findOrder(deps.db.read, { id, userId });
  return pageOfMessages(deps, id, query);
}

export async function listAgentMessages(deps: Dependencies, id: string, query: PageQuery) {
  const order = await findOrder(deps.db.read, { id, ...seenBy('delivery') });
  if (isPrivateNow(order, deps.clock())) return { items: [], nextCursor: null };
  return pageOfMessages(deps, id, query);
}
