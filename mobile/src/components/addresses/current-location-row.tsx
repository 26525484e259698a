import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator } from 'react-native';
import { usePlaceChoice } from '@/stores/place';
import { useColors } from '@/theme/use-colors';
import { browseFrom, CURRENT_LOCATION } from './current-location';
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
  const idleLine = isChosen ? spot.line : 'Browse without saving anything';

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
