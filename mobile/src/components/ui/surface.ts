import { createContext, use } from 'react';

/** Fields, chips and tracks take their fill from what they lie on. */
export const SurfaceContext = createContext<'page' | 'card'>('page');

export const useIsOnCard = () => use(SurfaceContext) === 'card';

export const useControlBackground = () => (useIsOnCard() ? 'bg-quiet' : 'bg-card');
