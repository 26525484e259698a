import type { Point } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import { useConfig } from '@/hooks/use-config';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { mapStartQuery, postalCodeQuery } from '@/services/places';

/** The best guess at where a new address is, to open the map there. */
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
