import { useQuery } from '@tanstack/react-query';
import { QueryState } from '@/components/ui/query-state';
import { SkeletonBlock, Skeleton } from '@/components/ui/skeleton';

const LOADING = (
  <Skeleton>
    <SkeletonBlock className="h-80" />
  </Skeleton>
);

/** A query, not `lazy()`, so that a failed download offers Retry and doesn't crash Checkout. */
export function CameraOnDemand({ onTaken }: { onTaken: (uri: string) => void }) {
  const camera = useQuery({
    queryKey: ['code', 'viewfinder'],
    queryFn: () => import('./viewfinder'),
    staleTime: 'static',
    structuralSharing: false,
  });
  return (
    <QueryState query={camera} loading={LOADING}>
      {({ Viewfinder }) => <Viewfinder onTaken={onTaken} />}
    </QueryState>
  );
}
