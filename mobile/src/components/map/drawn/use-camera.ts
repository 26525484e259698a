import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme/motion';
import { offsetIn, toCamera, toWorldCamera, type WorldCamera } from '../shared/camera';
import type { EngineProps } from '../shared/types';

/** How far the drawing reaches past each edge, so that a drag has something to reveal. */
export const OVERDRAW = 140;
const REST_MS = 90;
/** A move of more points than this would show only a blur, so it is a jump. */
const LONGEST_SLIDE = 900;

function pointsApart(a: WorldCamera, b: WorldCamera) {
  const { x, y } = offsetIn(a, b);
  return Math.max(Math.abs(x), Math.abs(y));
}

/**
 * The live view moves every frame. The drawn one follows only at rest, since Android paints an SVG
 * in software, which would stall a drag.
 */
export function useCamera({ start, onRest }: Pick<EngineProps, 'start' | 'onRest'>) {
  const [drawn, setDrawn] = useState(() => toWorldCamera(start));
  const live = useSharedValue(drawn);
  /** Where a slide under way will end, so that quick presses add up. */
  const heading = useRef<WorldCamera | null>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const report = useRef(onRest);

  useEffect(() => {
    report.current = onRest;
  });
  useEffect(() => report.current(toCamera(drawn)), [drawn]);
  useEffect(() => () => clearTimeout(restTimer.current), []);

  function noteMove(view: WorldCamera) {
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      heading.current = null;
      setDrawn(view);
    }, REST_MS);
  }

  useAnimatedReaction(
    () => live.get(),
    ({ x, y, zoom }, previous) => {
      if (previous) scheduleOnRN(noteMove, { x, y, zoom });
    },
  );

  /** Changes the view from where it is heading. */
  function steer(change: (view: WorldCamera) => WorldCamera, { atOnce = false } = {}) {
    const from = heading.current ?? live.get();
    const to = change(from);
    const jumps =
      atOnce || pointsApart(from, to) > LONGEST_SLIDE || Math.abs(from.zoom - to.zoom) > 2;
    heading.current = to;
    live.set(jumps ? to : withTiming({ ...to }, motion.slow));
    // A jump is over at once. A wheel, which asks for `atOnce`, is still turning.
    if (jumps && !atOnce) setDrawn(to);
    noteMove(jumps ? to : live.get());
  }

  return { live, drawn, steer };
}
