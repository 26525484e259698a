import type { Point } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { useConfig } from '@/services/config';
import { mapStartQuery, postalCodeQuery } from '@/services/places';

/** The best guess at where a new address is, for the map and the suggestions to start from. */
export function useMapStart(): Point | undefined {
  const { examplePostalCode } = useConfig();
  const { place } = usePlace();
  const own = useOwnPosition();
  const known = own ?? place;
  const example = useQuery({
    ...postalCodeQuery(examplePostalCode ?? ''),
    enabled: !known && examplePostalCode !== null,
  });
  const served = useQuery({ ...mapStartQuery, enabled: !known && examplePostalCode === null });
  return known ?? example.data?.[0] ?? served.data?.center ?? undefined;
}
