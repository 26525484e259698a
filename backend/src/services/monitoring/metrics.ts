import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../../lib/dependencies';
import type { FeedReaders } from '../events/feed-readers';
import {
  countOrdersByStatus,
  countPendingCharges,
  countTimeouts,
  readFeedLags,
  readOwedRefunds,
} from './backlog';

const PREFIX = 'home_delivery_';

type Sample = [labels: Record<string, string>, value: number];

/** One server's metrics: its requests and process, and what is waiting in the database. */
export function createMetrics(deps: Dependencies & { feedReaders: FeedReaders }) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  /** Read at each scrape. It is left out while the database is down, so that the rest still come. */
  function fromDatabase(
    Kind: typeof Gauge | typeof Counter,
    { name, ...config }: { name: string; help: string; labelNames?: string[] },
    read: () => Promise<Sample[]>,
  ) {
    const metric: Gauge | Counter = new Kind({
      name: PREFIX + name,
      ...config,
      registers,
      async collect() {
        const samples = await read().catch((err: unknown) => {
          deps.log.warn({ err, name }, 'could not read a metric');
          return [];
        });
        metric.reset();
        // A reset leaves a metric without labels at 0.
        if (!config.labelNames) metric.remove();
        for (const [labels, value] of samples) metric.inc(labels, value);
      },
    });
  }

  fromDatabase(
    Gauge,
    { name: 'orders', help: 'Orders by status', labelNames: ['status'] },
    async () => (await countOrdersByStatus(deps)).map(({ status, count }) => [{ status }, count]),
  );
  fromDatabase(
    Counter,
    { name: 'order_timeouts_total', help: 'Orders cancelled because their store did not answer' },
    async () => [[{}, await countTimeouts(deps)]],
  );
  fromDatabase(
    Gauge,
    { name: 'pending_charges', help: 'Charges whose outcome is not known yet' },
    async () => [[{}, await countPendingCharges(deps)]],
  );
  fromDatabase(
    Gauge,
    { name: 'owed_refunds', help: 'Refunds not made yet', labelNames: ['state'] },
    async () => (await readOwedRefunds(deps)).map(({ state, count }) => [{ state }, count]),
  );
  fromDatabase(
    Gauge,
    {
      name: 'owed_refund_age_seconds',
      help: 'The age of the oldest of them',
      labelNames: ['state'],
    },
    async () =>
      (await readOwedRefunds(deps)).map(({ state, oldestSeconds }) => [{ state }, oldestSeconds]),
  );
  fromDatabase(
    Gauge,
    {
      name: 'feed_lag_seconds',
      help: 'The age of the oldest event that a partner has not handled',
      labelNames: ['feed', 'stores'],
    },
    async () => {
      await deps.feedReaders.save();
      return (await readFeedLags(deps)).map(({ seconds, ...labels }) => [labels, seconds]);
    },
  );

  const requests = new Histogram({
    name: `${PREFIX}request_duration_seconds`,
    help: 'Requests, and how long their answers took',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.1, 0.5, 2, 10],
    registers,
  });
  return { registry, requests };
}
