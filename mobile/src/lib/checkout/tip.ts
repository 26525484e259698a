import { MAX_AMOUNT_MINOR, type Tip } from '@home-delivery/core';
import type { TipChoice } from '../cart/model';

/** Digits with their separators, and a currency's sign or code on either side. */
const TYPED_AMOUNT = /^(?:[A-Za-z]+\.|[^\d.,\-−]*)([\d.,]+)[^\d\-−]*$/;
const GROUPED = /^[1-9]\d{0,2}([.,]\d{3})+$/;

/** An amount as people type it: `2`, `2.5`, `2,50 €`, `$1,000.00`. Null when it is not one. */
export function readAmount(typed: string, currencyDigits: number): number | null {
  const figure = TYPED_AMOUNT.exec(typed.replace(/\s/g, ''))?.[1];
  if (figure === undefined || !/\d/.test(figure)) return null;

  const decimals = new RegExp(`^(.*)[.,](\\d{0,${currencyDigits}})$`).exec(figure);
  const [, whole = figure, fraction = ''] = decimals ?? [];
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return null;
  return Number(whole.replace(/[.,]/g, '') + fraction.padEnd(currencyDigits, '0'));
}

/** Null when a custom tip can't be read. One that is still empty is no tip. */
export function readTip(choice: TipChoice, currencyDigits: number): Tip | null {
  if ('percent' in choice) return choice;
  if (choice.typed.trim() === '') return { amountMinor: 0 };
  const amountMinor = readAmount(choice.typed, currencyDigits);
  return amountMinor === null ? null : { amountMinor: Math.min(amountMinor, MAX_AMOUNT_MINOR) };
}
