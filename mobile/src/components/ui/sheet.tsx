import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { haptics } from '@/lib/haptics';
import { motion } from '@/theme/motion';
import { useColors } from '@/theme/use-colors';
import { IconButton } from './icon-button';
import { FormScroll } from './keyboard';
import { SurfaceContext } from './surface';
import { Text } from './text';
import { useBrowserBack } from './use-browser-back';
import { useTapGuard } from './use-tap-guard';

const CLOSING_DRAG = 90;
const CLOSING_SPEED = 900;

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** For a title of any length, such as a name, which would leave the content no room. */
  titleLines?: number;
  onClose: () => void;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
}

/** A short task over the page. The modal holds the keyboard's focus, and returns it on closing. */
export function Sheet(props: SheetProps) {
  const { visible, title, onClose } = props;
  const isStill = useReducedMotion();
  const [isLingering, setLingering] = useState(false);
  if (visible && !isStill && !isLingering) setLingering(true);
  useBrowserBack(visible, onClose);

  useEffect(() => {
    if (visible) return;
    const timer = setTimeout(() => setLingering(false), motion.quick.duration);
    return () => clearTimeout(timer);
  }, [visible]);

  if (!visible && !isLingering) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Left out, an iPhone that is held sideways turns upright for every sheet.
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, pointerEvents: visible ? 'auto' : 'none' }}>
        <SurfaceContext value="card">
          <SheetPanel {...props} />
        </SurfaceContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ visible, title, titleLines, onClose, footer, children }: SheetProps) {
  const { scrim } = useColors();
  const guarded = useTapGuard();
  const insets = useSafeAreaInsets();
  const travel = useWindowDimensions().height * 0.6;
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);

  useEffect(() => {
    if (visible) haptics.medium();
    shown.set(visible ? withTiming(1, motion.slow) : withTiming(0, motion.quick));
  }, [visible, shown]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(6)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose();
      dragged.set(withTiming(0, motion.slow));
    });
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * travel + dragged.get() }],
  }));

  const foot = (
    <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
      {footer ? <View className="gap-2 border-t border-divider px-5 py-3">{footer}</View> : null}
    </View>
  );

  return (
    <View style={styles.stage}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, fade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={guarded(onClose)}
      />
      <Animated.View style={[styles.panel, { marginTop: insets.top + 32 }, slide]}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          className="w-full max-w-column shrink rounded-t-sheet bg-card"
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="pl-5 pr-4 pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-3 py-1">
                <Text variant="heading" heading={2} numberOfLines={titleLines} className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScroll style={styles.content} footer={foot}>
            <View className="gap-3 px-5 pb-4 pt-1">{children}</View>
          </FormScroll>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  content: { flexGrow: 0 },
  panel: { flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
