import { Refusal } from '@home-delivery/backend/lib/errors';
import { eraseAccount } from '@home-delivery/backend/services/personal-data/account';
import { type DataOption, withExistingData } from '../dependencies';

/** Goes on past an account that is gone or busy, so that one list can be given again and again. */
export const deleteAccounts = (ids: string[], options: DataOption) =>
  withExistingData(options, async (deps) => {
    for (const id of ids) {
      try {
        await eraseAccount(deps, id);
        console.log(`Deleted ${id}.`);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (error.code === 'account_busy') {
          console.error(`${id} has an order or a payment open. Settle or cancel that first.`);
          process.exitCode = 1;
        } else console.log(`There is no account ${id}.`);
      }
    }
  });
