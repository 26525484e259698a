import {
  type Allergen,
  birthDateFault,
  type Diet,
  type ProfileChanges,
  type User,
} from '@home-delivery/core';
import { INVALID_PHONE, toE164 } from '@home-delivery/core/phone';
import type { User as UserRow } from '../../generated/sqlite/client';
import type { Reader, Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { invalid, notFound, unauthorized } from '../../lib/errors';
import { HOUR, later } from '../../lib/time';
import { customerRoom } from '../events/sockets';
import { lockCustomer } from './lock';
import type { AccountContext } from './sessions';

/** How far the calendar's earliest time zone is ahead of UTC. */
const FURTHEST_AHEAD = 14 * HOUR;

export const toUser = (row: UserRow): User => ({
  id: row.id,
  authProvider: row.authProvider,
  name: row.name,
  phone: row.phone,
  dateOfBirth: row.dateOfBirth,
  defaultAddressId: row.defaultAddressId,
  diets: JSON.parse(row.diets) as Diet[],
  avoidAllergens: JSON.parse(row.avoidAllergens) as Allergen[],
  createdAt: row.createdAt.toISOString(),
});

/** A request can outlive the account that made it. */
export async function requireUser(reader: Reader, id: string) {
  const user = await reader.user.findUnique({ where: { id } });
  if (!user) throw unauthorized();
  return user;
}

export const getProfile = async ({ db }: Dependencies, userId: string) =>
  toUser(await requireUser(db.read, userId));

/** Writes to the profile or the addresses, and then notifies the customer's devices. */
export async function changeAccount<Result>(
  context: AccountContext,
  userId: string,
  change: (tx: Transaction) => Promise<Result>,
) {
  const result = await context.db.write(async (tx) => {
    await lockCustomer(tx, userId);
    return change(tx);
  });
  context.sockets.to(customerRoom(userId)).emit('account:changed');
  return result;
}

/** Entering a first date of birth doesn't count as a change. Entering one after clearing it does. */
const changesBirthDate = (before: UserRow, { dateOfBirth }: ProfileChanges) =>
  dateOfBirth !== undefined &&
  dateOfBirth !== before.dateOfBirth &&
  (before.dateOfBirth !== null || before.birthDateChangedAt !== null);

const toJsonSet = (items?: string[]) => items && JSON.stringify([...new Set(items)]);

export function updateProfile(context: AccountContext, userId: string, changes: ProfileChanges) {
  const { settings, clock } = context;
  const phone = changes.phone && toE164(changes.phone, settings.region.country);
  if (phone === null) throw invalid('phone', INVALID_PHONE);

  const today = later(clock(), FURTHEST_AHEAD).toISOString().slice(0, 10);
  const fault = changes.dateOfBirth && birthDateFault(changes.dateOfBirth, today);
  if (fault) throw invalid('dateOfBirth', fault);

  return changeAccount(context, userId, async (tx) => {
    const before = await requireUser(tx, userId);
    const id = changes.defaultAddressId;
    if (id && (await tx.address.count({ where: { id, userId } })) === 0) throw notFound('address');
    // A customer with addresses always has a default, so null changes nothing.
    const data = {
      ...changes,
      phone,
      diets: toJsonSet(changes.diets),
      avoidAllergens: toJsonSet(changes.avoidAllergens),
      defaultAddressId: id ?? undefined,
      ...(changesBirthDate(before, changes) && { birthDateChangedAt: clock() }),
    };
    return toUser(await tx.user.update({ where: { id: userId }, data }));
  });
}
