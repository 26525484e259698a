import { join } from 'node:path';
import Postgrator from 'postgrator';
import { OperatorError } from '../errors';
import { paths } from '../paths';
import type { Database } from './database';

type Connection = Pick<Postgrator.Options, 'execQuery' | 'execSqlScript'>;

/** Brings the database up to date. The caller holds a lock, so servers may start together. */
export async function migrate(dialect: Database['dialect'], connection: Connection) {
  const postgrator = new Postgrator({
    driver: dialect === 'postgres' ? 'pg' : 'sqlite3',
    migrationPattern: join(paths.migrations, dialect, '*.sql').replaceAll('\\', '/'),
    newline: 'LF',
    ...connection,
  });
  if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
    throw new OperatorError('A newer version of home-delivery wrote this database. Upgrade first.');
  }
  await postgrator.migrate();
}
