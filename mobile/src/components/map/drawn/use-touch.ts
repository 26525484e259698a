import { Gesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme/motion';
import { panned, type Viewpoint, zoomed } from '../camera';
import type { EngineProps } from '../types';

const COAST = { duration: 450, easing: Easing.out(Easing.cubic) };
/** A flick carries the map as far as it would go in this many seconds. */
const COAST_SECONDS = 0.15;
const FLICK_SPEED = 300;
const CLICK_AFTER_DRAG_MS = 200;

/** Drag, flick, pinch and double tap. They run on the UI thread. */
export function useTouch(live: SharedValue<Viewpoint>, props: Omit<EngineProps, 'ref'>) {
  const { size, still, keepsCenter, onCustomerMove, onPress } = props;
  const draggedAt = useSharedValue(0);

  const zoomedAt = (steps: number, x: number, y: number) => {
    'worklet';
    return keepsCenter
      ? zoomed(live.get(), steps, 0, 0)
      : zoomed(live.get(), steps, x - size.width / 2, y - size.height / 2);
  };

  const drag = Gesture.Pan()
    .enabled(!still)
    .minDistance(3)
    .maxPointers(keepsCenter ? 1 : 2)
    .averageTouches(true)
    .onStart(() => scheduleOnRN(onCustomerMove))
    .onChange(({ changeX, changeY }) => live.set(panned(live.get(), -changeX, -changeY)))
    .onEnd(({ velocityX, velocityY }, wasReleased) => {
      draggedAt.set(Date.now());
      // A pin that is being placed must stop under the finger.
      if (!wasReleased || keepsCenter || Math.hypot(velocityX, velocityY) < FLICK_SPEED) return;
      const end = panned(live.get(), -velocityX * COAST_SECONDS, -velocityY * COAST_SECONDS);
      live.set(withTiming({ ...end }, COAST));
    });

  const pinch = Gesture.Pinch()
    .enabled(!still)
    .onStart(() => scheduleOnRN(onCustomerMove))
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (scaleChange > 0) live.set(zoomedAt(Math.log2(scaleChange), focalX, focalY));
    });

  const { normal } = motion;
  const doubleTap = Gesture.Tap()
    .enabled(!still)
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(({ x, y }) => {
      scheduleOnRN(onCustomerMove);
      live.set(withTiming({ ...zoomedAt(1, x, y) }, normal));
    });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(3)
    .onStart(() => onPress?.());

  return {
    moves: Gesture.Simultaneous(drag, pinch),
    taps: Gesture.Simultaneous(doubleTap, tap),
    /** A mouse that drags the map by a marker ends with a click on that marker. */
    wasJustDragged: () => Date.now() - draggedAt.get() < CLICK_AFTER_DRAG_MS,
  };
}
