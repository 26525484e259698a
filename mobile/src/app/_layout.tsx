import '../../global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren } from 'react';
import { ErrorScreen, UnreadableDevice } from '@/components/session/error-screen';
import { PageStack } from '@/components/session/page-stack';
import { SignedIn, WaitForAccount } from '@/components/session/signed-in';
import { Column } from '@/components/shell/column';
import { ToastHost } from '@/components/shell/toast';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { useLaunch } from '@/components/session/use-launch';
import { useServiceWorker } from '@/components/session/use-service-worker';
import { queryClient } from '@/services/query-client';
import { persistOptions } from '@/services/offline-cache';
import { ThemeProvider } from '@/components/shell/theme-provider';

const FOR_CUSTOMERS = ['(app)', 'profile/setup'];

function Frame({ children }: PropsWithChildren) {
  return (
    <KeyboardProvider>
      <ThemeProvider>
        <Column>{children}</Column>
      </ThemeProvider>
    </KeyboardProvider>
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
        <WaitForAccount>
          <PageStack
            screenLayout={({ route, children }) =>
              FOR_CUSTOMERS.includes(route.name) ? <SignedIn>{children}</SignedIn> : children
            }
          />
        </WaitForAccount>
        <ToastHost />
      </Frame>
    </PersistQueryClientProvider>
  );
}

export function ErrorBoundary({ error }: { error: unknown }) {
  return (
    <Frame>
      <ErrorScreen error={error} />
    </Frame>
  );
}
