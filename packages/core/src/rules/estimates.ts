import { deliversAt, type Fulfilment } from './fulfilment';
import { distanceKm, type Point } from './geo';
import { MINUTE } from './time';

const RIDE_MINUTES_PER_KM = 4;
const SHARED_AGENT_MINUTES = 10;

const rideMinutes = (km: number) => Math.ceil(km * RIDE_MINUTES_PER_KM);

/** Our own estimate, used until the store or the agent reports theirs. */
export function estimatedMinutes(fulfilment: Fulfilment, prepMinutes: number, km: number) {
  if (fulfilment === 'takeaway') return prepMinutes;
  const wait = fulfilment === 'standard' ? SHARED_AGENT_MINUTES : 0;
  return prepMinutes + rideMinutes(km) + wait;
}

/** What a list says of a store: Standard delivery where it delivers, and otherwise a pickup. */
export const listedMinutes = (
  store: { prepMinutes: number; deliveryRadiusKm: number },
  km: number,
  forPickup: boolean,
) =>
  estimatedMinutes(
    forPickup || !deliversAt(store, km) ? 'takeaway' : 'standard',
    store.prepMinutes,
    km,
  );

/** Where an agent was, and when, as ISO 8601 text. */
type Sighting = Point & { at: string };

/** When an agent who has set off from the store reaches the door, in epoch milliseconds. */
export function arrivalAt(door: Point, setOff: Sighting, lastSeen: Sighting | null) {
  // An earlier position is from the agent's way to the store.
  const from = lastSeen && Date.parse(lastSeen.at) >= Date.parse(setOff.at) ? lastSeen : setOff;
  return Date.parse(from.at) + rideMinutes(distanceKm(from, door)) * MINUTE;
}
