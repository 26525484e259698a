import { hash, randomUUID } from 'node:crypto';
import type { Person } from './authority';

export const RETURNING_CUSTOMER: Person = {
  id: 'returning',
  firstName: 'Maya',
  lastName: 'Lindqvist',
};

export const newCustomer = (): Person => ({
  id: randomUUID(),
  firstName: 'Alex',
  lastName: 'Rivera',
});

/** The same hint is always the same person. */
export const personByHint = (hint: string): Person =>
  hint === RETURNING_CUSTOMER.id
    ? RETURNING_CUSTOMER
    : { ...newCustomer(), id: hash('sha256', hint) };
