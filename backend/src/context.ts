import type { AccountContext } from './services/accounts/sessions';
import type { FeedReaders } from './services/events/feed-readers';
import type { PaymentContext } from './services/payments/methods';
import type { RestoreWatch } from './services/restores/restored';
import type { SearchContext } from './services/search/history';

/** All that a running server holds, for routes and jobs. Each service declares the part it needs. */
export interface Context extends AccountContext, PaymentContext, SearchContext {
  feedReaders: FeedReaders;
  restoreWatch: RestoreWatch;
}
