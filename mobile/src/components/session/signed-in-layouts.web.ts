import { ctx as routeFiles } from 'expo-router/_ctx';
import { ignore } from '@/lib/ignore';

/** Lets the first page draw and fetch its data undisturbed. */
const HEAD_START_MS = 1000;

/** Home comes with them, since most launches lead to it or to a page that lies over it. */
const FIRST_FILES = [
  './(app)/_layout.tsx',
  './(app)/(tabs)/_layout.tsx',
  './(app)/(tabs)/index.tsx',
];

export const loadSignedInLayouts = () =>
  Promise.all(FIRST_FILES.map((file) => routeFiles<unknown>(file)));

async function loadEachPage() {
  for (const file of routeFiles.keys()) await routeFiles(file);
}

/** A page whose code comes only after the tap suspends, and React then holds it back for 300 ms. */
export function loadPagesAhead() {
  const timer = setTimeout(() => void loadEachPage().catch(ignore), HEAD_START_MS);
  return () => clearTimeout(timer);
}
