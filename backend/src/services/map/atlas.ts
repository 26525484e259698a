import type { Basics } from '../../context';
import { type BuiltInCodes, readBuiltInCodes } from './built-in-codes';

/** What the map holds in memory. Imported codes and shapes are always read from the database. */
export interface Atlas {
  builtInCodes(): Promise<BuiltInCodes>;
  close(): Promise<void>;
}

/** Reads nothing until the first lookup, so it costs a start no time. */
export function openAtlas(_basics: Basics): Promise<Atlas> {
  let codes: Promise<BuiltInCodes> | undefined;
  return Promise.resolve({
    builtInCodes: () => (codes ??= readBuiltInCodes()),
    close: () => Promise.resolve(),
  });
}
