import type { Context } from '../context';
import { forgetExpiredSessions } from '../services/accounts/sessions';

export async function sweep(context: Context) {
  await forgetExpiredSessions(context);
}

export function startSweeping(_context: Context) {
  return { stop: () => Promise.resolve() };
}
