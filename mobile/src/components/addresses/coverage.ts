import type { Coverage } from '@home-delivery/core';

export const totalOf = (counts: Coverage['delivery']) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export function deliveryWords({ delivery }: Coverage) {
  const count = totalOf(delivery);
  if (count === 0) return 'No store delivers here';
  return count === 1 ? '1 store delivers here' : `${count} stores deliver here`;
}
