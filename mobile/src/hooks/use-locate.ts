import type { Fix } from '@home-delivery/core';
import { useMutation } from '@tanstack/react-query';
import { locate } from '@/services/location/locate';

/** "Use my location". A fix that comes after `cancel`, or after the screen has gone, is dropped. */
export function useLocate(onFix: (fix: Fix) => void) {
  const { mutate, data, isPending, reset } = useMutation({ mutationFn: locate });
  return {
    start: () =>
      mutate(undefined, {
        onSuccess(outcome) {
          if (typeof outcome !== 'string') onFix(outcome);
        },
      }),
    cancel: reset,
    busy: isPending,
    failure: typeof data === 'string' ? data : null,
  };
}
