import { useQuery } from '@tanstack/react-query';
import type { EngineProps } from './shared/types';

/** Always our own drawing, whose code is fetched when a map is first shown. */
export function MapEngine(props: EngineProps) {
  // Unlike `lazy`, a query tries again when the connection is back.
  const { data: code } = useQuery({
    queryKey: ['map-engine'],
    queryFn: () => import('./drawn/drawn-map'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return code ? <code.DrawnMap {...props} /> : null;
}
