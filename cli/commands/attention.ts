import {
  type Concern,
  listAttention,
  MAX_LISTED,
} from '@home-delivery/backend/services/operator/attention';
import { moneyFormatter } from '@home-delivery/core';
import { type DataOption, withExistingData } from '../dependencies';

const WHAT_TO_DO: Record<Concern, string> = {
  late: 'Call the store, or `orders cancel`. It cancels itself three hours past its promise.',
  stuck: 'Ask the delivery system. Then `orders settle --delivered`, or `orders cancel`.',
  'failed handover': '`orders refund`, or `orders settle --dismiss` to refund nothing.',
  problem: 'Read it with `orders show`. Then `orders refund`, or `orders settle --dismiss`.',
  'refund owed': 'Pay it back another way, and then `orders settle --repaid`.',
  held: '`orders settle` lists the choices.',
};

export const showAttention = (options: DataOption) =>
  withExistingData(options, async (deps) => {
    const items = await listAttention(deps);
    if (items.length === 0) {
      console.log('Nothing needs attention.');
      return;
    }
    const money = moneyFormatter(deps.settings.region, 'en');
    console.table(
      items.map(({ order, concern, detail, amountMinor, since, store }) => ({
        order,
        concern,
        detail,
        amount: money(amountMinor),
        since: since.toISOString(),
        store,
      })),
    );
    if (items.length >= MAX_LISTED)
      console.log(`Only the oldest ${MAX_LISTED} of a kind are shown.`);
    for (const concern of new Set(items.map((item) => item.concern)))
      console.log(`${concern}: ${WHAT_TO_DO[concern]}`);
  });
