import { defineConfig } from 'vitest/config';

/** These come out the same on either database, so once is enough. */
const NO_POSTGRES = '**/{hours,import-prices,misspellings,pickup-slots}.test.ts';

const onDatabase = (dialect: string, include: string[], exclude: string[] = []) => ({
  extends: true as const,
  test: { name: dialect, include, exclude, env: { TEST_DIALECT: dialect } },
});

export default defineConfig({
  test: {
    testTimeout: process.env.LONG_FAULT_RUN ? 60 * 60_000 : 180_000,
    hookTimeout: 60_000,
    maxWorkers: '100%',
    // Every file builds its own server and database, so files can share loaded modules.
    isolate: false,
    setupFiles: ['packages/core/tests/seed.ts'],
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/tests/**/*.test.ts'] } },
      onDatabase('sqlite', ['{backend,demo,cli}/tests/**/*.test.ts']),
      ...(process.env.TEST_POSTGRES_URL
        ? [
            onDatabase(
              'postgres',
              ['backend/tests/**/*.test.ts', 'cli/tests/faults/*.test.ts'],
              [NO_POSTGRES],
            ),
          ]
        : []),
    ],
  },
});
