import { create } from 'zustand';

/** Less than this is the trip over the network and the header's whole seconds, not a wrong clock. */
const TOLERANCE_MS = 30_000;

export const useClockError = create(() => ({ aheadMs: 0 }));

/** Milliseconds since 1970 by the server's clock. Use it in place of `Date.now()`. */
export const now = () => Date.now() - useClockError.getState().aheadMs;

export function setClockBy(serverDate: string | null) {
  const serverMs = Date.parse(serverDate ?? '');
  if (Math.abs(now() - serverMs) > TOLERANCE_MS) {
    useClockError.setState({ aheadMs: Date.now() - serverMs });
  }
}
