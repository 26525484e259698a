import { type Coverage, sum } from '@home-delivery/core';

export const totalOf = (counts: Coverage['delivery']) => sum(Object.values(counts));

export function deliveryWords({ delivery }: Coverage) {
  const count = totalOf(delivery);
  if (count === 0) return 'No store delivers here';
  return count === 1 ? '1 store delivers here' : `${count} stores deliver here`;
}
