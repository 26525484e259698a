import { generateKeyPairSync, hash, type KeyObject, randomUUID } from 'node:crypto';
import { MINUTE, type Provider } from '@home-delivery/core';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

export interface Person {
  id: string;
  firstName: string;
  lastName: string;
}

export interface Grant {
  provider: Provider;
  person: Person;
  redirectUri: string;
  nonce?: string | undefined;
  challenge?: string | undefined;
}

/** What an operator gets from registering the app with the providers. */
interface Registration {
  clientId: string;
  secret: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  publicKey: KeyObject;
}

export const ISSUERS = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
};

const shortLived = () => new LRUCache<string, Grant>({ max: 50_000, ttl: 5 * MINUTE });

const newSigningKey = async () => ({ kid: randomUUID(), ...(await generateKeyPair('RS256')) });

/** The state that the providers' sign-in page and their token service share. */
export class Authority {
  readonly registration: Registration = {
    clientId: 'home-delivery-demo',
    secret: randomUUID(),
    teamId: 'DEMOTEAM01',
    keyId: 'DEMOKEY001',
    ...generateKeyPairSync('ec', { namedCurve: 'P-256' }),
  };
  readonly accessTokens = shortLived();
  readonly refreshTokens = new Map<string, Grant>();
  /** `provider:id` of everyone who has approved the app and not revoked it. */
  readonly approvals = new Set<string>();
  /** Replaces claims of the ID tokens, to play a provider that is wrong or forged. */
  claimOverrides: JWTPayload = {};

  readonly #codes = shortLived();
  #signingKey = newSigningKey();

  issueCode(grant: Grant) {
    const code = randomUUID();
    this.#codes.set(code, grant);
    return code;
  }

  /** A code works once, with the address and the verifier that it was issued for. */
  redeemCode(provider: Provider, form: URLSearchParams) {
    const code = form.get('code') ?? '';
    const grant = this.#codes.get(code);
    this.#codes.delete(code);
    if (grant?.provider !== provider || grant.redirectUri !== form.get('redirect_uri')) return null;
    const verifier = form.get('code_verifier') ?? '';
    if (grant.challenge && grant.challenge !== hash('sha256', verifier, 'base64url')) return null;
    this.approvals.add(`${provider}:${grant.person.id}`);
    return grant;
  }

  async signIdToken(claims: JWTPayload) {
    const { kid, privateKey } = await this.#signingKey;
    const iat = Math.floor(Date.now() / 1000);
    const standard = { aud: this.registration.clientId, iat, exp: iat + 600 };
    return new SignJWT({ ...standard, ...claims, ...this.claimOverrides })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);
  }

  async publicKeys() {
    const { kid, publicKey } = await this.#signingKey;
    return { keys: [{ ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' }] };
  }

  rotateKeys() {
    this.#signingKey = newSigningKey();
  }
}
