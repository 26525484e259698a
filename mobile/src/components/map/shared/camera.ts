import { type Box, EARTH_RADIUS_KM, type Point, RADIANS } from '@home-delivery/core';
import type { Camera, Insets, Size } from './types';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
const CLOSEST_FIT = 16;
/** Room for a pin above the highest point, the zoom buttons at the side, and the credit below. */
const FIT_MARGIN = { sides: 76, top: 56, bottom: 52 };
const MERCATOR_LIMIT = 85.05;

/** Web Mercator: 0 to 1 from west to east, and from north to south. */
interface WorldPoint {
  x: number;
  y: number;
}

/** A camera in world units, in which moving it is plain arithmetic. */
export interface WorldCamera extends WorldPoint {
  zoom: number;
}

export function clamp(value: number, min: number, max: number) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The width of the world, in points. */
export function worldSize(zoom: number) {
  'worklet';
  return 512 * 2 ** zoom;
}

export function toWorld({ lat, lng }: Point): WorldPoint {
  const angle = clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI) };
}

export const toPoint = ({ x, y }: WorldPoint): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: clamp((x - 0.5) * 360, -180, 180),
});

export const toWorldCamera = ({ center, zoom }: Camera): WorldCamera => ({
  ...toWorld(center),
  zoom,
});
export const toCamera = (view: WorldCamera): Camera => ({ center: toPoint(view), zoom: view.zoom });

/** How far right of and below the middle of the view a place appears, in points. */
export function offsetIn(view: WorldCamera, place: WorldPoint) {
  'worklet';
  const scale = worldSize(view.zoom);
  return { x: (place.x - view.x) * scale, y: (place.y - view.y) * scale };
}

/** The view after moving it right and down by so many points. */
export function panned(view: WorldCamera, right: number, down: number): WorldCamera {
  'worklet';
  const scale = worldSize(view.zoom);
  return {
    x: clamp(view.x + right / scale, 0, 1),
    y: clamp(view.y + down / scale, 0, 1),
    zoom: view.zoom,
  };
}

/** The view after zooming, with the place at this offset from the middle staying where it is. */
export function zoomed(view: WorldCamera, steps: number, right: number, down: number): WorldCamera {
  'worklet';
  const { x, y } = panned(view, right, down);
  return panned({ x, y, zoom: clamp(view.zoom + steps, MIN_ZOOM, MAX_ZOOM) }, -right, -down);
}

export const kmPerPoint = ({ center, zoom }: Camera) =>
  (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(center.lat * RADIANS)) / worldSize(zoom);

export function boundsOf(camera: Camera, { width, height }: Size): Box {
  const view = toWorldCamera(camera);
  const southWest = toPoint(panned(view, -width / 2, height / 2));
  const northEast = toPoint(panned(view, width / 2, -height / 2));
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Puts a point in the middle of the part of the map that nothing covers. */
export function cameraOn(center: Point, zoom: number, { top = 0, bottom = 0 }: Insets): Camera {
  return toCamera(panned(toWorldCamera({ center, zoom }), 0, (bottom - top) / 2));
}

export function cameraFitting(points: Point[], size: Size, insets: Insets): Camera {
  const places = points.map(toWorld);
  const [xs, ys] = [places.map(({ x }) => x), places.map(({ y }) => y)];
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];
  const top = (insets.top ?? 0) + FIT_MARGIN.top;
  const bottom = (insets.bottom ?? 0) + FIT_MARGIN.bottom;
  const scale = Math.min(
    Math.max(size.width - 2 * FIT_MARGIN.sides, size.width / 4) / (east - west),
    Math.max(size.height - top - bottom, size.height / 4) / (south - north),
  );
  const zoom = clamp(Math.log2(scale / worldSize(0)), MIN_ZOOM, CLOSEST_FIT);
  return cameraOn(toPoint({ x: (west + east) / 2, y: (north + south) / 2 }), zoom, { top, bottom });
}
