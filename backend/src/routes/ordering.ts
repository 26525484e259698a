import type { Context } from '../context';
import type { Handlers } from './router';

export const orderingHandlers = (_context: Context) => ({}) satisfies Partial<Handlers>;
