import { type Config, MINUTE } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { setMinimumVersion } from '@/stores/app-version';
import { api } from './api';
import { setCrashReportAddress } from './crash-reports';
import { SAVED_OFFLINE } from './query-client';

async function fetchConfig() {
  const config = await api.getConfig();
  setCrashReportAddress(config.sentryDsn);
  setMinimumVersion(config.minimumAppVersion);
  return config;
}

/** For the pages before sign-in. The others have `useConfig()`. */
export const useConfigQuery = () =>
  useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: 5 * MINUTE, ...SAVED_OFFLINE });

export const ConfigContext = createContext<Config | null>(null);

/** The region's rules and services. The signed-in layout waits for them, so no screen has to. */
export function useConfig() {
  const config = use(ConfigContext);
  if (!config) throw new Error('useConfig() needs the signed-in layout above it');
  return config;
}
