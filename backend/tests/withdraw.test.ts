import { answerGatewayPage } from '@home-delivery/demo/tests/support/gateway';
import { expect, test } from 'vitest';
import { addShop, addShopper, basket, outcomeOf, shopForFile } from './support/orders';

const { server, gateway } = shopForFile();

async function shopper() {
  const [shop, maya] = [await addShop(server), await addShopper(server)];
  return {
    pay: (paymentMethodId) => maya.pay([basket(shop)], { paymentMethodId }, 'key'),
    withdraw: () => maya.api.withdrawCheckout({ params: { key: 'key' } }),
  };
}

test('a request that arrives after its key was withdrawn charges nothing', async () => {
  const { pay, withdraw } = await shopper();
  expect(await withdraw()).toMatchObject({ paymentState: 'failed', orders: [] });
  expect(await outcomeOf(pay('test-ok'))).toBe('idempotency_key_reused');
  expect(gateway.ledger.charges()).toEqual([]);
});

test("withdrawing fails a payment that waits on the gateway's page", async () => {
  const { pay, withdraw } = await shopper();
  const { id } = await pay('test-confirm');
  expect(await withdraw()).toMatchObject({ id, paymentState: 'failed' });
});

test('withdrawing too late answers with the orders, which stand', async () => {
  const confirmed = await shopper();
  await answerGatewayPage((await confirmed.pay('test-confirm')).actionUrl, 'confirm');
  expect(await confirmed.withdraw()).toMatchObject({
    paymentState: 'paid',
    orders: [{ status: 'placed' }],
  });

  const onHandover = await shopper();
  const group = await onHandover.pay('handover');
  expect(await onHandover.withdraw()).toEqual(group);
});
