import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ACTORS, canMove, FULFILMENTS, isOpenStatus, ORDER_STATUSES, statusPath } from '../src';

const whoMay = (status, to, fulfilment) =>
  ACTORS.filter((actor) => canMove({ status, fulfilment }, to, actor));
const drivers = (fulfilment) =>
  statusPath(fulfilment)
    .slice(1)
    .map((to, i) => whoMay(statusPath(fulfilment)[i], to, fulfilment));

test('the store drives a takeaway, and hands a delivery to the agent', () => {
  expect(drivers('takeaway')).toEqual([['store'], ['store'], ['store'], ['store']]);
  expect(drivers('express')).toEqual([['store'], ['store'], ['delivery'], ['delivery']]);
});

test('past placed neither the customer nor the store can cancel, and nobody once it is over', () => {
  expect(whoMay('placed', 'cancelled', 'standard')).toEqual([
    'customer',
    'store',
    'timeout',
    'operator',
  ]);
  expect(whoMay('accepted', 'cancelled', 'standard')).toEqual(['overdue', 'shortage', 'operator']);
  expect(whoMay('ready', 'cancelled', 'takeaway')).toEqual(['failed_handover', 'operator']);
  expect(whoMay('delivered', 'cancelled', 'standard')).toEqual([]);
});

test('whatever is tried, an order follows its path without a skip or a repeat', () => {
  const attempt = fc.tuple(fc.constantFrom(...ORDER_STATUSES), fc.constantFrom(...ACTORS));
  fc.assert(
    fc.property(
      fc.constantFrom(...FULFILMENTS),
      fc.array(attempt, { minLength: 100, maxLength: 300 }),
      (fulfilment, attempts) => {
        const steps = ['placed'];
        for (const [to, actor] of attempts) {
          if (canMove({ status: steps.at(-1), fulfilment }, to, actor)) steps.push(to);
        }
        const forward = steps.at(-1) === 'cancelled' ? steps.slice(0, -1) : steps;
        expect(forward).toEqual(statusPath(fulfilment).slice(0, forward.length));
        expect(steps.slice(0, -1).every(isOpenStatus)).toBe(true);
      },
    ),
  );
});
