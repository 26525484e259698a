import { createPrivateKey } from 'node:crypto';
import { cleanText, HANDOVER_RULES, type Region } from '@home-delivery/core';
import { code as currencyByCode } from 'currency-codes';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { OperatorError } from './errors';

/** Where the age for buying alcohol in a shop is above 18. If it varies by state, the usual one. */
const COUNTRIES_BY_AGE = {
  19: 'CA KR',
  20: 'IS JP LT PY SE TH',
  21: 'AE AS CM EG ET FM GU ID IN KI KZ LK MH MN MP MY NR OM PW QA SB TM US UZ WS',
};

function legalDrinkingAge(country: string) {
  const [age = 18] =
    Object.entries(COUNTRIES_BY_AGE).find(([, codes]) => codes.split(' ').includes(country)) ?? [];
  return Number(age);
}

export const isLoopback = (url: string) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const secureUrl = z
  .url({ protocol: /^https?$/, error: 'must be a web address', abort: true })
  .refine((url) => /^https:/i.test(url) || isLoopback(url), 'must be https, except on loopback');

const number = (min: number, max: number) => {
  const error = `must be a number from ${min} to ${max}`;
  return z.coerce.number(error).min(min, error).max(max, error);
};
const whole = (min: number, max: number) => number(min, max).int('must be a whole number');

const partnerKey = z.string().min(32, 'must have 32 characters or more').optional();
const optional = z.string().optional();

/** Environment files and dashboards often hold a key on one line, with `\n` for each break. */
function readKey(pem: string) {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
}
const privateKey = z
  .string()
  .transform(readKey)
  .refine((key) => key?.asymmetricKeyType === 'ec', 'must be the text of the .p8 file');

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxies = z.union([
  z.stringbool({ truthy: ['true'], falsy: ['false'] }),
  z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine((list) => list.every((each) => proxyAddress.safeParse(each).success), {
      error: "must be the proxy's addresses or ranges, such as 10.0.0.0/8, or true",
    }),
]);

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' })
    .optional(),
  PUBLIC_URL: secureUrl
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: proxies.default(false),
  STORE_SYSTEM_KEY: partnerKey,
  DELIVERY_SYSTEM_KEY: partnerKey,
  METRICS_KEY: z.string().min(16, 'must have 16 characters or more').optional(),
  PAYMENT_GATEWAY_URL: secureUrl.optional(),
  PAYMENT_GATEWAY_KEY: optional,
  GOOGLE_CLIENT_ID: optional,
  GOOGLE_CLIENT_SECRET: optional,
  FACEBOOK_APP_ID: optional,
  FACEBOOK_APP_SECRET: optional,
  APPLE_CLIENT_ID: optional,
  APPLE_TEAM_ID: optional,
  APPLE_KEY_ID: optional,
  APPLE_PRIVATE_KEY: privateKey.optional(),
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token, starting with pk.')
    .optional(),
  SENTRY_DSN: secureUrl.optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version, such as 1.2.0')
    .optional(),
  SUPPORT_URL: secureUrl.optional(),
  PRIVACY_URL: secureUrl.optional(),
  PAY_ON_HANDOVER: z.enum(HANDOVER_RULES, 'must be all, takeaway or off').default('all'),
  REGION_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code, such as US')
    .default('US'),
  REGION_STATE: optional,
  REGION_CURRENCY: z
    .string()
    .toUpperCase()
    .refine(currencyByCode, 'must be an ISO 4217 code, such as USD')
    .default('USD'),
  MINIMUM_AGE: whole(1, 100).optional(),
  FEE_BASE_MINOR: whole(0, 10_000_000).default(190),
  FEE_PER_KM_MINOR: whole(0, 1_000_000).default(100),
  TAKEAWAY_RADIUS_KM: number(0, 1000).default(15),
  STORE_ANSWER_MINUTES: number(0.01, 1440).default(15),
  RATE_LIMIT_PER_MINUTE: whole(1, 1_000_000_000).default(600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Environment = z.output<typeof environmentSchema>;
export type SettingName = keyof Environment;
export type Settings = Environment & { region: Region & { state?: string } };
export type RawSettings = Record<string, string | undefined>;

/** Each of these services needs all of its settings, or none. */
const SERVICES: SettingName[][] = [
  ['PAYMENT_GATEWAY_URL', 'PAYMENT_GATEWAY_KEY'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['FACEBOOK_APP_ID', 'FACEBOOK_APP_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];

function* mistakesBetween(given: RawSettings, required: SettingName[]) {
  for (const name of required) if (!given[name]) yield `${name} must be set`;
  for (const names of SERVICES) {
    const set = names.find((name) => given[name]);
    for (const name of names) if (set && !given[name]) yield `${name} must be set, since ${set} is`;
  }
  if (given.STORE_SYSTEM_KEY && given.STORE_SYSTEM_KEY === given.DELIVERY_SYSTEM_KEY) {
    yield 'DELIVERY_SYSTEM_KEY must differ from STORE_SYSTEM_KEY';
  }
  if (given.PAY_ON_HANDOVER === 'off' && !given.PAYMENT_GATEWAY_URL) {
    yield 'PAYMENT_GATEWAY_URL must be set when PAY_ON_HANDOVER is off, or nobody can pay';
  }
}

/** Checks the environment's settings, naming every mistake at once. An empty one is unset. */
export function readSettings(raw: RawSettings, required: SettingName[] = []): Settings {
  const given = Object.fromEntries(
    Object.entries(raw).map(([name, value]) => [name, cleanText(value ?? '') || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(given);
  const mistakes = [
    ...(error?.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`) ?? []),
    ...mistakesBetween(given, required),
  ];
  if (!data || mistakes.length > 0) {
    throw new OperatorError(['These settings need fixing:', ...mistakes].join('\n  '));
  }
  return {
    ...data,
    region: {
      country: data.REGION_COUNTRY,
      state: data.REGION_STATE,
      currency: data.REGION_CURRENCY,
      currencyDigits: currencyByCode(data.REGION_CURRENCY)?.digits ?? 2,
      minimumAge: data.MINIMUM_AGE ?? legalDrinkingAge(data.REGION_COUNTRY),
      feeBaseMinor: data.FEE_BASE_MINOR,
      feePerKmMinor: data.FEE_PER_KM_MINOR,
      takeawayRadiusKm: data.TAKEAWAY_RADIUS_KM,
      storeAnswerMinutes: data.STORE_ANSWER_MINUTES,
      payOnHandover: data.PAY_ON_HANDOVER,
    },
  };
}
