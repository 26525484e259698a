import { type PostalPlace, postalCodeKey } from '@home-delivery/core';
import { OperatorError } from '../../lib/errors';

export interface PostalRow extends PostalPlace {
  /** From 1 (estimated) to 6 (the centre of its addresses), or 0 where the file gives none. */
  accuracy: number;
}

function readDegrees(column: string, name: string, limit: number) {
  const degrees = Number(column);
  if (Math.abs(degrees) <= limit) return degrees;
  throw new OperatorError(`the ${name} must be a number from -${limit} to ${limit}`);
}

/**
 * Reads one line of a GeoNames postal code file. It gives `null` for a blank line and for a code
 * without a position, and throws an `OperatorError` that says what is wrong with a bad one.
 */
export function parseGeoNamesLine(line: string): PostalRow | null {
  if (!line.trim()) return null;
  const columns = line.split('\t').map((column) => column.trim());
  if (columns.length < 11 || columns.length > 12) {
    throw new OperatorError(`expected 12 tab-separated columns, found ${columns.length}`);
  }
  const [country = '', postalCode = '', city = ''] = columns;
  const [lat, lng, accuracy = ''] = columns.slice(9);
  if (line.includes('\0')) throw new OperatorError('there is a NUL character');
  if (!/^[A-Z]{2}$/.test(country)) throw new OperatorError('the country must be two capitals');
  if (!postalCodeKey(postalCode) || postalCode.length > 20) {
    throw new OperatorError('the postal code must have 1 to 20 letters and digits');
  }
  if (city.length > 180) throw new OperatorError('the place must have at most 180 characters');
  if (!lat || !lng) return null;
  return {
    country,
    postalCode,
    city,
    lat: readDegrees(lat, 'latitude', 90),
    lng: readDegrees(lng, 'longitude', 180),
    accuracy: /^\d$/.test(accuracy) ? Number(accuracy) : 0,
  };
}
