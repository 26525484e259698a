import type { Database, Reader, Transaction } from './database';

/*
 * Prisma spends far longer on each value than the database does. These helpers move many rows as
 * one JSON text instead. Table and column names come from our code, never from a request.
 */

type Dialect = Database['dialect'];

/** SQLite has no booleans, so its JSON has 0 and 1. */
export type SqlBoolean = boolean | 0 | 1;

const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

interface Selection {
  table: string;
  /** SQL expressions of text, whole numbers or booleans. */
  columns: string;
  /** Selects the rows whose `key` column holds one of `values`. */
  key: string;
  values: readonly string[];
}

/** Reads rows as tuples, in no particular order. */
export async function selectTuples<Tuple>(
  dialect: Dialect,
  reader: Reader,
  { table, columns, key, values }: Selection,
): Promise<Tuple[]> {
  if (values.length === 0) return [];
  const [{ json }] = await (dialect === 'sqlite'
    ? reader.$queryRawUnsafe<[{ json: string }]>(
        `SELECT json_group_array(json_array(${columns})) AS "json" FROM "${table}"
         WHERE "${key}" IN (SELECT value FROM json_each(?))`,
        JSON.stringify(values),
      )
    : reader.$queryRawUnsafe<[{ json: string }]>(
        `SELECT coalesce(json_agg(json_build_array(${columns})), '[]')::text AS "json"
         FROM "${table}"
         WHERE "${key}" = ANY(ARRAY(SELECT json_array_elements_text($1::json)))`,
        JSON.stringify(values),
      ));
  return JSON.parse(json) as Tuple[];
}

/** Inserts rows, or overwrites those with the same id. Every row has the columns of the first. */
export async function upsertRows(
  dialect: Dialect,
  tx: Transaction,
  table: string,
  rows: readonly { id: string }[],
) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const source =
    dialect === 'sqlite'
      ? `${columns.map((name) => `value ->> '${name}'`).join(', ')} FROM jsonb_each(?) WHERE true`
      : `${quoted(columns)} FROM json_populate_recordset(NULL::"${table}", $1::json)`;
  const changes = columns
    .filter((name) => name !== 'id')
    .map((name) => `"${name}" = excluded."${name}"`);
  await tx.$executeRawUnsafe(
    `INSERT INTO "${table}" (${quoted(columns)}) SELECT ${source}
     ON CONFLICT ("id") DO UPDATE SET ${changes.join(', ')}`,
    JSON.stringify(rows),
  );
}
