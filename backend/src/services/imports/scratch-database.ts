/** A private database in a temporary file, for what won't fit in memory. Closing it deletes it. */
export async function openScratchDatabase(schema: string) {
  // Loaded here, so that a server on PostgreSQL never loads SQLite.
  const { default: Sqlite } = await import('better-sqlite3');
  return new Sqlite('').exec(
    `PRAGMA journal_mode = OFF; PRAGMA cache_size = -8000; ${schema}; BEGIN`,
  );
}
