import { signIn } from '../fixtures';
import { button, field } from '../locators';
import type { Walk } from './tour';

export const goingWrong: Walk = async ({ page, world, visit, stop, sheet }) => {
  const customer = await world.customer();
  const store = await world.store({
    phone: '+12025550188',
    products: [
      { name: 'Free-range eggs', priceMinor: 400 },
      { priceMinor: 250 },
      { name: 'Soy milk', priceMinor: 300 },
    ],
  });
  const [eggs, milk, soy] = store.products;
  const lines = [eggs, milk].map(({ id, priceMinor }) => ({
    productId: id,
    priceMinor,
    qty: 2,
    ifMissing: 'replace' as const,
  }));
  const order = await customer.order(store, { lines, until: 'preparing' });
  const short = [
    { lineId: order.lines[0].id, suppliedQty: 1 },
    { lineId: order.lines[1].id, suppliedQty: 0, replacement: { productId: soy.id, qty: 2 } },
  ];
  await world.storeSystem.reportShortages({ params: order, body: { lines: short } });
  await signIn(page, customer);
  await visit(`/orders/${order.id}`, 'short order', 'Your order has changed');

  await world.advance(order, 'delivered');
  await sheet('Get help', 'help sheet', 'Call the store');
  await button(page, 'Get help').click();
  await page.getByRole('radio', { name: 'Damaged item' }).click();
  await button(page, 'Send report').click();
  await stop('problem without an item', 'Choose at least one item');
  await page.getByRole('checkbox', { name: eggs.name }).click();
  await field(page, 'What happened?').fill('Three were cracked');
  await button(page, 'Send report').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const refund = { amountMinor: 200, reason: 'Sorry about the eggs' };
  await world.storeSystem.putRefund({ params: { id: order.id, ref: 'eggs' }, body: refund });
  await stop('order with a complaint', refund.reason);

  const missed = await customer.order(store, { until: 'picked_up_by_agent' });
  const body = { reason: 'Nobody answered the door' };
  await world.deliverySystem.reportFailedHandover({ params: missed, body });
  await visit(`/orders/${missed.id}`, 'failed handover', body.reason);
  await visit('/orders?tab=past', 'past orders with refunds', 'after refunds');
  await page.getByRole('searchbox').fill('saffron');
  await stop('no past order found', 'No orders found');
};
