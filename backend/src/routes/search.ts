import type { Context } from '../context';
import { listBuyAgain, listFavouriteProducts, listOrderAgain } from '../services/search/again';
import { addFavourite, getFavourites, removeFavourite } from '../services/search/favourites';
import { forgetSearches, listRecentSearches, recordSearch } from '../services/search/recent';
import { planList } from '../services/search/shopping-list';
import { countStores, getCoverage, listStores } from '../services/search/stores';
import { listSuggestions } from '../services/search/suggestions';
import type { Handlers } from './router';

export const searchHandlers = (context: Context) =>
  ({
    listStores: ({ userId, query }) => listStores(context, userId, query),
    countStores: ({ userId, query }) => countStores(context, userId, query),
    listSuggestions: ({ userId, query }) => listSuggestions(context, userId, query),
    getCoverage: ({ query }) => getCoverage(context, query),
    planList: ({ userId, body }) => planList(context, userId, body),
    listRecentSearches: ({ userId, query }) => listRecentSearches(context, userId, query),
    recordSearch: ({ userId, body }) => recordSearch(context, userId, body.query),
    forgetSearches: ({ userId, query }) => forgetSearches(context, userId, query.query),
    listOrderAgain: ({ userId, query }) => listOrderAgain(context, userId, query),
    listBuyAgain: ({ userId, query }) => listBuyAgain(context, userId, query),
    getFavourites: ({ userId }) => getFavourites(context, userId),
    listFavouriteProducts: ({ userId, query }) => listFavouriteProducts(context, userId, query),
    addFavouriteStore: ({ userId, params }) => addFavourite(context, userId, 'store', params.id),
    removeFavouriteStore: ({ userId, params }) =>
      removeFavourite(context, userId, 'store', params.id),
    addFavouriteProduct: ({ userId, params }) =>
      addFavourite(context, userId, 'product', params.id),
    removeFavouriteProduct: ({ userId, params }) =>
      removeFavourite(context, userId, 'product', params.id),
  }) satisfies Partial<Handlers>;
