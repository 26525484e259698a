import type { Transaction } from '../../lib/database/database';

/**
 * Runs a customer's writes, and the deletion of their account, one at a time, so
 * that no limit is passed in a race and nothing is added during the deletion.
 */
export const lockCustomer = (tx: Transaction, userId: string) => tx.lock(`user:${userId}`);
