import { type FileBytes, routes, routeUrl } from '@home-delivery/core';
import type { Prisma } from '../../generated/sqlite/client';
import { toCleanJpeg } from '../../lib/clean-jpeg';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { notFound, unprocessable } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { DAY, later } from '../../lib/time';
import { lockCustomer } from '../accounts/lock';

export const UNUSED_PHOTO_MS = DAY;
const MAX_UNUSED_PHOTOS = 100;
/** Enough to read handwriting on an A4 page. */
const LONGEST_SIDE = 2000;

export const photoUrl = (id: string) => routeUrl('', routes.getPrescription, { params: { id } });

/** Leaves out the photos that the sweep is about to delete. */
export const keptAt = (now: Date) =>
  ({ OR: [{ expiresAt: null }, { expiresAt: { gt: now } }] }) satisfies Prisma.PhotoWhereInput;

export async function uploadPhoto({ db, clock }: Dependencies, userId: string, upload: Buffer) {
  const bytes = await toCleanJpeg(upload, LONGEST_SIDE);
  const id = newId();
  await db.write(async (tx) => {
    const now = clock();
    await lockCustomer(tx, userId);
    if (
      (await tx.photo.count({ where: { userId, expiresAt: { gt: now } } })) >= MAX_UNUSED_PHOTOS
    ) {
      throw unprocessable('too_many_photos', 'You have added too many photos today.');
    }
    await tx.photo.create({
      select: { id: true },
      data: { id, userId, bytes, createdAt: now, expiresAt: later(now, UNUSED_PHOTO_MS) },
    });
  });
  return { id, url: photoUrl(id) };
}

export async function readPhoto(
  { db }: Dependencies,
  where: Prisma.PhotoWhereUniqueInput,
): Promise<FileBytes> {
  const photo = await db.read.photo.findUnique({ where, select: { bytes: true } });
  if (!photo) throw notFound('photo');
  return { bytes: photo.bytes, contentType: 'image/jpeg' };
}

export const readOwnPhoto = (deps: Dependencies, userId: string, id: string) =>
  readPhoto(deps, { id, userId, ...keptAt(deps.clock()) });

/** For a checkout that has read its cart, and may since have been overtaken by `erasePhoto`. */
export async function assertPhotosExist(tx: Transaction, ids: string[]) {
  if (ids.length > 0 && (await tx.photo.count({ where: { id: { in: ids } } })) < ids.length) {
    throw notFound('photo');
  }
}

/** Puts off the deletion of unused photos. Null keeps them for as long as the account. */
export async function keepPhotosUntil(tx: Transaction, ids: string[], expiresAt: Date | null) {
  if (ids.length === 0) return;
  await tx.photo.updateMany({
    where: { id: { in: ids }, expiresAt: { not: null } },
    data: { expiresAt },
  });
}

export async function deleteUnusedPhotos({ db, clock }: Dependencies) {
  await db.write((tx) => tx.photo.deleteMany({ where: { expiresAt: { lte: clock() } } }));
}
