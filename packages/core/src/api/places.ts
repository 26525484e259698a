import { z } from 'zod';
import {
  codeText,
  id,
  idParams,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  point,
  pointQuery,
  requiredText,
  text,
} from './fields';
import { route } from './route';

export const MAX_ADDRESSES = 50;
export const MAX_LABEL_LENGTH = 30;
export const MAX_NOTES_LENGTH = 200;

export const addressInputSchema = z.object({
  label: requiredText(MAX_LABEL_LENGTH, 'Give this address a label'),
  line: requiredText(200, 'Enter the street and number'),
  postalCode: codeText(20).min(1, 'Enter the postal code'),
  city: requiredText(180, 'Enter the city'),
  lat: latitude,
  lng: longitude,
  notes: text(MAX_NOTES_LENGTH).default(''),
});
export type AddressInput = z.output<typeof addressInputSchema>;

const addressChangesSchema = addressInputSchema.extend({ notes: text(MAX_NOTES_LENGTH) }).partial();
export type AddressChanges = z.output<typeof addressChangesSchema>;

/** An address without its owner, as an order keeps it. */
export const addressCopySchema = z.object({
  label: z.string(),
  line: z.string(),
  postalCode: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  notes: z.string(),
});
export type AddressCopy = z.output<typeof addressCopySchema>;

/** The fields that say where a delivery goes. They only make sense together. */
export const destinationSchema = addressCopySchema.omit({ label: true, notes: true });
export type Destination = z.output<typeof destinationSchema>;
export const DESTINATION_FIELDS = destinationSchema.keyof().options;

export const isSameDestination = (a: Destination, b: Destination) =>
  DESTINATION_FIELDS.every((name) => a[name] === b[name]);

export const addressSchema = addressCopySchema.extend({ id: z.string(), userId: z.string() });
export type Address = z.output<typeof addressSchema>;

export const postalPlaceSchema = z.object({
  postalCode: z.string(),
  city: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type PostalPlace = z.output<typeof postalPlaceSchema>;

export const MAP_FEATURE_KINDS = [
  'major',
  'street',
  'path',
  'river',
  'coast',
  'water',
  'park',
  'building',
] as const;
export type MapFeatureKind = (typeof MAP_FEATURE_KINDS)[number];

const position = z.tuple([z.number(), z.number()]);

export const mapFeatureSchema = z.object({
  type: z.literal('Feature'),
  /** The same in every box that the feature reaches into. */
  id: z.string(),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('LineString'), coordinates: z.array(position) }),
    z.object({ type: z.literal('Polygon'), coordinates: z.array(z.array(position)) }),
  ]),
  properties: z.object({ kind: z.enum(MAP_FEATURE_KINDS), name: z.string().nullable() }),
});
export type MapFeature = z.output<typeof mapFeatureSchema>;

const mapSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(mapFeatureSchema),
  credits: z.array(z.string()),
});
export type MapData = z.output<typeof mapSchema>;

const geocodeQuery = pageQuery.extend(pointQuery.partial().shape).extend({
  postalCode: codeText(40).optional(),
  country: z
    .string()
    .regex(/^[A-Za-z]{2}$/, 'Use a two-letter country code, such as US')
    .toUpperCase()
    .optional(),
});
export type GeocodeQuery = z.output<typeof geocodeQuery>;

const BOX_HINT = 'Use west,south,east,north in degrees';
const box = text(200)
  .transform((value) => value.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(z.tuple([longitude, latitude, longitude, latitude], BOX_HINT))
  .refine(([, south, , north]) => south <= north, BOX_HINT);

export const placeRoutes = {
  listAddresses: route({
    method: 'GET',
    path: '/addresses',
    access: 'customer',
    summary: "The customer's addresses",
    query: pageQuery,
    reply: pageOf(addressSchema),
  }),
  addAddress: route({
    method: 'POST',
    path: '/addresses',
    access: 'customer',
    summary: 'Save an address; the first becomes the default',
    headers: z.object({
      'idempotency-key': id
        .min(16)
        .optional()
        .describe('A random id for the address, such as a UUID. Repeating it saves no second one'),
    }),
    body: addressInputSchema,
    reply: addressSchema,
  }),
  updateAddress: route({
    method: 'PUT',
    path: '/addresses/:id',
    access: 'customer',
    summary: 'Replace an address',
    params: idParams,
    body: addressInputSchema,
    reply: addressSchema,
  }),
  changeAddress: route({
    method: 'PATCH',
    path: '/addresses/:id',
    access: 'customer',
    summary: 'Change the fields that are sent',
    params: idParams,
    body: addressChangesSchema,
    reply: addressSchema,
  }),
  deleteAddress: route({
    method: 'DELETE',
    path: '/addresses/:id',
    access: 'customer',
    summary: 'Delete an address; deleting the default promotes another',
    params: idParams,
  }),
  geocode: route({
    method: 'GET',
    path: '/geocode',
    access: 'customer',
    summary: 'Places by `postalCode`, or nearest to `lat` and `lng`, best first',
    query: geocodeQuery,
    reply: pageOf(postalPlaceSchema),
  }),
  getMap: route({
    method: 'GET',
    path: '/map',
    access: 'customer',
    summary: 'Streets, water and parks in `bbox=west,south,east,north`, thinned to suit its size',
    query: z.object({ bbox: box }),
    reply: mapSchema,
  }),
  getMapStart: route({
    method: 'GET',
    path: '/map/start',
    access: 'customer',
    summary: 'Where to open a map for a customer whose whereabouts are unknown',
    reply: z.object({ center: point.nullable() }),
  }),
};
