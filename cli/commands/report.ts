import { pipeline } from 'node:stream/promises';
import { csvLine } from '@home-delivery/backend/lib/csv';
import {
  addToSummaries,
  checkPeriod,
  ENTRY_COLUMNS,
  readEntries,
  type Summary,
  SUMMARY_COLUMNS,
} from '@home-delivery/backend/services/payments/books';
import { moneyFormatter } from '@home-delivery/core';
import { type DataOption, withExistingData } from '../dependencies';

export interface ReportOptions extends DataOption {
  from: string;
  to: string;
  store?: string;
  summary?: boolean;
}

/** Standard output is one CSV table and nothing else, so the lines for people go to the other. */
export const report = ({ from, to, store, ...options }: ReportOptions) =>
  withExistingData(options, async (deps) => {
    const period = { from, to, storeId: store };
    await checkPeriod(deps, period);
    const summaries = new Map<string, Summary>();

    async function* lines() {
      yield csvLine(options.summary ? SUMMARY_COLUMNS : ENTRY_COLUMNS);
      for await (const entry of readEntries(deps, period)) {
        addToSummaries(summaries, entry);
        if (!options.summary) yield csvLine(ENTRY_COLUMNS.map((column) => entry[column]));
      }
      if (!options.summary) return;
      for (const summary of summaries.values())
        yield csvLine(SUMMARY_COLUMNS.map((column) => summary[column]));
    }
    await pipeline(lines, process.stdout, { end: false });

    const money = moneyFormatter(deps.settings.region, 'en');
    if (summaries.size === 0) console.error('There are no orders on those days.');
    for (const { storeId, storeName, owedToStoreMinor, orders, openOrders } of summaries.values()) {
      console.error(
        `${storeId} ${JSON.stringify(storeName)} is owed ${money(owedToStoreMinor)}. Orders: ${orders}, still open and not counted: ${openOrders}.`,
      );
    }
  });
