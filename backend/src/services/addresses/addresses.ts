import {
  type Address,
  type AddressChanges,
  type AddressInput,
  MAX_ADDRESSES,
  type Page,
  type PageQuery,
} from '@home-delivery/core';
import { byCreation } from '../../lib/cursor';
import type { Dependencies } from '../../lib/dependencies';
import { notFound, unprocessable } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { changeAccount } from '../accounts/profile';
import type { AccountContext } from '../accounts/sessions';

/** Oldest first. */
export async function listAddresses(
  { db }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Address>> {
  const { where, window, toPage } = byCreation(query, 'asc');
  const rows = await db.read.address.findMany({ where: { userId, ...where }, ...window });
  return toPage(rows, ({ createdAt, ...address }) => address);
}

/** A caller who chooses the id can repeat the call: the address then takes the latest input. */
export const addAddress = (
  context: AccountContext,
  userId: string,
  input: AddressInput,
  id = newId(),
): Promise<Address> =>
  changeAccount(context, userId, async (tx) => {
    const earlier = await tx.address.findUnique({ where: { id } });
    if (earlier?.userId === userId) return tx.address.update({ where: { id }, data: input });
    if (earlier) throw unprocessable('idempotency_key_reused', 'That key is taken.');
    if ((await tx.address.count({ where: { userId } })) >= MAX_ADDRESSES) {
      throw unprocessable(
        'too_many_addresses',
        `You can save up to ${MAX_ADDRESSES} addresses. Delete one to add another.`,
      );
    }
    const address = { ...input, id, userId };
    await tx.address.create({ data: { ...address, createdAt: context.clock() } });
    await tx.user.updateMany({
      where: { id: userId, defaultAddressId: null },
      data: { defaultAddressId: address.id },
    });
    return address;
  });

export const updateAddress = (
  context: AccountContext,
  userId: string,
  id: string,
  changes: AddressChanges,
): Promise<Address> =>
  changeAccount(context, userId, async (tx) => {
    if ((await tx.address.count({ where: { id, userId } })) === 0) throw notFound('address');
    return tx.address.update({ where: { id }, data: changes });
  });

/** Deleting the default promotes the oldest of the others. */
export const deleteAddress = (context: AccountContext, userId: string, id: string) =>
  changeAccount(context, userId, async (tx) => {
    const { count } = await tx.address.deleteMany({ where: { id, userId } });
    if (count === 0) throw notFound('address');
    const oldest = await tx.address.findFirst({
      where: { userId },
      orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
    });
    await tx.user.updateMany({
      where: { id: userId, defaultAddressId: id },
      data: { defaultAddressId: oldest?.id ?? null },
    });
  });
