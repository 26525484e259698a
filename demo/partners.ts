import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { createApi } from '@home-delivery/core';
import type { DemoOrigins } from './origins';
import { counterPages } from './stand-ins/counter/counter';
import { startAgent } from './stand-ins/partners/agent';
import { agentMoves } from './stand-ins/partners/agent-moves';
import { startStore } from './stand-ins/partners/store';
import { storeRecords } from './store-records';
import { routeBetween } from './town/map/route';

interface Options {
  origins: DemoOrigins;
  keys: { store: string; delivery: string };
  manual: boolean;
}

/** The stand-in store and agent: the pages on which a person plays them, and their own routines. */
export function standInPartners(deps: Dependencies, { origins, keys, manual }: Options) {
  const storeApi = createApi({ origin: origins.loopback, token: () => keys.store });
  const deliveryApi = createApi({ origin: origins.loopback, token: () => keys.delivery });
  const agent = agentMoves(deliveryApi, routeBetween);

  return {
    pages: counterPages({
      storeApi,
      deliveryApi,
      agent,
      manual,
      records: storeRecords(deps),
      currency: deps.settings.region,
      isOwnHost: (host) => origins.recognise(host) !== undefined,
    }),
    /** Call this once the server listens. */
    start: (pace: number) =>
      manual ? [] : [startStore(storeApi, pace), startAgent(deliveryApi, agent, pace)],
  };
}
