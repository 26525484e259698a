import { id, precedes, type Rank } from '@home-delivery/core';
import { z } from 'zod';

export const rankSchema = z.object({ first: z.number(), second: z.number(), id });

export const positionOf = ({ first, second, id }: Rank): Rank => ({ first, second, id });

/** The first `count` items that come after a place, in order, without sorting the others. */
export function firstRanked<Item extends Rank>(items: Item[], count: number, after?: Rank) {
  const first: Item[] = [];
  for (const item of items) {
    const last = first[count - 1];
    if ((last && !precedes(item, last)) || (after && !precedes(after, item))) continue;
    const at = first.findLastIndex((other) => precedes(other, item)) + 1;
    first.splice(at, 0, item);
    if (last) first.pop();
  }
  return first;
}
