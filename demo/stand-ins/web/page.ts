import type { FastifyReply } from 'fastify';
import { html, Markup } from './html';
import { STYLES } from './styles';

/** Answers with a whole page in the look that all the stand-ins share. */
export function sendPage(reply: FastifyReply, title: string, body: Markup) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${new Markup(`<style>${STYLES}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.source);
}
