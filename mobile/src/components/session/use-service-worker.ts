/** A phone has the app installed, so only the web build needs a copy of itself for offline. */
export const useServiceWorker = (): void => undefined;
