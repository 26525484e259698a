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

  function cancel(id: string) {
    clearTimeout(waiting.get(id));
    waiting.delete(id);
    return Promise.resolve();
  }

  return {
    register: () => Promise.resolve(true),
    onNotification: arrivals.listen,
    onTap: taps.listen,
    tap: taps.emit,
    async show(push, afterMs = 0) {
      await cancel(push.id);
      if (afterMs > 0) waiting.set(push.id, setTimeout(arrivals.emit, afterMs, push));
      else arrivals.emit(push);
    },
    cancel,
    async cancelAll() {
      await Promise.all([...waiting.keys()].map(cancel));
    },
  };
}
