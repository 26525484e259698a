import type { Context } from '../context';
import type { Handlers } from './router';

export const accountHandlers = (_context: Context) => ({}) satisfies Partial<Handlers>;
