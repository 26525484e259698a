import type { LucideIcon } from 'lucide-react-native';
import type { ColorRole } from '@/theme/palette';
import { useColors } from '@/theme/use-colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
  strokeWidth?: number;
}

/** Always decoration: the text or the control beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 18,
  color = 'ink',
  filled,
  strokeWidth = 2,
}: IconProps) {
  const ink = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      strokeWidth={strokeWidth}
      // Positioned, or a browser paints it under a gradient that comes before it.
      style={{ flexShrink: 0, position: 'relative' }}
    />
  );
}
