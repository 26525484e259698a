import { randomUUID } from 'node:crypto';
import { html, type Markup } from '../web/html';
import type { Action } from './actions';

/** Another site can post a form to these pages, but can't read them to learn this. */
export const FORM_TOKEN = randomUUID();

/** Every form posts to the page that it is on. */
export const form = (id: string, fields: Markup) =>
  html`<form method="post" class="row fields">
    <input type="hidden" name="token" value="${FORM_TOKEN}" />
    <input type="hidden" name="id" value="${id}" />
    ${fields}
  </form>`;

export const button = (action: Action, label: string, look: 'main' | 'danger' | '' = '') =>
  html`<button name="action" value="${action}" class="${look}">${label}</button>`;

export const searchForm = (label: string, query: string) =>
  html`<form role="search" class="row fields">
    <label class="grow">${label}<input type="search" name="q" value="${query}" /></label>
    <button>Find</button>
  </form>`;
