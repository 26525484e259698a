import { inspect } from 'node:util';

// Prisma wraps a driver's error at varying depths, so look through the whole of it.
const mentions = (pattern: RegExp) => (error: unknown) =>
  error instanceof Error &&
  error.name !== 'Refusal' &&
  pattern.test(inspect(error, { depth: 5, maxStringLength: 2000 }));

export const isLockedOut = mentions(/SQLITE_BUSY|database is locked/);

export const isDeadlock = mentions(/deadlock detected|TransactionWriteConflict/);

/** The database is locked, full, restarting or out of reach: worth trying again later. */
export const isOutage = mentions(
  /SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)|database is locked|ECONNREFUSED|ECONNRESET|DatabaseNotReachable|ConnectionClosed|SocketTimeout|Connection terminated|connection error|timeout exceeded|Query read timeout|originalCode: '(08|53|55P03|57)/,
);

const hasCode = (code: string) => (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === code;

export const isDuplicate = hasCode('P2002');
export const isMissingParent = hasCode('P2003');
