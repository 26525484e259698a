// The web build talks to the server that it came from.
export const serverOrigin = () => window.location.origin;
export const useServerOrigin = serverOrigin;
export const chooseServer = null;
