import type { Context } from '@home-delivery/backend/context';
import { Refusal } from '@home-delivery/backend/lib/errors';
import { later, MINUTE } from '@home-delivery/backend/lib/time';
import { updateProfile } from '@home-delivery/backend/services/accounts/profile';
import { addAddress } from '@home-delivery/backend/services/addresses/addresses';
import { addFavourite } from '@home-delivery/backend/services/search/favourites';
import { recordSearch } from '@home-delivery/backend/services/search/recent';
import type { PostalPlace } from '@home-delivery/core';
import { writeHistory } from './history';
import { SEARCHES } from './past-orders';
import { plotIn, productIdOf, storeIdOf, type Town } from './stores';

const PROFILE = { name: 'Maya Lindqvist', phone: '+12025550142', dateOfBirth: '1991-04-12' };
const HOME = { label: 'Home', km: 0, unit: 'Apt 3B', notes: 'Gate code at side door' };
const WORK = { label: 'Work', km: 2.2, unit: 'Floor 4', notes: 'Leave at reception' };

async function markFavourites(context: Context, userId: string, town: Town) {
  const grocer = storeIdOf(town, 'Green Basket');
  const favourites = [
    ['store', storeIdOf(town, 'Cork & Barley')],
    ['product', productIdOf(grocer, 'Strawberries')],
  ] as const;
  for (const [kind, id] of favourites) {
    await addFavourite(context, userId, kind, id).catch((error: unknown) => {
      // Someone may have removed it from the town.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}

async function seed(context: Context, userId: string, place: PostalPlace, town: Town | null) {
  function saveAddress({ label, km, unit, notes }: typeof HOME) {
    const { address: line, lat, lng } = plotIn(place, km, Math.PI / 3);
    const { postalCode, city } = place;
    const door = { line, unit, postalCode, city, lat, lng, pinSource: 'door' } as const;
    return addAddress(context, userId, { ...door, label, notes, recipient: null });
  }

  await updateProfile(context, userId, PROFILE);
  const home = await saveAddress(HOME);
  await saveAddress(WORK);
  if (!town) return;

  await writeHistory(context, town, home);
  await markFavourites(context, userId, town);
  for (const [index, query] of SEARCHES.entries()) {
    const at = later(context.clock(), (index - SEARCHES.length) * MINUTE);
    await recordSearch({ ...context, clock: () => at }, userId, query);
  }
}

/**
 * Seeds a new account. It is all one transaction, because the sweep would cancel an order
 * that it found still unanswered after months.
 */
export const seedAccount = (...[context, ...rest]: Parameters<typeof seed>) =>
  context.db.write((tx) =>
    seed({ ...context, db: { ...context.db, read: tx, write: (work) => work(tx) } }, ...rest),
  );
