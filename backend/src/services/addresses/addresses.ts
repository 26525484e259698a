import {
  type Address,
  type AddressChanges,
  type AddressInput,
  distanceKm,
  MAX_ADDRESSES,
  NO_POSTAL_CODE,
  type Page,
  type PageQuery,
  type PinSource,
} from '@home-delivery/core';
import { INVALID_PHONE, toE164 } from '@home-delivery/core/phone';
import type { Address as AddressRow } from '../../generated/sqlite/client';
import { byCreation } from '../../lib/cursor';
import type { Dependencies } from '../../lib/dependencies';
import { invalid, notFound, unprocessable } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { changeAccount } from '../accounts/profile';
import type { AccountContext } from '../accounts/sessions';
import { addressLayoutOf } from '../places/address-format';
import { placesOfCode } from '../places/geocode';

/** A pin this close to a postal code's position was put there by the code. */
const CODE_MIDDLE_KM = 0.005;

export function toAddress(row: AddressRow): Address {
  const { createdAt, recipientName: name, recipientPhone: phone, pinSource, ...address } = row;
  const recipient = name && phone ? { name, phone } : null;
  return { ...address, recipient, pinSource: pinSource as PinSource | null };
}

/** Where nobody said what placed the pin, tells whether it was the postal code. */
async function toReply(deps: Dependencies, row: AddressRow): Promise<Address> {
  const address = toAddress(row);
  if (address.pinSource) return address;
  const places = await placesOfCode(deps, address.postalCode, deps.settings.region.country);
  const isOnMiddle = places.some((place) => distanceKm(place, address) < CODE_MIDDLE_KM);
  return isOnMiddle ? { ...address, pinSource: 'postal_code' } : address;
}

/** Checks what depends on the country, and gives the columns. */
function toColumns<Fields extends AddressChanges>({ settings }: Dependencies, fields: Fields) {
  const { country } = settings.region;
  const { recipient, ...columns } = fields;
  if (columns.postalCode === '' && addressLayoutOf(country).postalCode === 'required')
    throw invalid('postalCode', NO_POSTAL_CODE);
  if (recipient === undefined) return columns;
  const recipientPhone = recipient && toE164(recipient.phone, country);
  if (recipient && !recipientPhone) throw invalid('recipient/phone', INVALID_PHONE);
  return { ...columns, recipientName: recipient?.name ?? null, recipientPhone };
}

/** Oldest first. */
export async function listAddresses(
  deps: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Address>> {
  const { where, window, toPage } = byCreation(query, 'asc');
  const rows = await deps.db.read.address.findMany({ where: { userId, ...where }, ...window });
  const { items, nextCursor } = toPage(rows, (row) => toReply(deps, row));
  return { items: await Promise.all(items), nextCursor };
}

/** A caller who chooses the id can repeat the call: the address then takes the latest input. */
export async function addAddress(
  context: AccountContext,
  userId: string,
  input: AddressInput,
  id = newId(),
) {
  const data = toColumns(context, input);
  const row = await changeAccount(context, userId, async (tx) => {
    const earlier = await tx.address.findUnique({ where: { id } });
    if (earlier?.userId === userId) return tx.address.update({ where: { id }, data });
    if (earlier) throw unprocessable('idempotency_key_reused', 'That key is taken.');
    if ((await tx.address.count({ where: { userId } })) >= MAX_ADDRESSES) {
      throw unprocessable(
        'too_many_addresses',
        `You can save up to ${MAX_ADDRESSES} addresses. Delete one to add another.`,
      );
    }
    const created = await tx.address.create({
      data: { ...data, id, userId, createdAt: context.clock() },
    });
    await tx.user.updateMany({
      where: { id: userId, defaultAddressId: null },
      data: { defaultAddressId: id },
    });
    return created;
  });
  return toReply(context, row);
}

export async function updateAddress(
  context: AccountContext,
  userId: string,
  id: string,
  changes: AddressChanges,
) {
  const columns = toColumns(context, changes);
  const row = await changeAccount(context, userId, async (tx) => {
    const before = await tx.address.findFirst({ where: { id, userId } });
    if (!before) throw notFound('address');
    const { lat = before.lat, lng = before.lng } = changes;
    // What placed the old pin says nothing about a new one.
    const moved = lat !== before.lat || lng !== before.lng ? { pinSource: null } : {};
    return tx.address.update({ where: { id }, data: { ...moved, ...columns } });
  });
  return toReply(context, row);
}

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
