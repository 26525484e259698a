import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { gatewayApi } from './api';
import { CONFIRM_PATH, confirmPage } from './confirm-page';
import { type Charge, openLedger } from './ledger';

export interface GatewayOptions {
  port?: number;
  key?: string;
  /** Where the ledger is kept between runs. */
  ledgerFile?: string;
  /** Where a customer reaches `page`, if another server shows it. */
  pageOrigin?: (charge: Charge) => string;
}

/** A payment gateway that moves no money. Plugins and hooks can be added until `listen`. */
export function buildGateway(options: GatewayOptions = {}) {
  const { port = 0, key = randomUUID(), ledgerFile, pageOrigin } = options;
  const app = fastify({ forceCloseConnections: true });
  const ledger = openLedger(ledgerFile);
  const page = confirmPage(ledger);
  const pageUrl = (charge: Charge) =>
    `${pageOrigin?.(charge) ?? app.listeningOrigin}${CONFIRM_PATH}/${charge.pageId}`;

  async function listen() {
    await app.register(gatewayApi, { key, ledger, pageUrl }).register(page);
    const url = await app.listen({ host: '127.0.0.1', port });
    const settings = { PAYMENT_GATEWAY_URL: url, PAYMENT_GATEWAY_KEY: key };
    return { url, settings, ledger, page, close: () => app.close() };
  }
  return { app, listen };
}
