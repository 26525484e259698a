import { expect, test } from './support/fixtures';

test('news that came while the app was closed is listed as unread, and a push opens its order', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'preparing' });
  const unreadRows = page.getByRole('button', { name: /^Unread/ });
  await page.goto('/');
  await page.getByRole('button', { name: 'Notifications, 3 unread' }).click();
  await expect(unreadRows).toHaveText([/Being prepared/, /Order accepted/, /Order placed/]);

  await unreadRows.first().click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect(page.getByRole('heading', { name: 'Corner Market' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: /^Being prepared/ })).toBeVisible();
  await expect(unreadRows).toHaveCount(0);

  await world.advance(order, 'picked_up_by_agent');
  await expect(unreadRows).toHaveText([/On the way/]);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(unreadRows).toHaveCount(0);

  const body = { text: 'Which door is yours?' };
  await world.deliverySystem.sendAgentMessage({ params: { id: order.id }, body });
  await page
    .getByRole('status')
    .filter({ hasText: /Sam sent a message\s*Which door is yours/ })
    .getByRole('button', { name: 'View' })
    .click();
  await expect(page).toHaveURL(`/orders/${order.id}/chat`);
});
