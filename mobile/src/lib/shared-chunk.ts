// Expo puts whatever two pages share into one chunk, and loads that up front. Sign-in needs none of
// it, so the build takes its script tag out of the page, and it is loaded before any other chunk.
const loader = globalThis as unknown as { __loadBundleAsync: (url: string) => Promise<void> };
const sharedChunk = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]')?.content;

if (sharedChunk) {
  const load = loader.__loadBundleAsync;
  loader.__loadBundleAsync = (url) => load(sharedChunk).then(() => load(url));
}
