import type { Box, GpsPosition, Point } from '@home-delivery/core';
import type { ReactNode, Ref } from 'react';
import type { ColorRole } from '@/theme/palette';

export interface Size {
  width: number;
  height: number;
}

/** How much of the map's top and bottom is covered by things laid over it. */
export interface Insets {
  top?: number;
  bottom?: number;
}

/** At zoom 0 the world is 512 points wide, and each step doubles that. */
export interface Camera {
  center: Point;
  zoom: number;
}

export interface CameraChange extends Camera {
  bounds: Box;
  /** False when the app moved the map. */
  byCustomer: boolean;
}

export interface MapMarker extends Point {
  id: string;
  /** What a screen reader calls it. */
  label: string;
  view: ReactNode;
  anchor?: 'center' | 'bottom';
  /** Slides to a new position instead of jumping. */
  glide?: boolean;
  onPress?: () => void;
}

/** Drawn dotted, since it is the straight way and not a route. */
export interface MapLine {
  id: string;
  points: Point[];
  color?: ColorRole;
}

export interface EngineHandle {
  moveTo(camera: Camera): void;
  zoomBy(steps: number): void;
}

/** What `MapView` asks of whatever draws the map. */
export interface EngineProps {
  ref: Ref<EngineHandle>;
  size: Size;
  insets: Insets;
  start: Camera;
  /** Later ones lie on top. */
  markers: MapMarker[];
  lines: MapLine[];
  own: GpsPosition | null;
  still: boolean;
  keepsCenter: boolean;
  onCustomerMove: () => void;
  onRest: (camera: Camera) => void;
}
