import { existsSync } from 'node:fs';
import type { Basics } from '@home-delivery/backend/context';
import { openDatabase } from '@home-delivery/backend/lib/database/open';
import { createLog } from '@home-delivery/backend/lib/log';
import { readSettings, type SettingName, type Settings } from '@home-delivery/backend/lib/settings';

export interface DataOption {
  data: string;
}

/** Settings from the environment, and then from `.env` in the current folder. */
export function operatorSettings(required: SettingName[] = []) {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env, required);
}

export async function openBasics(settings: Settings, { data }: DataOption): Promise<Basics> {
  const db = await openDatabase({ databaseUrl: settings.DATABASE_URL, dataDir: data });
  return { db, settings, clock: () => new Date(), log: createLog(settings) };
}

/** Runs a command that needs the database for a while. */
export async function withBasics(options: DataOption, work: (basics: Basics) => Promise<void>) {
  const basics = await openBasics(operatorSettings(), options);
  await work(basics).finally(() => basics.db.close());
}
