import { z } from 'zod';
import { HANDOVER_RULES } from '../rules/fulfilment';
import { providerSchema } from './accounts';
import { addressFormatSchema } from './places';
import { route } from './route';

export const regionSchema = z.object({
  country: z.string(),
  currency: z.string(),
  currencyDigits: z.int(),
  minimumAge: z.int(),
  feeBaseMinor: z.int(),
  feePerKmMinor: z.int(),
  takeawayRadiusKm: z.number(),
  storeAnswerMinutes: z.number(),
  payOnHandover: z.enum(HANDOVER_RULES),
});
export type Region = z.output<typeof regionSchema>;

export const configSchema = regionSchema.extend({
  providers: z.array(providerSchema),
  mapboxToken: z.string().nullable(),
  sentryDsn: z.string().nullable(),
  /** An app with an earlier version asks its customer to update it. */
  minimumAppVersion: z.string().nullable().default(null),
  supportUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  /** Shown to every customer, with a link. The demo uses it to say that it is one. */
  notice: z.object({ text: z.string(), linkLabel: z.string(), url: z.string() }).nullable(),
  examplePhone: z.string().nullable(),
  examplePostalCode: z.string().nullable(),
  addressFormat: addressFormatSchema.default({
    numberFirst: true,
    postalCode: 'required',
    fields: ['line', 'unit', 'postalCode', 'city'],
  }),
});
export type Config = z.output<typeof configSchema>;

const healthSchema = z.object({ status: z.literal('ok') });

export const systemRoutes = {
  getHealth: route({
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: 'Readiness: the server is up and its database answers',
    reply: healthSchema,
  }),
  getLiveness: route({
    method: 'GET',
    path: '/health/live',
    access: 'anyone',
    summary: 'Liveness: the process answers, whatever the state of its database',
    reply: healthSchema,
  }),
  getConfig: route({
    method: 'GET',
    path: '/config',
    access: 'anyone',
    summary: "The region's rules and the services that are switched on",
    reply: configSchema,
  }),
};
