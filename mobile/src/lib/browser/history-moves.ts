const currentEntry = () => ({ state: history.state as unknown, url: location.href });

interface Hold {
  pathname: string;
  entry: ReturnType<typeof currentEntry>;
  onHeld: () => void;
}

const holds = new Set<Hold>();

// Listeners on the window run in the order in which they were added, so the web entry imports this
// before the router starts.
window.addEventListener('popstate', (event) => {
  const hold = [...holds].at(-1);
  if (!hold) return;
  // The address bar is updated after the router, so this may be the arrival at the held page.
  if (location.pathname === hold.pathname) return void (hold.entry = currentEntry());
  // The address has changed already. It is put back, and the router never sees the event.
  event.stopImmediatePropagation();
  history.pushState(hold.entry.state, '', hold.entry.url);
  hold.onHeld();
});

/** Blocks the browser's Back and Forward until released, and calls the latest `onHeld` instead. */
export function holdHistory(onHeld: () => void, pathname = location.pathname) {
  const hold = { pathname, entry: currentEntry(), onHeld };
  holds.add(hold);
  return () => void holds.delete(hold);
}
