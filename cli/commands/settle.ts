import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { OperatorError, Refusal } from '@home-delivery/backend/lib/errors';
import {
  type Decision,
  DECISIONS,
  idOf,
  settleOrder,
} from '@home-delivery/backend/services/operator/orders';
import { type Held, listHeld } from '@home-delivery/backend/services/restores/settle';
import { HANDOVER, moneyFormatter } from '@home-delivery/core';
import { type DataOption, withExistingData } from '../dependencies';

export type SettleOptions = DataOption & Partial<Record<Decision | 'all', boolean>>;

const DONE: Record<Decision, string> = {
  release: 'released',
  delivered: 'recorded as paid and handed over',
  refunded: 'recorded as cancelled and paid back',
  repaid: 'recorded as repaid',
  dismiss: 'dismissed, with no refund',
};

const HOW_TO_SETTLE = `Ask the stores and the gateway what became of each, and run \`orders settle ORDER…\` with:
  --delivered  if the customer has it. The money stays.
  --refunded   if it was cancelled and the money is back. Nothing more is sent.
  --release    to carry on. A time-out, void or refund that is due happens at once.`;

function printHeld({ settings }: Dependencies, held: Held[]) {
  if (held.length === 0) {
    console.log('Nothing is held.');
    return;
  }
  const money = moneyFormatter(settings.region, 'en');
  console.table(
    held.map((each) => ({
      id: each.id,
      number: each.number,
      state: each.state,
      began: each.createdAt.toISOString(),
      total: money(each.totalMinor),
      charge: each.paymentMethodId === HANDOVER ? 'on handover' : each.paymentRef,
      stores: each.stores.join(', '),
    })),
  );
  console.log(HOW_TO_SETTLE);
}

/** Continues after a refused id, and exits with an error at the end. */
async function settleEach(deps: Dependencies, ids: string[], as: Decision) {
  for (const id of ids) {
    try {
      await settleOrder(deps, await idOf(deps, id), as);
      console.log(`${id}: ${DONE[as]}.`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.error(`${id}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

export function settleOrders(ids: string[], { all = false, ...options }: SettleOptions) {
  const [as, another] = DECISIONS.filter((each) => options[each]);
  const named = ids.length > 0;
  if (another || (!as && (named || all))) {
    throw new OperatorError(
      'Add one of --delivered, --refunded, --release, --repaid and --dismiss.',
    );
  }
  if (as && named === all) throw new OperatorError('Give either orders or --all.');
  if (all && (as === 'repaid' || as === 'dismiss'))
    throw new OperatorError(`--all is for what is held. Name the orders for --${as}.`);

  return withExistingData(options, async (deps) => {
    const held = await listHeld(deps);
    if (as) await settleEach(deps, all ? held.map(({ id }) => id) : ids, as);
    else printHeld(deps, held);
  });
}
