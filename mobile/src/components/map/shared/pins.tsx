import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import type { ColorRole } from '@/theme/palette';
import { shadows } from '@/theme/shadows';
import { useColors } from '@/theme/use-colors';

interface PinProps extends PropsWithChildren {
  color: ColorRole;
  /** Its width. */
  size?: number;
}

/** A disc with an icon or a number on it. */
export function RoundPin({ color, size = 32, children }: PinProps) {
  const backgroundColor = useColors()[color];
  return (
    <View
      className="items-center justify-center rounded-full border-2 border-white"
      style={[shadows.floating, { minWidth: size, minHeight: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const DROP = 'M20 48C13 39 2 31 2 20a18 18 0 0 1 36 0c0 11-11 19-18 28z';

/** A teardrop pin whose tip marks the place, so its marker is anchored at the bottom. */
export function DropPin({ color, size = 42, children }: PinProps) {
  const colors = useColors();
  return (
    <View style={{ width: size, height: size * 1.25 }}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 40 50">
        <Ellipse cx={20} cy={47.5} rx={6} ry={2.5} fill={colors.onBrand} opacity={0.25} />
        <Path d={DROP} fill={colors[color]} stroke={colors.white} strokeWidth={2} />
      </Svg>
      <View className="absolute inset-x-0 items-center justify-center" style={{ height: size }}>
        {children}
      </View>
    </View>
  );
}

export function LocationDot() {
  return (
    <View className="h-9 w-9 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-info opacity-20" />
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-info" />
    </View>
  );
}
