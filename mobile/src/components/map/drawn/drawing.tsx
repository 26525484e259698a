import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/theme/use-colors';
import { kmPerPoint, offsetIn, toWorld, type WorldCamera } from '../shared/camera';
import type { EngineProps, Size } from '../shared/types';
import { pathOf } from './shapes';
import { Streets } from './streets';
import type { Tile } from './tiles';
import { OVERDRAW } from './use-camera';

interface DrawingProps extends Pick<EngineProps, 'lines' | 'own'> {
  tiles: Tile[];
  /** The view that it is drawn for. */
  view: WorldCamera;
  /** The view at this instant. */
  live: SharedValue<WorldCamera>;
  size: Size;
}

/** One picture of the map. A gesture only slides and scales it, which costs no rendering. */
export function Drawing({ tiles, view, live, size, lines, own }: DrawingProps) {
  const colors = useColors();
  const { width, height } = size;
  const followsCamera = useAnimatedStyle(() => {
    const now = live.get();
    const { x, y } = offsetIn(now, view);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: 2 ** (now.zoom - view.zoom) }],
    };
  });
  const ownSpot = own && offsetIn(view, toWorld(own));

  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[{ position: 'absolute', left: -OVERDRAW, top: -OVERDRAW }, size, followsCamera]}
    >
      <Svg {...size} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <Streets tiles={tiles} view={view} size={size} />
        {ownSpot && (
          <Circle
            testID="accuracy-circle"
            cx={ownSpot.x}
            cy={ownSpot.y}
            r={own.accuracyM / 1000 / kmPerPoint({ center: own, zoom: view.zoom })}
            fill={colors.info}
            fillOpacity={0.14}
            stroke={colors.info}
            strokeOpacity={0.6}
          />
        )}
        {lines.map(({ id, points, color = 'ink' }) =>
          points.length < 2 ? null : (
            <Path
              key={id}
              d={pathOf(points.map((point) => offsetIn(view, toWorld(point))))}
              fill="none"
              stroke={colors[color]}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeDasharray="0.1 8"
            />
          ),
        )}
      </Svg>
    </Animated.View>
  );
}
