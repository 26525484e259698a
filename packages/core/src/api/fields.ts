import { z } from 'zod';
import { cleanCode, cleanText } from '../rules/pasted-text';

/** NUL and half a surrogate pair: PostgreSQL refuses or mangles them, where SQLite would not. */
const STORABLE = /^[^\0\uD800-\uDFFF]*$/u;

/** Text that people type: cleaned, possibly empty. */
export const text = (max: number) =>
  z
    .string()
    .overwrite(cleanText)
    .max(max, { error: `Use at most ${max} characters`, abort: true })
    .regex(STORABLE, 'Remove the unreadable character');

export const requiredText = (max: number, whenEmpty = 'Fill this in') =>
  text(max).min(1, whenEmpty);

/** A phone number or a postal code. */
export const codeText = (max: number) => text(max).overwrite(cleanCode);

export const calendarDay = z
  .string()
  .overwrite(cleanCode)
  .check(z.iso.date('That date does not exist'));

export const id = z
  .string()
  .overwrite(cleanCode)
  .regex(/^[A-Za-z0-9._-]{1,64}$/, 'Use 1 to 64 of A-Z, a-z, 0-9, dot, underscore and hyphen');
export const idParams = z.object({ id });

/** Under 2^31, so that every amount fits a database integer. */
export const MAX_AMOUNT_MINOR = 2_000_000_000;
export const MAX_PRICE_MINOR = 100_000_000;
export const amountMinor = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const priceMinor = z.int().min(0).max(MAX_PRICE_MINOR);

export const taxRatePercent = z.number().min(0).max(100);

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });

/** A moment that we send: ISO 8601 in UTC. */
export const instant = z.string().meta({ format: 'date-time' });
/** A moment that we are sent, with any offset. */
export const sentInstant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => Date.parse(value) >= 0, 'Use a time from 1970 on');

export const queryNumber = <Schema extends z.ZodType<number>>(schema: Schema) =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );

export const queryFlag = z.preprocess(
  (value: boolean | string) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

export const pointQuery = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });

export const MAX_PAGE_SIZE = 100;
export const pageQuery = z.object({
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).default(20),
  cursor: text(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
