import { z } from 'zod';
import { productSchema } from './catalog';
import { idParams, pageOf, pageQuery, pointQuery } from './fields';
import { route } from './route';
import { listedStoreSchema } from './search';

/** Of stores, and of products. */
export const MAX_FAVOURITES = 500;

export type FavouriteKind = 'store' | 'product';

export const favouriteRoutes = {
  getFavourites: route({
    method: 'GET',
    path: '/favourites',
    access: 'customer',
    summary: "The ids of the customer's favourites, newest first",
    reply: z.object({ storeIds: z.array(z.string()), productIds: z.array(z.string()) }),
  }),
  listFavouriteProducts: route({
    method: 'GET',
    path: '/favourites/products',
    access: 'customer',
    summary: 'Favourite products whose stores deliver to a point or offer takeaway, newest first',
    query: pointQuery.extend(pageQuery.shape),
    reply: pageOf(z.object({ product: productSchema, store: listedStoreSchema })),
  }),
  addFavouriteStore: route({
    method: 'PUT',
    path: '/favourites/stores/:id',
    access: 'customer',
    summary: 'Make a store a favourite',
    params: idParams,
  }),
  removeFavouriteStore: route({
    method: 'DELETE',
    path: '/favourites/stores/:id',
    access: 'customer',
    summary: 'Take a store out of the favourites',
    params: idParams,
  }),
  addFavouriteProduct: route({
    method: 'PUT',
    path: '/favourites/products/:id',
    access: 'customer',
    summary: 'Make a product a favourite',
    params: idParams,
  }),
  removeFavouriteProduct: route({
    method: 'DELETE',
    path: '/favourites/products/:id',
    access: 'customer',
    summary: 'Take a product out of the favourites',
    params: idParams,
  }),
};
