import { OPEN_STATUSES } from '@home-delivery/core';
import type { Reader, Transaction } from '../../lib/database/database';
import { conflict } from '../../lib/errors';

/** Part of every query for orders or charges that the server acts on by itself. */
export const NOT_HELD = { restoreHold: null };

export async function assertNotHeld(read: Reader, id: string) {
  if ((await read.restoreHold.count({ where: { id } })) > 0) {
    throw conflict('on_hold', "We're checking this after a fault. It can't be cancelled just now.");
  }
}

/** Holds every open order, owed refund, open charge and owed void. Each hold has its row's id. */
export async function holdWhatIsOpen(tx: Transaction) {
  const select = { id: true };
  const orders = await tx.order.findMany({
    where: {
      ...NOT_HELD,
      OR: [{ status: { in: [...OPEN_STATUSES] } }, { refunds: { some: { state: 'pending' } } }],
    },
    select,
  });
  const atGateway = { ...NOT_HELD, gatewayDueAt: { not: null } };
  const groups = await tx.checkoutGroup.findMany({ where: atGateway, select });
  // Without the gateway's URL, the customer can't pay a held charge or trigger a check of it.
  await tx.checkoutGroup.updateMany({ where: atGateway, data: { actionUrl: null } });
  await tx.restoreHold.createMany({
    data: [
      ...orders.map(({ id }) => ({ id, orderId: id })),
      ...groups.map(({ id }) => ({ id, groupId: id })),
    ],
  });
}

/** False if there was no hold. */
export const liftHold = async (tx: Transaction, id: string) =>
  (await tx.restoreHold.deleteMany({ where: { id } })).count > 0;
