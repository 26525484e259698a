import { type BuiltInCodes, readBuiltInCodes } from './built-in-codes';

/** What the map holds in memory. Imported codes and shapes are always read from the database. */
export interface Atlas {
  builtInCodes(): Promise<BuiltInCodes>;
}

/** Reads nothing until the first lookup, so it costs a start no time. */
export function createAtlas(): Atlas {
  let codes: Promise<BuiltInCodes> | undefined;
  return { builtInCodes: () => (codes ??= readBuiltInCodes()) };
}
