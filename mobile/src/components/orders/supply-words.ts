import type { Order } from '@home-delivery/core';

/** What the store supplies of a line that it is short of: "1 of 3 supplied". Null for a whole line. */
export function supplyText({ qty, suppliedQty = qty, replacement }: Order['lines'][number]) {
  if (suppliedQty === qty) return null;
  const supplied = suppliedQty > 0 ? `${suppliedQty} of ${qty} supplied` : 'None supplied';
  if (!replacement) return supplied;
  const other = `${replacement.qty} × ${replacement.name}`;
  return suppliedQty > 0 ? `${supplied}, and ${other} instead` : `Replaced by ${other}`;
}
