import type { Point } from '@home-delivery/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator } from 'react-native';
import { useLocate } from '@/hooks/use-locate';
import { ignore } from '@/lib/ignore';
import { findPostalPlaceNear } from '@/services/places';
import { chooseSpot, type Spot, usePlaceChoice } from '@/stores/place';
import { useColors } from '@/theme/use-colors';
import { LocateFailureNotice } from './locate-failure-notice';
import { PlaceRow } from './place-row';

const LABEL = 'Current location';

/** The stores load at once, and the place gets its name when the server has one. */
async function browseFrom({ lat, lng }: Point) {
  const spot: Spot = { source: 'position', lat, lng, label: LABEL, line: 'Not a saved address' };
  chooseSpot(spot);
  const near = await findPostalPlaceNear(spot).catch(ignore);
  if (near && usePlaceChoice.getState().spot === spot) {
    chooseSpot({ ...spot, line: `Near ${near.city} ${near.postalCode}` });
  }
}

export function CurrentLocationRow({ onChosen }: { onChosen: () => void }) {
  const { info } = useColors();
  const spot = usePlaceChoice((choice) => choice.spot);
  const isChosen = spot?.source === 'position';
  const locating = useLocate((fix) => {
    void browseFrom(fix);
    onChosen();
  });
  const idleLine = isChosen ? spot.line : 'Browse without saving anything';

  return (
    <>
      <PlaceRow
        chosen={isChosen}
        icon={LocateFixed}
        tone="info"
        title={LABEL}
        subtitle={locating.busy ? 'Finding you…' : idleLine}
        aria-busy={locating.busy}
        trailing={locating.busy ? <ActivityIndicator aria-hidden color={info} /> : undefined}
        onPress={locating.start}
      />
      {locating.failure && <LocateFailureNotice failure={locating.failure} />}
    </>
  );
}
