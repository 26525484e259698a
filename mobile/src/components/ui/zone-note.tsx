import { useFormat } from '@/hooks/use-format';
import { Text } from './text';

/** Names the zone of a group of times, if the device is in another. */
export function ZoneNote({ at, timeZone }: { at: string; timeZone: string }) {
  const note = useFormat().zoneNote(at, timeZone);
  return note ? (
    <Text variant="secondary" className="text-center">
      {note}
    </Text>
  ) : null;
}
