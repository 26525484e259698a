import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressSegmentsProps {
  done: number;
  total: number;
  /** For use on the orange gradient. */
  onBrand?: boolean;
}

/** Decoration for a status that is also written out beside it. */
export function ProgressSegments({ done, total, onBrand }: ProgressSegmentsProps) {
  const [filled, empty] = onBrand
    ? ['bg-on-brand', 'bg-white opacity-40']
    : ['bg-brand', 'bg-track'];
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={clsx('h-[5px] flex-1 rounded-full', index < done ? filled : empty)}
        />
      ))}
    </View>
  );
}
