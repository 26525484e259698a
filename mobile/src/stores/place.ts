import { type Address, point } from '@home-delivery/core';
import { z } from 'zod';
import { persistedStore } from './persisted';

const spotSchema = point.extend({
  source: z.enum(['position', 'postalCode']),
  label: z.string(),
  line: z.string(),
  /** From a coarse fix, which a better one replaces. */
  isRough: z.boolean().optional(),
});

/** Somewhere to browse from that is not a saved address. */
export type Spot = z.output<typeof spotSchema>;

export const usePlaceChoice = persistedStore({
  name: 'place',
  keptFor: 'customer',
  schema: z.object({
    /** With neither an address nor a spot, the default address is the place. */
    addressId: z.string().nullable(),
    spot: spotSchema.nullable(),
    /** Where the phone was when the customer said that a far-off address is right. */
    keptFrom: point.extend({ addressId: z.string() }).nullable(),
    /** Addresses whose guessed pin the customer was asked about, and left as it is. */
    askedPinIds: z.array(z.string()).default([]),
  }),
  initial: { addressId: null, spot: null, keptFrom: null, askedPinIds: [] },
});

export const chooseAddress = ({ id }: Address) =>
  usePlaceChoice.setState({ addressId: id, spot: null });

export const chooseSpot = (spot: Spot) => usePlaceChoice.setState({ addressId: null, spot });
