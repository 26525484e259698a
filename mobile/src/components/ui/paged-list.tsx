import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/theme/use-colors';
import { Button } from './button';
import { DISMISS_KEYBOARD_ON_DRAG } from './dismiss-keyboard';
import { ListCell } from './list-cell';

/** FlashList would fill the first screen two rows at a time, with a layout after each pair. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  isPlaceholderData: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
}

interface PagedListProps<Item> extends FlashListProps<Item> {
  paging: Paging;
  /** The list returns to its top when this takes a new value, as for a new search. */
  topKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that loads the next page before its end comes into view. */
export function PagedList<Item>({ paging, topKey, ref, ...list }: PagedListProps<Item>) {
  const { muted } = useColors();
  const rows = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<typeof rows.current, typeof rows.current>(ref, () => rows.current);
  useEffect(() => {
    if (topKey !== undefined) rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  const hasMore = paging.hasNextPage && !paging.isPlaceholderData;
  function loadMore() {
    if (hasMore) paging.fetchNextPage({ cancelRefetch: false });
  }

  // The button is for when scrolling did not load it: after a failure, or during a refresh.
  const footer = hasMore && (
    <View className="min-h-[72px] items-center justify-center">
      {paging.isFetching ? (
        <ActivityIndicator aria-label="Loading more" color={muted} />
      ) : (
        <Button
          variant="outlined"
          label={paging.isFetchNextPageError ? "Couldn't load more. Retry" : 'Show more'}
          onPress={loadMore}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={rows}
      {...DISMISS_KEYBOARD_ON_DRAG}
      overrideProps={FIRST_ROWS}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={footer || null}
      {...list}
    />
  );
}
