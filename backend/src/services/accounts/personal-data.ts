import type { Context } from '../../context';
import { conflict } from '../../lib/errors';
import { anonymiseOrders, exportOrders, isCustomerBusy } from '../orders/personal-data';
import { lockCustomer } from './lock';
import { requireUser, toUser } from './profile';
import { endSessions } from './sessions';

/** Everything held about a customer, apart from secrets such as tokens. */
export async function exportAccount(context: Context, userId: string) {
  const { read } = context.db;
  const user = await requireUser(read, userId);
  const where = { userId };
  return {
    exportedAt: context.clock().toISOString(),
    profile: toUser(user),
    providerUserId: user.providerUserId,
    addresses: await read.address.findMany({ where, orderBy: { createdAt: 'asc' } }),
    devices: await read.session.findMany({
      where,
      select: { deviceName: true, createdAt: true, lastSeenAt: true },
    }),
    searchHistory: await read.recentSearch.findMany({ where, select: { query: true, at: true } }),
    ...(await exportOrders(context, userId)),
  };
}

export async function deleteAccount(context: Context, userId: string) {
  const { db, clock, providers, log } = context;
  const user = await db.write(async (tx) => {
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
    // Addresses, searches and sign-ins under way go with the row.
    return tx.user.delete({ where: { id: userId } });
  });

  // The account goes whether or not its provider can be reached.
  const identity = { providerUserId: user.providerUserId, grant: user.providerGrant ?? undefined };
  await providers[user.authProvider]?.revoke?.(identity).catch((err: unknown) => {
    log.warn({ err, provider: user.authProvider }, 'could not revoke a sign-in grant');
  });
}
