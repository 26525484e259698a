import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

/** Names the zone of a group of times, if the device is in another. */
export function ZoneNote({ at, timeZone }: { at: string; timeZone: string }) {
  const note = useFormat().zoneNote(at, timeZone);
  return note ? (
    <Text variant="secondary" className="text-center">
      {note}
    </Text>
  ) : null;
}
