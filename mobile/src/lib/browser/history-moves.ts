type Interceptor = (event: PopStateEvent) => void;

const interceptors = new Set<Interceptor>();

// Listeners on the window run in the order in which they were added, so the web entry imports this
// before the router starts.
window.addEventListener('popstate', (event) => interceptors.forEach((hear) => hear(event)));

/** Hears of the browser's Back and Forward before the router does. */
export function interceptHistoryMoves(interceptor: Interceptor) {
  interceptors.add(interceptor);
  return () => void interceptors.delete(interceptor);
}
