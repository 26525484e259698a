import { existsSync } from 'node:fs';
import { type Dependencies, openDependencies } from '@home-delivery/backend/lib/dependencies';
import { OperatorError } from '@home-delivery/backend/lib/errors';
import { readSettings, type SettingName } from '@home-delivery/backend/lib/settings';
import { hasOwnHolidays } from '@home-delivery/backend/services/hours/holidays';

export interface DataOption {
  data: string;
}

type Work = (deps: Dependencies) => Promise<void>;

/** Settings from the environment, and then from `.env` in the current folder. */
export function operatorSettings(required: SettingName[] = []) {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env, required);
  const { country, state } = settings.region;
  if (state && !hasOwnHolidays(settings.region, new Date())) {
    throw new OperatorError(
      `REGION_STATE: no holidays are known for "${state}" in ${country}. Give its ISO 3166-2 code, such as US-CA or GB-SCT, or leave it unset.`,
    );
  }
  return settings;
}

/** Runs a command that needs the database for a while. */
export async function withDependencies(options: DataOption, work: Work) {
  const deps = await openDependencies(operatorSettings(), options.data);
  await work(deps).finally(() => deps.db.close());
}

/** The same, for a command whose answer from a new, empty database would mislead. */
export async function withExistingData(options: DataOption, work: Work) {
  // Loaded here, so that a server on PostgreSQL never loads SQLite.
  const { sqliteFile } = await import('@home-delivery/backend/lib/database/sqlite');
  if (!operatorSettings().DATABASE_URL && !existsSync(sqliteFile(options.data))) {
    throw new OperatorError(
      `There is no database in ${options.data}, and DATABASE_URL is not set.`,
    );
  }
  return withDependencies(options, work);
}
