import { buildServer } from '@home-delivery/backend/app';
import { configuredProviders } from '@home-delivery/backend/clients/sign-in/configured';
import { openDependencies } from '@home-delivery/backend/lib/dependencies';
import { isLoopback } from '@home-delivery/backend/lib/settings';
import { logFirstReview } from '@home-delivery/backend/services/catalog/review';
import { claimDatabase } from '@home-delivery/backend/services/database/owner';
import { hasMap } from '@home-delivery/backend/services/places/map-features';
import { type DataOption, operatorSettings } from '../dependencies';
import { closeOnStop } from '../stop-signals';

export interface ServeOptions extends DataOption {
  port: number;
  host?: string;
}

export async function serve(options: ServeOptions) {
  const settings = operatorSettings(['PUBLIC_URL', 'STORE_SYSTEM_KEY', 'DELIVERY_SYSTEM_KEY']);
  const publicUrl = settings.PUBLIC_URL ?? '';
  const deps = await openDependencies(settings, options.data);
  const { db, log } = deps;
  await claimDatabase(db, 'serve');

  const providers = configuredProviders(settings);
  const { app } = await buildServer({ ...deps, providers, originOf: () => publicUrl });
  if (Object.keys(providers).length === 0) {
    log.warn(
      'No sign-in provider is set, so nobody can sign in. Set up Google, Facebook or Apple.',
    );
  }

  if (!(await hasMap(deps))) {
    // Mapbox serves the phone app only.
    const who = settings.MAPBOX_TOKEN ? 'Customers in a browser' : 'Customers';
    log.warn(`${who} will have no map to place their pin on. Run \`import map\`.`);
  }

  await logFirstReview(deps);

  const host = options.host ?? (isLoopback(publicUrl) ? '127.0.0.1' : '0.0.0.0');
  closeOnStop(() => app.close().then(() => db.close()));
  await app.listen({ port: options.port, host, listenTextResolver: (url) => `Ready at ${url}` });
}
