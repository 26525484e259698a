import type { CartGroup, CartLine } from '@/lib/cart/model';

const LINES_IN_SLICE = 10;

/** Some consecutive lines of one store's card. Most cards are a single slice. */
export interface CardSlice {
  key: string;
  group: CartGroup;
  groupIndex: number;
  lines: CartLine[];
  isTop: boolean;
  isBottom: boolean;
}

/** A cart may hold 2,000 lines. In slices, its list draws only those near the screen. */
export const slicesOf = (groups: CartGroup[]) =>
  groups.flatMap((group, groupIndex) => {
    const count = Math.ceil(group.lines.length / LINES_IN_SLICE);
    return Array.from({ length: count }, (_, index): CardSlice => ({
      key: `${group.store.id} ${index}`,
      group,
      groupIndex,
      lines: group.lines.slice(index * LINES_IN_SLICE, (index + 1) * LINES_IN_SLICE),
      isTop: index === 0,
      isBottom: index === count - 1,
    }));
  });
