import type { Dependencies } from '../../lib/dependencies';
import { conflict, notFound } from '../../lib/errors';
import { lockCustomer } from '../accounts/lock';
import { readPhoto } from '../prescriptions/photos';
import { activeAt, findOrder, isPrivateNow, photoIdsOf, photosOf } from './order-row';

/** For the store system, which reaches a photo only through an order that uses it. */
export async function readOrderPhoto(deps: Dependencies, orderId: string, id: string) {
  const order = await findOrder(deps.db.read, { id: orderId });
  const isShown = !isPrivateNow(order, deps.clock()) && photoIdsOf(photosOf(order)).includes(id);
  if (!isShown) throw notFound('photo');
  return readPhoto(deps, { id });
}

/** Deletes a photo, and takes it out of the past orders that used it. */
export function erasePhoto({ db, clock }: Dependencies, userId: string, id: string) {
  return db.write(async (tx) => {
    await lockCustomer(tx, userId);
    const { count } = await tx.photo.deleteMany({ where: { id, userId } });
    if (count === 0) throw notFound('photo');

    const usingIt = { userId, photos: { contains: id } };
    // Charges first: one that is paid between the two reads has become orders by the second.
    const isInUse =
      (await tx.checkoutGroup.count({ where: { userId, drafts: { contains: id } } })) > 0 ||
      (await tx.order.count({ where: { ...usingIt, ...activeAt(clock()) } })) > 0;
    if (isInUse) {
      throw conflict('photo_in_use', 'An order needs this photo. Delete it once that is finished.');
    }

    const orders = await tx.order.findMany({ where: usingIt, select: { id: true, photos: true } });
    for (const order of orders) {
      const photos = JSON.stringify(photosOf(order).filter(({ photoId }) => photoId !== id));
      await tx.order.updateMany({ where: { id: order.id }, data: { photos } });
    }
  });
}
