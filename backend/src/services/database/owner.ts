import type { Database } from '../../lib/database/database';
import { OperatorError } from '../../lib/errors';

type Owner = 'demo' | 'serve';

const OWNER_FACT = 'owner';

const REFUSALS: Record<Owner, string> = {
  serve:
    'This database was made by the demo, and holds made-up stores and accounts that anyone can sign in to. Give `serve` a new --data folder or DATABASE_URL.',
  demo: 'This database belongs to a production server, and the demo would let anyone sign in to it. Give `demo` another --data folder or DATABASE_URL.',
};

/** Marks an unmarked database as this command's, and refuses one that is the other's. */
export async function claimDatabase(db: Database, owner: Owner) {
  const mark = await db.write(async (tx) => {
    await tx.lock(OWNER_FACT);
    const where = { name: OWNER_FACT };
    return tx.fact.upsert({ where, create: { ...where, value: owner }, update: {} });
  });
  if (mark.value !== owner) throw new OperatorError(REFUSALS[owner]);
}
