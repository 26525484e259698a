import { type PropsWithChildren, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { shadows } from '@/theme/shadows';
import { useColors } from '@/theme/use-colors';
import { Text } from './text';

/** Most answers come sooner than this, and would only make the list flicker. */
const PATIENCE_MS = 300;

/** Fades the last search's results while the next one's are slow to come. */
export function Outdated({ when: isWaiting, children }: PropsWithChildren<{ when: boolean }>) {
  const { muted } = useColors();
  const [isSlow, setSlow] = useState(false);
  if (isSlow && !isWaiting) setSlow(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return (
    <View className="flex-1">
      <View aria-busy={isWaiting} className="flex-1" style={{ opacity: isSlow ? 0.35 : 1 }}>
        {children}
      </View>
      {isSlow && (
        <View
          role="status"
          aria-live="polite"
          className="absolute top-1 flex-row items-center gap-2 self-center rounded-full border border-outline bg-card px-4 py-2"
          style={[shadows.floating, { pointerEvents: 'none' }]}
        >
          <ActivityIndicator aria-hidden color={muted} />
          <Text variant="label">Searching…</Text>
        </View>
      )}
    </View>
  );
}
