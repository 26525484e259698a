import { createApi, routes, routeUrl } from '@home-delivery/core';
import { newSecret, sha256 } from '../../src/lib/ids';

const visit = (url, init = {}) => fetch(url, { redirect: 'manual', ...init });
const redirectOf = (response) => new URL(response.headers.get('location'), response.url);
const unescape = (text) => text.replace(/&#(\d+);?/g, (_, code) => String.fromCodePoint(code));

/** What pressing a button on the stand-in provider's page sends, as a browser would. */
async function formBehind(pageUrl, label) {
  const page = await (await fetch(pageUrl)).text();
  const form = page.split('<form').find((part) => part.includes(`>${label}</button>`));
  const fields = [...form.matchAll(/name="(.*?)" value="(.*?)"/g)];
  return {
    method: /method="(\w+)"/.exec(form)[1],
    action: unescape(/action="(.*?)"/.exec(form)[1]),
    fields: new URLSearchParams(fields.map(([, name, value]) => [unescape(name), unescape(value)])),
  };
}

/** Goes as far as the provider's page. */
export async function beginSignIn(origin, provider, query = {}) {
  const verifier = newSecret();
  const response = await visit(
    routeUrl(origin, routes.startSignIn, {
      params: { provider },
      query: {
        redirectUri: `${origin}/auth/done`,
        challenge: sha256(verifier),
        state: 'app-state',
        ...query,
      },
    }),
  );
  const page = response.status === 302 ? redirectOf(response) : null;
  return { response, verifier, page, choose: (label) => formBehind(page, label) };
}

/** Delivers the provider's answer, and returns the link that the app is sent to. */
export async function deliver({ method, action, fields }) {
  return redirectOf(
    await (method === 'post'
      ? visit(action, { method, body: fields })
      : visit(`${action}?${fields}`)),
  );
}

export const redeem = (origin, provider, link, verifier) =>
  createApi({ origin: () => origin }).finishSignIn({
    params: { provider },
    body: { code: link.searchParams.get('code'), verifier },
  });

export async function signInThroughPage(origin, provider, label = 'New customer') {
  const { choose, verifier } = await beginSignIn(origin, provider);
  return redeem(origin, provider, await deliver(await choose(label)), verifier);
}

/** Signs in at the stand-in Google without a page. The same hint is the same person. */
export async function signInByHint(origin, loginHint) {
  const { page, verifier } = await beginSignIn(origin, 'google', { loginHint });
  const link = redirectOf(await visit(redirectOf(await visit(page))));
  return redeem(origin, 'google', link, verifier);
}
