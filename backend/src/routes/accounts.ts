import type { Provider } from '@home-delivery/core';
import type { Context } from '../context';
import { rateLimit } from '../middleware/rate-limits';
import { getProfile, updateProfile } from '../services/accounts/profile';
import { listDevices, signOutDevice } from '../services/accounts/sessions';
import { finishSignIn, receiveProviderAnswer, startSignIn } from '../services/accounts/sign-in';
import { deleteAccount, exportAccount } from '../services/personal-data/account';
import type { Handlers } from './router';

export function accountHandlers(context: Context) {
  const limitExports = rateLimit(context.settings, 'export');
  const receive = async (provider: Provider, answer: string | undefined) => ({
    location: await receiveProviderAnswer(context, provider, new URLSearchParams(answer)),
  });

  return {
    startSignIn: async ({ params, query, request }) => ({
      location: await startSignIn(
        context,
        params.provider,
        request.server.originOf(request),
        query,
      ),
    }),
    receiveProviderRedirect: ({ params, request }) =>
      receive(params.provider, request.url.split('?')[1]),
    receiveProviderForm: ({ params, body }) => receive(params.provider, body.toString()),
    finishSignIn: ({ params, body }) => finishSignIn(context, params.provider, body),
    signOut: ({ userId, session }) => signOutDevice(context, userId, session.id),
    getMe: ({ userId }) => getProfile(context, userId),
    updateMe: ({ userId, body }) => updateProfile(context, userId, body),
    deleteMe: ({ userId }) => deleteAccount(context, userId),
    exportMe: ({ userId }) => limitExports(userId).then(() => exportAccount(context, userId)),
    listDevices: ({ session, query }) => listDevices(context, session, query),
    signOutDevice: ({ userId, params }) => signOutDevice(context, userId, params.id),
  } satisfies Partial<Handlers>;
}
