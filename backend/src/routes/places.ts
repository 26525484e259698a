import type { Context } from '../context';
import {
  addAddress,
  deleteAddress,
  listAddresses,
  updateAddress,
} from '../services/addresses/addresses';
import { geocode } from '../services/places/geocode';
import { findMapStart } from '../services/places/map-start';
import { findAddresses, readMapWithNumbers } from '../services/places/streets/find-addresses';
import type { Handlers } from './router';

export const placeHandlers = (context: Context) =>
  ({
    listAddresses: ({ userId, query }) => listAddresses(context, userId, query),
    addAddress: ({ userId, body, headers }) =>
      addAddress(context, userId, body, headers['idempotency-key']),
    updateAddress: ({ userId, params, body }) => updateAddress(context, userId, params.id, body),
    changeAddress: ({ userId, params, body }) => updateAddress(context, userId, params.id, body),
    deleteAddress: ({ userId, params }) => deleteAddress(context, userId, params.id),
    geocode: ({ query }) => geocode(context, query),
    findAddresses: ({ query }) => findAddresses(context, query),
    getMap: ({ query }) => readMapWithNumbers(context, query.bbox),
    getMapStart: async () => ({ center: await findMapStart(context) }),
  }) satisfies Partial<Handlers>;
