// A server is updated before the phones are, and may answer with values that this app has never
// heard of. They are replaced as a reply arrives, so that no screen or saved store meets one.
import { ORDER_STATUSES } from '@home-delivery/core';
import type { z } from 'zod';
import { noteUnknownValue } from '@/stores/app-version';

type Fields = Record<PropertyKey, unknown>;

export const isKnownStatus = (status: unknown) => ORDER_STATUSES.some((known) => known === status);

/** What stands in for an unknown value, by its field. Any other field keeps what it was sent. */
const FALLBACKS: Fields = {
  category: 'grocery',
  fulfilment: 'standard',
  // Neither of these two claims that money was taken, or that it wasn't.
  paymentState: 'pending',
  reversal: 'pending',
  failure: 'cancelled',
  ifMissing: 'refund',
};

function replace(holder: Fields, field: PropertyKey) {
  if (field in FALLBACKS) holder[field] = FALLBACKS[field];
  // An order stays at the last step that the app knows.
  if (Array.isArray(holder.timeline)) {
    const steps = (holder.timeline as Fields[]).filter(({ status }) => isKnownStatus(status));
    Object.assign(holder, { timeline: steps, status: steps.at(-1)?.status ?? 'placed' });
  }
}

/** The reply without unknown fields and values, and with defaults for fields that it lacks. */
export function withKnownValues(schema: z.ZodType, reply: unknown): unknown {
  const parsed = schema.safeParse(reply);
  if (parsed.success) return parsed.data;

  const unknown = parsed.error.issues.filter(({ code }) => code === 'invalid_value');
  // Last first, so that taking one out of a list doesn't move those still to come.
  for (const { path } of unknown.reverse()) {
    const field = path.at(-1) ?? '';
    const inTimeline = path.indexOf('timeline');
    const holder = path
      .slice(0, inTimeline < 0 ? -1 : inTimeline)
      .reduce((outer, key) => outer[key] as Fields, reply as Fields);
    if (Array.isArray(holder)) holder.splice(Number(field), 1);
    else replace(holder, field);
    noteUnknownValue();
  }
  return schema.safeParse(reply).data ?? reply;
}
