import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { Settings } from './settings';

/** What every service is given, in a server or in a command. */
export interface Dependencies {
  db: Database;
  settings: Settings;
  clock: () => Date;
  log: FastifyBaseLogger;
}
