import { type FavouriteKind, MAX_FAVOURITES } from '@home-delivery/core';
import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { conflict, notFound } from '../../lib/errors';
import { lockCustomer } from '../accounts/lock';
import { requireUser } from '../accounts/profile';

/** Newest first. */
export const favouritesOf = ({ db }: Dependencies, userId: string, kind: FavouriteKind) =>
  db.read.favourite.findMany({
    where: { userId, kind },
    select: { targetId: true, storeId: true, at: true },
    orderBy: [{ at: 'desc' }, { targetId: 'asc' }],
  });

export async function getFavourites(deps: Dependencies, userId: string) {
  const idsOf = async (kind: FavouriteKind) =>
    (await favouritesOf(deps, userId, kind)).map(({ targetId }) => targetId);
  return { storeIds: await idsOf('store'), productIds: await idsOf('product') };
}

async function storeIdOf(read: Reader, kind: FavouriteKind, id: string) {
  const where = { id };
  const storeId =
    kind === 'store'
      ? (await read.store.findUnique({ where, select: { id: true } }))?.id
      : (await read.product.findUnique({ where, select: { storeId: true } }))?.storeId;
  if (storeId === undefined) throw notFound(kind);
  return storeId;
}

export async function addFavourite(
  { db, clock }: Dependencies,
  userId: string,
  kind: FavouriteKind,
  targetId: string,
) {
  const storeId = await storeIdOf(db.read, kind, targetId);
  const key = { userId, kind, targetId };
  await db.write(async (tx) => {
    await lockCustomer(tx, userId);
    await requireUser(tx, userId);
    const others = { userId, kind, targetId: { not: targetId } };
    if ((await tx.favourite.count({ where: others })) >= MAX_FAVOURITES) {
      const detail = `You can have up to ${MAX_FAVOURITES} favourite ${kind}s. Remove one first.`;
      throw conflict('too_many_favourites', detail);
    }
    await tx.favourite.upsert({
      where: { userId_kind_targetId: key },
      create: { ...key, storeId, at: clock() },
      update: { storeId },
    });
  });
}

export async function removeFavourite(
  { db }: Dependencies,
  userId: string,
  kind: FavouriteKind,
  targetId: string,
) {
  await db.write((tx) => tx.favourite.deleteMany({ where: { userId, kind, targetId } }));
}
