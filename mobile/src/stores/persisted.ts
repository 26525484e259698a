import type { z } from 'zod';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { deviceStorage } from '@/lib/device-storage';
import { ignore } from '@/lib/ignore';

/**
 * How long saved data lives.
 * - `device`: for good.
 * - `customer`: until its owner signs out, or somebody else signs in. It outlives an expired session.
 * - `session`: until the session ends, in any way.
 * - `cache`: like `session`, and given up when the device runs out of room.
 */
type Lifetime = 'device' | 'customer' | 'session' | 'cache';

interface OpenStore {
  keptFor: Lifetime;
  reload: () => unknown;
}

const openStores: OpenStore[] = [];
let pendingWrites: Promise<unknown> = Promise.resolve();

function removeSaved(lifetime: Lifetime) {
  const keys = deviceStorage.keys().filter((key) => key.startsWith(`${lifetime}.`));
  return Promise.all(keys.map((key) => deviceStorage.remove(key).catch(ignore)));
}

async function makeRoomAndSave(key: string, latest: () => string) {
  await removeSaved('cache');
  // With no room even then, the store goes on in memory and its next change tries again.
  if (!key.startsWith('cache.')) await deviceStorage.write(key, latest()).catch(ignore);
}

function storageFor(current: () => unknown): PersistStorage<unknown> {
  const latest = () => JSON.stringify({ state: current() });
  return {
    getItem(key) {
      try {
        return {
          state: (JSON.parse(deviceStorage.read(key) ?? '{}') as { state?: unknown }).state,
        };
      } catch {
        return null;
      }
    },
    setItem(key) {
      const saving = deviceStorage.write(key, latest()).catch(() => makeRoomAndSave(key, latest));
      pendingWrites = Promise.all([pendingWrites, saving]).then(ignore);
    },
    removeItem: (key) => deviceStorage.remove(key),
  };
}

/** Field by field, so that one damaged or older field doesn't take the others with it. */
function salvage<State extends object>(saved: unknown, schema: z.ZodObject, initial: State): State {
  const fields = Object(saved) as Record<string, unknown>;
  const sound = Object.entries<z.ZodType>(schema.shape).flatMap(([name, field]) => {
    const parsed = name in fields ? field.safeParse(fields[name]) : null;
    return parsed?.success ? [[name, parsed.data] as const] : [];
  });
  return { ...initial, ...Object.fromEntries(sound) };
}

/** A zustand store of plain data that survives a relaunch, and that browser tabs share. */
export function persistedStore<Schema extends z.ZodObject>(options: {
  name: string;
  keptFor: Lifetime;
  schema: Schema;
  initial: z.output<Schema>;
}) {
  type State = z.output<Schema>;
  const { name, keptFor, schema, initial } = options;
  const key = `${keptFor}.${name}`;
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initial, {
      name: key,
      storage: storageFor((): State => store.getState()),
      merge: (saved) => salvage(saved, schema, initial),
    }),
  );
  const reload = () => store.persist.rehydrate();
  openStores.push({ keptFor, reload });
  deviceStorage.watch(key, () => void reload());
  return store;
}

export async function loadPersistedStores() {
  await deviceStorage.load();
  for (const store of openStores) store.reload();
}

/** Empties the stores with this lifetime, also those whose code hasn't been loaded yet. */
export function forgetPersisted(lifetime: Lifetime) {
  void removeSaved(lifetime);
  for (const store of openStores) if (store.keptFor === lifetime) store.reload();
}

/** Resolves once every change so far has been written, for what must survive a crash. */
export const persistedWrites = () => pendingWrites;
