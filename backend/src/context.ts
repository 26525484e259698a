import type { FastifyBaseLogger } from 'fastify';
import type { SignInProviders } from './clients/sign-in/provider';
import type { Database } from './lib/database/database';
import type { Settings } from './lib/settings';
import type { SessionCache } from './services/accounts/sessions';
import type { Ordering } from './services/orders/ordering';
import type { RestoreWatch } from './services/restores/restored';
import type { LiveIndex } from './services/search-index/live-index';
import type { HistoryCache } from './services/search/history';

/** All that a service needs when it only reads and writes the database, as an import does. */
export interface Basics {
  db: Database;
  settings: Settings;
  clock: () => Date;
  log: FastifyBaseLogger;
}

/** What a running server's services share. Every service function takes it, or a part of it. */
export interface Context extends Basics {
  providers: SignInProviders;
  sessions: SessionCache;
  searchIndex: LiveIndex;
  histories: HistoryCache;
  ordering: Ordering;
  restoreWatch: RestoreWatch;
}
