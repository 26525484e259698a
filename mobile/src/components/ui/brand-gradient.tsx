import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/use-colors';
import { Gradient } from './gradient';

/** Fills its parent with the orange gradient. Put it first, and draw on it in `onBrand`. */
export function BrandGradient({ radius = 0 }: { radius?: number }) {
  const { brandLight, brand } = useColors();
  return (
    <Gradient
      colors={[brandLight, brand]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
