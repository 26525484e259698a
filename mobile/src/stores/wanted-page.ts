import { z } from 'zod';
import { persistedStore } from './persisted';

/** Where to go once signed in. It is saved because signing in can relaunch the app. */
const useWantedPage = persistedStore({
  name: 'wanted-page',
  keptFor: 'device',
  schema: z.object({ href: z.string().regex(/^\/(?![/\\])/) }),
  initial: { href: '/' },
});

export const wantedPage = () => useWantedPage.getState().href;

export function rememberWantedPage(href: string) {
  useWantedPage.setState({ href });
}
