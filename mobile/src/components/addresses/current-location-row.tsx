import { skipToken, useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator } from 'react-native';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlaceChoice } from '@/stores/place';
import { useColors } from '@/theme/use-colors';
import { browseFrom, CURRENT_LOCATION, nameOfPosition } from './current-location';
import { LocateFailureNotice } from './locate-failure-notice';
import { PlaceRow } from './place-row';
import { useLocate } from './use-locate';

export function CurrentLocationRow({ onChosen }: { onChosen: () => void }) {
  const { info } = useColors();
  const spot = usePlaceChoice((choice) => choice.spot);
  const isChosen = spot?.source === 'position';
  const locating = useLocate((position) => {
    void browseFrom(position);
    onChosen();
  });
  const own = useOwnPosition();
  const { data: ownName } = useQuery({
    queryKey: ['position-name', own],
    queryFn: own ? () => nameOfPosition(own) : skipToken,
  });
  const idleLine = isChosen ? spot.line : (ownName ?? 'Browse without saving anything');

  return (
    <>
      <PlaceRow
        chosen={isChosen}
        icon={LocateFixed}
        tone="info"
        title={CURRENT_LOCATION}
        subtitle={locating.busy ? 'Finding you…' : idleLine}
        aria-busy={locating.busy}
        trailing={locating.busy ? <ActivityIndicator aria-hidden color={info} /> : undefined}
        onPress={locating.start}
      />
      {locating.failure && <LocateFailureNotice failure={locating.failure} />}
    </>
  );
}
