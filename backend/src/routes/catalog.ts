import type { Context } from '../context';
import type { Handlers } from './router';

export const catalogHandlers = (_context: Context) => ({}) satisfies Partial<Handlers>;
