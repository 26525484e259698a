import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { openSqlite, sqliteFile } from '../../lib/database/sqlite';
import { inspectFile, isInUse, writeSnapshot } from '../../lib/database/sqlite-files';
import { OperatorError } from '../../lib/errors';
import { markRestored } from './restored';

export interface Overwriting {
  force?: boolean;
}

/** Prepares a file beside its destination and then renames it, so nobody sees half of one. */
async function replaceWith<Result>(
  destination: string,
  prepare: (folder: string) => Promise<Result> | Result,
) {
  const folder = await mkdtemp(join(dirname(destination), '.home-delivery-'));
  try {
    const result = await prepare(folder);
    const file = await open(sqliteFile(folder), 'r+');
    await Promise.all([file.chmod(0o600), file.sync()]).finally(() => file.close());
    await rename(sqliteFile(folder), destination);
    return result;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A consistent copy of the embedded database, also while a server writes to it. */
export async function backUp(dataDir: string, file: string, { force }: Overwriting = {}) {
  const database = sqliteFile(dataDir);
  if (!existsSync(database)) throw new OperatorError(`There is no database in ${dataDir}.`);
  if (resolve(file).startsWith(resolve(database)))
    throw new OperatorError(`${file} is the database itself.`);
  if (existsSync(file) && !force)
    throw new OperatorError(`${file} exists. Add --force to replace it.`);
  await mkdir(dirname(file), { recursive: true });
  await replaceWith(file, (folder) => writeSnapshot(database, sqliteFile(folder)));
}

function checkReplaceable(database: string, backupOwner: string | null, { force }: Overwriting) {
  if (!force)
    throw new OperatorError(`${dirname(database)} already holds data. Add --force to replace it.`);
  if (isInUse(database)) throw new OperatorError('A server is using this data. Stop it first.');
  if (backupOwner === 'demo' && inspectFile(database)?.owner === 'serve') {
    throw new OperatorError("That backup is the demo's, and can't replace production data.");
  }
}

/** Returns how many orders and charges are held. */
export async function restore(dataDir: string, file: string, options: Overwriting = {}) {
  if (!existsSync(file)) throw new OperatorError(`${file}: there is no such file.`);
  const database = sqliteFile(dataDir);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });

  return replaceWith(database, async (folder) => {
    await copyFile(file, sqliteFile(folder));
    await chmod(sqliteFile(folder), 0o600);
    const backup = inspectFile(sqliteFile(folder));
    if (!backup) throw new OperatorError(`${file} is not a whole home-delivery backup.`);
    if (existsSync(database)) checkReplaceable(database, backup.owner, options);

    // Opening it migrates an older backup and refuses a newer one.
    const db = await openSqlite(folder);
    const held = await markRestored(db).finally(() => db.close());
    // A journal that a crash left behind would be replayed into the restored file.
    for (const suffix of ['-wal', '-shm']) await rm(database + suffix, { force: true });
    return held;
  });
}
