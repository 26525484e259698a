import { isDelivery } from '@home-delivery/core';
import type { CheckoutGroup, Order } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { conflict } from '../../lib/errors';
import { liftHold } from '../orders/holds';
import { moveOrder, recordMove } from '../orders/moves';
import { commonPartsOf, lockOrder, STEPS, storeOf } from '../orders/order-row';
import type { OrderDraft } from '../orders/place';
import { markFailed, markPaid, markVoided } from '../payments/charges';
import { closeRefunds } from '../payments/refunds';
import { retryOnDuplicateCode } from '../pickup/codes';

/**
 * What the operator has found out. `release` lets the server carry on from where the backup was.
 * The others record what has happened since, and call no gateway.
 */
export const SETTLEMENTS = ['release', 'delivered', 'refunded'] as const;
export type Settlement = (typeof SETTLEMENTS)[number];

/** An order or a charge, with its references at the store and at the gateway. */
export interface Held {
  id: string;
  number: string;
  state: string;
  stores: string[];
  totalMinor: number;
  paymentMethodId: string;
  paymentRef: string;
  createdAt: Date;
}

const draftsOf = ({ drafts }: CheckoutGroup) => JSON.parse(drafts ?? '[]') as OrderDraft[];

const PAGE_SIZE = 200;

async function readHeld({ db }: Dependencies, after: string): Promise<Held[]> {
  const holds = await db.read.restoreHold.findMany({
    where: { id: { gt: after } },
    include: { group: true, order: { include: { events: STEPS, group: true } } },
    orderBy: { id: 'asc' },
    take: PAGE_SIZE,
  });
  return holds.flatMap(({ order, group }) => {
    if (order) {
      const state = order.closedAt ? 'refund owed' : order.status;
      const { number, store } = commonPartsOf(order);
      return { ...order, number, state, stores: [store.name], paymentRef: order.group.paymentRef };
    }
    if (!group) return [];
    const state = group.drafts ? 'charge pending' : 'void owed';
    const stores = draftsOf(group).map((draft) => storeOf(draft).name);
    return { ...group, number: '', state, stores };
  });
}

/** Oldest first. In pages, since SQLite can't join more than a thousand rows to their parts. */
export async function listHeld(deps: Dependencies) {
  const held: Held[] = [];
  for (;;) {
    const page = await readHeld(deps, held.at(-1)?.id ?? '');
    held.push(...page);
    if (page.length < PAGE_SIZE) return held;
  }
}

const endedAlready = () => conflict('invalid_transition', 'It has ended already.');

/** Skips the status table's check: the steps between did happen, and the restore lost them. */
function recordHandover(deps: Dependencies, tx: Transaction, order: Order) {
  if (order.closedAt) throw endedAlready();
  const to = isDelivery(order.fulfilment) ? 'delivered' : 'collected';
  return recordMove(deps, tx, order, { to, by: 'operator' });
}

async function closeOrder(deps: Dependencies, tx: Transaction, id: string, as: Settlement) {
  const order = await lockOrder(tx, { id });
  if (as === 'delivered') return recordHandover(deps, tx, order);
  const reason = 'This order was cancelled.';
  if (!order.closedAt)
    await moveOrder(deps, tx, order, { to: 'cancelled', by: 'operator', reason });
  await closeRefunds(deps, tx, order, { state: 'pending' }, 'refunded');
}

async function closeCharge(
  deps: Dependencies,
  tx: Transaction,
  group: CheckoutGroup,
  as: Settlement,
) {
  if (as === 'delivered') {
    const paid = await markPaid(deps, tx, group, draftsOf(group));
    if (!paid) throw endedAlready();
    for (const order of paid.orders) await recordHandover(deps, tx, order);
  } else {
    await markFailed(deps, tx, group.id, { failure: 'cancelled', reversal: 'pending' });
    await markVoided(tx, group.id);
  }
}

export function settleHeld(deps: Dependencies, id: string, as: Settlement) {
  return retryOnDuplicateCode(() =>
    deps.db.write(async (tx) => {
      if (!(await liftHold(tx, id))) throw conflict('not_held', 'Nothing with that id is held.');
      if (as === 'release') return;
      const group = await tx.checkoutGroup.findUnique({ where: { id } });
      await (group ? closeCharge(deps, tx, group, as) : closeOrder(deps, tx, id, as));
    }),
  );
}
