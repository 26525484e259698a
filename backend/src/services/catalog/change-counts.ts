/** What a write did to the items that it was given. */
export interface ChangeCounts {
  created: number;
  updated: number;
  unchanged: number;
}

export const NO_CHANGES: ChangeCounts = { created: 0, updated: 0, unchanged: 0 };

export const addCounts = (a: ChangeCounts, b: ChangeCounts): ChangeCounts => ({
  created: a.created + b.created,
  updated: a.updated + b.updated,
  unchanged: a.unchanged + b.unchanged,
});
