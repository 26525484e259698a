/**
 * A page can't delete its entries from the tab's history, and their addresses hold searches and
 * orders. So the entries of an ended session are noted, and lead to Home from then on.
 */
const KEY = 'ended-history';

// Browsers from before 2026 may lack it.
const { navigation } = window as { navigation?: Navigation };

/** A browser that blocks site data throws, and its sessions don't outlast the page either. */
function withTabStorage<Result>(access: (storage: Storage) => Result) {
  try {
    return access(window.sessionStorage);
  } catch {
    return undefined;
  }
}

export function endHistory() {
  const ids = navigation?.entries().map((entry) => entry.id) ?? [];
  withTabStorage((storage) => storage.setItem(KEY, ids.join()));
}

function isAtEndedEntry() {
  const id = navigation?.currentEntry?.id;
  return id !== undefined && withTabStorage((storage) => storage.getItem(KEY)?.includes(id));
}

/** By a reload, because the router keeps its own copy of each entry's state. */
function leaveEndedEntry(event: Event) {
  if (!isAtEndedEntry()) return;
  event.stopImmediatePropagation();
  history.replaceState(null, '', '/');
  location.reload();
}

// The web entry imports this before the router, which then never sees such an address.
if (isAtEndedEntry()) history.replaceState(null, '', '/');
window.addEventListener('popstate', leaveEndedEntry);
window.addEventListener('pageshow', (event) => event.persisted && leaveEndedEntry(event));
