import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS, type RouteName, routes } from '@home-delivery/core';
import type { FastifyInstance, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import type { Dependencies } from '../lib/dependencies';
import { overloaded } from '../lib/errors';
import { type Priority, RequestQueue } from './request-queue';

declare module 'fastify' {
  interface FastifyRequest {
    /** On API routes: how much longer the client will wait for the reply. 0 once it has gone. */
    timeLeftMs: () => number;
  }
}

/** Partners' routes are essential too, and every other route is ordinary. */
const ROUTES_BY_PRIORITY: Partial<Record<Priority, RouteName[]>> = {
  essential: [
    ...(['getOrder', 'listOrders', 'cancelOrder', 'announceArrival', 'listMessages'] as const),
    ...(['getCheckout', 'findCheckout', 'cancelCheckout', 'withdrawCheckout'] as const),
  ],
  checkout: ['checkout'],
  browsing: [
    ...(['listStores', 'countStores', 'listSuggestions', 'planList', 'recordSearch'] as const),
    ...(['getStore', 'listProducts', 'getProductPhoto', 'listReviews'] as const),
    ...(['listOrderAgain', 'listBuyAgain', 'listFavouriteProducts', 'exportMe'] as const),
    ...(['getCoverage', 'getMap', 'geocode', 'findAddresses'] as const),
  ],
};

const LISTED = new Map(
  Object.entries(ROUTES_BY_PRIORITY).flatMap(([priority, names]) =>
    names.map((name) => [name, priority as Priority]),
  ),
);

function priorityOf(name: RouteName): Priority {
  const { access } = routes[name];
  const isPartners = access !== 'anyone' && access !== 'customer';
  return isPartners ? 'essential' : (LISTED.get(name) ?? 'ordinary');
}

const routeNameOf = ({ routeOptions }: FastifyRequest) =>
  routeOptions.schema?.operationId as RouteName | undefined;

/** With this many queries waiting for the database, requests wait here, where they have priorities. */
const DATABASE_BACKLOG = 64;
const IDLE_TURN_MS = 5;
const ACCEPTS_A_TURN = 50;

/**
 * Starts API requests a few at a time, so that the event loop turns between them, and refuses the
 * least urgent once they wait too long. A limit on the processor's load or the loop's delay would
 * also refuse requests on a busy machine that answers them all in time.
 */
export function queueRequests(app: FastifyInstance, { db, log }: Dependencies) {
  const queue = new RequestQueue<HookHandlerDoneFunction>();
  const refusal = overloaded();
  let isTurning = false;
  let connections = 0;
  app.server.on('connection', () => (connections += 1));

  /** Node accepts one connection a turn. Those left to the system would wait where we can't see. */
  async function acceptConnections() {
    for (let turns = 0, before = -1; connections > before && turns < ACCEPTS_A_TURN; turns += 1) {
      before = connections;
      await nextTurn();
    }
  }

  async function keepTurning() {
    isTurning = true;
    for (let lastTurn = performance.now(); queue.length > 0 || queue.isOverloaded;) {
      const [now, wasOverloaded] = [performance.now(), queue.isOverloaded];
      const hasRoom = db.backlog() < DATABASE_BACKLOG;
      const { started, refused } = queue.turn(now - lastTurn, { hasRoom });
      lastTurn = now;
      if (queue.isOverloaded !== wasOverloaded)
        log.warn(wasOverloaded ? 'no longer overloaded' : 'overloaded, and refusing requests');
      for (const done of refused) done(refusal);
      for (const done of started) done();
      if (started.length + refused.length === 0) await sleep(IDLE_TURN_MS);
      await acceptConnections();
    }
    isTurning = false;
  }

  app.decorateRequest('timeLeftMs');
  app.addHook('onRequest', (request, reply, done) => {
    const name = routeNameOf(request);
    if (!name || name === 'getLiveness' || name === 'getHealth') {
      done(name === 'getHealth' && queue.isOverloaded ? refusal : undefined);
      return;
    }
    request.timeLeftMs = () => (reply.raw.destroyed ? 0 : REQUEST_TIMEOUT_MS - reply.elapsedTime);
    queue.add(priorityOf(name), done);
    if (!isTurning) void keepTurning();
  });
}
