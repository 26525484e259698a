import { OperatorError, Refusal } from '@home-delivery/backend/lib/errors';
import { cancelAsOperator } from '@home-delivery/backend/services/orders/moves';
import { type DataOption, withExistingData } from '../dependencies';

export interface CancelOptions extends DataOption {
  reason: string;
}

export const cancelOrder = (id: string, options: CancelOptions) =>
  withExistingData(options, async (deps) => {
    await cancelAsOperator(deps, id, options.reason).catch((error: unknown) => {
      throw error instanceof Refusal ? new OperatorError(`${id}: ${error.message}`) : error;
    });
    console.log(
      `Cancelled ${id}. The running server tells the customer, and refunds a card payment.`,
    );
  });
