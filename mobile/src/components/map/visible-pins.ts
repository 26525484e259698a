import { offsetIn, toWorldCamera, toWorld } from './shared/camera';
import type { Camera, Insets, MapMarker, Size } from './shared/types';

/** Half of a pin's target, and of the part of it that no neighbour may cover. */
const HALF = { target: 22, core: 12 };
const LEGEND_HEIGHT = 20;
const ZOOM_BUTTONS = { width: 52, halfHeight: 44 };
/** How far a teardrop pin's middle is above its tip, and how much larger it is than a round pin. */
const DROP = { rise: 26, extra: 5 };

/**
 * Leaves out each pin that a thumb could not hit, or a keyboard's user not see: one that is under
 * the map's own controls, or under another pin. It shows once the map is moved or zoomed.
 */
export function visiblePins(markers: MapMarker[], camera: Camera, size: Size, insets: Insets) {
  const view = toWorldCamera(camera);
  const top = insets.top ?? 0;
  const bottom = size.height - (insets.bottom ?? 0);
  const taken: { x: number; y: number; reach: number }[] = [];

  function claimsRoom(pin: MapMarker) {
    const isDrop = pin.anchor === 'bottom';
    const offset = offsetIn(view, toWorld(pin));
    const x = offset.x + size.width / 2;
    const y = offset.y + size.height / 2 - (isDrop ? DROP.rise : 0);

    const isInside =
      Math.min(x, size.width - x, y - top, bottom - LEGEND_HEIGHT - y) >= HALF.target;
    const isUnderZoom =
      size.width - x < ZOOM_BUTTONS.width + HALF.target &&
      Math.abs(y - (top + bottom) / 2) < ZOOM_BUTTONS.halfHeight + HALF.target;
    const isUnderPin = taken.some(
      (other) => Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) < other.reach,
    );
    // The teardrop is the pin that was just chosen, and must not be hidden because it is larger.
    if (!isDrop && (!isInside || isUnderZoom || isUnderPin)) return false;
    taken.push({ x, y, reach: HALF.target + HALF.core + 1 + (isDrop ? DROP.extra : 0) });
    return true;
  }

  // Later markers are drawn on top, so they are placed first.
  return [...markers]
    .reverse()
    .filter((marker) => !marker.onPress || claimsRoom(marker))
    .reverse();
}
