import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SurfaceContext } from '@/components/ui/surface';
import { useToastsAbove } from './toast';

/** Pins a page's main action above the home bar. Without one, it only keeps content clear of it. */
export function PageFooter({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastsAbove(children ? height : 0);
  if (!children) return <View style={{ height: bottom }} />;

  return (
    <SurfaceContext value="card">
      <View
        className="gap-2 border-t border-outline bg-card px-5 pt-3"
        style={{ paddingBottom: Math.max(bottom, 12) }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </SurfaceContext>
  );
}
