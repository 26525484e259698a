import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

const COLUMN_WIDTH = 520;

/** Keeps the app phone-shaped in a wide window. */
export function Column({ children }: PropsWithChildren) {
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <View className="flex-1 items-center bg-page">
      <View
        className={clsx(
          'w-full max-w-column flex-1 overflow-hidden',
          isWide && 'border-x border-outline',
        )}
      >
        {children}
      </View>
    </View>
  );
}
