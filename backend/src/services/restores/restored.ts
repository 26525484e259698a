import pLimit from 'p-limit';
import type { Context } from '../../context';
import type { Database } from '../../lib/database/database';
import { readFeedHead, resetFeedCursors } from '../events/feed';
import { closeDeadSockets } from '../events/sockets';
import { holdWhatIsOpen } from './holds';

/**
 * Makes a restored database safe to serve. It knows nothing of what happened after its backup: who
 * signed out, which events the partners have read, or which orders were delivered or refunded.
 * Returns how many orders and charges are held.
 */
export function markRestored(db: Database) {
  return db.write(async (tx) => {
    await tx.session.deleteMany();
    await tx.signIn.deleteMany();
    await holdWhatIsOpen(tx);
    await resetFeedCursors(tx);
    return tx.restoreHold.count();
  });
}

/** Drops all that a running server remembers of the database as it was. */
async function reload(context: Context) {
  const { sessions, histories, ordering, searchIndex } = context;
  sessions.byTokenHash.clear();
  histories.clear();
  ordering.positions.clear();
  await closeDeadSockets(context);
  await ordering.tail.restart();
  await searchIndex.rebuild();
}

export interface RestoreWatch {
  /** Throws between a restore and `markRestored`, while what is open has not been held yet. */
  check(context: Context): Promise<void>;
}

/** Lets a running server notice that PostgreSQL was restored under it. */
export async function openRestoreWatch({ read }: Database): Promise<RestoreWatch> {
  let seen = await readFeedHead(read);
  let hasGoneBack = false;
  const oneAtATime = pLimit(1);

  async function check(context: Context) {
    const head = await readFeedHead(read);
    if (head.epoch > seen.epoch) {
      await reload(context);
      context.log.warn('the database was restored');
      hasGoneBack = false;
    } else if (head.epoch < seen.epoch || head.newest < seen.newest) hasGoneBack = true;

    if (hasGoneBack) {
      throw new Error('The database has gone back in time. Run `home-delivery restored`.');
    }
    seen = head;
  }

  return { check: (context) => oneAtATime(check, context) };
}
