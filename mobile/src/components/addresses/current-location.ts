import { type GpsPosition, isAwayFrom, isCoarse } from '@home-delivery/core';
import { useEffect, useEffectEvent } from 'react';
import { useOwnPosition } from '@/hooks/use-own-position';
import { ignore } from '@/lib/ignore';
import { findDoorsNear, findPostalPlaceNear } from '@/services/places';
import { chooseSpot, type Spot, usePlaceChoice } from '@/stores/place';

export const CURRENT_LOCATION = 'Current location';

/** The nearest door, or for a coarse fix or a town without addresses, the postal code's area. */
export async function nameOfPosition(position: GpsPosition) {
  const [door] = isCoarse(position) ? [] : await findDoorsNear(position);
  if (door) return `Near ${door.line}`;
  const near = await findPostalPlaceNear(position);
  return near && `Near ${near.city} ${near.postalCode}`;
}

/** The stores load at once, and the place gets its name when the server has one. */
export async function browseFrom(position: GpsPosition) {
  const spot: Spot = {
    source: 'position',
    lat: position.lat,
    lng: position.lng,
    isRough: isCoarse(position),
    label: CURRENT_LOCATION,
    line: 'Not a saved address',
  };
  chooseSpot(spot);
  const line = await nameOfPosition(position).catch(ignore);
  if (line && usePlaceChoice.getState().spot === spot) chooseSpot({ ...spot, line });
}

/** Keeps "Current location" true after the customer has travelled, or a better fix has come. */
export function useTrackCurrentLocation() {
  const own = useOwnPosition();
  const spot = usePlaceChoice((choice) => choice.spot);
  // Only a new position moves it, or two tabs would overwrite each other's for ever.
  const follow = useEffectEvent((position: GpsPosition) => {
    if (spot?.source !== 'position') return;
    const isBetter = spot.isRough === true && !isCoarse(position);
    if (isBetter || isAwayFrom(position, spot)) void browseFrom(position);
  });
  useEffect(() => {
    if (own) follow(own);
  }, [own]);
}
