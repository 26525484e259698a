import { type KeyboardEvent, useEffect, useEffectEvent, useRef } from 'react';
import { PAN_STEP, type SurfaceProps } from './surface-props';

const PANS: Partial<Record<string, [right: number, down: number]>> = {
  ArrowUp: [0, -PAN_STEP],
  ArrowDown: [0, PAN_STEP],
  ArrowLeft: [-PAN_STEP, 0],
  ArrowRight: [PAN_STEP, 0],
};
const ZOOMS: Partial<Record<string, number>> = { '+': 1, '=': 1, '-': -1 };
const WHEEL_PER_STEP = 240;
/** A pinch on a trackpad arrives as a wheel with Control held, in much smaller amounts. */
const PINCH_PER_STEP = 70;

const FILL = { position: 'absolute', inset: 0 } as const;

/** A browser also moves the map by wheel and keyboard. */
export function Surface({ still, onPan, onZoom, children }: SurfaceProps) {
  const frame = useRef<HTMLDivElement>(null);

  const zoomByWheel = useEffectEvent((event: WheelEvent, box: DOMRect) => {
    event.preventDefault();
    onZoom(-event.deltaY / (event.ctrlKey ? PINCH_PER_STEP : WHEEL_PER_STEP), {
      right: event.clientX - box.left - box.width / 2,
      down: event.clientY - box.top - box.height / 2,
    });
  });

  // React's own wheel listener is passive, so it could not keep the page from scrolling.
  useEffect(() => {
    const element = frame.current;
    if (still || !element) return;
    const listener = (event: WheelEvent) => zoomByWheel(event, element.getBoundingClientRect());
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [still]);

  function moveByKey(event: KeyboardEvent) {
    const [pan, zoom] = [PANS[event.key], ZOOMS[event.key]];
    if (event.ctrlKey || event.metaKey || event.altKey || !(pan ?? zoom)) return;
    event.preventDefault();
    if (pan) onPan(...pan);
    if (zoom) onZoom(zoom);
  }

  return (
    // Unlike `hidden`, `clip` can't be scrolled by the focus landing on a marker past the edge.
    <div ref={frame} style={{ ...FILL, overflow: 'clip', cursor: still ? undefined : 'grab' }}>
      {!still && (
        <div
          role="application"
          aria-label="Map. Arrow keys move it; plus and minus zoom."
          tabIndex={0}
          onKeyDown={moveByKey}
          style={{ ...FILL, zIndex: 1, pointerEvents: 'none', outlineOffset: -3 }}
        />
      )}
      {children}
    </div>
  );
}
