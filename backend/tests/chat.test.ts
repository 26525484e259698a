import { expect, test } from 'vitest';
import { addShop, addShopper, advance, at, basket, shopForFile } from './support/orders';

const { server } = shopForFile();

async function setUp() {
  const maya = await addShopper(server);
  const order = await maya.order(basket(await addShop(server)));
  const agentWrites = (text) =>
    server.deliverySystem.sendAgentMessage({ ...at(order), body: { text } });
  return { maya, order, agentWrites };
}

test('what an agent did and wrote keeps their name when another takes over', async () => {
  const { maya, order, agentWrites } = await setUp();
  await agentWrites('Finding you an agent');
  await advance(server, order, 'picked_up_by_agent');
  await agentWrites('Flat tyre, sorry');
  const diego = { agentId: 'agent-8', name: 'Diego' };
  await server.deliverySystem.assignAgent({ ...at(order), body: diego });
  await agentWrites('I have it now');

  expect(await maya.reread(order)).toMatchObject({ agentName: 'Diego', pickedUpBy: 'Sam' });
  const messages = await maya.api.listMessages(at(order));
  expect(messages.items.map(({ senderName }) => senderName)).toEqual([null, 'Sam', 'Diego']);
  expect((await maya.api.listNotifications({ query: { limit: 3 } })).items).toMatchObject([
    { title: 'Diego sent a message' },
    { title: 'Sam sent a message' },
    { body: 'Sam picked up your order from Corner Grocer.' },
  ]);
});

test("reading an order's steps leaves its messages unread", async () => {
  const { maya, order, agentWrites } = await setUp();
  await agentWrites('Which door?');
  await agentWrites('Hello?');
  const unreadAfterReading = async (kind) => {
    await maya.api.markNotificationsRead({ body: { orderId: order.id, kind } });
    const { unread } = await maya.api.listNotifications();
    return [unread, (await maya.reread(order)).unreadMessages];
  };

  expect(await unreadAfterReading('status')).toEqual([2, 2]);
  expect(await unreadAfterReading('message')).toEqual([0, 0]);
});
