import type { Order, OrderLine } from '@home-delivery/core';

export const needsIdCheck = (item: Pick<OrderLine, 'prescriptionRequired' | 'ageRestricted'>) =>
  item.prescriptionRequired || item.ageRestricted;

/** Such an order is handed to its customer alone. */
export const needsId = ({ lines }: Order) => lines.some(needsIdCheck);
