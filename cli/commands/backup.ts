import { OperatorError } from '@home-delivery/backend/lib/errors';
import { backUp, type Overwriting, restore } from '@home-delivery/backend/services/restores/backup';
import { markRestored } from '@home-delivery/backend/services/restores/restored';
import { type DataOption, operatorSettings, withExistingData } from '../dependencies';

export type BackupOptions = DataOption & Overwriting;

function requireEmbeddedDatabase() {
  if (operatorSettings().DATABASE_URL) {
    throw new OperatorError(
      'DATABASE_URL is set. Back up and restore PostgreSQL with pg_dump and pg_restore, and then run `restored`.',
    );
  }
}

export async function backupCommand(file: string, options: BackupOptions) {
  requireEmbeddedDatabase();
  await backUp(options.data, file, options);
  console.log(`Backed up ${options.data} to ${file}.`);
}

function sayWhatIsLeft(held: number) {
  console.log("Every session has ended, and the partners' feed cursors are reset.");
  if (held > 0)
    console.log(`Orders and charges on hold: ${held}. See them with \`orders settle\`.`);
  console.log(
    "Stores' own keys are on hold until `keys resume`, since some may have been revoked.",
  );
  console.log('Accounts deleted since the backup are back. Remove them with `accounts delete`.');
}

export async function restoreCommand(file: string, options: BackupOptions) {
  requireEmbeddedDatabase();
  const held = await restore(options.data, file, options);
  console.log(`Restored ${file} to ${options.data}.`);
  sayWhatIsLeft(held);
}

export const restoredCommand = (options: DataOption) =>
  withExistingData(options, async ({ db }) => sayWhatIsLeft(await markRestored(db)));
