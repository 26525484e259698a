import { Easing } from 'react-native-reanimated';

const easing = Easing.bezier(0.16, 1, 0.3, 1);

/** Reanimated skips every one of these when the system asks for reduced motion. */
export const motion = {
  quick: { duration: 150, easing },
  normal: { duration: 220, easing },
  slow: { duration: 320, easing },
  spring: { damping: 15, stiffness: 300, mass: 0.8 },
} as const;
