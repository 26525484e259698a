import { z } from 'zod';
import { persistedStore } from './persisted';
import { useSession } from './session';

const HOME = { href: '/' };
const page = { schema: z.object({ href: z.string().regex(/^\/(?![/\\])/) }), initial: HOME };

// Both are saved, because signing in can relaunch the app.

/** A link that was opened with nobody signed in. It is for whoever signs in. */
const useLinkedPage = persistedStore({ name: 'wanted-page', keptFor: 'device', ...page });

/** Where a customer was when their session ran out. It is for them alone. */
const useLastPage = persistedStore({ name: 'last-page', keptFor: 'customer', ...page });

/** Called on the way from a page to Sign-in. */
export function rememberWantedPage(href: string) {
  const { lastEnding } = useSession.getState();
  if (lastEnding === null) useLinkedPage.setState({ href });
  if (lastEnding === 'expired') useLastPage.setState({ href });
}

/** Where to go once signed in. */
export function wantedPage() {
  const { href } = useLinkedPage.getState();
  return href === HOME.href ? useLastPage.getState().href : href;
}

export function forgetWantedPage() {
  useLinkedPage.setState(HOME);
  useLastPage.setState(HOME);
}
