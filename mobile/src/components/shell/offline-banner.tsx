import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useOnline } from '@/services/connectivity';

const MESSAGE = "You're offline";

export function OfflineBanner({ hint }: { hint?: string }) {
  const isOnline = useOnline();
  useAnnouncement(isOnline ? null : MESSAGE);
  if (isOnline) return null;

  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-2 border-b border-outline bg-warning-wash px-5 py-2.5"
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning">
        {MESSAGE}
      </Text>
      {hint ? (
        <Text variant="label" weight="regular" color="warning" className="shrink">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
