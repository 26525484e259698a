import { View } from 'react-native';
import type { GradientProps } from './gradient';

/** Expo's gradient measures itself in a browser and renders again, in every row of a list. */
export function Gradient({ colors, style, ...props }: GradientProps) {
  const fill = { backgroundImage: `linear-gradient(135deg, ${colors.join()})` };
  return <View style={[style, fill]} {...props} />;
}
