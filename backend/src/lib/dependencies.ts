import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import { openDatabase } from './database/open';
import { createLog } from './log';
import type { Settings } from './settings';

/** What every service is given, in a server or in a command. */
export interface Dependencies {
  db: Database;
  settings: Settings;
  clock: () => Date;
  log: FastifyBaseLogger;
}

export async function openDependencies(settings: Settings, dataDir: string): Promise<Dependencies> {
  const db = await openDatabase({ databaseUrl: settings.DATABASE_URL, dataDir });
  return { db, settings, clock: () => new Date(), log: createLog(settings) };
}
