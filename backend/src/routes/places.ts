import type { Context } from '../context';
import type { Handlers } from './router';

export const placeHandlers = (_context: Context) => ({}) satisfies Partial<Handlers>;
