import pLimit from 'p-limit';
import type { Database } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { holdStoreKeys } from '../accounts/store-keys';
import { readFeedHead, resetFeedCursors } from '../events/feed';
import { holdWhatIsOpen } from '../orders/holds';

/**
 * Makes a restored database safe to serve. It knows nothing of what happened after its backup: who
 * signed out, which keys were revoked, which events the partners have read, or which orders were
 * delivered or refunded. Returns how many orders and charges are held.
 */
export function markRestored(db: Database) {
  return db.write(async (tx) => {
    await tx.session.deleteMany();
    await tx.signIn.deleteMany();
    await holdStoreKeys(tx);
    await holdWhatIsOpen(tx);
    await resetFeedCursors(tx);
    return tx.restoreHold.count();
  });
}

/** Lets a running server notice that PostgreSQL was restored under it. */
export async function openRestoreWatch({ db, log }: Dependencies, onRestored: () => Promise<void>) {
  let seen = await readFeedHead(db.read);
  let hasGoneBack = false;
  const oneAtATime = pLimit(1);

  /** Throws between a restore and `markRestored`, while what is open has not been held yet. */
  async function check() {
    const head = await readFeedHead(db.read);
    if (head.epoch > seen.epoch) {
      await onRestored();
      log.warn('the database was restored');
      hasGoneBack = false;
    } else if (head.epoch < seen.epoch || head.newest < seen.newest) hasGoneBack = true;

    if (hasGoneBack) {
      throw new Error('The database has gone back in time. Run `home-delivery restored`.');
    }
    seen = head;
  }

  return { check: () => oneAtATime(check) };
}
export type RestoreWatch = Awaited<ReturnType<typeof openRestoreWatch>>;
