import type { ColumnChoice } from '@home-delivery/backend/services/imports/columns';
import { calendarDay } from '@home-delivery/core';
import { InvalidArgumentError, Option } from 'commander';

function parsePort(text: string) {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a number from 0 to 65535.');
}

export function parseRadius(text: string) {
  const km = Number(text.replace(',', '.'));
  if (text.trim() && km >= 0 && km <= 200) return km;
  throw new InvalidArgumentError('Use a number from 0 to 200.');
}

export function addColumnChoice(text: string, earlier: ColumnChoice[] = []) {
  const [, theirs, ours] = /^(.+)=([^=]+)$/s.exec(text) ?? [];
  if (theirs && ours) return [...earlier, { theirs, ours }];
  throw new InvalidArgumentError(
    'Write it as "Their heading=ourColumn" or "Their heading=ignore".',
  );
}

export const addValue = (text: string, earlier: string[] = []) => [...earlier, text];

export function parseDay(text: string) {
  if (calendarDay.safeParse(text).data === text) return text;
  throw new InvalidArgumentError('Use a day that exists, written as 2027-01-31.');
}

export function parseReason(text: string) {
  if (text.trim() && text.length <= 200) return text.trim();
  throw new InvalidArgumentError('Use 1 to 200 characters.');
}

export const portOption = () =>
  new Option('--port <number>', 'the port to listen on').argParser(parsePort).default(3000);

export const dataOption = (folder = 'data/server') =>
  new Option('--data <folder>', "the embedded database's folder").default(folder);
