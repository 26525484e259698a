import type { Prisma } from '../../generated/sqlite/client';
import type { Dependencies } from '../../lib/dependencies';
import { hoursWarning } from '../hours/warnings';
import { isDrinkSection } from './drink-sections';
import { isSwapped } from './swapped-position';

/** Stored items of one kind that today's checks would refuse or warn about. They keep working. */
export interface Finding {
  /** What they are, and what to do. */
  heading: string;
  items: string[];
}

const REVIEWED = { name: 'catalog-reviewed' };
const MOST_LOGGED = 100;

const PRODUCT_LISTING = {
  select: { storeId: true, id: true, name: true },
  orderBy: [{ storeId: 'asc' }, { id: 'asc' }],
} satisfies Prisma.ProductFindManyArgs;

const productLine = ({ storeId, id, name }: { storeId: string; id: string; name: string }) =>
  `${storeId} ${id} ${JSON.stringify(name)}`;

async function reviewStores({ db, settings: { region } }: Dependencies): Promise<Finding[]> {
  const stores = await db.read.store.findMany({
    select: { id: true, name: true, hours: true, lat: true, lng: true },
    orderBy: { id: 'asc' },
  });
  const label = ({ id, name }: (typeof stores)[number]) => `${id} ${JSON.stringify(name)}`;
  return [
    {
      heading: 'Stores whose hours may be misread. Send their hours again',
      items: stores.flatMap((store) => {
        const warning = store.hours && hoursWarning(store.hours, region);
        return warning ? `${label(store)} ${JSON.stringify(store.hours)}: ${warning}` : [];
      }),
    },
    {
      heading: 'Stores whose latitude and longitude seem to be swapped. Send them again',
      items: stores.filter((store) => isSwapped(store, region.country)).map(label),
    },
  ];
}

async function reviewProducts({ db }: Dependencies): Promise<Finding[]> {
  const medicines = await db.read.product.findMany({
    where: {
      store: { category: 'medicine' },
      prescriptionRequired: false,
      prescriptionSaid: false,
    },
    ...PRODUCT_LISTING,
  });
  const unchecked = { store: { category: { not: 'alcohol' } }, ageRestricted: null } as const;
  const sections = await db.read.product.groupBy({ by: ['section'], where: unchecked });
  const drinks = await db.read.product.findMany({
    where: {
      ...unchecked,
      section: { in: sections.map(({ section }) => section).filter(isDrinkSection) },
    },
    ...PRODUCT_LISTING,
  });
  return [
    {
      heading:
        'Pharmacy products on free sale, perhaps by default. Send prescriptionRequired, true or false',
      items: medicines.map(productLine),
    },
    {
      heading:
        'Products among alcoholic drinks with no age check. Send ageRestricted, true or false',
      items: drinks.map(productLine),
    },
  ];
}

export const reviewCatalog = async (deps: Dependencies) =>
  [...(await reviewStores(deps)), ...(await reviewProducts(deps))].filter(
    ({ items }) => items.length > 0,
  );

/** Logs the review at a database's first start under these rules, and never again. */
export async function logFirstReview(deps: Dependencies) {
  const { db, log } = deps;
  if (await db.read.fact.findUnique({ where: REVIEWED })) return;
  for (const { heading, items } of await reviewCatalog(deps)) {
    log.warn(
      { count: items.length, items: items.slice(0, MOST_LOGGED) },
      `${heading}. \`review\` lists them all.`,
    );
  }
  await db.write(async (tx) => {
    await tx.lock(REVIEWED.name);
    await tx.fact.upsert({ where: REVIEWED, create: { ...REVIEWED, value: 'yes' }, update: {} });
  });
}
