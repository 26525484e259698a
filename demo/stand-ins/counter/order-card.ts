import {
  describeChoices,
  MAX_MESSAGE_LENGTH,
  type Message,
  type OrderStatus,
  type PartnerOrder,
} from '@home-delivery/core';
import { html } from '../web/html';
import { DELAY_MINUTES } from './actions';
import { button, form } from './forms';

export interface OrderView {
  /** As the store system sees it. */
  order: PartnerOrder;
  /** What only the delivery system sees. Null for a takeaway. */
  delivery: { address: PartnerOrder['address']; messages: Message[] } | null;
}

const STATUS_WORDS: Partial<Record<OrderStatus, string>> = {
  placed: 'New',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Waiting for pickup',
  picked_up_by_agent: 'On the way',
};
const FULFILMENT_WORDS = {
  standard: 'Delivery',
  express: 'Express delivery',
  takeaway: 'Takeaway',
};
const ARRIVAL_WORDS = { on_my_way: 'The customer is on the way', here: 'The customer is here' };

const timeAt = (moment: string, timeZone: string) =>
  new Date(moment).toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

function nextStep({ status, fulfilment }: PartnerOrder) {
  switch (status) {
    case 'placed':
      return html`${button('accept', 'Accept', 'main')}${button('reject', 'Reject', 'danger')}`;
    case 'accepted':
      return button('prepare', 'Start preparing', 'main');
    case 'preparing':
      return fulfilment === 'takeaway'
        ? button('set-out', 'Mark ready', 'main')
        : button('pick-up', 'Hand to the agent', 'main');
    case 'ready':
      return html`<label class="grow">
          Pickup code
          <input name="code" required autocomplete="off" autocapitalize="characters" />
        </label>
        ${button('hand-over', 'Hand over', 'main')}`;
    default:
      return html`${button('deliver', 'Mark delivered', 'main')}${button('ride', 'Ride halfway')}`;
  }
}

const readyTimeForm = ({ id, status }: PartnerOrder) =>
  form(
    id,
    html`<input type="hidden" name="status" value="${status}" />
      <label class="grow">
        Ready in (minutes)<input name="minutes" type="number" min="0" max="2880" required />
      </label>
      ${button('revise', 'Set ready time')}`,
  );

function deliverySide(
  { id }: PartnerOrder,
  { address, messages }: NonNullable<OrderView['delivery']>,
) {
  const lines = messages.map(
    ({ senderRole, text }) =>
      html`<li><b>${senderRole === 'agent' ? 'Agent' : 'Customer'}:</b> ${text}</li>`,
  );
  return html`<h3>The agent's side</h3>
    ${address && html`<p>${[address.line, address.unit, address.city].filter(Boolean).join(', ')} ${address.notes && html`<q>${address.notes}</q>`}</p>`}
    ${address?.recipient && html`<p>For ${address.recipient.name}</p>`}
    ${
      lines.length > 0 &&
      html`<ul aria-label="Chat">
        ${lines}
      </ul>`
    }
    ${form(
      id,
      html`<label class="grow">
          Message to the customer<input
            name="text"
            required
            maxlength="${MAX_MESSAGE_LENGTH}"
            autocomplete="off"
          />
        </label>
        ${button('say', 'Send')}`,
    )}`;
}

export function lineItem(line: PartnerOrder['lines'][number]) {
  const { qty, name, choices = [], note, suppliedQty = qty, replacement } = line;
  const wishes = [
    ...describeChoices(choices),
    note && `Note: ${note}`,
    suppliedQty < qty && `${suppliedQty} supplied`,
    replacement && `Replaced by ${replacement.qty} × ${replacement.name}`,
  ].filter(Boolean);
  return html`<li>
    ${qty} × ${name} ${wishes.map((wish) => html`<p class="secondary">${wish}</p>`)}
  </li>`;
}

export function orderCard({ order, delivery }: OrderView, money: (minor: number) => string) {
  const { id, store, status, pickupAt, readyAt, arrival, collectMinor } = order;
  const isInKitchen = status === 'accepted' || status === 'preparing';
  const facts = [
    FULFILMENT_WORDS[order.fulfilment],
    order.customerName,
    collectMinor > 0 ? `Collect ${money(collectMinor)}` : `${money(order.totalMinor)} paid`,
    order.checkId && 'Check ID',
    order.birthDateChanged && 'Date of birth recently changed',
    pickupAt && `Booked for ${timeAt(pickupAt, store.timeZone)}`,
    isInKitchen && readyAt && `Ready ${timeAt(readyAt, store.timeZone)}`,
  ];
  const photos = (order.prescriptionPhotoUrls ?? []).map((url, index) => {
    const href = `/demo/orders/${id}/prescriptions/${url.split('/').at(-1) ?? ''}`;
    return html`<li><a href="${href}">Prescription photo ${index + 1}</a></li>`;
  });

  return html`<article id="order-${id}" class="card stack" aria-labelledby="title-${id}">
    <div>
      <div class="row">
        <h2 id="title-${id}" class="grow">${store.name} · ${order.number}</h2>
        <span class="tag">${STATUS_WORDS[status]}</span>
      </div>
      <p class="secondary">${facts.filter(Boolean).join(' · ')}</p>
    </div>
    ${arrival && html`<p class="notice">${ARRIVAL_WORDS[arrival.state]}${arrival.note && `: ${arrival.note}`}</p>`}
    ${order.note && html`<p class="notice">Note: ${order.note}</p>`}
    <ul>
      ${order.lines.map(lineItem)} ${photos}
    </ul>
    ${form(id, nextStep(order))} ${isInKitchen && readyTimeForm(order)}
    ${isInKitchen && !delivery && form(id, button('delay', `Delay by ${DELAY_MINUTES} min`))}
    <a class="button" href="/demo/orders/${id}">Shortage, refund or failed handover</a>
    ${delivery && deliverySide(order, delivery)}
  </article>`;
}
