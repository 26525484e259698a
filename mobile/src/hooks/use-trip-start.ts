import type { Point } from '@home-delivery/core';
import { useOwnPosition } from './use-own-position';
import { usePlace } from './use-place';

/** Where a pickup sets off from: the phone's position if it may be read, or else the chosen place. */
export function useTripStart(options?: { watch: boolean }): Point | null {
  const own = useOwnPosition(options);
  const { place } = usePlace();
  return own ?? place;
}
