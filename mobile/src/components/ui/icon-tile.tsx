import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from '@/theme/tones';
import { useColors } from '@/theme/use-colors';
import { Icon } from './icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps) {
  const backgroundColor = useColors()[TONES[tone].wash];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.31, backgroundColor }}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={TONES[tone].icon} />
    </View>
  );
}
