export const sum = (amounts: readonly number[]) => amounts.reduce((total, n) => total + n, 0);

/** Halves round up. Amounts are never negative, so `Math.round` does just that. */
export const percentOf = (amountMinor: number, percent: number) =>
  Math.round((amountMinor * percent) / 100);

/** Splits an amount by largest remainder, ties to the earlier weight, so the parts add up exactly. */
export function splitInProportion(amountMinor: number, weights: readonly number[]): number[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map((_, index) => (index === 0 ? amountMinor : 0));

  // Amount times weight can pass 2^53.
  const shares = weights.map((weight) => {
    const scaled = BigInt(amountMinor) * BigInt(weight);
    return { part: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const leftOver = amountMinor - sum(shares.map((share) => share.part));
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, leftOver)) share.part += 1;
  return shares.map((share) => share.part);
}

export interface Currency {
  currency: string;
  /** From ISO 4217. Intl's own digits differ for HUF, IDR, IQD and others. */
  currencyDigits: number;
}

export function moneyFormatter({ currency, currencyDigits }: Currency, locale?: string) {
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyDigits,
    maximumFractionDigits: currencyDigits,
  });
  return (amountMinor: number) => formatter.format(amountMinor / 10 ** currencyDigits);
}
