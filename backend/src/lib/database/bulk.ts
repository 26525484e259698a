import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Selector, Transaction } from './database';

/*
 * Prisma spends far longer on each value than the database does. These helpers move many rows as
 * a few long texts instead. Table and column names come from our code, never from a request.
 */

type Dialect = Selector['dialect'];

/** SQLite has no booleans, so its JSON has 0 and 1. */
export type SqlBoolean = boolean | 0 | 1;

const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

interface Selection {
  table: string;
  /** SQL expressions of text, whole numbers or booleans. */
  columns: string;
  /** Selects the rows whose `key` column holds one of these ids, which have no commas. */
  key: string;
  values: readonly string[];
}

/** Each of PostgreSQL's forms keeps to the index while an import has outdated its statistics. */
function rowsOf(dialect: Dialect, { table, key }: Omit<Selection, 'values' | 'columns'>) {
  if (dialect === 'sqlite')
    return `FROM "${table}" WHERE "${key}" IN (SELECT value FROM json_each(?))`;
  if (key !== 'id') return `FROM "${table}" WHERE "${key}" = ANY(string_to_array($1, ','))`;
  // `OFFSET 0` makes it look each id up. Given thousands at once, it would scan the table.
  return `FROM (SELECT "found".* FROM (SELECT DISTINCT unnest(string_to_array($1, ','))) AS "wanted" ("id"),
    LATERAL (SELECT * FROM "${table}" WHERE "id" = "wanted"."id" OFFSET 0) AS "found") AS "${table}"`;
}

const listOf = (dialect: Dialect, ids: readonly string[]) =>
  dialect === 'sqlite' ? JSON.stringify(ids) : ids.join();

/** Reads whole rows as the driver gives them: a large number may be text, and a boolean 0 or 1. */
export const selectRows = <Row>(db: Selector, selection: Omit<Selection, 'columns'>) =>
  db.select<Row>(`SELECT * ${rowsOf(db.dialect, selection)}`, listOf(db.dialect, selection.values));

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
    ? tx.$queryRawUnsafe<{ json: string | null }[]>(sql, listOf(db.dialect, values))
    : db.select<{ json: string | null }>(sql, listOf(db.dialect, values)));
  return JSON.parse(row?.json ?? '[]') as Tuple[];
}

interface Range extends Pick<Selection, 'table' | 'columns'> {
  /** Two whole-number columns that have an index together and no two rows alike. */
  order: [string, string];
  after: [number, number];
  limit: number;
}

/** Reads as tuples the first rows that come after a place in an order. */
export async function selectFirstTuples<Tuple>(db: Selector, range: Range) {
  const { table, columns, after, limit } = range;
  const order = quoted(range.order);
  const list =
    db.dialect === 'sqlite'
      ? `json_group_array(json_array(${columns}))`
      : `json_agg(json_build_array(${columns}) ORDER BY ${order})::text`;
  const [row] = await db.select<{ json: string | null }>(
    `SELECT ${list} AS "json" FROM (SELECT * FROM "${table}"
       WHERE (${order}) > (CAST(? AS BIGINT), CAST(? AS BIGINT))
       ORDER BY ${order} LIMIT ${limit}) AS "${table}"`,
    ...after,
  );
  return JSON.parse(row?.json ?? '[]') as Tuple[];
}

/** Each row is an array, which SQLite reads quicker than it finds names in an object. */
const fromJson = (columns: string[], rows: readonly object[]) => ({
  select: `${columns.map((_, at) => `value ->> ${at}`).join(', ')} FROM jsonb_each(?) WHERE true`,
  values: [
    JSON.stringify(rows.map((row) => columns.map((name): unknown => Reflect.get(row, name)))),
  ],
});

/** As JSON, but in braces, and with each escaped character written out after its backslash. */
const arrayText = (values: unknown[]) =>
  `{${JSON.stringify(values).slice(1, -1)}}`.replace(
    /\\(u....|.)/g,
    (escape) => `\\${JSON.parse(`"${escape}"`) as string}`,
  );

/** An array for each column is a third as long as JSON. `COALESCE` gives it the column's type. */
function fromArrays(table: string, columns: string[], rows: readonly object[]) {
  const arrays = columns.map(
    (name, at) => `COALESCE($${at + 1}, ARRAY[(NULL::"${table}")."${name}"])`,
  );
  return {
    select: `* FROM unnest(${arrays.join(', ')})`,
    values: columns.map((name) => arrayText(rows.map((row): unknown => Reflect.get(row, name)))),
  };
}

/** Few enough that one statement never keeps a request waiting. */
export const ROWS_A_STATEMENT = 1000;

/** Splits a long list for several statements, and lets other requests run between them. */
export async function* inSlices<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length; start += ROWS_A_STATEMENT) {
    if (start > 0) await yieldToRequests();
    yield items.slice(start, start + ROWS_A_STATEMENT);
  }
}

/** Every row has the columns of the first, and holds only text, numbers, booleans and null. */
export async function insertRows(
  dialect: Dialect,
  tx: Transaction,
  table: string,
  rows: readonly object[],
  onConflict = '',
) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  for await (const slice of inSlices(rows)) {
    const { select, values } =
      dialect === 'sqlite' ? fromJson(columns, slice) : fromArrays(table, columns, slice);
    await tx.$executeRawUnsafe(
      `INSERT INTO "${table}" (${quoted(columns)}) SELECT ${select} ${onConflict}`,
      ...values,
    );
  }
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
