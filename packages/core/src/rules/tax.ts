import { HANDOVER } from './fulfilment';
import { splitInProportion, sum } from './money';
import { refundTotal, suppliedMinor } from './refunds';

interface Sale {
  status: string;
  paymentMethodId: string;
  subtotalMinor: number;
  lines: (Parameters<typeof suppliedMinor>[0] & { taxRatePercent: number | null })[];
  refunds: Parameters<typeof refundTotal>[0];
}

/** What an order's goods cost in the end. A refund comes off them before the fee and the tip. */
export const goodsSoldMinor = ({ status, paymentMethodId, subtotalMinor, refunds }: Sale) =>
  status === 'cancelled' && paymentMethodId === HANDOVER
    ? 0
    : Math.max(0, subtotalMinor - refundTotal(refunds));

/**
 * The tax that those goods include, at each rate. A shortage comes off its own line, and any other
 * refund off all lines in proportion.
 */
export function includedTaxes(sale: Sale) {
  const soldMinor = goodsSoldMinor(sale);
  if (soldMinor === 0) return [];
  const rates = [...new Set(sale.lines.map((line) => line.taxRatePercent))];
  const suppliedAt = (rate: number | null) =>
    sum(sale.lines.filter((line) => line.taxRatePercent === rate).map(suppliedMinor));
  const shares = splitInProportion(soldMinor, rates.map(suppliedAt));
  return rates.flatMap((ratePercent, index) => {
    const grossMinor = shares[index];
    if (ratePercent === null || !grossMinor) return [];
    const taxMinor = Math.round((grossMinor * ratePercent) / (100 + ratePercent));
    return { ratePercent, grossMinor, taxMinor };
  });
}
