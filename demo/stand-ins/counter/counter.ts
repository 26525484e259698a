import { ApiError } from '@home-delivery/core';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readForms } from '../web/forms';
import { html, type Markup } from '../web/html';
import { sendPage } from '../web/page';
import { CONFIRMATIONS, formSchema, perform } from './actions';
import { FORM_TOKEN } from './forms';
import { LIVE_SCRIPT, LIVE_SCRIPT_PATH } from './live-script';
import { ordersPage } from './orders-page';
import type { CounterParts } from './parts';
import { storePage, storesPage } from './store-pages';
import { troublePage } from './trouble-page';

interface Page {
  title: string;
  body: Markup;
}
type Request = FastifyRequest<{ Params: { id: string } }>;

const TABS = { '/demo': 'Orders', '/demo/stores': 'Stores' };
const querySchema = z.object({ q: z.string().trim().catch(''), done: z.string().catch('') });
const confirmations = new Map(Object.entries(CONFIRMATIONS));

function send(reply: FastifyReply, { title, body }: Page, notice?: Markup | '') {
  const tabs = Object.entries(TABS).map(([path, label]) => {
    const isCurrent = reply.request.routeOptions.url === path;
    return html`<a class="button" href="${path}" ${isCurrent && html`aria-current="page"`}
      >${label}</a
    >`;
  });
  const page = html`<header class="row">
      <b class="grow">Demo: the store's and agent's side</b>
      <nav class="row">${tabs}<a class="button" href="/">App</a></nav>
    </header>
    <main class="stack">
      <h1>${title}</h1>
      ${notice} ${body}
    </main>`;
  return sendPage(reply, `${title} · Demo`, page);
}

/** Does what a posted form asks, and says how that went. */
async function submit(parts: CounterParts, body: unknown) {
  if (!z.object({ token: z.literal(FORM_TOKEN) }).safeParse(body).success) {
    return { status: 403, problem: 'That page was out of date, so nothing changed. Try again.' };
  }
  const { data: form, error } = formSchema.safeParse(body);
  if (!form) return { status: 400, problem: error.issues[0]?.message };
  try {
    await perform(parts, form);
    return { done: form.action };
  } catch (refusal) {
    if (!(refusal instanceof ApiError)) throw refusal;
    const problem = refusal.problem.errors?.[0]?.detail ?? refusal.message;
    return { status: refusal.status || 503, problem };
  }
}

/** The pages at `/demo`, on which a person plays the store and the agent. */
export const counterPages =
  (parts: CounterParts): FastifyPluginAsync =>
  async (app) => {
    await readForms(app);

    // A site that points its own name at this machine could otherwise read the form token.
    app.addHook('onRequest', (request, reply, next) => {
      if (parts.isOwnHost(request.host)) next();
      else void reply.status(403).send('Open this page at the address that the demo printed.');
    });

    function serve(url: string, build: (query: string, id: string) => Promise<Page>) {
      app.route({
        method: ['GET', 'POST'],
        url,
        async handler(request: Request, reply) {
          const { q, done } = querySchema.parse(request.query);
          const outcome = request.method === 'POST' ? await submit(parts, request.body) : null;
          if (outcome?.done) {
            const query = new URLSearchParams({ ...(q && { q }), done: outcome.done });
            return reply.redirect(`?${query.toString()}`, 303);
          }
          const confirmation = confirmations.get(done);
          const notice = outcome
            ? html`<p role="alert" class="notice problem">${outcome.problem}</p>`
            : confirmation && html`<p role="status" class="notice">${confirmation}</p>`;
          return send(
            reply.status(outcome?.status ?? 200),
            await build(q, request.params.id),
            notice,
          );
        },
      });
    }

    serve('/demo', () => ordersPage(parts));
    serve('/demo/orders/:id', (_query, id) => troublePage(parts, id));
    serve('/demo/stores', (query) => storesPage(parts, query));
    serve('/demo/stores/:id', (query, id) => storePage(parts, id, query));

    app.get(LIVE_SCRIPT_PATH, (_request, reply) => reply.type('text/javascript').send(LIVE_SCRIPT));

    app.get<{ Params: { id: string; photoId: string } }>(
      '/demo/orders/:id/prescriptions/:photoId',
      async ({ params }, reply) => {
        const photo = await parts.storeApi.getOrderPrescription({ params }).catch(() => null);
        if (!photo) return reply.status(404).send('That photo was not found.');
        return reply.type(photo.contentType).header('cache-control', 'no-store').send(photo.bytes);
      },
    );
  };
