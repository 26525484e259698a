import { orderSchema } from '@home-delivery/core';
import { z } from 'zod';
import { persistedStore } from './persisted';

/**
 * Saved apart from the offline cache, which is written late and given up when room runs out:
 * a pickup pass has to be there from the moment of paying. Null until the first answer.
 */
export const useSavedActiveOrders = persistedStore({
  name: 'active-orders',
  keptFor: 'session',
  schema: z.object({ orders: z.array(orderSchema).nullable() }),
  initial: { orders: null },
});
