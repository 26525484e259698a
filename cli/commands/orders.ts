import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { OperatorError, Refusal } from '@home-delivery/backend/lib/errors';
import {
  idOf,
  readOrderInFull,
  refundAsOperator,
} from '@home-delivery/backend/services/operator/orders';
import { cancelAsOperator } from '@home-delivery/backend/services/orders/moves';
import { moneyFormatter, moneyReader, type RefundState } from '@home-delivery/core';
import { type DataOption, withExistingData } from '../dependencies';

export interface CancelOptions extends DataOption {
  reason: string;
}

export interface RefundOptions extends CancelOptions {
  amount: string;
}

/** Runs a command on the order with this short number or id. */
export const withOrder = (
  typed: string,
  options: DataOption,
  work: (deps: Dependencies, id: string) => Promise<void>,
) =>
  withExistingData(options, async (deps) => {
    try {
      await work(deps, await idOf(deps, typed));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { leftMinor } = error.members;
      const money = moneyFormatter(deps.settings.region, 'en');
      const left = typeof leftMinor === 'number' ? ` ${money(leftMinor)} is left.` : '';
      throw new OperatorError(`${typed}: ${error.message}${left}`);
    }
  });

export const cancelOrder = (typed: string, options: CancelOptions) =>
  withOrder(typed, options, async (deps, id) => {
    await cancelAsOperator(deps, id, options.reason);
    console.log(
      `Cancelled ${typed}. The running server tells the customer, and refunds a card payment.`,
    );
  });

function readAmount({ settings }: Dependencies, typed: string) {
  const amount = moneyReader(settings.region, 'en')(typed, '.');
  if (typeof amount === 'string') throw new OperatorError(`--amount: "${typed}" ${amount}.`);
  if (amount === 0) throw new OperatorError('--amount: give more than nothing.');
  return amount;
}

const WHAT_FOLLOWS: Partial<Record<RefundState, string>> = {
  deducted: 'It comes off what is to be collected.',
  manual: 'The order was paid on handover: pay it back yourself, then `orders settle --repaid`.',
};

export const refundOrder = (typed: string, options: RefundOptions) =>
  withOrder(typed, options, async (deps, id) => {
    const amountMinor = readAmount(deps, options.amount);
    await refundAsOperator(deps, id, { amountMinor, reason: options.reason });
    const { refunds, restoreHold } = await readOrderInFull(deps, id);
    const next =
      WHAT_FOLLOWS[refunds.at(-1)?.state ?? 'pending'] ??
      `The running server sends it${restoreHold ? ' once the order is released' : ''}.`;
    const money = moneyFormatter(deps.settings.region, 'en');
    console.log(`${typed}: recorded a refund of ${money(amountMinor)}. ${next}`);
  });
