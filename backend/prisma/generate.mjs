// Writes a Prisma client for each dialect into `backend/src/generated`.
import { execFile } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DIALECTS, schemaFor } from './schema-files.mjs';

const prisma = createRequire(import.meta.url).resolve('prisma/build/index.js');
const folder = join(import.meta.dirname, '../src/generated');
mkdirSync(folder, { recursive: true });

await Promise.all(
  DIALECTS.map((dialect) => {
    const file = join(folder, `${dialect}.prisma`);
    const generator = `generator client {
      provider = "prisma-client"
      output = "./${dialect}"
      compilerBuild = "fast"
    }`;
    writeFileSync(file, `${generator}\n${schemaFor(dialect)}`);
    return promisify(execFile)(process.execPath, [prisma, 'generate', '--schema', file], {
      // Generating never runs the schema engine. Naming any program stops Prisma downloading it.
      env: {
        ...process.env,
        PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
        CHECKPOINT_DISABLE: '1',
      },
    });
  }),
);
