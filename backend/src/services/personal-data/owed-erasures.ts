import type { OwedErasure, User } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { newId } from '../../lib/ids';
import { DAY, HOUR, later, MINUTE } from '../../lib/time';
import type { AccountContext } from '../accounts/sessions';
import type { PaymentContext } from '../payments/methods';

export type PersonalDataContext = AccountContext & PaymentContext;

const SHORTEST_WAIT_MS = MINUTE;
const LONGEST_WAIT_MS = 6 * HOUR;
/** The row names the person, so it can't be kept for ever. */
const GIVE_UP_AFTER_MS = 30 * DAY;

/** Records that the sign-in provider and the gateway are to be told of this account's deletion. */
export async function oweErasures(tx: Transaction, user: User, now: Date) {
  const owed: OwedErasure[] = [
    { provider: user.authProvider, subject: user.providerUserId, grant: user.providerGrant },
    { provider: null, subject: user.id, grant: null },
  ].map((target) => ({ ...target, id: newId(), dueAt: now, createdAt: now }));
  await tx.owedErasure.createMany({ data: owed });
  return owed;
}

export const findDueErasures = ({ db, clock }: Dependencies, take: number) =>
  db.read.owedErasure.findMany({
    where: { dueAt: { lte: clock() } },
    orderBy: { dueAt: 'asc' },
    take,
  });

/** False if it has to be tried again. */
async function tell(context: PersonalDataContext, { provider, subject, grant }: OwedErasure) {
  const { db, log, providers, gateway } = context;
  if (!provider) return (await gateway?.deleteCustomer(subject)) !== null;

  // Someone who has signed up again has consented again.
  const identity = { authProvider: provider, providerUserId: subject };
  if ((await db.read.user.count({ where: identity })) > 0) return true;
  try {
    await providers[provider]?.revoke?.({ providerUserId: subject, grant: grant ?? undefined });
    return true;
  } catch (err) {
    log.warn({ err, provider }, 'could not revoke a sign-in grant');
    return false;
  }
}

export async function sendErasure(context: PersonalDataContext, erasure: OwedErasure) {
  const { db, clock, log } = context;
  const { id, provider, createdAt } = erasure;
  const now = clock();
  const age = now.getTime() - createdAt.getTime();
  // Setting the next try first keeps other servers away meanwhile. Each wait doubles the last.
  const dueAt = later(now, Math.min(Math.max(age, SHORTEST_WAIT_MS), LONGEST_WAIT_MS));
  const claimed = await db.write((tx) =>
    tx.owedErasure.updateMany({ where: { id, dueAt: { lte: now } }, data: { dueAt } }),
  );
  if (claimed.count === 0) return;

  if (!(await tell(context, erasure))) {
    if (age < GIVE_UP_AFTER_MS) return;
    const party = provider ? { provider } : { gatewayCustomer: erasure.subject };
    log.error(party, 'gave up reporting a deleted account');
  }
  await db.write((tx) => tx.owedErasure.deleteMany({ where: { id } }));
}
