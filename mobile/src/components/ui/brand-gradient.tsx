import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/use-colors';

/** Fills its parent with the orange gradient. Put it first, and draw on it in `onBrand`. */
export function BrandGradient({ radius = 0 }: { radius?: number }) {
  const { brandLight, brand } = useColors();
  return (
    <LinearGradient
      colors={[brandLight, brand]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
