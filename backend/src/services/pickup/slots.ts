import { type PickupSlot, type Store, takesPreorders } from '@home-delivery/core';
import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { notFound } from '../../lib/errors';
import { HOUR, later, MINUTE } from '../../lib/time';
import type { StoreRow } from '../catalog/replies';
import { openingOf, openIntervals } from '../hours/timetable';
import type { HolidayRegion } from '../hours/wall-clock';
import { startOfLocalDay } from '../hours/zones';

/** Every zone is a whole number of quarter hours from UTC, so these are the store's own too. */
const SLOT_MS = 15 * MINUTE;

/** Preparation that takes longer than this is notice, which runs on while the store is closed. */
const LONGEST_COOKING_MS = 4 * HOUR;

type Schedule = Pick<StoreRow, 'hours' | 'timeZone' | 'prepMinutes' | 'paused' | 'preorders'>;

const preparedAt = (store: Schedule, now: Date) => later(now, store.prepMinutes * MINUTE);

const endOfSlots = ({ timeZone }: Pick<Store, 'timeZone'>, now: Date) =>
  startOfLocalDay(timeZone, now, 2).getTime();

/** The quarter hours of today and tomorrow at which the store is open and could have an order ready. */
export function slotTimes(store: Schedule, region: HolidayRegion, now: Date): number[] {
  if (store.paused || !(store.preorders || openingOf(store, region, now).isOpen)) return [];
  const prepMs = store.prepMinutes * MINUTE;
  const openings = openIntervals(store, region, now.getTime(), endOfSlots(store, now));
  const times = [];
  for (const { from, to } of openings) {
    const workBegins = prepMs > LONGEST_COOKING_MS ? (openings[0]?.from ?? from) : from;
    const earliest = Math.max(from, workBegins + prepMs);
    for (let at = Math.ceil(earliest / SLOT_MS) * SLOT_MS; at < to; at += SLOT_MS) times.push(at);
  }
  return times;
}

/** Whether a closed store is worth listing for a pickup: it takes them, and opens by tomorrow. */
export const takesLaterPickups = (
  store: Parameters<typeof takesPreorders>[0] & Pick<Store, 'timeZone'>,
  now: Date,
) => takesPreorders(store) && Date.parse(store.opensAt ?? '') < endOfSlots(store, now);

/** When an as-soon-as-possible order would be ready. Null if the store would be closed by then. */
export function soonestPickup(store: Schedule, region: HolidayRegion, now: Date) {
  const at = preparedAt(store, now);
  const isOpenThen = openIntervals(store, region, at.getTime(), at.getTime() + 1).length > 0;
  return isOpenThen && openingOf(store, region, now).isOpen ? at : null;
}

export async function hasRoom(read: Reader, { id, slotCapacity }: StoreRow, at: Date) {
  if (slotCapacity === null) return true;
  return (await read.slotHold.count({ where: { storeId: id, at } })) < slotCapacity;
}

async function holdsBySlot(read: Reader, store: StoreRow, now: Date) {
  if (store.slotCapacity === null) return new Map<number, number>();
  const where = { storeId: store.id, at: { gte: now } };
  const counts = await read.slotHold.groupBy({ by: ['at'], where, _count: true });
  return new Map(counts.map(({ at, _count }) => [at.getTime(), _count]));
}

export async function listPickupSlots({ db, clock, settings }: Dependencies, id: string) {
  const store = await db.read.store.findUnique({ where: { id } });
  if (!store) throw notFound('store');
  if (!store.offersTakeaway) return { items: [], nextCursor: null, soonestAt: null };

  const now = clock();
  const { region } = settings;
  const holds = await holdsBySlot(db.read, store, now);
  const tomorrow = startOfLocalDay(store.timeZone, now, 1).getTime();
  return {
    items: slotTimes(store, region, now).map((at): PickupSlot => ({
      at: new Date(at).toISOString(),
      available: (holds.get(at) ?? 0) < (store.slotCapacity ?? Infinity),
      day: at < tomorrow ? 'today' : 'tomorrow',
    })),
    nextCursor: null,
    soonestAt: soonestPickup(store, region, now)?.toISOString() ?? null,
  };
}
