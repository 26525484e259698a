import Sqlite from 'better-sqlite3';
import { isSqliteBusy } from './error-codes';

function using<Result>(
  file: string,
  options: Sqlite.Options,
  work: (connection: Sqlite.Database) => Result,
) {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

export function writeSnapshot(database: string, copy: string) {
  using(database, { readonly: true }, (connection) =>
    connection.prepare('VACUUM INTO ?').run(copy),
  );
}

/** Which command's database a file is, or null if it is damaged or none of ours. */
export function inspectFile(file: string) {
  try {
    return using(file, { readonly: true }, (connection) => {
      if (connection.pragma('quick_check', { simple: true }) !== 'ok') return null;
      const query = connection.prepare<[], { value: string }>(
        `SELECT "value" FROM "Fact" WHERE "name" = 'owner'`,
      );
      return { owner: query.get()?.value ?? null };
    });
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return null;
    throw error;
  }
}

/** Whether another connection has the file open. */
export function isInUse(file: string) {
  try {
    using(file, { timeout: 0 }, (connection) =>
      connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE'),
    );
    return false;
  } catch (error) {
    return isSqliteBusy(error);
  }
}
