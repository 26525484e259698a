import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import type { Insets } from './types';

interface ZoomButtonsProps {
  insets: Insets;
  onZoom: (steps: number) => void;
}

/** Halfway up the right edge, which leaves the corners to each screen's own controls. */
export function ZoomButtons({ insets: { top = 0, bottom = 0 }, onZoom }: ZoomButtonsProps) {
  return (
    <View
      pointerEvents="box-none"
      className="absolute right-2 justify-center"
      style={{ top, bottom }}
    >
      <IconButton icon={Plus} label="Zoom in" variant="floating" onPress={() => onZoom(1)} />
      <IconButton icon={Minus} label="Zoom out" variant="floating" onPress={() => onZoom(-1)} />
    </View>
  );
}
