import type { Basics } from '@home-delivery/backend/context';
import type { Hints } from '@home-delivery/backend/routes/system';
import { BUILT_IN_COUNTRY } from '@home-delivery/backend/services/map/built-in-codes';
import { findMapStart } from '@home-delivery/backend/services/map/map-start';
import { importedAround } from '@home-delivery/backend/services/map/postal-codes';

const PORTLAND = '97205';
const NEAR_KM = 25;

/** Outside the United States, only codes that were imported work. */
async function examplePostalCode(basics: Basics) {
  const { country } = basics.settings.region;
  if (country === BUILT_IN_COUNTRY) return PORTLAND;
  const start = await findMapStart(basics);
  const near = start ? await importedAround(basics.db.read, start, NEAR_KM, 1) : [];
  const place =
    near.find((row) => row.country === country) ??
    (await basics.db.read.postalPlace.findFirst({ where: { country } }));
  return place?.postalCode ?? null;
}

/** What the app shows to say that this is a demo, and to help a newcomer along. */
export const demoHints = async (basics: Basics): Promise<Required<Hints>> => ({
  notice: {
    text: 'This is a demo. Nothing is charged or delivered.',
    linkLabel: "See the store's side",
    url: '/demo',
  },
  examplePostalCode: await examplePostalCode(basics),
});
