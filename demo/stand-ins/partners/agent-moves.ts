import { crc32 } from 'node:zlib';
import {
  type Api,
  distanceKm,
  type PartnerOrder,
  type Point,
  readAllPages,
  sum,
} from '@home-delivery/core';

const AGENTS = ['Sam', 'Noor', 'Diego', 'Mei', 'Tomas', 'Amara'];

/** Gives the corners of a route between two points, both ends included. */
type Navigator = (from: Point, to: Point) => Point[];

/** The point that lies at this fraction of the route, from 0 to 1. */
function pointAlong(route: Point[], share: number): Point | undefined {
  const legs = route.slice(1).map((to, index) => {
    const from = route[index] ?? to;
    return { from, to, km: distanceKm(from, to) };
  });
  let kmToGo = share * sum(legs.map((leg) => leg.km));
  for (const { from, to, km } of legs) {
    if (kmToGo < km) {
      const part = kmToGo / km;
      // The short way round, should the leg cross the date line.
      const eastward = ((to.lng - from.lng + 540) % 360) - 180;
      const lng = ((from.lng + eastward * part + 540) % 360) - 180;
      return { lat: from.lat + (to.lat - from.lat) * part, lng };
    }
    kmToGo -= km;
  }
  return route.at(-1);
}

/** What a delivery agent can do with an order, whether a timer or a person decides when. */
export function agentMoves(api: Api, navigate: Navigator) {
  async function assign(order: PartnerOrder) {
    if (order.agentId) return order;
    // The order picks its agent, so that two tasks at once can't name different ones.
    const name = AGENTS[crc32(order.id) % AGENTS.length] ?? 'Sam';
    const body = { agentId: name.toLowerCase(), name };
    return api.assignAgent({ params: { id: order.id }, body });
  }

  /** `share` is the fraction of the route that has been travelled. */
  async function reportPosition({ id, store, address }: PartnerOrder, share: number) {
    const position = address && pointAlong(navigate(store, address), share);
    if (position) await api.reportPosition({ params: { id }, body: position });
  }

  return {
    assign,
    reportPosition,
    async pickUp(order: PartnerOrder) {
      await assign(order);
      await api.reportStatus({ params: { id: order.id }, body: { status: 'picked_up_by_agent' } });
      await reportPosition(order, 0);
    },
    deliver: ({ id }: PartnerOrder) =>
      api.reportStatus({ params: { id }, body: { status: 'delivered' } }),
    async say(order: PartnerOrder, text: string) {
      await assign(order);
      await api.sendAgentMessage({ params: { id: order.id }, body: { text } });
    },
    readChat: ({ id }: PartnerOrder) =>
      readAllPages((query) => api.listAgentMessages({ params: { id }, query })),
  };
}
export type AgentMoves = ReturnType<typeof agentMoves>;
