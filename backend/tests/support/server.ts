import { createApi } from '@home-delivery/core';
import type { FastifyPluginCallback } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { buildServer, type ServerParts } from '../../src/app';
import { sweep } from '../../src/jobs/sweep';
import type { Database } from '../../src/lib/database/database';
import { openDatabase } from '../../src/lib/database/open';
import { newId } from '../../src/lib/ids';
import { createLog } from '../../src/lib/log';
import { type RawSettings, readSettings } from '../../src/lib/settings';
import { startSession } from '../../src/services/accounts/sessions';
import { newDatabaseLocation } from './databases';

export const STORE_KEY = 'store-system-key-for-tests-0123456789';
export const DELIVERY_KEY = 'delivery-system-key-for-tests-0123456789';

export const testSettings = {
  STORE_SYSTEM_KEY: STORE_KEY,
  DELIVERY_SYSTEM_KEY: DELIVERY_KEY,
  RATE_LIMIT_PER_MINUTE: '1000000',
  MINIMUM_AGE: '18',
  LOG_LEVEL: 'error',
};

interface Options extends Partial<Omit<ServerParts, 'settings'>> {
  settings?: RawSettings;
  /** Registered on the server before it listens. */
  plugin?: FastifyPluginCallback;
  /** Share this database, and leave it in place. */
  place?: Awaited<ReturnType<typeof newDatabaseLocation>>;
}

type Profile = { name?: string; phone?: string; dateOfBirth?: string | null };

/** A signed-in customer with a complete profile. */
export async function addCustomer(db: Database, now = new Date(), profile: Profile = {}) {
  const id = newId();
  const token = await db.write(async (tx) => {
    const identity = { id, authProvider: 'google', providerUserId: newId() } as const;
    const details = { name: 'Maya Okafor', phone: '+12025550123', dateOfBirth: '1990-05-17' };
    await tx.user.create({ data: { ...identity, ...details, ...profile, createdAt: now } });
    return startSession(tx, id, 'Test phone', now);
  });
  return { id, token };
}

/** The real server on loopback, on a new database, with a clock that a test can set. */
export async function startTestServer({
  settings: given,
  place: shared,
  plugin,
  ...parts
}: Options = {}) {
  const place = shared ?? (await newDatabaseLocation());
  const settings = readSettings({ ...testSettings, ...given });
  const db = await openDatabase(place);

  let fixedTime: Date | undefined;
  const clock = () => fixedTime ?? new Date();
  const { app, context } = await buildServer({
    db,
    settings,
    clock,
    log: createLog(settings),
    providers: {},
    originOf: () => origin,
    sweeps: false,
    ...parts,
  });
  if (plugin) await app.register(plugin);
  const origin: string = await app.listen({ host: '127.0.0.1', port: 0 });
  const apiWith = (token?: string) => createApi({ origin: () => origin, token: () => token });

  return {
    app,
    context,
    origin,
    place,
    apiWith,
    stranger: apiWith(),
    storeSystem: apiWith(STORE_KEY),
    deliverySystem: apiWith(DELIVERY_KEY),
    /** Stops the clock at a moment. Without one, it runs again. */
    setTime(time?: string | Date) {
      fixedTime = time === undefined ? undefined : new Date(time);
    },
    passMinutes(minutes: number) {
      fixedTime = new Date(clock().getTime() + minutes * 60_000);
    },
    sweep: () => sweep(context),
    async customer(profile?: Profile) {
      const customer = await addCustomer(db, clock(), profile);
      return { ...customer, api: apiWith(customer.token) };
    },
    async stop() {
      await app.close();
      await db.close();
      if (!shared) await place.remove();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a whole test file. */
export function serverForFile(options: Options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}

/** The problem details of a call that must be refused. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    (reply) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(reply)}`)),
    (error) => error.problem ?? Promise.reject(error),
  );
