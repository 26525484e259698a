import { ignore } from '@/lib/ignore';

let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Sentry's code is loaded only where the operator has set a DSN. */
export function startCrashReports(dsn: string | null | undefined) {
  if (!dsn || process.env.NODE_ENV === 'test') return;
  reporter ??= import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(ignore);
}

/** For an error that the error screen caught. Sentry catches the others by itself. */
export function reportCrash(error: unknown) {
  void reporter?.then((report) => report?.(error));
}
