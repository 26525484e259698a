import { OperatorError } from '@home-delivery/backend/lib/errors';
import { newSecret } from '@home-delivery/backend/lib/ids';
import { isLoopback, type RawSettings, readSettings } from '@home-delivery/backend/lib/settings';

/** Fills in what a newcomer shouldn't have to set. A blank setting is unset, as everywhere. */
export function readDemoSettings(env: RawSettings, standInGateway: RawSettings) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const keys = {
    store: given.STORE_SYSTEM_KEY?.trim() ?? newSecret(),
    delivery: given.DELIVERY_SYSTEM_KEY?.trim() ?? newSecret(),
  };
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    MINIMUM_AGE: '18',
    ...given,
    ...(!given.PAYMENT_GATEWAY_URL && standInGateway),
    STORE_SYSTEM_KEY: keys.store,
    DELIVERY_SYSTEM_KEY: keys.delivery,
  });
  if (settings.PAYMENT_GATEWAY_URL && !isLoopback(settings.PAYMENT_GATEWAY_URL)) {
    throw new OperatorError(
      'PAYMENT_GATEWAY_URL must be a loopback address in the demo, so that no real money moves.',
    );
  }
  return { settings, keys };
}
