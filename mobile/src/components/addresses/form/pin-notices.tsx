import { isCoarse } from '@home-delivery/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Notice } from '@/components/ui/notice';
import { LocateFailureNotice } from '../locate-failure-notice';
import { CoverageNotice } from './coverage-notice';
import type { PinApi } from './use-pin';

interface PinNoticesProps {
  pinning: PinApi;
  /** Saving was tried without a pin. */
  isMissed: boolean;
}

export function PinNotices({ pinning: { pin, position, locating }, isMissed }: PinNoticesProps) {
  return (
    <>
      {locating.failure && <LocateFailureNotice failure={locating.failure} />}
      {position && isCoarse(position) && pin?.source === 'gps' && (
        <Notice
          tone="warning"
          title="Check the pin"
          message="Your location is only approximate. Move the map to your door."
        />
      )}
      {pin?.source === 'street' && (
        <Notice
          tone="warning"
          title="Check the pin"
          message="We know the street, but not your door. Move the map to it."
        />
      )}
      {pin ? (
        <CoverageNotice pin={pin} />
      ) : (
        <Notice
          tone={isMissed ? 'danger' : 'neutral'}
          icon={MapPin}
          title={isMissed ? 'Place the pin first' : 'Where is it?'}
          message="Type the address, or use your location or the map."
          className="min-h-[82px] justify-center"
        />
      )}
    </>
  );
}
