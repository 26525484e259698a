import type { Product, Store } from '@home-delivery/core';
import { html } from '../web/html';
import { button, form, searchForm } from './forms';
import type { CounterParts } from './parts';

const stateOf = ({ paused, isOpen }: Store) =>
  paused ? 'Closed by the store' : isOpen ? 'Open' : 'Closed at this hour';

const pauseForm = ({ id, paused }: Store) =>
  form(id, paused ? button('reopen', 'Reopen', 'main') : button('close', 'Close store'));

const leftOut = (shown: number, total: number) =>
  total > shown &&
  html`<p class="secondary">Showing ${shown} of ${total}. Search to find others.</p>`;

export async function storesPage({ records }: CounterParts, query: string) {
  const { stores, total } = await records.findStores(query);
  const rows = stores.map(
    (store) =>
      html`<li class="card row">
        <div class="grow">
          <h2><a href="/demo/stores/${store.id}">${store.name}</a></h2>
          <p class="secondary">${stateOf(store)}${store.address && ` · ${store.address}`}</p>
        </div>
        ${pauseForm(store)}
      </li>`,
  );
  const hint = query
    ? 'No store has that name.'
    : 'Stores appear once you pick a place in the app.';
  return {
    title: 'Stores',
    body: html`${searchForm('Store name', query)}
    ${
      total > 0
        ? html`<ul class="stack">
            ${rows}
          </ul>`
        : html`<p class="card">${hint}</p>`
    }
    ${leftOut(stores.length, total)}`,
  };
}

function productRow(product: Product, digits: number) {
  const price = (product.priceMinor / 10 ** digits).toFixed(digits);
  const fields = html`<input type="hidden" name="productId" value="${product.id}" />
    <label class="grow">
      Price (${product.currency})
      <input
        name="price"
        type="number"
        min="0"
        step="${1 / 10 ** digits}"
        value="${price}"
        required
      />
    </label>
    <label class="check">
      <input type="checkbox" name="inStock" ${product.inStock && 'checked'} />In stock
    </label>
    ${button('save-product', 'Save')}`;
  return html`<li class="card stack">
    <h2>${product.name}</h2>
    ${form(product.storeId, fields)}
  </li>`;
}

export async function storePage({ records, currency }: CounterParts, id: string, query: string) {
  const store = await records.getStore(id);
  const { products, total } = await records.findProducts(id, query);
  const rows = products.map((product) => productRow(product, currency.currencyDigits));
  return {
    title: store.name,
    body: html`<div class="row">
        <p class="grow">${stateOf(store)} · ${store.hours}</p>
        ${pauseForm(store)}
      </div>
      ${searchForm('Product name', query)}
      ${
        total > 0
          ? html`<ul class="stack">
              ${rows}
            </ul>`
          : html`<p class="card">No products found.</p>`
      }
      ${leftOut(products.length, total)}`,
  };
}
