import { z } from 'zod';
import { persistedStore } from './persisted';

const useChosenServer = persistedStore({
  name: 'server',
  keptFor: 'device',
  schema: z.object({ origin: z.string() }),
  initial: { origin: '' },
});

const builtIn = () => process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** The server's address without a path, or empty until one is chosen. */
export const serverOrigin = () => useChosenServer.getState().origin || builtIn();
export const useServerOrigin = () => useChosenServer((server) => server.origin || builtIn());

/** Null where the server can't be chosen. */
export const chooseServer = ((origin) => {
  useChosenServer.setState({ origin });
}) as ((origin: string) => void) | null;
