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
  // The address bar trails the router, and may only now be arriving at the held page.
  if (location.pathname === hold.pathname) return void (hold.entry = currentEntry());
  // The address has changed already. The router mustn't hear of it, and it is put back.
  event.stopImmediatePropagation();
  history.pushState(hold.entry.state, '', hold.entry.url);
  hold.onHeld();
});

/** Keeps the browser's Back and Forward from leaving a page, until released. The latest hold hears. */
export function holdHistory(onHeld: () => void, pathname = location.pathname) {
  const hold = { pathname, entry: currentEntry(), onHeld };
  holds.add(hold);
  return () => void holds.delete(hold);
}
