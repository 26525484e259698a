import type { Database } from './database';

export interface DatabaseLocation {
  databaseUrl: string | undefined;
  dataDir: string;
}

/** Opens and migrates PostgreSQL if there is a URL, and else the embedded database. */
export async function openDatabase({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./sqlite')).openSqlite(dataDir);
}
