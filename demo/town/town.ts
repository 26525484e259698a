import type { Server } from '@home-delivery/backend/app';
import { sha256 } from '@home-delivery/backend/lib/ids';
import { placesOfCode } from '@home-delivery/backend/services/places/geocode';
import {
  type AddressQuery,
  API_PREFIX,
  type Box,
  type Point,
  type PostalPlace,
  type Route,
  type RouteReply,
  routes,
  type Routes,
} from '@home-delivery/core';
import type { FastifyRequest } from 'fastify';
import { mapDrawer } from './map/draw';
import { seedAccount } from './returning-customer';
import { townSeeder } from './seed-town';

interface Options {
  /** No stores and no streets. The returning customer still has a profile and addresses. */
  empty: boolean;
  example: PostalPlace;
  isReturningCustomer: (providerUserId: string) => boolean;
}

const isFor = ({ method, routeOptions }: FastifyRequest, ...candidates: Route[]) =>
  candidates.some(
    (route) => method === route.method && routeOptions.url === API_PREFIX + route.path,
  );

/** Seeds a town at whatever position a customer asks about, before the server answers. */
export function seedOnDemand(
  { app, context }: Server,
  { empty, example, isReturningCustomer }: Options,
) {
  const townAt = townSeeder(context);
  const { drawMap, addDoorsAround } = mapDrawer(context);
  const { listStores, countStores, getCoverage, planList, getMap, getMapStart, findAddresses } =
    routes;

  async function placeOf({ lat, lng, postalCode = '' }: AddressQuery): Promise<Point> {
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    return (await placesOfCode(context, postalCode, context.settings.region.country))[0] ?? example;
  }

  // By now the caller is known to be signed in, and the request has been checked and parsed.
  app.addHook('preHandler', async (request) => {
    if (empty) return;
    if (isFor(request, listStores, countStores, getCoverage)) await townAt(request.query as Point);
    else if (isFor(request, planList)) await townAt(request.body as Point);
    else if (isFor(request, getMapStart)) await townAt(example);
    else if (isFor(request, getMap)) await drawMap((request.query as { bbox: Box }).bbox);
    else if (isFor(request, findAddresses))
      await addDoorsAround(await placeOf(request.query as AddressQuery));
  });

  app.addHook('preSerialization', async (request, _reply, answer) => {
    if (!isFor(request, routes.finishSignIn)) return answer;
    const { token, isNew } = answer as RouteReply<Routes['finishSignIn']>;
    if (!isNew) return answer;
    const { user } = await context.db.read.session.findUniqueOrThrow({
      where: { tokenHash: sha256(token) },
      select: { user: true },
    });
    if (!isReturningCustomer(user.providerUserId)) return answer;

    await seedAccount(context, user.id, example, empty ? null : await townAt(example));
    return { token, isNew: false };
  });
}
