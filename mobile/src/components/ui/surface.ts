import { createContext, use } from 'react';

/** Whether a control is on the page or on a card, which decides its background. */
export const SurfaceContext = createContext<'page' | 'card'>('page');

export const useIsOnCard = () => use(SurfaceContext) === 'card';

export const useControlBackground = () => (useIsOnCard() ? 'bg-quiet' : 'bg-card');
