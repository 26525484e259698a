import type { Dependencies } from '../../lib/dependencies';
import { OperatorError } from '../../lib/errors';

const where = { name: 'currency' };

/** Amounts are stored as bare numbers, so once there are some the currency must not change. */
export async function checkCurrency({ db, settings }: Dependencies) {
  const stored = await db.read.fact.findUnique({ where });
  if (!stored || stored.value === settings.region.currency) return;
  const select = { id: true };
  if (
    (await db.read.product.findFirst({ select })) ??
    (await db.read.order.findFirst({ select }))
  ) {
    throw new OperatorError(
      `This database holds prices in ${stored.value}, but REGION_CURRENCY is ${settings.region.currency}. Set REGION_CURRENCY=${stored.value}, or use another database.`,
    );
  }
}

export async function claimCurrency(deps: Dependencies) {
  await checkCurrency(deps);
  const value = deps.settings.region.currency;
  await deps.db.write(async (tx) => {
    await tx.lock(where.name);
    await tx.fact.upsert({ where, create: { ...where, value }, update: { value } });
  });
}
