import {
  artworkUrlSchema,
  checkoutBodySchema,
  chosenSchema,
  fulfilmentSchema,
  idsOf,
  ifMissingSchema,
  lineKey,
  MAX_QTY,
  priceChoices,
  productSchema,
  storeSchema,
} from '@home-delivery/core';
import { z } from 'zod';

const textOrNull = z.string().nullable().catch(null);
const artworkUrl = artworkUrlSchema.catch(null).optional();

/**
 * The cart keeps its own copy of what it shows, so that it opens with no network. A detail that is
 * missing from a saved copy gets a default, until the cart is next refreshed from the server.
 */
export const cartStoreSchema = storeSchema
  .pick({ id: true, name: true, category: true, lat: true, lng: true })
  .extend({
    isOpen: z.boolean().catch(true),
    opensAt: storeSchema.shape.opensAt.catch(null),
    closesAt: storeSchema.shape.closesAt.catch(null),
    timeZone: z.string().catch('UTC'),
    offersTakeaway: z.boolean().catch(true),
    preorders: z.boolean().catch(true),
    deliveryRadiusKm: z.number().catch(0),
    prepMinutes: z.int().catch(0),
    address: textOrNull,
    imageUrl: textOrNull,
    artworkUrl,
  });
export type CartStore = z.output<typeof cartStoreSchema>;

export const cartProductSchema = productSchema
  .pick({ id: true, storeId: true, name: true, priceMinor: true })
  .extend({
    description: textOrNull,
    prescriptionRequired: z.boolean().catch(false),
    ageRestricted: z.boolean().catch(false),
    inStock: z.boolean().catch(true),
    diets: productSchema.shape.diets.catch([]),
    allergens: productSchema.shape.allergens.catch(null),
    options: productSchema.shape.options.catch([]),
    imageUrl: textOrNull,
    artworkUrl,
  });
export type CartProduct = z.output<typeof cartProductSchema>;

/** A damaged entry is dropped alone, so that one bad line never costs the whole cart. */
const readableOf = <Item>(item: z.ZodType<Item>) =>
  z
    .array(item.nullable().catch(null))
    .transform((items) => items.filter((entry) => entry !== null))
    .catch([]);

const lineSchema = z
  .object({
    id: z.string().optional(),
    product: cartProductSchema,
    choices: readableOf(chosenSchema),
    note: z.string().catch(''),
    /** One unit with its choices. */
    priceMinor: z.int().optional(),
    qty: z.int().min(1).max(MAX_QTY).catch(1),
    photoIds: readableOf(z.string()),
    /** The price that the customer last saw, until they acknowledge the new one. */
    wasMinor: z.int().nullable().catch(null),
  })
  // An earlier version held each product once, at its own price.
  .transform((line) => ({
    ...line,
    id: line.id ?? line.product.id,
    priceMinor: line.priceMinor ?? line.product.priceMinor,
  }));
export type CartLine = z.output<typeof lineSchema>;

const groupSchema = z
  .object({
    store: cartStoreSchema,
    fulfilment: fulfilmentSchema.catch('standard'),
    /** Null for as soon as possible. */
    pickupAt: z.iso.datetime().nullable().catch(null),
    lines: readableOf(lineSchema),
    note: z.string().catch(''),
  })
  .refine((group) => group.lines.length > 0);
export type CartGroup = z.output<typeof groupSchema>;

const tipChoiceSchema = z.union([
  z.object({ percent: z.int().min(0).max(100) }),
  z.object({ typed: z.string() }),
]);
export type TipChoice = z.output<typeof tipChoiceSchema>;

const paymentSchema = z.object({ body: checkoutBodySchema, sentAt: z.number() });

/** Every field has a fallback, so a cart that an older version saved still opens. */
export const cartSchema = z.object({
  groups: readableOf(groupSchema),
  /** The names of what a reorder could not add. */
  leftOut: readableOf(z.string()),
  tip: tipChoiceSchema.catch({ percent: 0 }),
  paymentMethodId: textOrNull,
  ifMissing: ifMissingSchema.catch('refund'),
  ageConfirmed: z.boolean().catch(false),
  /** The customer will take restricted orders themselves, at an address that has a recipient. */
  handToCustomer: z.boolean().catch(false),
  /**
   * The idempotency key under which this cart will be paid. It exists before Pay is pressed, so
   * two windows that share the cart share the key, and the server lets only one of them pay.
   */
  paymentKey: z.string().min(1).nullable().catch(null),
  /** Set from just before a payment is sent until its outcome is known. It freezes the cart. */
  payment: paymentSchema.nullable().catch(null),
  /** Says that an empty cart was ordered. It is saved, since that may happen in any window. */
  outcome: z.literal('placed').nullable().catch(null),
});
export type Cart = z.output<typeof cartSchema>;

export const EMPTY_CART = cartSchema.parse({});

export const linesOf = ({ groups }: { groups: readonly CartGroup[] }) =>
  groups.flatMap((group) => group.lines);

/** What is wrong with a line's choices, by the cart's copy of its product. */
export const choicesProblemOf = ({ product, choices }: CartLine) =>
  priceChoices(product, idsOf(choices)).problem;

/** Whether a price or a problem from the server is about this product with these choices. */
export const isAboutLine = (
  { productId, choices = [] }: { productId?: string; choices?: string[] },
  line: CartLine,
) =>
  productId === line.product.id &&
  lineKey(productId, choices) === lineKey(productId, idsOf(line.choices));

/** What would be paid for. A line that has sold out stays in the cart, and is in no total. */
export const payableLines = (lines: readonly CartLine[]) =>
  lines.filter(({ product }) => product.inStock);
