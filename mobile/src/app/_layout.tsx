import '../../global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ErrorBoundaryProps } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { WaitForLayouts } from '@/components/session/wait-for-layouts';
import { ErrorScreen, UnreadableDevice } from '@/components/session/error-screen';
import { GestureRoot } from '@/components/session/gesture-root';
import { PageStack } from '@/components/session/page-stack';
import { SignedIn } from '@/components/session/signed-in';
import { Column } from '@/components/shell/column';
import { ToastHost } from '@/components/shell/toast';
import { useLaunch } from '@/components/session/use-launch';
import { useServiceWorker } from '@/components/session/use-service-worker';
import { queryClient } from '@/services/query-client';
import { persistOptions } from '@/services/offline-cache';
import { ThemeProvider } from '@/components/shell/theme-provider';

/** Guarded from here, so that a visitor's browser never fetches their code. */
const FOR_CUSTOMERS = ['(app)', 'profile/setup'];

function Frame({ children }: PropsWithChildren) {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <ThemeProvider>
        <Column>{children}</Column>
      </ThemeProvider>
    </GestureRoot>
  );
}

export default function RootLayout() {
  useServiceWorker();
  const { isReady, retry } = useLaunch();
  if (!isReady) {
    return (
      retry && (
        <Frame>
          <UnreadableDevice onRetry={retry} />
        </Frame>
      )
    );
  }

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <Frame>
        <WaitForLayouts>
          <PageStack
            screenLayout={({ route, children }) =>
              FOR_CUSTOMERS.includes(route.name) ? <SignedIn>{children}</SignedIn> : children
            }
          />
        </WaitForLayouts>
        <ToastHost />
      </Frame>
    </PersistQueryClientProvider>
  );
}

export function ErrorBoundary({ error }: ErrorBoundaryProps) {
  return (
    <Frame>
      <ErrorScreen error={error} />
    </Frame>
  );
}
