import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

interface GradientProps extends ViewProps {
  colors: [topLeft: string, bottomRight: string];
}

export function Gradient(props: GradientProps) {
  return <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
