import { z } from 'zod';
import { MAX_NAME_LENGTH } from './accounts';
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
export const MAX_UNIT_LENGTH = 60;
export const NO_POSTAL_CODE = 'Enter the postal code';

/** Where a pin came from. `street` and `postal_code` are guesses that nobody has confirmed. */
export const pinSourceSchema = z.enum(['door', 'gps', 'hand', 'street', 'postal_code']);
export type PinSource = z.output<typeof pinSourceSchema>;

const addressFields = z.object({
  label: requiredText(MAX_LABEL_LENGTH, 'Give this address a label'),
  line: requiredText(200, 'Enter the street and number'),
  unit: text(MAX_UNIT_LENGTH).describe('Flat, floor or stair'),
  postalCode: codeText(20).describe('May be empty in a country that does not require one'),
  city: requiredText(180, 'Enter the city'),
  lat: latitude,
  lng: longitude,
  pinSource: pinSourceSchema.nullable(),
  notes: text(MAX_NOTES_LENGTH),
  recipient: z
    .object({
      name: requiredText(MAX_NAME_LENGTH, "Enter the recipient's name"),
      phone: codeText(40).min(1, "Enter the recipient's phone number"),
    })
    .nullable()
    .describe('Who takes deliveries here, when that is not the customer'),
});

export const addressInputSchema = addressFields.extend({
  unit: addressFields.shape.unit.default(''),
  postalCode: addressFields.shape.postalCode.default(''),
  pinSource: addressFields.shape.pinSource.default(null),
  notes: addressFields.shape.notes.default(''),
  recipient: addressFields.shape.recipient.default(null),
});
export type AddressInput = z.output<typeof addressInputSchema>;

const addressChangesSchema = addressFields.partial();
export type AddressChanges = z.output<typeof addressChangesSchema>;

/** How the region's country writes an address. */
export const addressFormatSchema = z.object({
  numberFirst: z.boolean(),
  postalCode: z.enum(['required', 'optional', 'none']),
  /** Those that a form shows, in their order. */
  fields: z.array(z.enum(['line', 'unit', 'postalCode', 'city'])),
});
export type AddressFormat = z.output<typeof addressFormatSchema>;

/** The input with the country's own rule for the postal code, for a form. */
export const addressInputFor = ({ postalCode }: AddressFormat) =>
  addressInputSchema.extend({
    postalCode: codeText(20).min(postalCode === 'required' ? 1 : 0, NO_POSTAL_CODE),
  });

/** An address without its owner, as an order keeps it. */
export const addressCopySchema = z.object({
  label: z.string(),
  line: z.string(),
  unit: z.string().default(''),
  postalCode: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  notes: z.string(),
  recipient: z.object({ name: z.string(), phone: z.string() }).nullable().default(null),
});
export type AddressCopy = z.output<typeof addressCopySchema>;

/** The fields that say where a delivery goes. They only make sense together. */
export const destinationSchema = addressCopySchema.pick({
  line: true,
  postalCode: true,
  city: true,
  lat: true,
  lng: true,
});
export type Destination = z.output<typeof destinationSchema>;
export const DESTINATION_FIELDS = destinationSchema.keyof().options;

export const isSameDestination = (a: Destination, b: Destination) =>
  DESTINATION_FIELDS.every((name) => a[name] === b[name]);

export const addressSchema = addressCopySchema.extend({
  id: z.string(),
  userId: z.string(),
  /** Where nobody said, it is `postal_code` for a pin on its code's middle, and otherwise null. */
  pinSource: pinSourceSchema.nullable().default(null),
});
export type Address = z.output<typeof addressSchema>;

export const postalPlaceSchema = z.object({
  postalCode: z.string(),
  city: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type PostalPlace = z.output<typeof postalPlaceSchema>;

export const addressSuggestionSchema = z.object({
  line: z.string(),
  /** What followed the house number. */
  unit: z.string(),
  postalCode: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** `street` when the number is unknown or missing, so that the position is a guess. */
  precision: z.enum(['door', 'street']),
});
export type AddressSuggestion = z.output<typeof addressSuggestionSchema>;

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
  /** The same in every box that holds the whole feature. A clipped part has an id of its own. */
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
  /** Only in a box of about a kilometre or less that has some. */
  houseNumbers: z
    .array(z.object({ number: z.string(), lat: z.number(), lng: z.number() }))
    .optional(),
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

const addressQuery = pageQuery.extend(pointQuery.partial().shape).extend({
  q: text(300).optional().describe('An address, or its first two letters or more'),
  postalCode: codeText(40).optional(),
});
export type AddressQuery = z.output<typeof addressQuery>;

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
  findAddresses: route({
    method: 'GET',
    path: '/geocode/addresses',
    access: 'customer',
    summary:
      'Addresses for `q`, best first, near `postalCode` or `lat` and `lng`. Without `q`, the doors within 100 m',
    query: addressQuery,
    reply: pageOf(addressSuggestionSchema),
  }),
  getMap: route({
    method: 'GET',
    path: '/map',
    access: 'customer',
    summary: 'Streets, water and parks in `bbox=west,south,east,north`, thinned to suit its size',
    query: z.object({ bbox: box }),
    compressed: true,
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
