import { isAwayFrom, type Point } from '@home-delivery/core';
import { useEffect, useEffectEvent } from 'react';
import { useOwnPosition } from '@/hooks/use-own-position';
import { ignore } from '@/lib/ignore';
import { findPostalPlaceNear } from '@/services/places';
import { chooseSpot, type Spot, usePlaceChoice } from '@/stores/place';

export const CURRENT_LOCATION = 'Current location';

/** The stores load at once, and the place gets its name when the server has one. */
export async function browseFrom({ lat, lng }: Point) {
  const spot: Spot = {
    source: 'position',
    lat,
    lng,
    label: CURRENT_LOCATION,
    line: 'Not a saved address',
  };
  chooseSpot(spot);
  const near = await findPostalPlaceNear(spot).catch(ignore);
  if (near && usePlaceChoice.getState().spot === spot) {
    chooseSpot({ ...spot, line: `Near ${near.city} ${near.postalCode}` });
  }
}

/** Keeps "Current location" true after the customer has travelled. */
export function useTrackCurrentLocation() {
  const own = useOwnPosition();
  const spot = usePlaceChoice((choice) => choice.spot);
  const hasLeft = own !== null && spot?.source === 'position' && isAwayFrom(own, spot);
  // Only a new position moves it, or two tabs would overwrite each other's for ever.
  const follow = useEffectEvent((position: Point) => hasLeft && void browseFrom(position));
  useEffect(() => {
    if (own) follow(own);
  }, [own]);
}
