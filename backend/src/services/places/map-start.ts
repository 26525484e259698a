import type { Point } from '@home-delivery/core';
import type { Dependencies } from '../../lib/dependencies';

const position = { lat: true, lng: true } as const;

/** Somewhere that this deployment serves: at a store, or failing that on its map or in its country. */
export async function findMapStart({ db, settings }: Dependencies): Promise<Point | null> {
  const store = await db.read.store.findFirst({ select: position });
  if (store) return store;
  const shape = await db.read.mapShape.findFirst({ select: { west: true, south: true } });
  if (shape) return { lat: shape.south, lng: shape.west };
  const { country } = settings.region;
  return db.read.postalPlace.findFirst({ where: { country }, select: position });
}
