import type { Config } from '@home-delivery/core';
import { createContext, use } from 'react';

export const ConfigContext = createContext<Config | null>(null);

/** The region's rules and services. The signed-in layout waits for them, so no screen has to. */
export function useConfig() {
  const config = use(ConfigContext);
  if (!config) throw new Error('useConfig() needs the signed-in layout above it');
  return config;
}
