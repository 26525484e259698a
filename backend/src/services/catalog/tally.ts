/** What a write did to the items that it was given. */
export interface Tally {
  created: number;
  updated: number;
  unchanged: number;
}

export const NO_CHANGES: Tally = { created: 0, updated: 0, unchanged: 0 };

export const addTallies = (a: Tally, b: Tally): Tally => ({
  created: a.created + b.created,
  updated: a.updated + b.updated,
  unchanged: a.unchanged + b.unchanged,
});
