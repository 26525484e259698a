import type { Category } from '@home-delivery/core';

/** `art` names a Fluent Emoji icon. A suffix such as `_200` turns its hue by that many degrees. */
export type Item = readonly [
  name: string,
  description: string,
  priceMinor: number,
  art: string,
  rule?: 'prescription' | 'adults' | 'any age',
];

/** What stores of one kind have in common. */
export interface StoreType {
  category: Category;
  tags: string[];
  art: string;
  prepMinutes: number;
  /** Items by section, in the order that the store shows them. */
  menu: Record<string, readonly Item[]>;
}
