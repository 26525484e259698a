import { distanceKm, type Point, sum } from '@home-delivery/core';

/** Gives the corners of a route between two points, both ends included. */
export type Navigator = (from: Point, to: Point) => Point[];

/** The point that lies at this fraction of the route, from 0 to 1. */
export function pointAlong(route: Point[], share: number): Point | undefined {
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
