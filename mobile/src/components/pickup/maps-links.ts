import type { Point, TravelMode } from '@home-delivery/core';

type Destination = Point & { name: string };

const APPLE_MODES: Record<TravelMode, string> = { walk: '&dirflg=w', bike: '', car: '&dirflg=d' };

export const appleMapsLink = ({ lat, lng }: Destination, mode: TravelMode) =>
  `https://maps.apple.com/?daddr=${lat},${lng}${APPLE_MODES[mode]}`;

/** Android offers it to whichever maps app the customer prefers. Brackets would end the name. */
export const geoLink = ({ lat, lng, name }: Destination) =>
  `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;

export const openStreetMapLink = ({ lat, lng }: Destination) =>
  `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
