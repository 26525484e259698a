import { defineConfig } from 'tsdown';

// Our own workspaces are bundled, since they don't ship. The root's dependencies are installed.
export default defineConfig({
  entry: 'cli/main.ts',
  outDir: 'dist/cli',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
  deps: { onlyBundle: [] },
});
