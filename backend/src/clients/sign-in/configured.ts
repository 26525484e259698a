import type { Settings } from '../../lib/settings';
import { apple } from './apple';
import { facebook } from './facebook';
import { google } from './google';
import type { SignInProviders } from './provider';

/** The providers that the settings switch on. */
export function configuredProviders(settings: Settings): SignInProviders {
  const providers: SignInProviders = {};
  if (settings.GOOGLE_CLIENT_ID && settings.GOOGLE_CLIENT_SECRET) {
    providers.google = google({
      clientId: settings.GOOGLE_CLIENT_ID,
      secret: settings.GOOGLE_CLIENT_SECRET,
    });
  }
  if (settings.FACEBOOK_APP_ID && settings.FACEBOOK_APP_SECRET) {
    providers.facebook = facebook({
      appId: settings.FACEBOOK_APP_ID,
      secret: settings.FACEBOOK_APP_SECRET,
    });
  }
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId } = settings;
  const { APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  if (clientId && teamId && keyId && privateKey) {
    providers.apple = apple({ clientId, teamId, keyId, privateKey });
  }
  return providers;
}
