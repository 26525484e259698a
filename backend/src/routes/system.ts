import { type Config, PROVIDERS } from '@home-delivery/core';
import { getExampleNumber, type CountryCode } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import type { Context } from '../context';
import { checkDatabase } from '../services/database/health';
import { addressLayoutOf } from '../services/places/address-format';
import type { Handlers } from './router';

export type Hints = Partial<Pick<Config, 'notice' | 'examplePostalCode'>>;

export function systemHandlers(context: Context, hints: Hints) {
  const { settings, providers } = context;
  const examplePhone = getExampleNumber(settings.region.country as CountryCode, examples);
  return {
    getHealth: () => checkDatabase(context).then(() => ({ status: 'ok' })),
    getLiveness: () => ({ status: 'ok' }),
    getConfig: () => ({
      ...settings.region,
      providers: PROVIDERS.filter((provider) => providers[provider]),
      mapboxToken: settings.MAPBOX_TOKEN ?? null,
      sentryDsn: settings.SENTRY_DSN ?? null,
      minimumAppVersion: settings.MINIMUM_APP_VERSION ?? null,
      supportUrl: settings.SUPPORT_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
      examplePhone: examplePhone?.formatNational() ?? null,
      addressFormat: addressLayoutOf(settings.region.country),
      notice: hints.notice ?? null,
      examplePostalCode: hints.examplePostalCode ?? null,
    }),
  } satisfies Partial<Handlers>;
}
