import { describe, expect, test } from 'vitest';
import { isFarTooEarly, type PickupOrder, pickupState, planPickups } from '../src';

const now = Date.UTC(2027, 0, 6, 18);
const at = (minutes: number) => now + minutes * 60_000;
const iso = (minutes: number) => new Date(at(minutes)).toISOString();

/** Accepted, ready in 30 minutes, and a 10-minute walk from the start. */
const takeaway = (changes: Partial<PickupOrder> = {}): PickupOrder => ({
  id: 'o1',
  storeId: 's1',
  store: { lat: 0, lng: 10 / 15.125 / 111.2, category: 'food' },
  status: 'accepted',
  timeline: [],
  createdAt: iso(-60),
  pickupAt: null,
  readyAt: iso(30),
  promisedAt: null,
  storeOpensAt: null,
  storeClosesAt: iso(180),
  storeUnavailable: false,
  arrival: null,
  ...changes,
});
const ready = { status: 'ready', timeline: [{ status: 'ready', at: iso(-5) }] } as PickupOrder;
const shutTillMorning = { storeOpensAt: iso(900), storeClosesAt: iso(1500) };

function stateOf(order: PickupOrder, ...others: PickupOrder[]) {
  const trips = planPickups([order, ...others], { from: { lat: 0, lng: 0 }, now, mode: 'walk' });
  return pickupState(order, trips, now);
}

describe('the state of a takeaway', () => {
  test.each<[string, Partial<PickupOrder>, object]>([
    ['on time', {}, { kind: 'leave_at', leaveAt: at(20), dueAt: at(30) }],
    ['nearly ready', { readyAt: iso(8) }, { kind: 'leave_now', leaveAt: now }],
    ['not accepted', { status: 'placed' }, { kind: 'waiting_for_store', leaveAt: null }],
    ['at a paused store', { storeUnavailable: true }, { kind: 'store_closed', leaveAt: null }],
    [
      'set off for',
      { arrival: { state: 'on_my_way', note: '' } },
      { kind: 'on_time', leaveAt: null },
    ],
    ['put off by 4 minutes', { promisedAt: iso(26) }, { kind: 'leave_at', delayedFrom: null }],
    [
      'put off by 5',
      { promisedAt: iso(25) },
      { kind: 'delayed', delayedFrom: at(25), dueAt: at(30) },
    ],
    [
      'put off past closing',
      { promisedAt: iso(10), readyAt: iso(200), ...shutTillMorning },
      { kind: 'delayed', delayedFrom: at(10), dueAt: at(900), leaveAt: at(890) },
    ],
    [
      'booked for tomorrow, with a quicker estimate',
      { pickupAt: iso(1000), readyAt: iso(10), ...shutTillMorning },
      { kind: 'leave_at', readyAt: at(1000), dueAt: at(1000), leaveAt: at(990) },
    ],
    ['overdue', { readyAt: iso(-5) }, { kind: 'running_late', dueAt: at(-5) }],
    [
      'ready after a delay',
      { ...ready, promisedAt: iso(-40) },
      { kind: 'ready', delayedFrom: null },
    ],
    ['ready before its slot', { ...ready, pickupAt: iso(60) }, { kind: 'ready', leaveAt: at(50) }],
    [
      'ready in a shut store',
      { ...ready, ...shutTillMorning },
      { kind: 'store_closed', leaveAt: at(890) },
    ],
    [
      'past the last known closing',
      { ...ready, storeClosesAt: iso(-1) },
      { kind: 'store_closed', leaveAt: null },
    ],
    ['out of reach before closing', { ...ready, storeClosesAt: iso(9) }, { closedOnArrival: true }],
  ])('%s', (_, changes, expected) => {
    expect(stateOf(takeaway(changes))).toMatchObject(expected);
  });

  test('has the time to leave of the trip that it shares', () => {
    const sooner = takeaway({ id: 'o2', storeId: 's2', readyAt: iso(15) });
    expect(stateOf(takeaway(), sooner).leaveAt).toBe(at(5));
  });

  test('gives no advice without a place to start from', () => {
    expect(pickupState(takeaway(), [], now)).toMatchObject({ kind: 'on_time', leaveAt: null });
  });
});

test('an arrival is far too early over half an hour before an order that is not ready', () => {
  const isEarly = (changes) => isFarTooEarly(stateOf(takeaway(changes)), now);
  expect([{}, { readyAt: iso(31) }, { ...ready, pickupAt: iso(60) }].map(isEarly)).toEqual([
    false,
    true,
    false,
  ]);
});
