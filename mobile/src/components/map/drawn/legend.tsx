import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { kmPerPoint } from '../shared/camera';
import { MAP_LETTERING } from '../shared/lettering';
import type { Camera } from '../shared/types';

const LONGEST_BAR = 72;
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

/** The scale, in the region's units, beside the data's credit. */
export function Legend({ camera, credits, bottom }: LegendProps) {
  const { unit: long } = useFormat();
  const mostKm = LONGEST_BAR * kmPerPoint(camera);
  const unit = mostKm >= long.km ? long : SHORT_UNITS[long.label === 'mi' ? 'mi' : 'km'];
  const amount = roundDown(mostKm / unit.km);

  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-3 flex-row flex-wrap-reverse gap-1"
      style={{ bottom: bottom + 4 }}
    >
      <View
        accessible
        className="flex-row items-center gap-1 rounded bg-card px-1"
        role="img"
        aria-label={`Scale: ${amount} ${unit.label}`}
      >
        <Text {...MAP_LETTERING} color="muted" weight="regular">
          {`${amount} ${unit.label}`}
        </Text>
        <View
          className="h-1 border-x border-b border-muted"
          style={{ width: (amount * unit.km) / kmPerPoint(camera) }}
        />
      </View>
      {credits.length > 0 && (
        <Text
          {...MAP_LETTERING}
          color="muted"
          weight="regular"
          className="max-w-full rounded bg-card px-1"
        >
          {credits.join(' · ')}
        </Text>
      )}
    </View>
  );
}
