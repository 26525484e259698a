import type { Point } from '@home-delivery/core';
import zoneAt from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import { isTimeZone } from '../hours/zones';

/** Node 20 has the property, and later versions the method. */
interface LocaleWithZones {
  timeZones?: string[];
  getTimeZones?: () => string[] | undefined;
}

/** A zone can have several names, such as Asia/Kolkata and Asia/Calcutta. */
const usualName = (timeZone: string) =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

const zonesInCountries = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod(key) {
    const [country = '', zone = ''] = key.split(' ');
    const locale = new Intl.Locale('und', { region: country }) as LocaleWithZones;
    const zones = locale.getTimeZones?.() ?? locale.timeZones ?? [];
    return zones.includes(zone) || (isTimeZone(zone) && zones.includes(usualName(zone)));
  },
});

/** Time zones follow borders, so no country outlines are needed. */
const isInside = (lat: number, lng: number, country: string) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  zonesInCountries.memo(`${country} ${zoneAt(lat, lng)}`);

export const SWAPPED =
  "Latitude and longitude seem to be swapped: the position is outside the region's country, and would be inside it the other way round";

export const isSwapped = ({ lat, lng }: Partial<Point>, country: string) =>
  lat !== undefined &&
  lng !== undefined &&
  !isInside(lat, lng, country) &&
  isInside(lng, lat, country);
