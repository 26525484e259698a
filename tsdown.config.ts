import { defineConfig } from 'tsdown';

// Our own workspaces are bundled, since they don't ship. The root's dependencies are installed.
export default defineConfig({
  entry: {
    main: 'cli/main.ts',
    'sqlite-reader': 'backend/src/lib/database/sqlite-reader.mjs',
    'workbook-reader': 'backend/src/services/imports/workbook/workbook-reader.mjs',
  },
  outDir: 'dist/cli',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
  deps: { onlyBundle: [] },
});
