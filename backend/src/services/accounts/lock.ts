import type { Transaction } from '../../lib/database/database';

/**
 * Makes a customer's writes take turns with each other and with the deletion of their account, so
 * that no limit is passed in a race and nothing is added behind the deletion's back.
 */
export const lockCustomer = (tx: Transaction, userId: string) => tx.lock(`user:${userId}`);
