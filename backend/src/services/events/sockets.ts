import type { AgentPosition, ClientEvents, ServerEvents } from '@home-delivery/core';
import { Server, type Socket } from 'socket.io';
import type { Basics, Context } from '../../context';
import { createSocketAdapter } from '../../lib/database/socket-adapter';
import { SECOND } from '../../lib/time';
import type { Session } from '../accounts/sessions';
import { toMessage } from '../chat/messages';
import { NOTIFICATION_PARTS, toNotification } from '../notifications/notifications';
import type { EventHead } from './tail';

/** An agent's position, and the customer who is to see it. */
export interface Sighting {
  userId: string;
  position: AgentPosition;
}

interface BetweenServers {
  sightings: (sightings: Sighting[]) => void;
}

export type Sockets = Server<ClientEvents, ServerEvents, BetweenServers, Session>;
export type CustomerSocket = Socket<ClientEvents, ServerEvents, BetweenServers, Session>;

export const customerRoom = (userId: string) => `customer:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

/** How many sockets the customer has on this server. */
export const socketCount = (sockets: Sockets, userId: string) =>
  sockets.sockets.adapter.rooms.get(customerRoom(userId))?.size ?? 0;

/** The socket server, not yet attached to a port. */
export async function openSockets({ db, log }: Basics): Promise<Sockets> {
  const link = db.pool && createSocketAdapter(db.pool, log);
  const sockets: Sockets = new Server({
    // Polling would need every request of a client to reach the same server.
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: 10 * SECOND,
    maxHttpBufferSize: 256 * 1024,
    ...(link && { adapter: link.adapter }),
  });
  await link?.listening;
  return sockets;
}

/** Sends events to this server's own sockets. Every server reads the same table and does so too. */
export async function tellCustomers({ db }: Basics, sockets: Sockets, heads: EventHead[]) {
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

/** Has each of the customer's devices, on any server, read the profile and addresses again. */
export const announceAccountChange = ({ ordering }: Context, userId: string) =>
  void ordering.sockets.to(customerRoom(userId)).emit('account:changed');

/** Closes the sockets of sessions that have expired, or whose end this server did not hear of. */
export async function closeDeadSockets({ db, clock, ordering }: Context) {
  const connected = [...ordering.sockets.sockets.sockets.values()];
  // In parts, to stay under the databases' limits on parameters.
  while (connected.length > 0) {
    const part = connected.splice(0, 500);
    const live = await db.read.session.findMany({
      where: { id: { in: part.map(({ data }) => data.id) }, expiresAt: { gt: clock() } },
      select: { id: true },
    });
    const liveIds = new Set(live.map(({ id }) => id));
    for (const socket of part) if (!liveIds.has(socket.data.id)) socket.disconnect(true);
  }
}
