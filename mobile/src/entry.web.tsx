// A browser fetches the app in two scripts: the pages before Sign-in, and after it all the others.
// The router's own splitting would put whatever two pages share into the first load.
import '@expo/metro-runtime';
import './lib/polyfills';
import { endHistory } from './lib/browser/ended-history';
import './lib/browser/history-moves';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { lazy, Suspense, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './app/_layout';
import { ignore } from './lib/ignore';
import { onSignOut, restoreSession, useSession, useSignedIn } from './stores/session';
import { rememberWantedPage } from './stores/wanted-page';

const publicPages = require.context('./app', true, /^\.\/(_layout|sign-in|server|auth\/done)\./);

const AllPages = lazy(() =>
  import('./all-pages').catch((error: unknown) => ({
    default: () => (
      <SafeAreaProvider>
        <ErrorBoundary error={error} />
      </SafeAreaProvider>
    ),
  })),
);

function WebApp() {
  const [hasSignedIn, setHasSignedIn] = useState(false);
  if (useSignedIn() && !hasSignedIn) setHasSignedIn(true);
  if (!hasSignedIn) return <ExpoRoot context={publicPages} location={new URL(location.href)} />;
  return (
    <Suspense>
      <AllPages />
    </Suspense>
  );
}

function start() {
  const isPublic = publicPages.keys().includes(`.${location.pathname}.tsx`);
  if (!isPublic && !useSession.getState().token) {
    rememberWantedPage(location.pathname + location.search);
    history.replaceState(null, '', '/sign-in');
  }
  registerRootComponent(WebApp);
}

onSignOut(endHistory);
// The root layout explains a storage that can't be read.
void restoreSession().catch(ignore).then(start);
