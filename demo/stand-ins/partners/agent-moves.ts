import { crc32 } from 'node:zlib';
import { type Api, type PartnerOrder, readAllPages } from '@home-delivery/core';
import { type Navigator, pointAlong } from './route';

const AGENTS = ['Sam', 'Noor', 'Diego', 'Mei', 'Tomas', 'Amara'];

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
