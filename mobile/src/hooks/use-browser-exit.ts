/** Only a browser can leave a page without going through the router. */
export const useBrowserExit = (_isGuarded: boolean, _ask: (leave: () => void) => void): void =>
  undefined;
