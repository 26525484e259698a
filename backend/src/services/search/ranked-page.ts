import { id } from '@home-delivery/core';
import { z } from 'zod';

/** A place in an order: by `first`, then `second`, then `id`, all rising. */
export const rankSchema = z.object({ first: z.number(), second: z.number(), id });
export type Rank = z.output<typeof rankSchema>;

export const positionOf = ({ first, second, id }: Rank): Rank => ({ first, second, id });

export const precedes = (a: Rank, b: Rank) =>
  a.first !== b.first
    ? a.first < b.first
    : a.second !== b.second
      ? a.second < b.second
      : a.id < b.id;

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
