import { cleanCode, configSchema, createApi } from '@home-delivery/core';
import { chooseServer, serverOrigin } from '@/stores/server';
import { checkServer } from './connectivity';
import { withKnownValues } from './known-values';
import { signOut } from './sign-out';

/** Home and office networks, where a demo runs without https. */
const LOCAL_HOST =
  /^(localhost|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function toOrigin(typed: string) {
  const [, scheme, host = '', port = ''] =
    /^(?:(https?):\/\/)?([a-z\d.-]+)(:\d{1,5})?(?:[/?#]\S*)?$/.exec(
      cleanCode(typed).toLowerCase(),
    ) ?? [];
  if (!host) throw new Error('Enter an address such as https://delivery.example.org');
  const isLocal = LOCAL_HOST.test(host);
  if (scheme === 'http' && !isLocal)
    throw new Error('Use https, unless the server is on your own network');
  return `${scheme ?? (isLocal ? 'http' : 'https')}://${host}${port}`;
}

/** Resolves with the address tidied, if our kind of server answers there. Rejects with the reason. */
export async function testServerAddress(typed: string) {
  const origin = toOrigin(typed);
  // A client of its own, so that no token goes to an address that was only typed.
  const answer = await createApi({ origin: () => origin, readJson: withKnownValues })
    .getConfig()
    .catch(() => null);
  if (!configSchema.safeParse(answer).success) {
    throw new Error(
      `No Home Delivery server answers at ${origin}. Check the address and your connection.`,
    );
  }
  return origin;
}

/** A session, a cart and a cache belong to one server, so all of them are cleared. */
export function moveToServer(origin: string) {
  if (origin === serverOrigin()) return;
  signOut();
  chooseServer?.(origin);
  void checkServer();
}
