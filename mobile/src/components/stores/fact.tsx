import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorRole } from '@/theme/palette';

export function Fact({
  icon,
  text,
  color,
}: {
  icon?: LucideIcon;
  text: string;
  color?: ColorRole;
}) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {icon && <Icon icon={icon} size={13} color={color ?? 'muted'} />}
      <Text variant="secondary" weight="medium" color={color ?? 'ink'} className="shrink">
        {text}
      </Text>
    </View>
  );
}
