import { z } from 'zod';
import {
  codeText,
  id,
  idParams,
  instant,
  latitude,
  longitude,
  MAX_PHOTO_BYTES,
  pageOf,
  pageQuery,
  priceMinor,
  queryFlag,
  requiredText,
  taxRatePercent,
  text,
} from './fields';
import { optionSchema, optionsInputSchema } from './options';
import { API_PREFIX, route } from './route';

export const CATEGORIES = ['food', 'medicine', 'grocery', 'alcohol'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.output<typeof categorySchema>;

export const DIETS = [
  'vegan',
  'vegetarian',
  'gluten_free',
  'lactose_free',
  'halal',
  'kosher',
] as const;
export const dietSchema = z.enum(DIETS);
export type Diet = z.output<typeof dietSchema>;

export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export const allergenSchema = z.enum(ALLERGENS);
export type Allergen = z.output<typeof allergenSchema>;

export const MAX_QUERY_LENGTH = 200;
const MAX_PRODUCTS_PER_CALL = 5000;

/** Missing from what was saved before it existed, and from the replies to partners' writes. */
export const artworkUrlSchema = z
  .string()
  .nullish()
  .describe(
    'The picture that we chose for it, as a path on this server, for when it has no `imageUrl`',
  );

export const storeSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: categorySchema,
  lat: z.number(),
  lng: z.number(),
  isOpen: z.boolean(),
  hours: z.string(),
  timeZone: z.string(),
  paused: z.boolean(),
  /** Null when it is closed, or does not close in the coming week. */
  closesAt: instant.nullable(),
  /** Null when it is open or paused, or does not open in the coming week. */
  opensAt: instant.nullable(),
  offersTakeaway: z.boolean(),
  /** Whether it takes a pickup for a later slot while it is closed by its hours. */
  preorders: z.boolean(),
  deliveryRadiusKm: z.number(),
  prepMinutes: z.int(),
  /** 0 while `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  tags: z.array(z.string()),
  imageUrl: z.string().nullable(),
  artworkUrl: artworkUrlSchema,
});
export type Store = z.output<typeof storeSchema>;

export const productSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  sku: z.string().nullish(),
  name: z.string(),
  section: z.string(),
  description: z.string().nullable(),
  priceMinor: z.int(),
  currency: z.string(),
  prescriptionRequired: z.boolean(),
  ageRestricted: z.boolean(),
  inStock: z.boolean(),
  imageUrl: z.string().nullable(),
  artworkUrl: artworkUrlSchema,
  keywords: z.array(z.string()),
  /** The diets that the store says it suits. */
  diets: z.array(dietSchema),
  /** Null when the store has not declared them, which never means that there are none. */
  allergens: z.array(allergenSchema).nullable(),
  options: z.array(optionSchema),
});
export type Product = z.output<typeof productSchema>;

export const foundProductSchema = productSchema.extend({
  /** Why a search found it, when its name doesn't say. `text` is the kind, need, section or words. */
  reason: z
    .object({ by: z.enum(['kind', 'need', 'section', 'keyword', 'description']), text: z.string() })
    .optional(),
});
export type FoundProduct = z.output<typeof foundProductSchema>;

const imageUrl = text(2000).regex(/^(https?:\/\/|\/(?!\/))\S+$/, 'Use a web address or a path');

export const storeInputSchema = z.object({
  name: requiredText(200),
  category: categorySchema,
  lat: latitude,
  lng: longitude,
  hours: text(1000),
  offersTakeaway: z.boolean(),
  deliveryRadiusKm: z.number().min(0).max(200),
  timeZone: requiredText(64).optional(),
  paused: z.boolean().optional(),
  preorders: z.boolean().optional(),
  address: text(300).nullish(),
  phone: codeText(40).nullish(),
  tags: z.array(requiredText(60)).max(30).optional(),
  imageUrl: imageUrl.nullish(),
  prepMinutes: z.int().min(0).max(1440).optional(),
  slotCapacity: z.int().min(0).max(100_000).nullish(),
  taxRatePercent: taxRatePercent.nullish().describe('For the products without a rate of their own'),
  priorRating: z
    .object({ avg: z.number().min(0).max(5), count: z.int().min(0).max(100_000_000) })
    .nullish(),
});
export type StoreInput = z.output<typeof storeInputSchema>;

/** A store's own code for a product, as it writes it. */
const storeCode = requiredText(200);

export const productInputSchema = z.object({
  id,
  sku: storeCode.nullish().describe('Unique within the store. It may stand in place of `id`'),
  barcode: storeCode.nullish(),
  name: requiredText(300),
  section: requiredText(100),
  priceMinor,
  currency: text(3),
  taxRatePercent: taxRatePercent.nullish().describe('The tax that the price includes'),
  description: text(2000).nullish(),
  prescriptionRequired: z.boolean().optional(),
  ageRestricted: z.boolean().optional(),
  inStock: z.boolean().optional(),
  keywords: z.array(requiredText(60)).max(30).optional(),
  diets: z.array(dietSchema).max(30).optional(),
  allergens: z.array(allergenSchema).max(30).nullish(),
  options: optionsInputSchema.optional(),
  imageUrl: imageUrl.nullish(),
});
export type ProductInput = z.output<typeof productInputSchema>;

const PRODUCT_PHOTOS = '/product-photos';
export const productPhotoUrl = (photoId: string) => `${API_PREFIX}${PRODUCT_PHOTOS}/${photoId}`;
export const isProductPhotoUrl = (url: string) => url.startsWith(productPhotoUrl(''));

const ignoredFields = z
  .array(z.string())
  .describe('The names of the fields that were sent but not understood, up to 100');

export const catalogRoutes = {
  getStore: route({
    method: 'GET',
    path: '/stores/:id',
    access: 'customer',
    summary: 'One store',
    params: idParams,
    reply: storeSchema,
  }),
  listProducts: route({
    method: 'GET',
    path: '/stores/:id/products',
    access: 'customer',
    summary: "A store's products by section, or those that match `q`",
    params: idParams,
    query: pageQuery.extend({
      q: text(MAX_QUERY_LENGTH).optional(),
      diet: dietSchema.optional(),
      orderedBefore: queryFlag
        .optional()
        .describe('Only what the customer has ordered here, the most often first'),
      section: text(100).optional(),
      fromSection: text(100).optional().describe('Start at this section, and go on past it'),
    }),
    reply: pageOf(foundProductSchema).extend({
      sections: z.array(z.string()),
      correctedQuery: z.string().nullable(),
      suggestedQuery: z.string().nullable(),
    }),
  }),
  lookUpProducts: route({
    method: 'POST',
    path: '/products/lookup',
    access: 'customer',
    summary: 'Products by id as they are today, with their stores; removed ones are left out',
    body: z.object({ ids: z.array(id).max(2000) }),
    reply: z.object({ products: z.array(productSchema), stores: z.array(storeSchema) }),
  }),
  putStore: route({
    method: 'PUT',
    path: '/partner/stores/:id',
    access: 'store',
    summary: 'Create a store, or change the fields that are sent',
    params: idParams,
    body: storeInputSchema.partial(),
    reply: storeSchema.extend({ taxRatePercent: z.number().nullable(), ignoredFields }),
  }),
  deleteStore: route({
    method: 'DELETE',
    path: '/partner/stores/:id',
    access: 'store',
    summary: 'Remove a store and its products',
    params: idParams,
  }),
  putProducts: route({
    method: 'PUT',
    path: '/partner/stores/:id/products',
    access: 'store',
    summary: 'Create products, or change the fields that are sent',
    params: idParams,
    body: z.object({
      items: z.array(productInputSchema.partial()).max(MAX_PRODUCTS_PER_CALL),
    }),
    bodyLimit: 16 * 1024 * 1024,
    reply: z.object({
      count: z.int(),
      ids: z.array(z.string()).optional().describe("Each item's id, if any was sent without one"),
      ignoredFields,
    }),
  }),
  putProductPhoto: route({
    method: 'PUT',
    path: '/partner/products/:id/photo',
    access: 'store',
    summary: "Set a product's photo, sent as the image's bytes",
    params: idParams,
    upload: true,
    bodyLimit: MAX_PHOTO_BYTES,
    reply: z.object({ imageUrl: z.string() }),
  }),
  getProductPhoto: route({
    method: 'GET',
    path: `${PRODUCT_PHOTOS}/:id`,
    access: 'anyone',
    summary: "The photo that a product's `imageUrl` names",
    params: idParams,
    reply: 'file',
    immutable: true,
  }),
  deleteProduct: route({
    method: 'DELETE',
    path: '/partner/products/:id',
    access: 'store',
    summary: 'Remove a product',
    params: idParams,
  }),
};
