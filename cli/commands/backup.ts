import { OperatorError } from '@home-delivery/backend/lib/errors';
import { backUp, type Overwriting, restore } from '@home-delivery/backend/services/database/backup';
import { type DataOption, operatorSettings } from '../basics';

export type BackupOptions = DataOption & Overwriting;

function requireEmbeddedDatabase() {
  if (operatorSettings().DATABASE_URL) {
    throw new OperatorError(
      'DATABASE_URL is set. Back up and restore PostgreSQL with pg_dump and pg_restore.',
    );
  }
}

export async function backupCommand(file: string, options: BackupOptions) {
  requireEmbeddedDatabase();
  await backUp(options.data, file, options);
  console.log(`Backed up ${options.data} to ${file}.`);
}

export async function restoreCommand(file: string, options: BackupOptions) {
  requireEmbeddedDatabase();
  await restore(options.data, file, options);
  console.log(`Restored ${file} to ${options.data}.`);
}
