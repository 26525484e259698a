import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buildServer } from '@home-delivery/backend/app';
import { openDependencies } from '@home-delivery/backend/lib/dependencies';
import { serveArtwork } from '@home-delivery/backend/routes/web';
import type { RawSettings } from '@home-delivery/backend/lib/settings';
import { claimDatabase } from '@home-delivery/backend/services/database/owner';
import { demoOrigins } from './origins';
import { standInPartners } from './partners';
import { readDemoSettings } from './settings';
import { isReturningCustomer, startStandInSignIn } from './sign-in';
import { buildGateway } from './stand-ins/gateway/gateway';
import { DEMO_ART_PREFIX } from './town/artwork';
import { findExamplePlace } from './town/example-place';
import { seedOnDemand } from './town/town';

const NOTICE = {
  text: 'This is a demo. Nothing is charged or delivered.',
  linkLabel: "See the store's side",
  url: '/demo',
};

export interface DemoOptions {
  /** 0 takes any free port. */
  port: number;
  dataDir: string;
  /** No demo town. */
  empty?: boolean;
  /** The stand-in store and agent do nothing by themselves. */
  manual?: boolean;
  /** Other devices on the network can connect too. */
  lan?: boolean;
  env?: RawSettings;
  /** Multiplies every wait of the stand-in store and agent. */
  pace?: number;
}

/** Registers something that was started, so that it is stopped again. */
type Keep = <Part extends { close(): PromiseLike<unknown> }>(part: Part) => Part;

async function assemble(options: DemoOptions, keep: Keep) {
  const { port, dataDir, lan = false, empty = false, manual = false, env = {}, pace = 1 } = options;

  // The gateway's page is shown at whichever address that customer's device uses.
  const hostOfCustomer = new Map<string, string>();
  const gateway = keep(
    await buildGateway({
      ledgerFile: join(dataDir, 'gateway-ledger.jsonl'),
      pageOrigin: ({ customer }): string => origins.originFor(hostOfCustomer.get(customer)),
    }).listen(),
  );
  const { settings, keys } = readDemoSettings(env, gateway.settings);
  const origins = demoOrigins({
    lan,
    publicUrl: settings.PUBLIC_URL,
    port: () => (app.server.address() as AddressInfo).port,
  });

  const deps = await openDependencies(settings, dataDir);
  await claimDatabase(keep(deps.db), 'demo');
  // The gateway keeps its ledger here even when the database is elsewhere.
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const signIn = keep(await startStandInSignIn());

  const example = await findExamplePlace(deps);
  const isInRegion = example.country === settings.region.country;
  const { app, context } = await buildServer({
    ...deps,
    providers: signIn.providers,
    originOf: ({ host }): string => origins.originFor(host),
    hints: { notice: NOTICE, examplePostalCode: isInRegion ? example.postalCode : null },
  });
  keep(app);
  app.addHook('preHandler', ({ caller, host }, _reply, next) => {
    if (caller && 'userId' in caller) hostOfCustomer.set(caller.userId, host);
    next();
  });
  seedOnDemand({ app, context }, { empty, example, isReturningCustomer });

  const partners = standInPartners(deps, { origins, keys, manual });
  await app.register(partners.pages);
  await app.register(signIn.pages);
  await app.register(gateway.page);
  await serveArtwork(app, DEMO_ART_PREFIX);

  await app.listen({ host: lan ? '0.0.0.0' : '127.0.0.1', port });
  partners.start(pace).forEach(keep);
  return { url: origins.url(), lanUrls: origins.lanUrls(), keys };
}

/** The real server, with stand-ins for everything outside it and a made-up town to order from. */
export async function startDemo(options: DemoOptions) {
  const started: Parameters<Keep>[0][] = [];
  async function close() {
    for (const part of started.splice(0).reverse()) await part.close();
  }
  try {
    const demo = await assemble(options, (part) => {
      started.push(part);
      return part;
    });
    return { ...demo, close };
  } catch (error) {
    await close();
    throw error;
  }
}
