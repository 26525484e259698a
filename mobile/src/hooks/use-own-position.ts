import { useQuery } from '@tanstack/react-query';
import { ownPositionQuery } from '@/services/location/locate';

const WATCH_EVERY_MS = 10_000;

/** Where the phone is, or `null`. It never asks for permission. With `watch` it keeps up. */
export function useOwnPosition({ watch = false } = {}) {
  const { data } = useQuery({ ...ownPositionQuery, refetchInterval: watch && WATCH_EVERY_MS });
  return data ?? null;
}
