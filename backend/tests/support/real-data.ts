import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PROJECT_ROOT } from '../../src/lib/paths';

const folder = resolve(PROJECT_ROOT, process.env.REAL_DATA_DIR ?? '../shared/data');

/** Public data sets that are not part of the project. Tests that need them skip without them. */
export const hasRealData = existsSync(folder);
export const realData = (...path: string[]) => join(folder, ...path);
