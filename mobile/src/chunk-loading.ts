import { useSession } from './stores/session';

// Keeps the signed-in pages' code from being fetched for Sign-in, in two ways that Expo doesn't.
const loader = globalThis as unknown as { __loadBundleAsync: (url: string) => Promise<void> };
const load = loader.__loadBundleAsync;

/** Whatever two pages share. The build takes its script tag out of the page, and leaves this. */
const sharedChunk = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]')?.content;

const signedIn = new Promise<void>((resolve) => {
  useSession.subscribe(({ token }) => token && resolve());
});

if (sharedChunk) {
  loader.__loadBundleAsync = async (url) => {
    // The router asks for every layout as it starts.
    if (url.includes('/_layout-')) await signedIn;
    await load(sharedChunk);
    await load(url);
  };
}
