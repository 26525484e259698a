import type { Dependencies } from '../../lib/dependencies';
import { toMessage } from '../chat/messages';
import { customerRoom, socketCount, type Sockets } from '../events/sockets';
import type { EventHead } from '../events/tail';
import { NOTIFICATION_PARTS, toNotification } from './notifications';

/** Sends events to this server's own sockets. Every server reads the same table and does so too. */
export async function emitToCustomers({ db }: Dependencies, sockets: Sockets, heads: EventHead[]) {
  const heard = heads.filter(({ userId }) => userId && socketCount(sockets, userId) > 0);
  if (heard.length === 0) return;
  const events = await db.read.orderEvent.findMany({
    where: { number: { in: heard.map(({ number }) => number) } },
    include: NOTIFICATION_PARTS,
    orderBy: { number: 'asc' },
  });

  for (const event of events) {
    const { orderId: id, userId, status, message, order } = event;
    if (!userId) continue;
    const customer = sockets.local.to(customerRoom(userId));
    if (status) customer.emit('order:status', { id, status, pickupCode: order.pickupCode });
    else if (message) customer.emit('chat:message', toMessage(message));
    else customer.emit('order:changed', { id });
    if (event.notice) customer.emit('notification', toNotification(event));
  }
}
