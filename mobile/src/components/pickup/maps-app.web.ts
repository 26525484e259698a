import { appleMapsLink, geoLink, openStreetMapLink } from './maps-links';

function linkFor(userAgent: string): typeof appleMapsLink {
  if (userAgent.includes('Android')) return geoLink;
  return /iPhone|iPad|Macintosh/.test(userAgent) ? appleMapsLink : openStreetMapLink;
}

/** A phone's browser opens its maps app too. Most computers have none. */
export const mapsLink = linkFor(navigator.userAgent);
