import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Button } from '@/components/ui/button';

/** Has a list fetch its next page near its end. The button is for when that fails. */
export function pagingProps(query: UseInfiniteQueryResult) {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const more = () => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  };
  return {
    onEndReached: more,
    onEndReachedThreshold: 1,
    ListFooterComponent: hasNextPage ? (
      <Button
        variant="text"
        label={isFetchNextPageError ? "More didn't load. Retry" : 'Show more'}
        busy={isFetching}
        className="mt-3"
        onPress={more}
      />
    ) : null,
  };
}
