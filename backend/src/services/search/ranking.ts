import { type Rank, rankStore, type Sort } from '@home-delivery/core';
import { groupBy } from '../catalog/group-by';
import { readingOf } from './matcher';
import { firstRanked } from './ranked-page';
import type { Candidate } from './search-scope';

export interface Hit extends Rank {
  candidate: Candidate;
  /** How well it matches the text; 0 without one. */
  score: number;
}

export const toHit = (candidate: Candidate, score: number, sort: Sort, forPickup: boolean): Hit =>
  Object.assign(rankStore(candidate, score, sort, forPickup), { candidate, score });

const AHEAD_OF_ALL = -1e9;
const FIRST_RESULTS = 5;

/** Gives the best store of each other plausible correction a place among the first results. */
export function promoteRunnersUp(hits: Hit[]) {
  const [likeliest = [], ...others] = [...groupBy(hits, (hit) => readingOf(hit.score))]
    .sort(([a], [b]) => a - b)
    .map(([, group]) => group);
  const runnersUp = others.flatMap((group) => firstRanked(group, 1));
  [...firstRanked(likeliest, FIRST_RESULTS - runnersUp.length), ...runnersUp].forEach(
    (hit, place) => (hit.first = AHEAD_OF_ALL + place),
  );
}
