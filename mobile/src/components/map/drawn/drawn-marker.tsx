import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { offsetIn, toWorld, type WorldCamera } from '../shared/camera';
import { MarkerBody } from '../shared/marker-body';
import type { MapMarker } from '../shared/types';

const GLIDE = { duration: 900, easing: Easing.linear };
/** Larger than any marker. Android gives no touches to what sticks out of its parent. */
const ROOM = 160;

export function DrawnMarker({ live, ...marker }: MapMarker & { live: SharedValue<WorldCamera> }) {
  const { x, y } = toWorld(marker);
  const { glide, anchor } = marker;
  const place = useSharedValue({ x, y });
  useEffect(() => place.set(glide ? withTiming({ x, y }, GLIDE) : { x, y }), [x, y, glide, place]);

  const followsCamera = useAnimatedStyle(() => {
    const offset = offsetIn(live.get(), place.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.room, anchor === 'bottom' ? styles.above : styles.around, followsCamera]}
    >
      <MarkerBody {...marker} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -ROOM / 2,
    width: ROOM,
    height: ROOM,
    alignItems: 'center',
  },
  around: { marginTop: -ROOM / 2, justifyContent: 'center' },
  above: { marginTop: -ROOM, justifyContent: 'flex-end' },
});
