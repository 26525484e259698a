import { SHOPPING_MODES, type ShoppingMode } from '@home-delivery/core';
import { z } from 'zod';
import { persistedStore } from './persisted';

const useSavedMode = persistedStore({
  name: 'shopping-mode',
  keptFor: 'customer',
  schema: z.object({ mode: z.enum(SHOPPING_MODES) }),
  initial: { mode: 'delivery' },
});

export const setShoppingMode = (mode: ShoppingMode) => void useSavedMode.setState({ mode });

export const shoppingMode = () => useSavedMode.getState().mode;

/** Delivery or takeaway: what Home lists, and how a store that is new to the cart starts out. */
export const useShoppingMode = () =>
  [useSavedMode((saved) => saved.mode), setShoppingMode] as const;
