import { useConnectivity } from '@/services/connectivity';

/** False with no network, and also when the server can't be reached. */
export const useOnline = () => useConnectivity((connectivity) => connectivity.online);
