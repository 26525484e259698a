import type { GpsPosition, Point } from '@home-delivery/core';
import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {
  type PropsWithChildren,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { MapEngine } from './map-engine';
import { boundsOf, cameraFitting, cameraOn, MIN_ZOOM } from './shared/camera';
import { useMapColors } from './shared/map-colors';
import { LocationDot } from './shared/pins';
import type {
  Camera,
  CameraChange,
  EngineHandle,
  Insets,
  MapLine,
  MapMarker,
  Size,
} from './shared/types';
import { visiblePins } from './visible-pins';

export type { CameraChange, MapMarker };

const NEIGHBOURHOOD_ZOOM = 15;
const WHOLE_WORLD: Camera = { center: { lat: 20, lng: 0 }, zoom: MIN_ZOOM };

export interface MapHandle {
  moveTo(point: Point, zoom?: number): void;
  /** Also has the map follow the `fit` points again. */
  fit(points: Point[]): void;
}

interface MapViewProps extends PropsWithChildren {
  /** What the map shows, for a screen reader. */
  label: string;
  /** Kept in view as they change, until the customer moves the map. */
  fit?: Point[];
  /** In place of `fit`. */
  center?: Point;
  zoom?: number;
  markers?: MapMarker[];
  lines?: MapLine[];
  /** The customer's own position: a blue dot in its accuracy circle. */
  own?: GpsPosition | null;
  insets?: Insets;
  /** A picture that can't be moved. */
  still?: boolean;
  /** Zooming leaves the middle where it is, for a pin fixed there. */
  keepsCenter?: boolean;
  /** Called whenever the map comes to rest. */
  onCameraChange?: (change: CameraChange) => void;
  className?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
}

/** The app's one map. Its children are laid over it. */
export function MapView({
  label,
  fit = [],
  center,
  zoom = NEIGHBOURHOOD_ZOOM,
  markers = [],
  lines = [],
  own = null,
  insets = {},
  still = false,
  keepsCenter = false,
  onCameraChange,
  className,
  style,
  ref,
  children,
}: MapViewProps) {
  const { land } = useMapColors();
  const [size, setSize] = useState<Size | null>(null);
  // Where the app sent the map while there was no engine yet to move.
  const [sentTo, setSentTo] = useState<Camera | null>(null);
  const [resting, setResting] = useState<Camera | null>(null);
  const engine = useRef<EngineHandle>(null);
  const movedByCustomer = useRef(false);

  function moveTo(camera: Camera) {
    movedByCustomer.current = false;
    if (engine.current) engine.current.moveTo(camera);
    else setSentTo(camera);
  }

  useImperativeHandle(ref, () => ({
    moveTo: (point, toZoom) => moveTo(cameraOn(point, toZoom ?? resting?.zoom ?? zoom, insets)),
    fit(points) {
      if (size && points.length > 0) moveTo(cameraFitting(points, size, insets));
    },
  }));

  const fitted = size && fit.length > 0 ? cameraFitting(fit, size, insets) : null;
  const asked = fitted ?? (center ? cameraOn(center, zoom, insets) : WHOLE_WORLD);
  const follow = useEffectEvent(() => {
    if (!movedByCustomer.current) engine.current?.moveTo(asked);
  });
  useEffect(() => follow(), [asked.center.lat, asked.center.lng, asked.zoom]);

  const ownMarker = own && { ...own, id: 'own', label: 'Your position', view: <LocationDot /> };

  return (
    <View
      role="group"
      aria-label={label}
      testID="map"
      className={clsx('overflow-hidden', className)}
      style={[{ backgroundColor: land }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A page that is hidden behind another measures nothing.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && (
        <MapEngine
          ref={engine}
          start={sentTo ?? asked}
          markers={visiblePins(
            ownMarker ? [ownMarker, ...markers] : markers,
            resting ?? asked,
            size,
            insets,
          )}
          {...{ size, insets, lines, own, still, keepsCenter }}
          onCustomerMove={() => (movedByCustomer.current = true)}
          onRest={(camera) => {
            setResting(camera);
            const bounds = boundsOf(camera, size);
            onCameraChange?.({ ...camera, bounds, byCustomer: movedByCustomer.current });
          }}
        />
      )}
      {!still && <ZoomButtons insets={insets} onZoom={(steps) => engine.current?.zoomBy(steps)} />}
      {children}
    </View>
  );
}

interface ZoomButtonsProps {
  insets: Insets;
  onZoom: (steps: number) => void;
}

/** Halfway up the right edge, which leaves the corners to each screen's own controls. */
function ZoomButtons({ insets: { top = 0, bottom = 0 }, onZoom }: ZoomButtonsProps) {
  return (
    <View
      pointerEvents="box-none"
      className="absolute right-2 justify-center"
      style={{ top, bottom }}
    >
      <IconButton icon={Plus} label="Zoom in" variant="floating" onPress={() => onZoom(1)} />
      <IconButton icon={Minus} label="Zoom out" variant="floating" onPress={() => onZoom(-1)} />
    </View>
  );
}
