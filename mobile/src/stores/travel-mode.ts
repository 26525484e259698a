import { TRAVEL_MODES, type TravelMode } from '@home-delivery/core';
import { z } from 'zod';
import { persistedStore } from './persisted';

const useTravel = persistedStore({
  name: 'travel',
  keptFor: 'customer',
  schema: z.object({ mode: z.enum(TRAVEL_MODES) }),
  initial: { mode: 'walk' },
});

const setMode = (mode: TravelMode) => void useTravel.setState({ mode });

/** How the customer gets to a store, as they last chose. */
export const useTravelMode = () => ({ mode: useTravel((travel) => travel.mode), setMode });
