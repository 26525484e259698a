import {
  cleanText,
  MAX_AMOUNT_MINOR,
  moneyReader,
  type Region,
  type Tip,
} from '@home-delivery/core';
import { getLocales } from 'expo-localization';
import type { TipChoice } from '@/lib/cart/model';

/** Turkish puts the sign first. */
const PERCENTAGE = /^(?:(\d+) ?(?:%|per ?cent)|% ?(\d+))$/i;

/** Null when a custom tip can't be read. One that is still empty is no tip. */
export function readTip(choice: TipChoice, region: Region): Tip | null {
  if ('percent' in choice) return choice;
  const typed = cleanText(choice.typed).normalize('NFKC');
  if (typed === '') return { amountMinor: 0 };

  const [, before, after] = PERCENTAGE.exec(typed) ?? [];
  const percent = before ?? after;
  if (percent) return { percent: Math.min(Number(percent), 100) };

  const usualMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';
  const amount = moneyReader(region, `en-${region.country}`)(typed, usualMark);
  return typeof amount === 'number' ? { amountMinor: Math.min(amount, MAX_AMOUNT_MINOR) } : null;
}
