import { openDatabase } from '@home-delivery/backend/lib/database/open';
import { newDatabaseLocation } from '@home-delivery/backend/tests/support/databases';
import { testSettings } from '@home-delivery/backend/tests/support/server';
import { startTestGateway } from '@home-delivery/demo/tests/support/gateway';
import { onTestFinished } from 'vitest';
import { PRODUCTION, startCommand } from '../../support/command';

/** A new database and a gateway for the length of a test, and real server processes on them. */
export async function newDeployment(postgresServerUrl?: string) {
  const place = await newDatabaseLocation(postgresServerUrl);
  const gateway = await startTestGateway();
  onTestFinished(() => gateway.close().then(place.remove));
  const env = { ...PRODUCTION, ...testSettings, ...gateway.settings, LOG_LEVEL: 'info' };

  return {
    place,
    gateway,
    start: (given = {}, command = ['serve']) =>
      startCommand([...command, '--data', place.dataDir], {
        cwd: place.dataDir,
        env: { ...env, DATABASE_URL: place.databaseUrl, ...given },
      }),
    /** The test's own connection, for adding customers and reading the books. */
    async connect() {
      const db = await openDatabase(place);
      onTestFinished(() => db.close());
      return db;
    },
  };
}
