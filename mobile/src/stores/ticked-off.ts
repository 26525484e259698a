import { z } from 'zod';
import { now } from '@/lib/clock';
import { persistedStore } from './persisted';

/**
 * When the customer said that they had collected each order. Only a store can confirm that, and
 * with no signal the app would not hear of it.
 */
const useTicks = persistedStore({
  name: 'ticked-off',
  keptFor: 'session',
  schema: z.object({ times: z.record(z.string(), z.number()) }),
  initial: { times: {} },
});

export const useTickedOff = () => useTicks((ticks) => ticks.times);

export const tickOff = (orderIds: string[]) =>
  void useTicks.setState(({ times }) => ({
    times: { ...times, ...Object.fromEntries(orderIds.map((id) => [id, now()])) },
  }));

export const untick = (orderId: string) =>
  void useTicks.setState(({ times }) => ({
    times: Object.fromEntries(Object.entries(times).filter(([id]) => id !== orderId)),
  }));
