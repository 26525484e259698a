import * as Sentry from '@sentry/react-native';
import { scrub } from '@/lib/scrub';
import { APP_VERSION } from '@/stores/app-version';

/** Taps and console lines quote what is on screen, such as an address. */
const SAFE_BREADCRUMBS = ['navigation', 'fetch', 'xhr', 'http'];

const isSafe = (breadcrumb: Sentry.Breadcrumb) =>
  SAFE_BREADCRUMBS.includes(breadcrumb.category ?? '');

/** Starts sending reports to this address, or stops. */
export function reportTo(dsn: string | null) {
  if (!dsn) return void Sentry.close();
  Sentry.init({
    dsn,
    release: `home-delivery@${APP_VERSION}`,
    sendDefaultPii: false,
    // What these three send would not pass through the filters below.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: (breadcrumb) => (isSafe(breadcrumb) ? scrub(breadcrumb) : null),
    beforeSend: (event) => scrub({ ...event, breadcrumbs: event.breadcrumbs?.filter(isSafe) }),
  });
}

export const report = (error: unknown) => Sentry.captureException(error);
