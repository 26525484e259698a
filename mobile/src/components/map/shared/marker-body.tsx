import { clsx } from 'clsx';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import type { MapMarker } from './types';

/** A marker as a button or a picture, whichever map it is on. */
export function MarkerBody({ label, view, anchor, onPress }: MapMarker) {
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} pointerEvents="none">
        {view}
      </View>
    );
  }
  return (
    <Pressable
      aria-label={label}
      className={clsx(
        'min-h-11 min-w-11 items-center rounded-full',
        anchor === 'bottom' ? 'justify-end' : 'justify-center',
      )}
      onPress={onPress}
    >
      {view}
    </Pressable>
  );
}
