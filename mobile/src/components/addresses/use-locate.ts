import type { GpsPosition } from '@home-delivery/core';
import { useMutation } from '@tanstack/react-query';
import { locate } from '@/services/location/locate';

/** "Use my location". An answer after `cancel`, or after the screen has gone, is dropped. */
export function useLocate(onLocated: (position: GpsPosition) => void) {
  const { mutate, data, isPending, reset } = useMutation({ mutationFn: locate });
  return {
    start: () =>
      mutate(undefined, {
        onSuccess(outcome) {
          if (typeof outcome !== 'string') onLocated(outcome);
        },
      }),
    cancel: reset,
    busy: isPending,
    failure: typeof data === 'string' ? data : null,
  };
}
