import { moneyFormatter } from '@home-delivery/core';
import { code as currencyByCode } from 'currency-codes';
import type { FastifyPluginAsync } from 'fastify';
import { readForms } from '../web/forms';
import { html } from '../web/html';
import { sendPage } from '../web/page';
import { NEW_CARD } from './cards';
import type { Charge, Ledger } from './ledger';

export const CONFIRM_PATH = '/demo/pay';

interface Visit {
  Params: { pageId: string };
  Body: { answer?: unknown } | null | undefined;
}

function question({ amountMinor, currency, methodId }: Charge) {
  const purpose =
    methodId === NEW_CARD
      ? "A real gateway would ask for your card's details here. This one saves a test card."
      : "A real bank would check that it's you here.";
  const currencyDigits = currencyByCode(currency)?.digits ?? 2;
  return html`<main class="narrow">
    <form method="post" class="card stack">
      <p><span class="tag">Stand-in payment gateway</span></p>
      <h1>Confirm your payment</h1>
      <p class="figure">${moneyFormatter({ currency, currencyDigits }, 'en')(amountMinor)}</p>
      <p class="secondary">${purpose} No money moves.</p>
      <button class="main" name="answer" value="confirm">Confirm payment</button>
      <button name="answer" value="cancel">Cancel</button>
    </form>
  </main>`;
}

/** The gateway's own page, where the customer confirms a card and is then sent back. */
export const confirmPage =
  (ledger: Ledger): FastifyPluginAsync =>
  async (app) => {
    await readForms(app);

    app.route<Visit>({
      method: ['GET', 'POST'],
      url: `${CONFIRM_PATH}/:pageId`,
      handler({ method, params, body }, reply) {
        const charge = ledger.byPage(params.pageId);
        if (!charge) {
          const body = html`<main class="narrow"><h1>That payment was not found.</h1></main>`;
          return sendPage(reply.status(404), 'Payment not found', body);
        }
        if (method === 'POST') {
          ledger.decide(charge.ref, body?.answer === 'confirm' ? 'paid' : 'failed');
        } else if (charge.state === 'action_required') {
          return sendPage(reply, 'Confirm your payment', question(charge));
        }
        return reply.redirect(charge.returnUrl, 303);
      },
    });
  };
