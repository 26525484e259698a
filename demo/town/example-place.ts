import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { BUILT_IN_COUNTRY } from '@home-delivery/backend/services/places/built-in-codes';
import { findMapStart } from '@home-delivery/backend/services/places/map-start';
import { importedAround } from '@home-delivery/backend/services/places/postal-codes';
import type { PostalPlace } from '@home-delivery/core';

const PORTLAND = {
  postalCode: '97205',
  city: 'Portland',
  country: 'US',
  lat: 45.5207,
  lng: -122.6888,
};
const NEAR_KM = 25;

/**
 * The demo's example place for a new customer. Outside the United States only imported postal codes
 * work, so it is one of those, near the imported stores if there are any.
 */
export async function findExamplePlace(deps: Dependencies): Promise<PostalPlace> {
  const { country } = deps.settings.region;
  if (country === BUILT_IN_COUNTRY) return PORTLAND;
  const start = await findMapStart(deps);
  const near = start ? await importedAround(deps.db, start, NEAR_KM, 1) : [];
  return (
    near.find((place) => place.country === country) ??
    (await deps.db.read.postalPlace.findFirst({ where: { country } })) ??
    PORTLAND
  );
}
