import { conflict } from '../../lib/errors';
import { lockCustomer } from '../accounts/lock';
import { requireUser, toUser } from '../accounts/profile';
import { endSessions, type SessionWriter } from '../accounts/sessions';
import { anonymiseOrders, exportOrders, isCustomerBusy } from './orders';
import { oweErasures, type PersonalDataContext, sendErasure } from './owed-erasures';

/** Everything held about a customer, apart from secrets such as tokens. */
export async function exportAccount(context: PersonalDataContext, userId: string) {
  const { read } = context.db;
  const user = await requireUser(read, userId);
  const where = { userId };
  return {
    exportedAt: context.clock().toISOString(),
    profile: toUser(user),
    birthDateChangedAt: user.birthDateChangedAt,
    providerUserId: user.providerUserId,
    addresses: await read.address.findMany({ where, orderBy: { createdAt: 'asc' } }),
    devices: await read.session.findMany({
      where,
      select: { deviceName: true, createdAt: true, lastSeenAt: true },
    }),
    searchHistory: await read.recentSearch.findMany({ where, select: { query: true, at: true } }),
    favourites: await read.favourite.findMany({ where, omit: { userId: true } }),
    ...(await exportOrders(context, userId)),
  };
}

/** Erases our data, and returns the deletion notices owed to the provider and the gateway. */
export async function eraseAccount(context: SessionWriter, userId: string) {
  const { db, clock, log } = context;
  const owed = await db.write(async (tx) => {
    await lockCustomer(tx, userId);
    await requireUser(tx, userId);
    if (await isCustomerBusy(tx, userId, clock())) {
      throw conflict(
        'account_busy',
        'You have an order or a payment under way. Delete your account once it is finished.',
      );
    }
    await anonymiseOrders(tx, userId);
    await endSessions(context, tx, { userId });
    // Addresses, searches, favourites and sign-ins under way go with the row.
    return oweErasures(tx, await tx.user.delete({ where: { id: userId } }), clock());
  });
  // A restore brings the account back, and this line is how the operator knows to repeat this.
  log.info({ accountId: userId }, 'deleted an account');
  await db.emptyLog?.().catch((err: unknown) => log.warn({ err }, "could not empty SQLite's log"));
  return owed;
}

/** The account is deleted even if the notices can't be sent now. The sweep retries them. */
export async function deleteAccount(context: PersonalDataContext, userId: string) {
  const owed = await eraseAccount(context, userId);
  await Promise.allSettled(owed.map((erasure) => sendErasure(context, erasure)));
}
