import { OFTEN_ORDER_COUNT, type Sort } from '@home-delivery/core';
import { groupBy } from '../catalog/group-by';
import { etaMinutesOf } from './cards';
import { readingOf } from './matcher';
import { firstRanked, type Rank } from './ranked-page';
import type { Candidate } from './viewpoint';

export interface Hit extends Rank {
  candidate: Candidate;
  /** How well it matches the text; 0 without one. */
  score: number;
}

/** A star of rating is worth this much distance. A store without one counts as average. */
const KM_PER_STAR = 0.1;
const AVERAGE_STARS = 3;
const NEVER = 1e9;

function standingOf({ isOpen, history }: Candidate, score: number) {
  const habit = history ? (history.orderCount >= OFTEN_ORDER_COUNT ? 2 : 1) : 0;
  return (score * 2 + Number(isOpen)) * 3 + habit;
}

export function toHit(candidate: Candidate, score: number, sort: Sort, forPickup: boolean): Hit {
  const { store, distanceKm } = candidate;
  const hit = { first: 0, second: distanceKm, id: store.id, candidate, score };
  if (sort === 'rating') hit.first = -store.ratingAvg;
  if (sort === 'eta') hit.first = candidate.isOpen ? etaMinutesOf(candidate, forPickup) : NEVER;
  if (sort === 'best') {
    hit.first = -standingOf(candidate, score);
    hit.second -= (store.ratingAvg || AVERAGE_STARS) * KM_PER_STAR;
  }
  return hit;
}

const FIRST_RESULTS = 5;

/** Gives the best store of each other plausible correction a place among the first results. */
export function promoteRunnersUp(hits: Hit[]) {
  const [likeliest = [], ...others] = [...groupBy(hits, (hit) => readingOf(hit.score))]
    .sort(([a], [b]) => a - b)
    .map(([, group]) => group);
  const runnersUp = others.flatMap((group) => firstRanked(group, 1));
  [...firstRanked(likeliest, FIRST_RESULTS - runnersUp.length), ...runnersUp].forEach(
    (hit, place) => (hit.first = place - NEVER),
  );
}
