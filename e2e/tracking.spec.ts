import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, heading, shown } from './support/locators';
import { backdateOrders } from './support/backdate';

test('Check 9: live tracking', async ({ page, world, customer }) => {
  const store = await world.store({ name: 'Willow Pharmacy', category: 'medicine', km: 2 });
  const order = await customer.order(store, { until: 'picked_up_by_agent' });
  const report = (km, at?) =>
    world.deliverySystem.reportPosition({
      params: { id: order.id },
      body: { ...world.north(km), at },
    });
  await report(1.9);
  await page.goto(`/orders/${order.id}`);

  const agent = page.getByRole('img', { name: 'Your agent, Sam' });
  const destination = page.getByRole('img', { name: 'Destination: Home' });
  const gap = async () => (await destination.boundingBox()).y - (await agent.boundingBox()).y;
  await expect(page.getByText('Live · just now')).toBeVisible();
  await expect(heading(page, '8 min')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Willow Pharmacy' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your position' })).toHaveCount(0);
  await expect(button(page, 'Cancel')).toHaveCount(0);
  const farGap = await gap();

  await report(0.6);
  await expect.poll(gap, { timeout: 5000 }).toBeLessThan(farGap / 2);
  await expect(page.getByText('Your Willow Pharmacy order is on the way').first()).toBeVisible();
  await expect(heading(page, '3 min')).toBeVisible();

  await test.step('an older position is ignored, and the last one stays offline', async () => {
    await report(1.9, new Date(Date.now() - 60_000).toISOString());
    await page.context().setOffline(true);
    await expect(page.getByText(/^Last seen/)).toBeVisible();
    expect(await gap()).toBeLessThan(farGap / 2);
  });

  await test.step("the customer's own position shows once location is allowed", async () => {
    await page.context().setGeolocation({ latitude: world.here.lat, longitude: world.here.lng });
    await page.context().grantPermissions(['geolocation']);
    await page.context().setOffline(false);
    await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
  });

  await test.step('the order ends', async () => {
    await world.advance(order, 'delivered');
    await expect(heading(page, 'Delivered')).toBeVisible();
    await expect(button(page, 'Rate store')).toBeVisible();
  });
});

test('Check 10: chat', async ({ page, world, customer }) => {
  const order = await customer.order(await world.store(), { until: 'picked_up_by_agent' });
  const params = { id: order.id };
  await page.goto(`/orders/${order.id}`);
  await button(page, 'Message agent').click();

  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill('x'.repeat(501));
  await expect(page.getByText('Use at most 500 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await field.fill('Gate code at side door');
  await button(page, 'Send').click();
  await expect(page.getByRole('article', { name: 'From you' })).toHaveText(
    /^Gate code at side door.* · Sent$/,
  );
  await expect(field).toBeEmpty();
  const received = await world.deliverySystem.listAgentMessages({ params });
  expect(received.items).toMatchObject([
    { senderRole: 'customer', text: 'Gate code at side door' },
  ]);

  await world.deliverySystem.sendAgentMessage({ params, body: { text: '<b>Thanks</b>' } });
  await expect(page.getByRole('article', { name: 'From Sam' })).toContainText('<b>Thanks</b>');

  await world.advance(order, 'delivered');
  await expect(page.getByText('the chat is read-only')).toBeVisible();
  await expect(field).toHaveCount(0);
});

test('a long chat opens at its latest message, and unfolds the earlier ones in place', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'picked_up_by_agent' });
  for (let number = 1; number <= 50; number++) {
    const body = { text: `Message ${number}` };
    await world.deliverySystem.sendAgentMessage({ params: { id: order.id }, body });
  }
  const message = (number) => page.getByText(`Message ${number}`, { exact: true });

  await page.goto(`/orders/${order.id}/chat`);
  await expect(message(50)).toBeInViewport();
  await expect(page.getByRole('article')).toHaveCount(40);
  await button(page, 'Show earlier messages').click();
  await expect(page.getByRole('article')).toHaveCount(50);
  await expect(message(11)).toBeInViewport();
});

test('after three reconnections the status is current and each message shows once', async ({
  page,
  context,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'preparing' });
  const params = { id: order.id };
  let isLosingAnswers = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((frame) => isLosingAnswers || socket.send(frame));
  });
  await page.goto(`/orders/${order.id}/chat`);
  const field = page.getByRole('textbox', { name: 'Message' });
  const storedTexts = async () =>
    (await customer.api.listMessages({ params })).items.map((message) => message.text);

  await test.step('a message whose answer is lost is retried without a duplicate', async () => {
    await button(page, 'Ring twice').click();
    await expect(button(page, 'Send')).toBeEnabled();
    isLosingAnswers = true;
    await field.press('Enter');
    await expect(page.getByText('Sending…')).toBeVisible();
    await expect.poll(storedTexts).toEqual(['Ring twice']);
    await page.route('**/messages?*', (route) => route.fulfill({ json: { items: [] } }));
    await context.setOffline(true);
    await expect(page.getByText('Not sent')).toBeVisible();
    await button(page, 'Remove').click();
    await expect(page.getByText('Not sent')).toBeHidden();
    await button(page, 'Undo').click();
    await expect(page.getByText('Not sent')).toBeVisible();
    isLosingAnswers = false;
    await context.setOffline(false);
    await expect(page.getByText(/ · Sent$/)).toBeVisible();
    await page.unroute('**/messages?*');
  });

  await field.fill('Third floor');
  for (const round of [1, 2, 3]) {
    await context.setOffline(true);
    await expect(button(page, 'Send')).toBeDisabled();
    if (round === 1) {
      await world.advance(order, 'picked_up_by_agent');
      await world.deliverySystem.sendAgentMessage({ params, body: { text: 'On my way' } });
    }
    await context.setOffline(false);
    await expect(button(page, 'Send')).toBeEnabled();
  }

  await expect(page.getByText(/^Sam picked up your order/)).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/^Ring twice/, /^On my way/]);
  await expect(field).toHaveValue('Third floor');
  expect(await storedTexts()).toEqual(['Ring twice', 'On my way']);
});

test('a draft and a message that never left are still there after a relaunch', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'preparing' });
  let isInTunnel = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => (isInTunnel && frame.includes('chat:send')) || server.send(frame));
  });
  await page.goto(`/orders/${order.id}/chat`);
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill('Blue door');
  await button(page, 'Send').click();
  await field.fill('Third floor');

  await page.reload();
  await expect(page.getByRole('article')).toHaveText(/^Blue doorSending/);
  await expect(field).toHaveValue('Third floor');

  await test.step('the map says that it is unsent, until it goes out by itself', async () => {
    await button(page, 'Back').click();
    await page.context().setOffline(true);
    await expect(shown(page, '1 message not sent')).toBeVisible();
    isInTunnel = false;
    await page.context().setOffline(false);
    await expect
      .poll(async () => (await customer.api.listMessages({ params: { id: order.id } })).items)
      .toMatchObject([{ text: 'Blue door' }]);
    await expect(shown(page, /1 message/)).toHaveCount(0);
  });
});

test("agents' messages stay unread until the chat opens, each under its writer's name", async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'picked_up_by_agent' });
  const params = { id: order.id };
  const agentWrites = (text) => world.deliverySystem.sendAgentMessage({ params, body: { text } });
  const unread = async () => (await customer.api.listNotifications()).unread;
  await agentWrites('Flat tyre, sorry');

  await page.goto(`/orders/${order.id}`);
  await expect(button(page, 'Message agent, 1 unread')).toBeVisible();
  await expect.poll(unread).toBe(1);
  await world.deliverySystem.assignAgent({ params, body: { agentId: 'agent-8', name: 'Diego' } });
  await agentWrites('I have it now');
  await button(page, 'Message agent, 2 unread').click();

  await expect(page.getByRole('article', { name: 'From Sam' })).toHaveText(/^Flat tyre.*Sam · /);
  await expect(page.getByRole('article', { name: 'From Diego' })).toContainText('I have it now');
  await expect(page.getByText(/^Sam picked up your order/)).toBeVisible();
  await expect.poll(unread).toBe(0);

  await agentWrites('At the gate');
  await expect(page.getByRole('article').last()).toContainText('At the gate');
  await expect.poll(unread).toBe(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Message agent')).toBeVisible();
});

test('an overdue delivery is running late wherever it shows, with whom to ask', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store({ phone: '+12025550188' });
  const order = await customer.order(store, { until: 'picked_up_by_agent' });
  await backdateOrders(page, 43);

  await page.goto('/');
  await shown(page, 'Running late').click();
  await expect(heading(page, 'Running late')).toBeVisible();
  await expect(shown(page, 'Sam still has your order')).toBeVisible();
  await expect(button(page, 'Call the store')).toBeVisible();
  await button(page, 'Ask your agent').click();
  await expect(page).toHaveURL(`/orders/${order.id}/chat`);

  await page.goto('/orders');
  await expect(page.getByRole('link', { name: 'Running late, was due' })).toBeVisible();
});

test('Check 11: review', async ({ page, context, world, customer }) => {
  const store = await world.store({ priorRating: { avg: 5, count: 1 } });
  const order = await customer.order(store, { until: 'delivered' });
  const rating = () => customer.api.getStore({ params: { id: store.id } });
  await page.goto(`/orders/${order.id}`);

  await button(page, 'Rate store').click();
  await button(page, 'Submit').click();
  await expect(page.getByText('Choose 1 to 5 stars')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Quick and friendly');
  await context.setOffline(true);
  await expect(button(page, 'Submit')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Submit').click();

  await expect(page.getByRole('article')).toContainText('Quick and friendly');
  await expect(button(page, 'Rate store')).toHaveCount(0);
  expect(await rating()).toMatchObject({ ratingCount: 2, ratingAvg: 4.5 });
  await expect(
    customer.api.addReview({ params: { id: order.id }, body: { stars: 5 } }),
  ).rejects.toMatchObject({ code: 'already_reviewed' });

  await test.step('it can be edited, and the store shows it under a first name', async () => {
    await button(page, 'Edit review').click();
    await page.getByRole('radio', { name: '3 stars' }).click();
    await button(page, 'Submit').click();
    await expect(page.getByRole('img', { name: '3 of 5 stars' })).toBeVisible();
    expect(await rating()).toMatchObject({ ratingCount: 2, ratingAvg: 4 });

    await page.goto(`/stores/${store.id}`);
    await page.getByRole('link', { name: '2 ratings' }).click();
    await expect(page.getByRole('article')).toHaveText('MayaTodayQuick and friendlyReport');
    await expect(page.getByText('2 ratings', { exact: true })).toBeVisible();
  });

  await test.step('after seven days it is final', async () => {
    await page.route(`**/api/orders/${order.id}`, async (route) => {
      const json = await (await route.fetch()).json();
      json.review.createdAt = new Date(Date.now() - 7.01 * 86_400_000).toISOString();
      await route.fulfill({ json });
    });
    await page.goto(`/orders/${order.id}`);
    await expect(page.getByRole('article')).not.toContainText('Today');
    await expect(button(page, 'Edit review')).toHaveCount(0);
  });
});

test('a review is kept until it is submitted, and never replaces another unseen', async ({
  page,
  context,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'delivered' });
  const params = { id: order.id };
  const words = page.getByRole('textbox', { name: 'Your review' });
  const stored = async () => (await customer.api.getOrder({ params })).review;
  await page.goto('/orders?tab=past');
  await page.getByRole('link', { name: 'Corner Market' }).click();

  await test.step('written offline, it outlasts Back and a relaunch', async () => {
    await button(page, 'Rate store').click();
    await context.setOffline(true);
    await page.getByRole('radio', { name: '2 stars' }).click();
    await words.fill('Cold on arrival');
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Back').click();
    await context.setOffline(false);
    await page.goto(`/orders/${order.id}`);
    await expect(shown(page, "isn't submitted yet")).toBeVisible();
    await button(page, 'Rate store').click();
    await expect(words).toHaveValue('Cold on arrival');
    await expect(page.getByRole('radio', { name: '2 stars' })).toBeChecked();
  });

  const saved = page.getByRole('dialog').getByRole('article');
  await customer.api.addReview({ params, body: { stars: 5, text: 'From the tablet' } });
  await expect(saved).toContainText('From the tablet');
  await expect(button(page, 'Submit')).toHaveCount(0);
  await expect(words).toHaveValue('Cold on arrival');
  await button(page, 'Replace it').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await stored()).toMatchObject({ stars: 2, text: 'Cold on arrival' });

  await test.step('an edit made elsewhere is shown too, and can be kept', async () => {
    await button(page, 'Edit review').click();
    await words.fill('Cold, and late');
    await customer.api.updateReview({ params, body: { stars: 3, text: 'They made it good' } });
    await expect(saved).toContainText('They made it good');
    await button(page, 'Keep the saved review').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(shown(page, "isn't submitted yet")).toHaveCount(0);
    expect(await stored()).toMatchObject({ stars: 3 });
    await button(page, 'Undo').click();
    await expect(shown(page, "isn't submitted yet")).toBeVisible();
  });
});

test("one checkout's orders end separately, each with its reason and refund", async ({
  page,
  world,
  customer,
}) => {
  const stores = [await world.store({ name: 'Green Basket' }), await world.store({ name: 'Cork' })];
  const { orders } = await customer.api.checkout({
    headers: { 'idempotency-key': randomUUID() },
    body: {
      addressId: (await customer.address()).id,
      paymentMethodId: 'test-ok',
      stores: stores.map(({ id, products }) => ({
        storeId: id,
        fulfilment: 'standard',
        lines: [{ productId: products[0].id, qty: 1, priceMinor: 1000 }],
      })),
    },
  });
  await page.goto('/orders');
  const card = page.getByRole('group', { name: /2 stores$/ });
  await expect(card).toContainText('$25.80');

  await card.getByRole('link', { name: 'Green Basket' }).click();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'You get $12.90 back. Your other orders go ahead.')).toBeVisible();
  await button(page, 'Cancel order').click();
  await expect(page.getByText('$12.90 has been refunded.')).toBeVisible();
  await expect(shown(page, 'Total$12.90Refunded-$12.90Final total$0.00')).toBeVisible();
  await expect(shown(page, 'Paid in the app')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(card.getByRole('link')).toHaveText([
    /^Cork.*Placed.*\$12\.90$/,
    /^Green Basket.*Cancelled.*\$12\.90 refunded$/,
  ]);
  await expect(card).toContainText('2 stores$12.90');

  await card.getByRole('link', { name: 'Cork' }).click();
  await button(page, 'Cancel').click();
  await expect(shown(page, /^You get \$12\.90 back\.$/)).toBeVisible();
  await button(page, 'Keep order').click();
  const body = { status: 'cancelled', reason: 'We have run out' } as const;
  await world.storeSystem.reportStatus({ params: { id: orders[1].id }, body });
  await expect(page.getByText('We have run out', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('$12.90 has been refunded.')).toBeVisible();
  await expect(page.getByText('Cork order: Cancelled')).toHaveAttribute('aria-live', 'polite');

  await button(page, 'Back').click();
  await expect(page.getByText('No active orders')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await button(page, 'Reorder all from Cork, Green Basket').click();
  await expect(page.getByText('2 items · 2 stores')).toBeVisible();
  await button(page, /^Checkout/).click();
  await button(page, /^Pay \$/).click();
  await expect(page.getByRole('link', { name: /^Cork Placed/ })).toBeVisible();

  await page.goto('/orders/nobodys');
  await expect(page.getByText("We can't find that order")).toBeVisible();
});

test('past orders come a page at a time, and only those in view are drawn', async ({
  page,
  world,
  customer,
}) => {
  await customer.order(await world.store({ name: 'The First' }), { until: 'cancelled' });
  const store = await world.store();
  for (let i = 0; i < 24; i++) await customer.order(store, { until: 'cancelled' });
  await page.goto('/orders?tab=past');

  await page.getByRole('link', { name: 'Corner Market' }).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('link', { name: 'The First' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await page.getByRole('group', { name: /1 store$/ }).count()).toBeLessThan(20);
});
