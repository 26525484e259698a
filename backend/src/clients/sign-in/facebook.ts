import { createHmac } from 'node:crypto';
import ky from 'ky';
import { z } from 'zod';
import { codeFlow, PROVIDER_TIMEOUT_MS } from './oauth';
import type { SignInProvider } from './provider';

const GRAPH_VERSION = 'v26.0';

const ENDPOINTS = {
  authorize: `https://www.facebook.com/${GRAPH_VERSION}/dialog/oauth`,
  graph: `https://graph.facebook.com/${GRAPH_VERSION}`,
};

const profileSchema = z.object({ id: z.string().min(1), name: z.string().default('') });

export function facebook(
  { appId, secret }: { appId: string; secret: string },
  { authorize, graph: graphUrl } = ENDPOINTS,
): SignInProvider {
  const token = `${graphUrl}/oauth/access_token`;
  const flow = codeFlow('https://www.facebook.com', appId, { authorize, token });

  const graphAs = (accessToken: string) =>
    ky.create({
      prefixUrl: graphUrl,
      timeout: PROVIDER_TIMEOUT_MS,
      retry: 0,
      searchParams: {
        access_token: accessToken,
        appsecret_proof: createHmac('sha256', secret).update(accessToken).digest('hex'),
      },
    });

  return {
    authorizationUrl: (handshake) => flow.authorizationUrl(handshake, { scope: 'public_profile' }),

    wasCancelled: (answer) => answer.get('error_reason') === 'user_denied',

    async identify(handshake, answer) {
      const tokens = await flow.exchange(handshake, answer, secret);
      const me = graphAs(tokens.access_token).get('me', { searchParams: { fields: 'id,name' } });
      const { id, name } = profileSchema.parse(await me.json());
      return { providerUserId: id, name };
    },

    async revoke({ providerUserId }) {
      await graphAs(`${appId}|${secret}`).delete(
        `${encodeURIComponent(providerUserId)}/permissions`,
      );
    },
  };
}
