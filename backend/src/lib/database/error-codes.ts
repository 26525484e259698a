/** The fields in which Prisma, its adapters, the drivers and Node put an error's code. */
interface Coded {
  code?: unknown;
  originalCode?: unknown;
  kind?: unknown;
  cause?: unknown;
  meta?: { driverAdapterError?: unknown };
}

/** The codes of an error and of each that it wraps. */
function codesOf(error: unknown): string[] {
  if (typeof error !== 'object' || error === null) return [];
  const { code, originalCode, kind, cause, meta } = error as Coded;
  const own = [code, originalCode, kind].filter((each) => typeof each === 'string');
  return [...own, ...codesOf(meta?.driverAdapterError ?? cause)];
}

/** Matches by prefix, which is how SQLite and PostgreSQL both name a class of codes. */
const hasCode =
  (...beginnings: string[]) =>
  (error: unknown) =>
    codesOf(error).some((code) => beginnings.some((beginning) => code.startsWith(beginning)));

export const isSqliteBusy = hasCode('SQLITE_BUSY');
export const isDeadlock = hasCode('TransactionWriteConflict');
export const isDuplicate = hasCode('P2002');

/** A write needed a row that has been deleted: its parent, or the very one that it was to change. */
export const isRowGone = hasCode('ForeignKeyConstraintViolation', 'P2025');

const hasOutageCode = hasCode(
  ...['SQLITE_BUSY', 'SQLITE_FULL', 'SQLITE_IOERR', 'SQLITE_CANTOPEN', 'SQLITE_READONLY'],
  // PostgreSQL's classes for connections, resources, shutdowns and disks; a held lock; a standby.
  ...['08', '53', '57', '58', '55P03', '25006', '25P03'],
  ...['ECONN', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN'],
  ...['DatabaseNotReachable', 'ConnectionClosed', 'SocketTimeout'],
  // Prisma gave up on a transaction that took too long.
  'P2028',
);

/** node-postgres gives these no code. */
const LOST_CONNECTIONS = new Set([
  'Connection terminated',
  'Connection terminated unexpectedly',
  'Connection terminated due to connection timeout',
  'Client has encountered a connection error and is not queryable',
  'timeout exceeded when trying to connect',
]);

/** The database is locked, full, restarting or out of reach: worth trying again later. */
export const isOutage = (error: unknown) =>
  hasOutageCode(error) || (error instanceof Error && LOST_CONNECTIONS.has(error.message));
