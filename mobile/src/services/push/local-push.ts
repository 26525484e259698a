import type { Push, PushService } from './push-service';

function channel() {
  const handlers = new Set<(push: Push) => void>();
  return {
    emit: (push: Push) => handlers.forEach((handler) => handler(push)),
    listen: (handler: (push: Push) => void) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

/** Pushes that never leave the running app: for the web build, and for tests. */
export function createLocalPushService(): PushService & { tap: (push: Push) => void } {
  const arrivals = channel();
  const taps = channel();
  const waiting = new Map<string, ReturnType<typeof setTimeout>>();

  function drop(id: string) {
    clearTimeout(waiting.get(id));
    waiting.delete(id);
  }

  return {
    register: () => Promise.resolve(true),
    onNotification: arrivals.listen,
    onTap: taps.listen,
    tap: taps.emit,
    show(push, afterMs = 0) {
      drop(push.id);
      if (afterMs > 0) waiting.set(push.id, setTimeout(arrivals.emit, afterMs, push));
      else arrivals.emit(push);
      return Promise.resolve();
    },
    cancel(id) {
      drop(id);
      return Promise.resolve();
    },
    cancelAll() {
      [...waiting.keys()].forEach(drop);
      return Promise.resolve();
    },
  };
}
