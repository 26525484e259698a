import { z } from 'zod';
import {
  categorySchema,
  dietSchema,
  foundProductSchema,
  MAX_QUERY_LENGTH,
  productSchema,
  storeSchema,
} from './catalog';
import {
  instant,
  pageOf,
  pageQuery,
  point,
  pointQuery,
  queryFlag,
  queryNumber,
  requiredText,
  text,
} from './fields';
import { orderLineSchema } from './orders';
import { route } from './route';

export const MAX_LIST_ITEMS = 30;
export const MAX_RECENT_SEARCHES = 20;

export const SORTS = ['best', 'distance', 'rating', 'eta', 'price'] as const;
export type Sort = (typeof SORTS)[number];

export const storeFiltersSchema = z
  .object({
    category: categorySchema,
    minRating: queryNumber(z.number().min(0).max(5)),
    maxKm: queryNumber(z.number().min(0).max(20_100)),
    openNow: queryFlag,
    takeaway: queryFlag,
    delivers: queryFlag,
    previouslyOrdered: queryFlag,
    orderedWithinDays: queryNumber(z.int().min(1).max(36_500)),
    minOrders: queryNumber(z.int().min(1).max(1_000_000)),
    minMyRating: queryNumber(z.number().min(1).max(5)),
    pickedUpBefore: queryFlag,
    newToMe: queryFlag,
    favourite: queryFlag,
    diet: dietSchema,
  })
  .partial();
export type StoreFilters = z.output<typeof storeFiltersSchema>;
export type FilterName = keyof StoreFilters;

/** A filter or sort that was read from the words of `q`, and applied. */
export const queryFilterSchema = z.object({
  filter: z.enum([...storeFiltersSchema.keyof().options, 'sort']),
  value: z.union([z.string(), z.boolean()]),
  /** As they were typed. */
  words: z.string(),
  /** The query that removes it. */
  queryWithout: z.string(),
});
export type QueryFilter = z.output<typeof queryFilterSchema>;

const searchQuery = pointQuery
  .extend(storeFiltersSchema.shape)
  .extend({ q: text(MAX_QUERY_LENGTH).optional() });

export const listedStoreSchema = storeSchema.extend({
  distanceKm: z.number(),
  /** By Standard delivery, or for pickup with `takeaway=true`, in takeaway mode or out of range. Null when closed. */
  etaMinutes: z.int().nullable(),
  delivers: z.boolean(),
  /** The Standard fee. Null when the store does not deliver there. */
  deliveryFeeMinor: z.int().nullable(),
  matches: z.array(foundProductSchema),
  history: z.object({ orderCount: z.int(), lastOrderedAt: instant }).nullable(),
});
export type ListedStore = z.output<typeof listedStoreSchema>;

export const orderAgainStoreSchema = listedStoreSchema.extend({
  lastOrder: z.object({
    id: z.string(),
    createdAt: instant,
    subtotalMinor: z.int(),
    lines: z.array(
      orderLineSchema.pick({
        productId: true,
        name: true,
        qty: true,
        priceMinor: true,
        choices: true,
        note: true,
      }),
    ),
  }),
});
export type OrderAgainStore = z.output<typeof orderAgainStoreSchema>;

const categoryCounts = z.record(categorySchema, z.int());
export const coverageSchema = z.object({ delivery: categoryCounts, takeaway: categoryCounts });
export type Coverage = z.output<typeof coverageSchema>;

export const SHOPPING_MODES = ['delivery', 'takeaway'] as const;
export type ShoppingMode = (typeof SHOPPING_MODES)[number];

/** A product for an item of a list, with the number of packs that give the amount asked for. */
const listChoiceSchema = z.object({
  product: productSchema,
  store: listedStoreSchema,
  qty: z.int(),
});
export type ListChoice = z.output<typeof listChoiceSchema>;

const listLineSchema = z.object({
  /** As it was sent. "salt and pepper" has two lines. */
  wanted: z.string(),
  /** What this line was searched for as. */
  thing: z.string(),
  productId: z.string(),
  product: productSchema,
  qty: z.int(),
  /** Other products of this store for the same item, best first. */
  alternatives: z.array(productSchema.extend({ qty: z.int() })),
  /** The best product of a few other stores, those of the plan first. */
  elsewhere: z.array(listChoiceSchema),
});

export const listPlanSchema = z.object({
  stops: z.array(
    z.object({ storeId: z.string(), store: listedStoreSchema, lines: z.array(listLineSchema) }),
  ),
  missing: z.array(z.string()),
  /** Doubtful picks for some of the missing items. They are in no stop and no total. */
  guesses: z.array(listLineSchema.extend({ store: listedStoreSchema })),
  totalMinor: z.int(),
});
export type ListPlan = z.output<typeof listPlanSchema>;

const recentSearchSchema = z.object({ query: z.string(), at: instant });

export const searchRoutes = {
  listStores: route({
    method: 'GET',
    path: '/stores',
    access: 'customer',
    summary: 'Stores near a point, by text and filters',
    query: searchQuery.extend(pageQuery.shape).extend({
      sort: z.enum(SORTS).default('best'),
      mode: z
        .enum(SHOPPING_MODES)
        .optional()
        .describe('Whose times to give and sort by. It hides no store'),
      takingPickups: queryFlag
        .optional()
        .describe('Only stores that are open, or that take a pickup for later today or tomorrow'),
    }),
    reply: pageOf(listedStoreSchema).extend({
      total: z.int(),
      correctedQuery: z.string().nullable(),
      suggestedQuery: z.string().nullable(),
      queryFilters: z.array(queryFilterSchema),
      /** When nothing matches: the one filter whose removal brings the most stores back. */
      loosen: z.object({ filter: storeFiltersSchema.keyof(), total: z.int() }).nullable(),
    }),
  }),
  countStores: route({
    method: 'GET',
    path: '/search/counts',
    access: 'customer',
    summary: 'How many stores a search finds, and would find with each filter choice added',
    query: searchQuery,
    reply: z.object({
      total: z.int(),
      /** Keyed by choice, such as `category=food`, `minRating=4.5` or `newToMe=true`. */
      choices: z.record(z.string(), z.int()),
    }),
  }),
  listSuggestions: route({
    method: 'GET',
    path: '/search/suggestions',
    access: 'customer',
    summary: "Completions of a query that find something there, the customer's own searches first",
    query: pointQuery.extend({ q: text(MAX_QUERY_LENGTH).optional() }).extend(pageQuery.shape),
    reply: pageOf(z.object({ text: z.string(), source: z.enum(['history', 'store', 'goods']) })),
  }),
  getCoverage: route({
    method: 'GET',
    path: '/coverage',
    access: 'customer',
    summary: 'How many stores deliver to a point and offer takeaway near it, open or not',
    query: pointQuery,
    reply: coverageSchema,
  }),
  planList: route({
    method: 'POST',
    path: '/search/list',
    access: 'customer',
    summary:
      'The fewest open stores that cover a shopping list, and a cheaper plan if there is one',
    body: point.extend({
      wanted: z
        .array(requiredText(MAX_QUERY_LENGTH))
        .min(1)
        .max(MAX_LIST_ITEMS, `A list can have up to ${MAX_LIST_ITEMS} items`),
      mode: z.enum(SHOPPING_MODES),
    }),
    reply: z.object({ plans: z.array(listPlanSchema) }),
  }),
  listRecentSearches: route({
    method: 'GET',
    path: '/search-history',
    access: 'customer',
    summary: 'Recent searches, newest first',
    query: pageQuery,
    reply: pageOf(recentSearchSchema),
  }),
  recordSearch: route({
    method: 'POST',
    path: '/search-history',
    access: 'customer',
    summary: 'Record a search',
    body: z.object({ query: requiredText(MAX_QUERY_LENGTH) }),
    reply: pageOf(recentSearchSchema),
  }),
  forgetSearches: route({
    method: 'DELETE',
    path: '/search-history',
    access: 'customer',
    summary: 'Forget one search, or all of them',
    query: z.object({ query: requiredText(MAX_QUERY_LENGTH).optional() }),
  }),
  listOrderAgain: route({
    method: 'GET',
    path: '/order-again',
    access: 'customer',
    summary: 'Stores by how often and how lately the customer ordered there',
    query: pointQuery.extend(pageQuery.shape),
    reply: pageOf(orderAgainStoreSchema),
  }),
  listBuyAgain: route({
    method: 'GET',
    path: '/buy-again',
    access: 'customer',
    summary: "The products that the customer buys most, at today's price",
    query: pointQuery.extend(pageQuery.shape),
    reply: pageOf(z.object({ product: productSchema, store: listedStoreSchema, times: z.int() })),
  }),
};
