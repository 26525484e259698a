import { Prisma } from '../../src/generated/sqlite/client';
import type { Database } from '../../src/lib/database/database';

/** Every row of every table in the schema, as plain data, so that a new table is never missed. */
export async function readAllTables({ read }: Database) {
  const tables = {};
  for (const name of Object.values(Prisma.ModelName)) {
    const rows = await read[name[0].toLowerCase() + name.slice(1)].findMany();
    const plain = (_, value) =>
      typeof value === 'bigint'
        ? String(value)
        : value instanceof Uint8Array
          ? Buffer.from(value).toString('base64')
          : value;
    tables[name] = JSON.parse(JSON.stringify(rows, plain));
  }
  return tables;
}
