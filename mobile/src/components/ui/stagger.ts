const STEP_MS = 40;
const LAST_STAGGERED = 7;

/** How long the item at `index` waits, so that a list comes in one after another. */
export const staggerMs = (index: number) => Math.min(index, LAST_STAGGERED) * STEP_MS;
