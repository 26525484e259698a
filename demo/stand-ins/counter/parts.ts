import type { Api, Product, Store } from '@home-delivery/core';
import type { AgentMoves } from '../partners/agent-moves';

/** A store system knows its own stores, so the partner API has no call that lists them. */
export interface StoreRecords {
  findStores(name: string): Promise<{ stores: Store[]; total: number }>;
  getStore(id: string): Promise<Store>;
  findProducts(storeId: string, name: string): Promise<{ products: Product[]; total: number }>;
  /** The ids of the orders that customers have last reported problems with. */
  findReportedOrders(): Promise<string[]>;
}

/** What the pages at `/demo` are made from. */
export interface CounterParts {
  storeApi: Api;
  deliveryApi: Api;
  agent: AgentMoves;
  records: StoreRecords;
  currency: { currency: string; currencyDigits: number };
  /** Whether the stand-ins leave every step to these pages. */
  manual: boolean;
  isOwnHost: (host: string) => boolean;
}
