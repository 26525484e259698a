import { expect, type Locator } from '@playwright/test';
import { middleOf } from './places';

/**
 * Runs in the page. A test clicks sooner than anyone could read the screen, which the app would
 * take for a double tap, so each new click is dated a second later than it came.
 */
export function dateClicksApart() {
  let addedMs = 0;
  addEventListener('mousedown', ({ detail }) => (addedMs += detail === 1 ? 1000 : 0), true);
  for (const type of ['mouseup', 'click']) {
    addEventListener(
      type,
      (event) => Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + addedMs }),
      true,
    );
  }
}

let pairs = 0;

/**
 * Taps a control, waits for `next` to be usable, and taps the same spot again. The browser is told
 * when each tap happened, so a busy machine can't stretch the gap. Needs `hurried: true`.
 */
export async function tapTwice(
  first: Locator,
  next: Locator,
  { gapMs, by }: { gapMs: number; by: 'touch' | 'mouse' },
) {
  const devTools = await first.page().context().newCDPSession(first.page());
  await first.click({ trial: true });
  const spot = await middleOf(first);

  async function tap(atMs: number) {
    const timestamp = atMs / 1000;
    if (by === 'touch') {
      const touch = (type: 'touchStart' | 'touchEnd', touchPoints: (typeof spot)[]) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
      await touch('touchStart', [spot]);
      await touch('touchEnd', []);
      return;
    }
    const click = { ...spot, button: 'left', clickCount: 1, timestamp } as const;
    await devTools.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...click });
    await devTools.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...click });
  }

  // A minute after the last pair, so that this one stands alone.
  const startMs = Date.now() + 60_000 * ++pairs;
  await tap(startMs);
  await expect(next).toBeEnabled();
  await tap(startMs + gapMs);
}
