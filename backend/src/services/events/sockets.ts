import type { AgentPosition, ClientEvents, ServerEvents } from '@home-delivery/core';
import { Server, type Socket } from 'socket.io';
import { createSocketAdapter } from '../../lib/database/socket-adapter';
import type { Dependencies } from '../../lib/dependencies';
import { SECOND } from '../../lib/time';

/** An agent's position, and the customer who is to see it. */
export interface PositionUpdate {
  userId: string;
  position: AgentPosition;
}

interface BetweenServers {
  positions: (updates: PositionUpdate[]) => void;
}

type SocketSession = { id: string; userId: string };
export type Sockets = Server<ClientEvents, ServerEvents, BetweenServers, SocketSession>;
export type CustomerSocket = Socket<ClientEvents, ServerEvents, BetweenServers, SocketSession>;

export const customerRoom = (userId: string) => `customer:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

/** How many sockets the customer has on this server. */
export const socketCount = (sockets: Sockets, userId: string) =>
  sockets.sockets.adapter.rooms.get(customerRoom(userId))?.size ?? 0;

/** The socket server, not yet attached to a port. */
export async function openSockets({ db, log }: Dependencies): Promise<Sockets> {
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

/** Closes the sockets of sessions that have expired, or whose end this server did not hear of. */
export async function closeDeadSockets({ db, clock }: Dependencies, sockets: Sockets) {
  const connected = [...sockets.sockets.sockets.values()];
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
