import type { Selector, Transaction } from './database';

/*
 * Prisma spends far longer on each value than the database does. These helpers move many rows as
 * one JSON text instead. Table and column names come from our code, never from a request.
 */

type Dialect = Selector['dialect'];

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

/** `OFFSET 0` makes PostgreSQL look each value up. Left to choose, it scans a growing table. */
const rowsOf = (dialect: Dialect, { table, key }: Omit<Selection, 'values' | 'columns'>) =>
  dialect === 'sqlite'
    ? `FROM "${table}" WHERE "${key}" IN (SELECT value FROM json_each(?))`
    : `FROM (SELECT "found".* FROM (SELECT DISTINCT json_array_elements_text($1::json)) AS "wanted" ("value"),
         LATERAL (SELECT * FROM "${table}" WHERE "${key}" = "wanted"."value" OFFSET 0) AS "found"
       ) AS "${table}"`;

/** Reads whole rows as the driver gives them: a large number may be text, and a boolean 0 or 1. */
export const selectRows = <Row>(db: Selector, selection: Omit<Selection, 'columns'>) =>
  db.select<Row>(`SELECT * ${rowsOf(db.dialect, selection)}`, JSON.stringify(selection.values));

/** Reads rows as tuples, in no particular order. Without `tx`, they are the committed ones. */
export async function selectTuples<Tuple>(db: Selector, selection: Selection, tx?: Transaction) {
  const { columns, values } = selection;
  if (values.length === 0) return [];
  const list =
    db.dialect === 'sqlite'
      ? `json_group_array(json_array(${columns}))`
      : `json_agg(json_build_array(${columns}))::text`;
  const sql = `SELECT ${list} AS "json" ${rowsOf(db.dialect, selection)}`;
  const [row] = await (tx
    ? tx.$queryRawUnsafe<{ json: string | null }[]>(sql, JSON.stringify(values))
    : db.select<{ json: string | null }>(sql, JSON.stringify(values)));
  return JSON.parse(row?.json ?? '[]') as Tuple[];
}

interface Grouping extends Omit<Selection, 'columns'> {
  /** SQL expressions, each of which becomes a list. */
  columns: readonly string[];
}

/** Reads each key's rows as lists in one order: of their ids, and then of each column. */
export async function selectColumns<Lists>(db: Selector, grouping: Grouping) {
  const { columns, key, values } = grouping;
  if (values.length === 0) return new Map<string, Lists>();
  const lists = columns.map((column) =>
    db.dialect === 'sqlite' ? `json_group_array(${column})` : `json_agg(${column})::text`,
  );
  // No id has a comma. `JSON.parse` would enter each one in V8's table of short strings.
  const groups = await db.select<{ key: string; ids: string; json: string }>(
    `SELECT "${key}" AS "key", string_agg("id", ',') AS "ids",
       '[' || ${lists.join(` || ',' || `)} || ']' AS "json"
     ${rowsOf(db.dialect, grouping)} GROUP BY "${key}"`,
    JSON.stringify(values),
  );
  return new Map(
    groups.map(({ key, ids, json }) => [
      key,
      [ids.split(','), ...(JSON.parse(json) as unknown[])] as Lists,
    ]),
  );
}

/** Every row has the columns of the first. */
export async function insertRows(
  dialect: Dialect,
  tx: Transaction,
  table: string,
  rows: readonly object[],
  onConflict = '',
) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const source =
    dialect === 'sqlite'
      ? `${columns.map((name) => `value ->> '${name}'`).join(', ')} FROM jsonb_each(?) WHERE true`
      : `${quoted(columns)} FROM json_populate_recordset(NULL::"${table}", $1::json)`;
  // A key that is left out reads as null, and takes no time.
  const filled = columns.filter((name) => rows.some((row) => Reflect.get(row, name) !== null));
  await tx.$executeRawUnsafe(
    `INSERT INTO "${table}" (${quoted(columns)}) SELECT ${source} ${onConflict}`,
    JSON.stringify(rows, filled),
  );
}

/** Inserts rows, or overwrites those with the same key. For new rows, `insertRows` is quicker. */
export function upsertRows(
  dialect: Dialect,
  tx: Transaction,
  table: string,
  rows: readonly object[],
  key: readonly string[] = ['id'],
) {
  const changes = Object.keys(rows[0] ?? {})
    .filter((name) => !key.includes(name))
    .map((name) => `"${name}" = excluded."${name}"`);
  const onConflict = `ON CONFLICT (${quoted(key)}) DO UPDATE SET ${changes.join(', ')}`;
  return insertRows(dialect, tx, table, rows, onConflict);
}
