import { backdateOrders } from '../backdate';
import { fillCart } from '../cart';
import { signIn } from '../fixtures';
import { hoursFromNow } from '../hours';
import { button } from '../locators';
import type { Walk } from './tour';

const takeaway = { fulfilment: 'takeaway' } as const;

export const orderingAhead: Walk = async ({ page, world, visit, stop, sheet }) => {
  const customer = await world.customer();
  await customer.address();
  const closed = await world.store({ name: 'Trattoria Sera', hours: '16:00-22:00' });
  const hours = hoursFromNow(-60, 25);
  const closing = await world.store({ name: 'Late Bakery', km: 3, prepMinutes: 5, hours });
  await signIn(page, customer);
  await fillCart(page, customer, { ...closed, ...takeaway }, { ...closing, ...takeaway });

  await visit('/map?closed=1', 'map with closed stores', /^Opens /);
  await button(page, /^List of/).click();
  await stop('list with closed stores', 'Everything to pick up');
  await visit('/cart', 'cart at a closed store', /takes orders for later/);
  await sheet('Choose a time', 'times of a closed store', 'Tomorrow');
  await visit('/checkout', 'checkout too near closing', /^It closes in/);

  const { items } = await customer.api.listPickupSlots({ params: { id: closed.id } });
  const order = await customer.order(closed, { ...takeaway, pickupAt: items.at(-4).at });
  await visit(`/orders/${order.id}`, 'waiting pass', 'Waiting for the store');
  await world.advance(order, 'accepted');
  await page.reload();
  await stop('booked pass', /^Leave by /);
  await sheet("I'm here", 'early arrival sheet', 'Tell the store already?');
};

export const changedPickups: Walk = async ({ page, world, visit, stop }) => {
  const customer = await world.customer();
  const accepted = { ...takeaway, until: 'accepted' } as const;
  const pizza = await world.store({ name: 'Forno Sole', category: 'food', phone: '+12025550199' });
  const grocer = await world.store({ km: 0.4, prepMinutes: 40 });
  const order = await customer.order(pizza, accepted);
  const others = [await customer.order(grocer, accepted), await customer.order(grocer, takeaway)];
  await customer.order(await world.store({ name: 'Cake Shop', prepMinutes: 240 }), accepted);
  const body = { status: 'accepted', readyInMinutes: 50 } as const;
  await world.storeSystem.reportStatus({ params: { id: order.id }, body });
  await signIn(page, customer);

  await visit(`/orders/${order.id}`, 'delayed pass', 'Delayed');
  await button(page, "I'm on my way").click();
  await button(page, 'Tell the store').click();
  await stop('pass on the way', 'Take back');
  await button(page, 'Take back').click();
  await visit('/orders', 'delayed order', /^Delayed from/);
  await visit('/pickup-run', 'two trips', 'Trip 2');
  await world.storeSystem.putStore({ params: { id: pizza.id }, body: { paused: true } });
  await visit(`/orders/${order.id}`, 'pass of a paused store', /has closed unexpectedly$/);
  await page.goto('/pickup-run');
  await button(page, 'Tick off Corner Market').click();
  await stop('run with a stop ticked off', 'Not on the run');
  await backdateOrders(page, 90);
  await visit(`/orders/${others[0].id}`, 'late pass', 'Running late');
};
