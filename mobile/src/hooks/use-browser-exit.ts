/** Only a browser can leave a page behind the router's back. */
export const useBrowserExit = (_isGuarded: boolean, _ask: (leave: () => void) => void): void =>
  undefined;
