import type { User } from '@home-delivery/core';
import { createContext, use } from 'react';

export const MeContext = createContext<User | null>(null);

/** The signed-in customer. The signed-in layout waits for them, so no screen has to. */
export function useMe() {
  const me = use(MeContext);
  if (!me) throw new Error('useMe() needs the signed-in layout above it');
  return me;
}
