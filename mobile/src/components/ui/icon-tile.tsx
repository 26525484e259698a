import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from '@/theme/tones';
import { useColors } from '@/theme/use-colors';
import { LARGEST_THUMBNAIL, Decoration } from './decoration';
import { Icon } from './icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  /** Shows a small one under enlarged text too, where it is normally hidden. */
  essential?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 40, essential }: IconTileProps) {
  const backgroundColor = useColors()[TONES[tone].wash];
  const tile = (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.31, backgroundColor }}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={TONES[tone].icon} />
    </View>
  );
  return essential || size > LARGEST_THUMBNAIL ? tile : <Decoration>{tile}</Decoration>;
}
