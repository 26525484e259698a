import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort by the time they were made, which keeps ties in lists in a natural order. */
export const newId = () => v7();

export const newSecret = () => randomBytes(32).toString('base64url');

export const sha256 = (text: string) => hash('sha256', text, 'base64url');
