import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSetUrlParams } from '@/hooks/use-set-url-params';

/** A link to `/?view=map` opens the takeaway map over Home. */
export function useLinkToMap() {
  const wantsMap = useLocalSearchParams().view === 'map';
  const setParams = useSetUrlParams();
  const openMap = useEffectEvent(() => {
    setParams({ view: undefined });
    router.navigate('/map');
  });
  useEffect(() => {
    if (wantsMap) openMap();
  }, [wantsMap]);
}
