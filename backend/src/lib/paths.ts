import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

const MIGRATIONS = 'backend/prisma/migrations';

function findRoot(folder: string): string {
  if (existsSync(join(folder, MIGRATIONS))) return folder;
  if (dirname(folder) === folder) throw new Error(`This install has no ${MIGRATIONS}`);
  return findRoot(dirname(folder));
}

/** The project's folder, whether this code runs from source or from the bundle in `dist`. */
export const PROJECT_ROOT = findRoot(import.meta.dirname);

export const paths = {
  migrations: join(PROJECT_ROOT, MIGRATIONS),
  vocabulary: join(PROJECT_ROOT, 'backend/vocabulary'),
  webBuild: join(PROJECT_ROOT, 'dist/web'),
  artwork: join(PROJECT_ROOT, 'dist/artwork'),
};
