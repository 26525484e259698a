import { ExpoRoot } from 'expo-router';

const pages = require.context('./app');

/** The web build's second script: see entry.web.tsx. */
export default function AllPages() {
  return <ExpoRoot context={pages} location={new URL(location.href)} />;
}
