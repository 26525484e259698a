import type { Point } from '@home-delivery/core';
import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { motion } from '@/theme/motion';
import { useColors, useScheme } from '@/theme/use-colors';
import { kmPerPoint, MAX_ZOOM, MIN_ZOOM } from './shared/camera';
import { MarkerBody } from './shared/marker-body';
import type { EngineProps, Camera as MapCamera } from './shared/types';

const positionOf = ({ lat, lng }: Point) => [lng, lat];
const stopAt = ({ center, zoom }: MapCamera) => ({
  centerCoordinate: positionOf(center),
  zoomLevel: zoom,
});

/** Android crashes if a map mounts before the token is set. */
export function MapboxMap({ token, ...props }: EngineProps & { token: string }) {
  const { isSuccess } = useQuery({
    queryKey: ['mapbox', token],
    async queryFn() {
      await setAccessToken(token);
      setTelemetryEnabled(false);
      return true;
    },
    staleTime: 'static',
  });
  return isSuccess ? <ReadyMap {...props} /> : null;
}

function ReadyMap({ ref, start, markers, lines, own, still, insets, ...props }: EngineProps) {
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const [firstStop] = useState(() => stopAt(start));
  const camera = useRef<Camera>(null);
  const zoomNow = useRef(start.zoom);
  const bottom = (insets.bottom ?? 0) + 8;

  useImperativeHandle(ref, () => ({
    moveTo: (to) =>
      camera.current?.setCamera({ ...stopAt(to), animationDuration: motion.slow.duration }),
    zoomBy(steps) {
      props.onCustomerMove();
      camera.current?.zoomTo(zoomNow.current + steps, motion.normal.duration);
    },
  }));

  const accuracyAt = (zoom: number) =>
    own ? own.accuracyM / 1000 / kmPerPoint({ center: own, zoom }) : 0;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      gestureSettings={{ pinchPanEnabled: !props.keepsCenter }}
      requestDisallowInterceptTouchEvent={!still}
      logoPosition={{ bottom, left: 8 }}
      attributionPosition={{ bottom, left: 96 }}
      scaleBarPosition={{ bottom: bottom + 28, left: 8 }}
      onCameraChanged={({ properties, gestures }) => {
        zoomNow.current = properties.zoom;
        if (gestures.isGestureActive) props.onCustomerMove();
      }}
      onMapIdle={({ properties: { center, zoom } }) => {
        const [lng = 0, lat = 0] = center;
        props.onRest({ center: { lat, lng }, zoom });
      }}
    >
      <Camera
        ref={camera}
        defaultSettings={firstStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {own && (
        <ShapeSource id="own" shape={{ type: 'Point', coordinates: positionOf(own) }}>
          <CircleLayer
            id="own-accuracy"
            style={{
              // Mapbox measures circles in points, so the radius doubles with each zoom step.
              circleRadius: [
                'interpolate',
                ['exponential', 2],
                ['zoom'],
                ...[MIN_ZOOM, MAX_ZOOM].flatMap((zoom) => [zoom, accuracyAt(zoom)]),
              ],
              circleColor: colors.info,
              circleOpacity: 0.15,
              circleStrokeColor: colors.info,
              circleStrokeWidth: 1,
            }}
          />
        </ShapeSource>
      )}
      {lines.map(({ id, points, color = 'ink' }) => (
        <ShapeSource
          key={id}
          id={`line-${id}`}
          shape={{ type: 'LineString', coordinates: points.map(positionOf) }}
        >
          <LineLayer
            id={`dots-${id}`}
            style={{
              lineColor: colors[color],
              lineWidth: 3.5,
              lineCap: 'round',
              lineDasharray: [0, 2.2],
            }}
          />
        </ShapeSource>
      ))}
      {markers.map((marker) => (
        <MarkerView
          key={marker.id}
          coordinate={positionOf(marker)}
          anchor={{ x: 0.5, y: marker.anchor === 'bottom' ? 1 : 0.5 }}
          // Without this, the agent vanishes on reaching the door.
          allowOverlap
        >
          <MarkerBody {...marker} />
        </MarkerView>
      ))}
    </MapView>
  );
}
