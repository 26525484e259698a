import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Chip } from '@/components/ui/chip';
import { useUrlListing } from './use-url-listing';

/** Adds the closed stores that take a pickup for later. */
export function OrderAheadChip() {
  const { withClosed, setWithClosed } = useUrlListing();
  return (
    <Chip
      icon={CalendarClock}
      label="Open later"
      selected={withClosed}
      onPress={() => setWithClosed(!withClosed)}
    />
  );
}
