import type { Server } from '@home-delivery/backend/app';
import { API_PREFIX, type Box, type Point, type Route, routes } from '@home-delivery/core';
import type { FastifyRequest } from 'fastify';
import { townFinder } from './founding';
import { mapDrawer } from './map/draw';

const isFor = (request: FastifyRequest, ...candidates: Route[]) =>
  candidates.some(
    ({ method, path }) =>
      request.method === method && request.routeOptions.url === API_PREFIX + path,
  );

/** Makes a town appear wherever a customer looks, just before the server answers them. */
export function hookTown({ app, context }: Server, example: Point) {
  const townAt = townFinder(context);
  const drawMap = mapDrawer(context);

  // By now the caller is known to be signed in, and the request has been checked and parsed.
  app.addHook('preHandler', async (request) => {
    const { listStores, countStores, getCoverage, planList, getMap, getMapStart } = routes;
    if (isFor(request, listStores, countStores, getCoverage)) await townAt(request.query as Point);
    else if (isFor(request, planList)) await townAt(request.body as Point);
    else if (isFor(request, getMapStart)) await townAt(example);
    else if (isFor(request, getMap)) await drawMap((request.query as { bbox: Box }).bbox);
  });
}
