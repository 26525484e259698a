import * as Sentry from '@sentry/react-native';
import { scrub } from '@/lib/scrub';

/** Taps and console lines quote what is on screen, such as an address. */
const SAFE_BREADCRUMBS = ['navigation', 'fetch', 'xhr', 'http'];

const isSafe = (breadcrumb: Sentry.Breadcrumb) =>
  SAFE_BREADCRUMBS.includes(breadcrumb.category ?? '');

/** For the iOS SDK, whose own record of requests would bypass our hooks. */
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false };

export function startSentry(dsn: string) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: (breadcrumb) => (isSafe(breadcrumb) ? scrub(breadcrumb) : null),
    beforeSend: (event) => scrub({ ...event, breadcrumbs: event.breadcrumbs?.filter(isSafe) }),
    ...NATIVE_OPTIONS,
  });
  return (error: unknown) => void Sentry.captureException(error);
}
