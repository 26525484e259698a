import { canMove, moneyFormatter, type PartnerOrder, type Product } from '@home-delivery/core';
import { html } from '../web/html';
import { button, form } from './forms';
import { lineItem } from './order-card';
import type { CounterParts } from './parts';

const WISHES = {
  refund: 'If it is missing, the customer wants a refund.',
  replace: 'If it is missing, the customer takes a replacement.',
  cancel: 'If it is missing, the customer wants the order cancelled.',
};

const titleOf = ({ store, number }: PartnerOrder) => `${store.name} · ${number}`;

const problemNotices = ({ problems = [], lines }: PartnerOrder) =>
  problems.map(({ kind, lineIds, text }) => {
    const names = lines.filter(({ id = '' }) => lineIds.includes(id)).map(({ name }) => name);
    return html`<p class="notice problem">
      Reported as ${kind}${names.length > 0 && `: ${names.join(', ')}`}
      ${text && html`<q>${text}</q>`}
    </p>`;
  });

/** For the list of orders. Most of these have ended, and would otherwise not be shown. */
export async function reportedOrders({ records, storeApi }: CounterParts) {
  const ids = await records.findReportedOrders();
  const orders = await Promise.all(ids.map((id) => storeApi.getPartnerOrder({ params: { id } })));
  return orders.map(
    (order) =>
      html`<section id="problems-${order.id}" class="card stack">
        <h2>A problem with ${titleOf(order)}</h2>
        ${problemNotices(order)}
        <a class="button" href="/demo/orders/${order.id}">Refund order ${order.number}</a>
      </section>`,
  );
}

const replacementFields = (products: Product[]) =>
  html`<label class="grow">
      Replace with
      <select name="replacementId">
        <option value="">Nothing</option>
        ${products.map(({ id, name }) => html`<option value="${id}">${name}</option>`)}
      </select>
    </label>
    <label class="grow">
      How many of those<input name="replacementQty" type="number" min="1" value="1" required />
    </label>`;

function shortageCard({ id }: PartnerOrder, line: PartnerOrder['lines'][number], stock: Product[]) {
  const { qty, suppliedQty, ifMissing = 'refund' } = line;
  const mayReplace = ifMissing === 'replace' && !line.prescriptionRequired;
  const others = stock.filter((product) => product.id !== line.productId);
  return html`<div role="group" aria-label="${line.name}" class="card stack">
    <ul>
      ${lineItem(line)}
    </ul>
    <p class="secondary">${WISHES[ifMissing]}</p>
    ${form(
      id,
      html`<input type="hidden" name="lineId" value="${line.id}" />
        <label class="grow">
          Supplied
          <input
            name="supplied"
            type="number"
            min="0"
            max="${qty}"
            value="${suppliedQty}"
            required
          />
        </label>
        ${mayReplace && replacementFields(others)} ${button('short', 'Report shortage')}`,
    )}
  </div>`;
}

const reasonField = (label: string) =>
  html`<label class="grow">${label}<input name="reason" required autocomplete="off" /></label>`;

function refundCard({ id, refunds = [] }: PartnerOrder, { currency }: CounterParts) {
  const money = moneyFormatter(currency, 'en');
  // The reference comes with the page, so a form that is posted twice refunds once.
  return html`<section class="card stack">
    <h2>Refunds</h2>
    ${refunds.map(({ amountMinor, reason, state }) => html`<p>${money(amountMinor)} (${state}) ${reason}</p>`)}
    ${form(
      id,
      html`<input type="hidden" name="ref" value="demo-${refunds.length + 1}" />
        <label class="grow">
          Amount (${currency.currency})<input name="amount" inputmode="decimal" required />
        </label>
        ${reasonField('Reason for the refund')} ${button('refund', 'Refund')}`,
    )}
  </section>`;
}

function failedHandoverCard({ id, fulfilment }: PartnerOrder) {
  const action = fulfilment === 'takeaway' ? 'not-collected' : 'not-delivered';
  return html`<section class="card stack">
    <h2>Failed handover</h2>
    ${form(id, html`${reasonField('Why it failed')} ${button(action, 'Close the order', 'danger')}`)}
  </section>`;
}

/** What the store and the agent can do when an order goes wrong. */
export async function troublePage(parts: CounterParts, id: string) {
  const order = await parts.storeApi.getPartnerOrder({ params: { id } }).catch(() => null);
  if (!order) return { title: 'That order was not found', body: html`` };
  const isPacking = canMove(order, 'cancelled', 'shortage');
  const found = isPacking ? await parts.records.findProducts(order.storeId, '') : null;
  const stock = found?.products.filter(({ inStock }) => inStock) ?? [];
  return {
    title: titleOf(order),
    body: html`<p class="secondary">
        This order is ${order.status.replaceAll('_', ' ')}. A shortage can be reported once it is
        accepted, and a failed handover once it is ready or on the way.
      </p>
      ${problemNotices(order)}
      ${isPacking && order.lines.map((line) => shortageCard(order, line, stock))}
      ${refundCard(order, parts)}
      ${canMove(order, 'cancelled', 'failed_handover') && failedHandoverCard(order)}`,
  };
}
