import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme/motion';
import { panned, type WorldCamera, zoomed } from '../shared/camera';
import type { EngineProps } from '../shared/types';

const COAST = { duration: 450, easing: Easing.out(Easing.cubic) };
/** A flick carries the map as far as it would go in this many seconds. */
const COAST_SECONDS = 0.15;
const FLICK_SPEED = 300;
/** Under the distance at which a page starts to scroll, so that the map wins the drag. */
const TAP_SLOP = 6;
const DRAG_ECHO = { duration: 200, reduceMotion: ReduceMotion.Never };

/** Drag, flick, pinch and double tap. They run on the UI thread. */
export function useTouch(live: SharedValue<WorldCamera>, props: Omit<EngineProps, 'ref'>) {
  const { size, still, keepsCenter, onCustomerMove } = props;
  /** 1 during a drag, and fading to 0 just after it. */
  const dragging = useSharedValue(0);

  const zoomedAt = (steps: number, x: number, y: number) => {
    'worklet';
    return keepsCenter
      ? zoomed(live.get(), steps, 0, 0)
      : zoomed(live.get(), steps, x - size.width / 2, y - size.height / 2);
  };

  const drag = Gesture.Pan()
    .enabled(!still)
    .minDistance(TAP_SLOP)
    .maxPointers(keepsCenter ? 1 : 2)
    .averageTouches(true)
    .onStart(() => {
      'worklet';
      dragging.set(1);
      scheduleOnRN(onCustomerMove);
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      live.set(panned(live.get(), -changeX, -changeY));
    })
    .onEnd(({ velocityX, velocityY }, wasReleased) => {
      'worklet';
      dragging.set(withTiming(0, DRAG_ECHO));
      // A pin that is being placed must stop under the finger.
      if (!wasReleased || keepsCenter || Math.hypot(velocityX, velocityY) < FLICK_SPEED) return;
      const end = panned(live.get(), -velocityX * COAST_SECONDS, -velocityY * COAST_SECONDS);
      live.set(withTiming({ ...end }, COAST));
    });

  const pinch = Gesture.Pinch()
    .enabled(!still)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onCustomerMove);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      if (scaleChange > 0) live.set(zoomedAt(Math.log2(scaleChange), focalX, focalY));
    });

  const doubleTap = Gesture.Tap()
    .enabled(!still)
    .numberOfTaps(2)
    .maxDistance(2 * TAP_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      scheduleOnRN(onCustomerMove);
      live.set(withTiming({ ...zoomedAt(1, x, y) }, motion.normal));
    });

  return {
    moves: Gesture.Simultaneous(drag, pinch),
    doubleTap,
    /** A mouse that drags the map by a marker ends with a click on that marker. */
    wasJustDragged: () => dragging.get() > 0,
  };
}
