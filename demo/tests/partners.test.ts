import { connectSocket } from '@home-delivery/backend/tests/support/orders';
import { distanceKm } from '@home-delivery/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { sharedDemo, startTestDemo } from './support/demo';
import { HOME, newShopper } from './support/shopper';

const QUICK = 0.01;

const connect = async (demo, token) => (await connectSocket({ origin: demo.url() }, token)).socket;

describe('the stand-in store and agent', () => {
  const demo = sharedDemo({ pace: QUICK });

  it('bring a delivery from the store to the door', async () => {
    const shopper = await newShopper(demo);
    const positions = [];
    (await connect(demo, shopper.token)).on('agent:position', (at) => positions.push(at));
    const order = await shopper.order();
    await order.becomes({ status: 'delivered', agentName: expect.any(String) });
    await expect.poll(() => distanceKm(positions.at(-1), HOME)).toBeCloseTo(0);
  });

  it('leave a takeaway waiting for its code, and one for a later slot unprepared', async () => {
    const shopper = await newShopper(demo);
    const first = await shopper.order({ fulfilment: 'takeaway' });
    const slots = await shopper.api.listPickupSlots({ params: { id: first.storeId } });
    const later = await shopper.order({ fulfilment: 'takeaway', pickupAt: slots.items[4].at });
    await (await shopper.order()).becomes({ status: 'delivered' });
    await first.becomes({ status: 'ready' });
    await later.becomes({ status: 'accepted', readyAt: slots.items[4].at });
  });
});

describe('a demo that is stopped and started', () => {
  it('takes up open orders, and can still refund what was paid before', async () => {
    const demo = await startTestDemo({ manual: true, pace: QUICK });
    onTestFinished(demo.stop);
    const shopper = await newShopper(demo);
    const [kept, cancelled] = [await shopper.order(), await shopper.order()];

    await demo.restart();
    const { totalMinor } = await shopper.api.cancelOrder({ params: { id: cancelled.id } });
    await cancelled.becomes({ refundedMinor: totalMinor });
    expect((await kept.now()).status).toBe('placed');

    await demo.restart({ manual: false });
    await kept.becomes({ status: 'delivered' });
  });
});

describe('at the usual pace', () => {
  const demo = sharedDemo();

  it('the agent answers what the customer wrote, once the store accepts', async () => {
    const shopper = await newShopper(demo);
    const params = { id: (await shopper.order()).id };
    const socket = await connect(demo, shopper.token);
    const text = 'Gate code at side door';
    await socket.emitWithAck('chat:send', { orderId: params.id, text, clientId: '1' });
    const answer = new Promise((resolve) =>
      socket.on('chat:message', (message) => message.senderRole === 'agent' && resolve(message)),
    );
    await demo.storeSystem().reportStatus({ params, body: { status: 'accepted' } });
    expect(await answer).toMatchObject({ text: expect.stringContaining('let myself in') });
  });
});
