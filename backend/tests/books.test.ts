import { sum } from '@home-delivery/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { csvLine } from '../src/lib/csv';
import { addToSummaries, readEntries } from '../src/services/payments/books';
import { addShop, addShopper, advance, at, basket, shopForFile, takeaway } from './support/orders';

const { server, gateway } = shopForFile();

async function entriesOf(from: string, to = from, storeId?: string) {
  const entries = [];
  for await (const entry of readEntries(server.context, { from, to, storeId })) entries.push(entry);
  return entries;
}

test("the books agree with the gateway's ledger, through shortages and partial refunds", async () => {
  server.setTime('2030-03-05T15:00:00Z');
  const { storeSystem } = server;
  const products = [{ priceMinor: 1140 }, { priceMinor: 1255, taxRatePercent: 25.5 }];
  const [grocer, baker] = [
    await addShop(server, { taxRatePercent: 14, products }),
    await addShop(server),
  ];
  const maya = await addShopper(server);
  const cash = { paymentMethodId: 'handover' };
  const refund = ({ id }, amountMinor: number) =>
    storeSystem.putRefund({ params: { id, ref: 'r' }, body: { amountMinor, reason: 'Dented' } });
  async function runShort(order) {
    await advance(server, order, 'accepted');
    const lines = [{ lineId: order.lines[1].id, suppliedQty: 0 }];
    await storeSystem.reportShortages({ ...at(order), body: { lines } });
  }

  const { orders } = await maya.pay([basket(grocer), basket(baker)], { tip: { percent: 10 } });
  const [short, dented] = [grocer, baker].map(({ id }) =>
    orders.find(({ storeId }) => storeId === id),
  );
  const [cancelled, open] = [await maya.order(basket(grocer)), await maya.order(basket(grocer))];
  const [atDoor, atCounter] = [
    await maya.order(basket(grocer), cash),
    await maya.order(takeaway(grocer), cash),
  ];
  await storeSystem.putStore({ ...at(grocer), body: { taxRatePercent: 50 } });
  await maya.api.cancelOrder(at(cancelled));
  for (const order of [short, atDoor]) await runShort(order);
  for (const order of [short, dented, atDoor, atCounter]) await advance(server, order);
  await refund(dented, 300);
  await refund(atCounter, 479);
  await server.sweep();

  const entries = await entriesOf('2030-03-05');
  const entryOf = ({ number }) => entries.find((entry) => entry.number === number);
  expect([short, dented, cancelled, open, atDoor, atCounter].map(entryOf)).toMatchObject([
    {
      paidTo: 'gateway',
      goodsMinor: 2395,
      feeMinor: 290,
      tipMinor: 240,
      refundedMinor: 1255,
      taxMinor: 140,
      owedToStoreMinor: 1140,
    },
    { refundedMinor: 300, taxMinor: 0, owedToStoreMinor: 700 },
    { refundedMinor: 2685, taxMinor: 0, owedToStoreMinor: 0 },
    { isOpen: true, taxMinor: 140 + 255, owedToStoreMinor: 0 },
    { paidTo: 'agent', deductedMinor: 1255, owedToStoreMinor: 1140 },
    // A fifth of it is refunded, by the operator, while the store has the whole price in its till.
    { paidTo: 'store', refundOwedMinor: 479, taxMinor: 112 + 204, owedToStoreMinor: -479 },
  ]);

  const { ledger } = gateway;
  expect(ledger.charges()).toHaveLength(3);
  for (const { ref, amountMinor } of ledger.charges()) {
    const paid = entries.filter(({ paymentRef }) => paymentRef === ref);
    const refunds = ledger.refunds().filter(({ chargeRef }) => chargeRef === ref);
    expect(sum(paid.map((entry) => entry.totalMinor))).toBe(amountMinor);
    expect(sum(paid.map((entry) => entry.refundedMinor))).toBe(
      sum(refunds.map((each) => each.amountMinor)),
    );
  }

  const summaries = new Map();
  for (const entry of entries) addToSummaries(summaries, entry);
  expect(summaries.get(grocer.id)).toMatchObject({
    orders: 5,
    openOrders: 1,
    owedToStoreMinor: 1140 + 1140 - 479,
  });
  expect(await entriesOf('2030-03-05', '2030-03-05', baker.id)).toEqual([entryOf(dented)]);
});

test("an order belongs to its store's own calendar day", async () => {
  server.setTime('2030-06-01T11:30:00Z');
  const maya = await addShopper(server);
  const days = { 'Pacific/Pago_Pago': '2030-06-01', 'Pacific/Kiritimati': '2030-06-02' };
  for (const timeZone of Object.keys(days))
    await maya.order(takeaway(await addShop(server, { name: timeZone, timeZone })));
  for (const [storeName, date] of Object.entries(days))
    expect(await entriesOf(date)).toMatchObject([{ storeName, date }]);
});

test('names stay text in a spreadsheet, and amounts stay numbers', () => {
  const line = csvLine(['=1+1', ' @A1', '-2', 'a;+B2', 'Joe\'s "Deli", Inc', '7-Eleven', -479]);
  expect(parse(line)).toEqual([
    ["'=1+1", "' @A1", "'-2", "a;'+B2", 'Joe\'s "Deli", Inc', '7-Eleven', '-479'],
  ]);
});
