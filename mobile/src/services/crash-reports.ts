import { z } from 'zod';
import { ignore } from '@/lib/ignore';
import { persistedStore } from '@/stores/persisted';
import type * as Sentry from './sentry';

/** Saved, so that a crash before the server's first answer is reported too. */
const useAddress = persistedStore({
  name: 'crash-reports',
  keptFor: 'device',
  schema: z.object({ dsn: z.string().nullable() }),
  initial: { dsn: null },
});

let sentry: Promise<typeof Sentry> | undefined;

/** Sentry's code is loaded only where the operator has set a DSN. */
export function startCrashReports() {
  const { dsn } = useAddress.getState();
  if (process.env.NODE_ENV === 'test') return;
  if (dsn) sentry ??= import('./sentry');
  sentry?.then(({ reportTo }) => reportTo(dsn)).catch(ignore);
}

/** Follows the server, which may have changed its DSN or given it up. */
export function setCrashReportAddress(dsn: string | null) {
  if (dsn === useAddress.getState().dsn) return;
  useAddress.setState({ dsn });
  startCrashReports();
}

/** For an error that the error screen caught. Sentry catches the others by itself. */
export function reportCrash(error: unknown) {
  sentry?.then(({ report }) => report(error)).catch(ignore);
}
