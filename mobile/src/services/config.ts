import { MINUTE } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { startCrashReports } from './crash-reports';
import { SAVED_OFFLINE } from './query-client';

async function fetchConfig() {
  const config = await api.getConfig();
  startCrashReports(config.sentryDsn);
  return config;
}

/** For the pages before sign-in. The others have `useConfig()`. */
export const useConfigQuery = () =>
  useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: 5 * MINUTE, ...SAVED_OFFLINE });
