import { inspect } from 'node:util';

// Prisma wraps a driver's error at varying depths, so look through the whole of it.
const mentions = (pattern: RegExp) => (error: unknown) =>
  error instanceof Error &&
  error.name !== 'Refusal' &&
  pattern.test(inspect(error, { depth: 5, maxStringLength: 2000 }));

export const isLockedOut = mentions(/SQLITE_BUSY|database is locked/);

export const isDeadlock = mentions(/deadlock detected|TransactionWriteConflict/);

const OUTAGE_SIGNS = [
  /SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)|database is locked/,
  /\bE(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)\b/,
  /DatabaseNotReachable|ConnectionClosed|SocketTimeout|TooManyConnections/,
  /Connection terminated|connection error|timeout exceeded/,
  // Prisma gave up on a transaction that took too long.
  /code: 'P2028'/,
  // PostgreSQL's classes for connections, resources, shutdowns and disks; a held lock; a standby.
  /(originalCode|code): '(08|53|57|58|55P03|25006|25P03)/,
];

/** The database is locked, full, restarting or out of reach: worth trying again later. */
export const isOutage = mentions(new RegExp(OUTAGE_SIGNS.map(({ source }) => source).join('|')));

const hasCode = (code: string) => (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === code;

export const isDuplicate = hasCode('P2002');
export const isMissingParent = hasCode('P2003');
