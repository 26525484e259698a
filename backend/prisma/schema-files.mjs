import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const DIALECTS = ['sqlite', 'postgres'];

/** The schema in `folder` as one text, naming the given dialect as its provider. */
export function schemaFor(dialect, folder = join(import.meta.dirname, 'schema')) {
  const schema = readdirSync(folder)
    .sort()
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
  return dialect === 'postgres' ? schema.replace('"sqlite"', '"postgresql"') : schema;
}
