import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { kmPerPoint } from '../camera';
import type { Camera } from '../types';

const LONGEST_BAR = 72;
/** It keeps its size when text is enlarged, as the street names do, or it would hide the map. */
const SMALL_PRINT = {
  variant: 'tiny',
  color: 'muted',
  allowFontScaling: false,
  style: { fontSize: 11, lineHeight: 15 },
} as const;
const SHORT_UNITS = { km: { label: 'm', km: 0.001 }, mi: { label: 'ft', km: 0.0003048 } };

/** The largest of 1, 2, 5, 10, 20 and so on that is at most `amount`. */
function roundDown(amount: number) {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * ([5, 2].find((step) => step * power <= amount) ?? 1);
}

interface LegendProps {
  camera: Camera;
  credits: string[];
  bottom: number;
}

/** The scale, in the region's units, over the data's credit. */
export function Legend({ camera, credits, bottom }: LegendProps) {
  const { unit: long } = useFormat();
  const mostKm = LONGEST_BAR * kmPerPoint(camera);
  const unit = mostKm >= long.km ? long : SHORT_UNITS[long.label === 'mi' ? 'mi' : 'km'];
  const amount = roundDown(mostKm / unit.km);

  return (
    <View
      pointerEvents="none"
      className="absolute left-3 max-w-[52%] items-start gap-0.5"
      style={{ bottom: bottom + 6 }}
    >
      <View
        accessible
        role="img"
        aria-label={`Scale: ${amount} ${unit.label}`}
        className="border-x border-b border-muted pl-1"
        style={{ width: (amount * unit.km) / kmPerPoint(camera) }}
      >
        <Text {...SMALL_PRINT} color="trackInk" weight="medium" className="w-20">
          {`${amount} ${unit.label}`}
        </Text>
      </View>
      {credits.length > 0 && (
        <Text {...SMALL_PRINT} weight="regular" className="rounded bg-card px-1">
          {credits.join(' · ')}
        </Text>
      )}
    </View>
  );
}
