import { useWindowDimensions } from 'react-native';
import { CRAMPED_WIDTH, MAX_TEXT_SCALE } from './text-scale';

/** Enlarged text leaves room for only a few words on a line, so extras are hidden. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_TEXT_SCALE) <= CRAMPED_WIDTH;
}
