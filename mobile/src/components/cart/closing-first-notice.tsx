import { travelMs } from '@home-delivery/core';
import { wayText } from '@/components/pickup/travel';
import { TravelModeChooser } from '@/components/pickup/travel-mode-chooser';
import { useTripStart } from '@/components/pickup/use-trip-start';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import type { CartGroup } from '@/lib/cart/model';
import { durationText, minutesUntil } from '@/lib/duration';
import { useTravelMode } from '@/stores/travel-mode';

interface ClosingFirstNoticeProps {
  group: CartGroup;
  className?: string;
}

/** Warns of a pickup that the customer could not reach before the store closes. */
export function ClosingFirstNotice({ group, className }: ClosingFirstNoticeProps) {
  const { store, pickupAt } = group;
  const { from } = useTripStart([store]);
  const { mode } = useTravelMode();
  const now = useNow();
  if (!from || !store.closesAt) return null;

  const closesAt = Date.parse(store.closesAt);
  const isForLaterOpening = pickupAt !== null && Date.parse(pickupAt) >= closesAt;
  if (isForLaterOpening || now + travelMs(from, store, mode) < closesAt) return null;
  const closesIn = durationText(minutesUntil(closesAt, now));
  return (
    <Notice
      tone="warning"
      title="The store would be closed when you get there"
      message={`It closes in ${closesIn}, and is a ${wayText(from, store, mode)}. Take a quicker way, or choose another time.`}
      action={<TravelModeChooser />}
      className={className}
    />
  );
}
