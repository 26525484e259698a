import {
  type Address,
  type AddressInput,
  MAX_ADDRESSES,
  type Page,
  type PageQuery,
} from '@home-delivery/core';
import type { Basics } from '../../context';
import { byCreation } from '../../lib/cursor';
import type { Transaction } from '../../lib/database/database';
import { againstRule, notFound } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { lockCustomer } from '../accounts/lock';

const changeAddresses = <Result>(
  { db }: Basics,
  userId: string,
  change: (tx: Transaction) => Promise<Result>,
) =>
  db.write(async (tx) => {
    await lockCustomer(tx, userId);
    return change(tx);
  });

/** Oldest first. */
export async function listAddresses(
  { db }: Basics,
  userId: string,
  query: PageQuery,
): Promise<Page<Address>> {
  const { where, window, toPage } = byCreation(query, 'asc');
  const rows = await db.read.address.findMany({ where: { userId, ...where }, ...window });
  return toPage(rows, ({ createdAt, ...address }) => address);
}

export const addAddress = (basics: Basics, userId: string, input: AddressInput): Promise<Address> =>
  changeAddresses(basics, userId, async (tx) => {
    if ((await tx.address.count({ where: { userId } })) >= MAX_ADDRESSES) {
      throw againstRule(
        'too_many_addresses',
        `You can save up to ${MAX_ADDRESSES} addresses. Delete one to add another.`,
      );
    }
    const address = { ...input, id: newId(), userId };
    await tx.address.create({ data: { ...address, createdAt: basics.clock() } });
    await tx.user.updateMany({
      where: { id: userId, defaultAddressId: null },
      data: { defaultAddressId: address.id },
    });
    return address;
  });

export const updateAddress = (
  basics: Basics,
  userId: string,
  id: string,
  input: AddressInput,
): Promise<Address> =>
  changeAddresses(basics, userId, async (tx) => {
    const { count } = await tx.address.updateMany({ where: { id, userId }, data: input });
    if (count === 0) throw notFound('address');
    return { ...input, id, userId };
  });

/** Deleting the default promotes the oldest of the others. */
export const deleteAddress = (basics: Basics, userId: string, id: string) =>
  changeAddresses(basics, userId, async (tx) => {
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
