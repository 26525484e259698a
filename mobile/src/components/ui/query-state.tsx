import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { EmptyState } from './empty-state';
import { SkeletonCards } from './skeleton';

/** The part of a TanStack query, plain or infinite, that decides what to show. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return useOnline() ? (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title="That didn't load"
      hint={errorMessage(error)}
      action={{ label: 'Retry', variant: 'outlined', onPress: onRetry }}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title="Not saved on this device"
      hint="It will load as soon as you are back online."
      action={{ label: 'Retry', variant: 'outlined', onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  loading?: ReactNode;
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children?: (data: Data) => ReactNode;
}

/** Shows a query's data for as long as it has any, and otherwise says why there is none. */
export function QueryState<Data>({
  query,
  loading,
  empty,
  isEmpty,
  children,
}: QueryStateProps<Data>) {
  const { data, error, isFetching } = query;
  if (data !== undefined) return isEmpty?.(data) ? empty : children?.(data);
  if (error && !isFetching)
    return <FailedState error={error} onRetry={() => void query.refetch()} />;
  return loading === undefined ? <SkeletonCards /> : loading;
}
