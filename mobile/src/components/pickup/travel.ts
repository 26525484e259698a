import { distanceKm, type Point, type TravelMode, travelMinutes } from '@home-delivery/core';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import { durationText } from '@/lib/duration';

export const TRAVEL_ICONS: Record<TravelMode, LucideIcon> = {
  walk: Footprints,
  bike: Bike,
  car: Car,
};

export const TRAVEL_WORDS: Record<TravelMode, { label: string; trip: string }> = {
  walk: { label: 'On foot', trip: 'walk' },
  bike: { label: 'By bike', trip: 'ride' },
  car: { label: 'By car', trip: 'drive' },
};

/** "19 min walk" */
export const travelText = (km: number, mode: TravelMode) =>
  `${durationText(Math.max(1, travelMinutes(km, mode)))} ${TRAVEL_WORDS[mode].trip}`;

/** "19 min walk from Home" */
export const wayText = (from: Point & { name: string }, to: Point, mode: TravelMode) =>
  `${travelText(distanceKm(from, to), mode)} from ${from.name}`;
