import type { PropsWithChildren } from 'react';

/** The map's background, which also moves it by wheel, keyboard or screen reader. */
export interface SurfaceProps extends PropsWithChildren {
  still: boolean;
  /** In points. */
  onPan: (right: number, down: number) => void;
  /** Around a spot so many points from the middle, if one is given. */
  onZoom: (steps: number, around?: { right: number; down: number }) => void;
}

/** How far one key press or screen reader action moves the map, in points. */
export const PAN_STEP = 48;
