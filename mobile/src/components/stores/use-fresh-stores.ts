import { MINUTE } from '@home-delivery/core';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryClient } from '@/services/query-client';
import { storeKeys } from '@/services/saved-catalog';
import { useSocketEvent } from '@/services/socket';

const REFRESH_MS = MINUTE;
/** The tab shows what it has first, and asks the server after that. */
const AFTER_PAINT_MS = 100;

const refresh = () =>
  void queryClient.refetchQueries(
    { queryKey: storeKeys.all, type: 'active', stale: true },
    { cancelRefetch: false },
  );

/** A tab stays mounted for hours, while stores open and close and orders join the history. */
export function useFreshStores() {
  useSocketEvent('order:status', () => {
    void queryClient.invalidateQueries({ queryKey: storeKeys.all, refetchType: 'none' });
  });
  useFocusEffect(
    useCallback(() => {
      let timer = setTimeout(function refreshAndRepeat() {
        refresh();
        timer = setTimeout(refreshAndRepeat, REFRESH_MS);
      }, AFTER_PAINT_MS);
      return () => clearTimeout(timer);
    }, []),
  );
}
