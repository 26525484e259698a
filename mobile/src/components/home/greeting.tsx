import { MINUTE } from '@home-delivery/core';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useMe } from '@/services/account';

function partOfDay(hour: number) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const [firstName] = useMe().name.split(' ');
  const hour = new Date(useNow(MINUTE)).getHours();
  return (
    <Text variant="greeting" heading={1} numberOfLines={3}>
      {`Good ${partOfDay(hour)}${firstName ? `, ${firstName}` : ''}`}
    </Text>
  );
}
