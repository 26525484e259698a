import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { offsetIn, panned, toCamera, toWorldCamera, toWorld, zoomed } from '../shared/camera';
import type { EngineProps, MapMarker } from '../shared/types';
import { Drawing } from './drawing';
import { DrawnMarker } from './drawn-marker';
import { Legend } from './legend';
import { Surface } from './surface';
import type { SurfaceProps } from './surface-props';
import { tilesFor } from './tiles';
import { OVERDRAW, useCamera } from './use-camera';
import { useTiles } from './use-tiles';
import { useTouch } from './use-touch';

/** Our own drawing of the server's streets. It needs no account, and no network once seen. */
export function DrawnMap({ ref, ...props }: EngineProps) {
  const { size, insets, markers, lines, own, still, keepsCenter, onCustomerMove } = props;
  const { live, drawn, steer } = useCamera(props);
  const { moves, doubleTap, wasJustDragged } = useTouch(live, props);
  const reach = { width: size.width + 2 * OVERDRAW, height: size.height + 2 * OVERDRAW };
  const tiles = useTiles(tilesFor(drawn, reach));

  const pan: SurfaceProps['onPan'] = (right, down) => {
    onCustomerMove();
    steer((view) => panned(view, right, down));
  };
  const zoom: SurfaceProps['onZoom'] = (steps, around) => {
    const { right, down } = around && !keepsCenter ? around : { right: 0, down: 0 };
    onCustomerMove();
    steer((view) => zoomed(view, steps, right, down), { atOnce: Boolean(around) });
  };
  useImperativeHandle(ref, () => ({
    moveTo: (camera) => steer(() => toWorldCamera(camera)),
    zoomBy: zoom,
  }));

  function isInReach(marker: MapMarker) {
    const { x, y } = offsetIn(drawn, toWorld(marker));
    return Math.abs(x) < reach.width / 2 && Math.abs(y) < reach.height / 2;
  }
  const unlessDragged = (press?: () => void) =>
    press && (() => (wasJustDragged() ? undefined : press()));

  return (
    <Surface still={still} onPan={pan} onZoom={zoom}>
      <GestureDetector gesture={moves} touchAction={still ? 'auto' : 'none'}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={doubleTap} touchAction={still ? 'auto' : 'none'}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {/* A new view gets a new drawing, so that picture and position change in one frame. */}
          <Drawing
            key={`${drawn.x} ${drawn.y} ${drawn.zoom}`}
            view={drawn}
            size={reach}
            {...{ tiles, live, lines, own }}
          />
          {markers.filter(isInReach).map((marker) => (
            <DrawnMarker
              key={marker.id}
              {...marker}
              live={live}
              onPress={unlessDragged(marker.onPress)}
            />
          ))}
        </View>
      </GestureDetector>
      <Legend
        camera={toCamera(drawn)}
        credits={[...new Set(tiles.flatMap(({ credits }) => credits))]}
        bottom={insets.bottom ?? 0}
      />
    </Surface>
  );
}
