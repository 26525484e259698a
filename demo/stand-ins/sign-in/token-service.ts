import { createHmac, randomUUID } from 'node:crypto';
import type { Provider } from '@home-delivery/core';
import fastify, { type FastifyReply } from 'fastify';
import { jwtVerify } from 'jose';
import { type Authority, type Grant, ISSUERS } from './authority';

interface FormPost {
  Body: URLSearchParams;
}
interface GraphCall {
  Params: { id: string };
  Querystring: { access_token: string; appsecret_proof: string };
}

const fullName = ({ person }: Grant) => `${person.firstName} ${person.lastName}`.trim();
const refuse = (reply: FastifyReply, error: unknown) => reply.status(400).send({ error });

/** The side of Google, Facebook and Apple that servers talk to. */
export function buildTokenService(authority: Authority) {
  const { clientId, secret, teamId, keyId, publicKey } = authority.registration;
  const app = fastify();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, form, done) => {
      done(null, new URLSearchParams(form.toString()));
    },
  );

  async function isOurClient(provider: Provider, form: URLSearchParams) {
    const given = form.get('client_secret') ?? '';
    if (form.get('client_id') !== clientId) return false;
    if (provider !== 'apple') return given === secret;
    const expected = {
      issuer: teamId,
      subject: clientId,
      audience: ISSUERS.apple,
      requiredClaims: ['exp', 'iat'],
    };
    const signed = await jwtVerify(given, publicKey, expected).catch(() => null);
    return signed?.protectedHeader.kid === keyId;
  }

  function serveTokens(
    provider: Provider,
    path: string,
    tokensFor: (grant: Grant) => Promise<object> | object,
  ) {
    app.post<FormPost>(path, async ({ body }, reply) => {
      if (!(await isOurClient(provider, body))) return refuse(reply, 'invalid_client');
      const grant = authority.redeemCode(provider, body);
      if (!grant) return refuse(reply, 'invalid_grant');
      const accessToken = randomUUID();
      authority.accessTokens.set(accessToken, grant);
      return { access_token: accessToken, token_type: 'bearer', ...(await tokensFor(grant)) };
    });
  }

  const idToken = (iss: string, grant: Grant, claims: object = {}) =>
    authority.signIdToken({ iss, sub: grant.person.id, nonce: grant.nonce, ...claims });

  app.get('/keys', () => authority.publicKeys());

  serveTokens('google', '/google/token', async (grant) => ({
    id_token: await idToken(ISSUERS.google, grant, { name: fullName(grant) }),
  }));

  serveTokens('apple', '/apple/token', async (grant) => {
    const refreshToken = randomUUID();
    authority.refreshTokens.set(refreshToken, grant);
    return { id_token: await idToken(ISSUERS.apple, grant), refresh_token: refreshToken };
  });
  app.post<FormPost>('/apple/revoke', async ({ body }, reply) => {
    if (!(await isOurClient('apple', body))) return refuse(reply, 'invalid_client');
    const grant = authority.refreshTokens.get(body.get('token') ?? '');
    if (grant) authority.approvals.delete(`apple:${grant.person.id}`);
    return reply.send();
  });

  serveTokens('facebook', '/facebook/oauth/access_token', () => ({}));
  const isProven = (query: GraphCall['Querystring']) =>
    query.appsecret_proof === createHmac('sha256', secret).update(query.access_token).digest('hex');
  const badToken = { message: 'Invalid access token or proof', type: 'OAuthException', code: 190 };

  app.get<GraphCall>('/facebook/me', ({ query }, reply) => {
    const grant = authority.accessTokens.get(query.access_token);
    if (!grant || !isProven(query)) return refuse(reply, badToken);
    return reply.send({ id: grant.person.id, name: fullName(grant) });
  });
  app.delete<GraphCall>('/facebook/:id/permissions', ({ params, query }, reply) => {
    if (query.access_token !== `${clientId}|${secret}`) return refuse(reply, badToken);
    return reply.send({ success: authority.approvals.delete(`facebook:${params.id}`) });
  });

  return app;
}
