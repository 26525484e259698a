import { type FileBytes, routes, routeUrl } from '@home-delivery/core';
import type { Basics } from '../../context';
import type { Prisma } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import { againstRule, notFound } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { DAY, later } from '../../lib/time';
import { lockCustomer } from '../accounts/lock';
import { findOrder, isPrivateNow, photoIdsOf, photosOf } from '../orders/order-row';
import { toCleanJpeg } from './clean-jpeg';

export const UNUSED_PHOTO_MS = DAY;
const MAX_UNUSED_PHOTOS = 100;

export const photoUrl = (id: string) => routeUrl('', routes.getPrescription, { params: { id } });

/** Leaves out the photos that the sweep is about to delete. */
export const keptAt = (now: Date) =>
  ({ OR: [{ expiresAt: null }, { expiresAt: { gt: now } }] }) satisfies Prisma.PhotoWhereInput;

export async function uploadPhoto({ db, clock }: Basics, userId: string, upload: Buffer) {
  const bytes = await toCleanJpeg(upload);
  const id = newId();
  await db.write(async (tx) => {
    const now = clock();
    await lockCustomer(tx, userId);
    if (
      (await tx.photo.count({ where: { userId, expiresAt: { gt: now } } })) >= MAX_UNUSED_PHOTOS
    ) {
      throw againstRule('too_many_photos', 'You have added too many photos today.');
    }
    await tx.photo.create({
      select: { id: true },
      data: { id, userId, bytes, createdAt: now, expiresAt: later(now, UNUSED_PHOTO_MS) },
    });
  });
  return { id, url: photoUrl(id) };
}

async function readPhoto({ db }: Basics, where: Prisma.PhotoWhereUniqueInput): Promise<FileBytes> {
  const photo = await db.read.photo.findUnique({ where, select: { bytes: true } });
  if (!photo) throw notFound('photo');
  return { bytes: photo.bytes, contentType: 'image/jpeg' };
}

export const readOwnPhoto = (basics: Basics, userId: string, id: string) =>
  readPhoto(basics, { id, userId, ...keptAt(basics.clock()) });

/** For the store system, which reaches a photo only through an order that uses it. */
export async function readOrderPhoto(basics: Basics, orderId: string, id: string) {
  const order = await findOrder(basics.db.read, { id: orderId });
  const isShown = !isPrivateNow(order, basics.clock()) && photoIdsOf(photosOf(order)).includes(id);
  if (!isShown) throw notFound('photo');
  return readPhoto(basics, { id });
}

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

export async function deleteUnusedPhotos({ db, clock }: Basics) {
  await db.write((tx) => tx.photo.deleteMany({ where: { expiresAt: { lte: clock() } } }));
}
