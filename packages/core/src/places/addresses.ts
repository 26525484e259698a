import type { Address, AddressCopy } from '../api/places';
import { distanceKm, type Point } from '../rules/geo';
import { postalCodeKey, postalCodeKeys } from './postal-code';

/** Where a phone is, give or take `accuracyM` metres. */
export interface GpsPosition extends Point {
  accuracyM: number;
}

/** Past this, a position can't tell a door from its neighbours. */
const COARSE_ACCURACY_M = 50;
const AWAY_KM = 1;
/** Generous, since a postal code's position is only the middle of its area. */
const FAR_FROM_CODE_KM = 5;
const SAME_DOOR_KM = 0.1;

export const isCoarse = (position: GpsPosition) => position.accuracyM > COARSE_ACCURACY_M;

/** Only when that is so even at the edge of the position's accuracy. */
export const isAwayFrom = (position: GpsPosition, point: Point) =>
  distanceKm(position, point) - position.accuracyM / 1000 > AWAY_KM;

export function nearestOf<Item extends Point>(items: Item[], point: Point): Item | undefined {
  return [...items].sort((a, b) => distanceKm(point, a) - distanceKm(point, b))[0];
}

/** The saved address to offer in place of one that the phone is away from, if any is much nearer. */
export function nearerAddress(position: GpsPosition, chosen: Address, addresses: Address[]) {
  const nearest = nearestOf(addresses, position);
  return nearest && distanceKm(position, nearest) < distanceKm(position, chosen) / 2
    ? nearest
    : undefined;
}

/** How far a pin is from the nearest place of its postal code, when that looks like a mistake. */
export function strayDistanceKm(pin: Point, placesOfCode: Point[]): number | null {
  const nearest = nearestOf(placesOfCode, pin);
  const km = nearest ? distanceKm(pin, nearest) : 0;
  return km > FAR_FROM_CODE_KM ? km : null;
}

/** Whether two spellings can be one code, as `3852 GC` and its listed part `3852` are. */
export const isSamePostalCode = (a: string, b: string, country: string) =>
  postalCodeKeys(a, country).includes(postalCodeKey(b)) ||
  postalCodeKeys(b, country).includes(postalCodeKey(a));

const plain = (line: string) =>
  line
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,#'’-]/g, '');

/** Whether a line can't be handed to an address's recipient. */
export const isOnlyForCustomer = (line: {
  ageRestricted: boolean;
  prescriptionRequired: boolean;
}) => line.ageRestricted || line.prescriptionRequired;

type Door = Pick<AddressCopy, 'line' | 'unit' | 'postalCode'>;

/** The saved address with this line and flat, and the same postal code or nearly the same pin. */
export function findSameAddress(
  addresses: Address[],
  { line, unit, postalCode }: Door,
  pin: Point | null,
  country: string,
) {
  return addresses.find(
    (saved) =>
      plain(saved.line + saved.unit) === plain(line + unit) &&
      (isSamePostalCode(saved.postalCode, postalCode, country) ||
        (pin !== null && distanceKm(saved, pin) < SAME_DOOR_KM)),
  );
}
