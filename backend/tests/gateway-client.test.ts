import { answerGatewayPage } from '@home-delivery/demo/tests/support/gateway';
import { expect, test } from 'vitest';
import { createGateway } from '../src/clients/gateway';
import { addShop, addShopper, basket, shopForFile } from './support/orders';

const { server, gateway } = shopForFile();

test('a new card is saved at the gateway until its customer is deleted there', async () => {
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  const client = createGateway(server.context)!;
  const firstMethod = async () => (await maya.api.listPaymentMethods()).items[0]?.id;
  const group = await maya.pay([basket(shop)], { paymentMethodId: 'new-card' });
  await answerGatewayPage(group.actionUrl!, 'confirm');
  expect(await firstMethod()).toBe('test-saved');

  gateway.misbehave('down', { times: 1 });
  expect(await client.deleteCustomer(group.userId)).toBeNull();
  expect(await client.deleteCustomer(group.userId)).toBe(true);
  expect(await firstMethod()).toBe('test-ok');
  // The gateway now answers 404.
  expect(await client.deleteCustomer(group.userId)).toBe(true);
});
